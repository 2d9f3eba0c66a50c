import { expect, test } from 'vitest';
import { lengthRefusal, splitWait, statusAt } from './rules';

const at = (ms: number) => new Date(ms).toISOString();

test.for([
  ['upcoming', 999, 'upcoming'],
  ['upcoming', 1000, 'open'],
  ['upcoming', 2000, 'judging'],
  ['open', 999, 'open'],
  ['open', 1999, 'open'],
  ['open', 2000, 'judging'],
  ['judging', 1500, 'judging'],
  ['closed', 1500, 'closed'],
])('a contest last heard of as %s is, at %i ms, %s', ([status, nowMs, expected]) => {
  expect(statusAt({ status, opensAt: at(1000), closesAt: at(2000) }, nowMs)).toBe(expected);
});

test('exactly 6 minutes may be entered', () => {
  expect(lengthRefusal(360_000)).toBeNull();
  expect(lengthRefusal(360_001)).toContain('6:01');
});

test('a wait is split into its units, and never runs below zero', () => {
  expect(splitWait(2 * 86_400 + 3 * 3600 + 4 * 60 + 5)).toEqual({
    days: 2,
    hours: 3,
    minutes: 4,
    seconds: 5,
  });
  expect(splitWait(-5)).toEqual({ days: 0, hours: 0, minutes: 0, seconds: 0 });
});
