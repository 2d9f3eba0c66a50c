import { expect, test } from 'vitest';
import { upward } from './upward';

const QUARTER_TURN = Math.PI / 2;
const near = (...parts: number[]) => parts.map((part) => expect.closeTo(part));

test('up is out of the glass when flat, and along the screen when stood on an edge', () => {
  expect(upward(0, 0)).toEqual(near(0, 0, 1));
  expect(upward(QUARTER_TURN, 0)).toEqual(near(0, 1, 0));
  expect(upward(0, QUARTER_TURN)).toEqual(near(-1, 0, 0));
});

test('a page turned to landscape has its own top edge', () => {
  expect(upward(0, -QUARTER_TURN, QUARTER_TURN)).toEqual(near(0, 1, 0));
  expect(upward(0, QUARTER_TURN, 3 * QUARTER_TURN)).toEqual(near(0, 1, 0));
});

test.each([null, undefined, NaN, Infinity])('a reading with %s in it is no reading', (bad) => {
  expect(upward(bad, 0)).toBeNull();
  expect(upward(0, bad)).toBeNull();
});
