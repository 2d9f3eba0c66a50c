import { expect, test } from 'vitest';
import { layOutPads } from './padLayout';

const cellsFor = (lanes: number[]) =>
  layOutPads(lanes.map((lane, index) => ({ loopId: `loop ${index}`, lane })));
const sides = ({ joins }) =>
  Object.keys(joins)
    .filter((side) => joins[side])
    .join();

test('a lane that wraps goes on straight below, and is joined to no other lane', () => {
  const cells = cellsFor([0, 1, 2, 2, 2, 2, 3]);
  expect(cells.slice(0, 8).map(({ pad }) => pad?.lane)).toEqual([0, 1, 2, 2, undefined, 3, 2, 2]);
  expect(cells.slice(0, 8).map(sides)).toEqual(['', '', 'right', 'left,bottom', '', '', 'right', 'left,top']);
});

test('there are always 16 cells, and each pad has one', () => {
  for (let count = 0; count <= 16; count++) {
    const cells = cellsFor(Array(count).fill(0));
    expect(cells).toHaveLength(16);
    expect(new Set(cells.flatMap(({ pad }) => pad?.loopId ?? [])).size).toBe(count);
  }
});
