import fc from 'fast-check';
import { expect, test } from 'vitest';
import { without, type Area } from './areas';

const place = fc.nat(12);
const area = fc.record({ left: place, top: place, right: place, bottom: place });
const holds = (x: number, y: number) => (it: Area) =>
  x > it.left && x < it.right && y > it.top && y < it.bottom;

test('a point is covered once if it is in the area and in no hole, and else not at all', () => {
  const check = (whole: Area, holes: Area[], x: number, y: number) => {
    const holdsPoint = holds(x + 0.5, y + 0.5);
    const covered = holdsPoint(whole) && !holes.some(holdsPoint);
    expect(without(whole, holes).filter(holdsPoint)).toHaveLength(covered ? 1 : 0);
  };
  fc.assert(fc.property(area, fc.array(area), place, place, check), { seed: 1, numRuns: 2000 });
});
