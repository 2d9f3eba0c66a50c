import { expect, test } from 'vitest';
import { BLEND_FRAMES, cutLoop, seamClick } from './seam';
import { fourOf, hat, played, sampled, sine } from './testing/signals';

const held = sampled(sine(110.3), 4);

test('a held note clicks when it is cut square, and not when it is cut as a loop', () => {
  expect(seamClick([held.subarray(1000, 97_000)])).toBeGreaterThan(100);
  expect(seamClick(cutLoop([held], 1000, 96_000))).toBeLessThan(2);
});

test('only the last few milliseconds change', () => {
  const [loop] = cutLoop([held], 1000, 96_000);
  expect(
    Buffer.from(loop.slice(0, -BLEND_FRAMES).buffer).equals(
      Buffer.from(held.slice(1000, 97_000 - BLEND_FRAMES).buffer),
    ),
  ).toBe(true);
});

test('a source that ends early fades into silence', () => {
  const [loop] = cutLoop([held.subarray(0, 95_100)], 0, 96_000);
  const steps = loop.subarray(1).map((sample, i) => Math.abs(sample - loop[i]));
  expect(steps.reduce((a, b) => Math.max(a, b))).toBeLessThan(0.01);
});

test('a drum that hits on the seam is no click', () => {
  expect(seamClick([played([fourOf(hat)])])).toBeLessThan(2);
});
