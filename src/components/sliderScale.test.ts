import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stepped, travelOf, valueAt } from './sliderScale';

const cutoff = { min: 20, max: 20_000, log: true };
const lengths = { min: 0.125, max: 1, log: true, stops: 4 };

test('a log scale gives each decade the same travel', () => {
  expect([0, 1 / 3, 2 / 3, 1].map((travel) => valueAt(travel, cutoff))).toEqual([20, 200, 2000, 20_000]);
  expect(travelOf(2000, cutoff)).toBeCloseTo(2 / 3);
});

test('wherever the finger goes, a scale with stops gives exactly one of them', () => {
  fc.assert(
    fc.property(fc.double({ min: -50, max: 50, noNaN: true }), (travel) => {
      expect([0.125, 0.25, 0.5, 1]).toContain(valueAt(travel, lengths));
    }),
    { seed: 1 },
  );
});

test('steps leave no binary dust', () => {
  expect(stepped(1.1, 1, { min: 0.5, max: 2, step: 0.1 })).toBe(1.2);
});

test('a key press moves one step or stop, and never past an end', () => {
  expect(stepped(128, 1, { min: 70, max: 180, step: 1 })).toBe(129);
  expect(stepped(0.5, -1, lengths)).toBe(0.25);
  expect(stepped(1, 1, lengths)).toBe(1);
  expect([-Infinity, Infinity].map((presses) => stepped(500, presses, cutoff))).toEqual([20, 20_000]);
});

test('a scale with no length stays at its start', () => {
  expect(travelOf(0, { min: 0, max: 0 })).toBe(0);
});
