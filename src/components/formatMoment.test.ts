import { expect, test } from 'vitest';
import { formatMoment } from './formatMoment';

const justAfterMidnight = new Date(2026, 2, 30, 0, 10);
const on = (day: number, hour: number) =>
  formatMoment(new Date(2026, 2, day, hour).toISOString(), justAfterMidnight);

test('days are those of the calendar, not spans of 24 hours', () => {
  expect(on(30, 0)).toMatch(/^Today, /);
  expect(on(29, 23)).toMatch(/^Yesterday, /);
  expect(on(29, 0)).toMatch(/^Yesterday, /);
  expect(on(28, 23)).toMatch(/2026/);
  expect(on(31, 12)).toMatch(/2026/);
});
