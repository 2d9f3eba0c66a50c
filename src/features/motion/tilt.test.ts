import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { RADIANS_PER_DEGREE, upward } from '@/services/sensors/upward';
import { degreesFrom, LEVEL, smoothed, valuesOf } from './tilt';

const held = (pitch: number, roll = 0) => upward(pitch * RADIANS_PER_DEGREE, roll * RADIANS_PER_DEGREE)!;
const near = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

/** As phones report it: pitch stops at 90° and comes back down, while roll jumps by half a turn. */
function asReported(pitch: number, roll: number) {
  const [x, y, z] = held(pitch, roll);
  return upward(Math.asin(y), Math.atan2(-x, z))!;
}

describe('degrees from the calibration', () => {
  test('the top edge away and the right edge down are positive', () => {
    expect(degreesFrom(held(0), held(-30))).toEqual(near(0, 30));
    expect(degreesFrom(held(0), held(0, 20))).toEqual(near(20, 0));
    expect(degreesFrom(held(0), held(25))).toEqual(near(0, -25));
    expect(degreesFrom(held(40), held(10))).toEqual(near(0, 30));
  });

  test.each([0, 5, -20])(
    'calibrated at 60°, both axes stay continuous through upright (roll %i°)',
    (roll) => {
      const sweep = Array.from({ length: 91 }, (_, step) =>
        degreesFrom(held(60, roll), asReported(60 + step, roll)),
      );
      for (let step = 1; step < sweep.length; step++) {
        expect(Math.abs(sweep[step].x - sweep[step - 1].x)).toBeLessThan(1.01);
        expect(sweep[step].y - sweep[step - 1].y).toBeCloseTo(-1, 1);
      }
    },
  );

  test('rolling onto an edge does not disturb the pitch', () => {
    expect(degreesFrom(held(0), held(0, 100))).toEqual(near(100, 0));
  });

  test('however the device is held, the calibration is level and a small move is a small change', () => {
    const angle = fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constantFrom(0, 90, -90, 180));
    fc.assert(
      fc.property(angle, angle, (pitch, roll) => {
        expect(degreesFrom(held(pitch, roll), held(pitch, roll))).toEqual(near(0, 0));
        const { x, y } = degreesFrom(held(pitch, roll), held(pitch + 1, roll + 1));
        expect(Math.hypot(x, y)).toBeLessThan(1.5);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test('a value is degrees times sensitivity over 45°, from -1 to 1', () => {
  expect(valuesOf({ x: 22.5, y: -9 }, 1)).toEqual(near(0.5, -0.2));
  expect(valuesOf({ x: 45, y: -45 }, 0.5)).toEqual(near(0.5, -0.5));
  expect(valuesOf({ x: 30, y: -170 }, 2)).toEqual({ x: 1, y: -1 });
});

describe('smoothing', () => {
  const target = { x: 1, y: -1 };

  test.each([1, 6, 12])('covers 63%% of a step in 100 ms, in %i frames', (frames) => {
    let tilt = LEVEL;
    for (let frame = 0; frame < frames; frame++) tilt = smoothed(tilt, target, 100 / frames);
    expect(tilt).toEqual(near(0.632, -0.632));
  });

  test('arrives, so that nothing runs while the device is still', () => {
    expect(smoothed(LEVEL, target, 1000)).toBe(target);
  });
});
