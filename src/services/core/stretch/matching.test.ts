import { expect, it } from 'vitest';
import { pcmOf } from '../dsp/pcm';
import { loopOf, noise } from '../testing/sounds';
import { bestMatch } from './matching';

const range = { lowest: 2000, highest: 3000 };

it.each([2016, 2505, 2530, 2984])('finds a copy of the window at frame %i', (copyFrame) => {
  const loop = loopOf(noise());
  const smooth = loop.left.map((_, frame) => loop.left[frame >> 5]);
  smooth.copyWithin(copyFrame, 100, 612);
  expect(bestMatch(pcmOf(smooth), 100, range, 512)).toBe(copyFrame);
});

it('keeps to the middle of the range in silence, and with no window to compare', () => {
  for (const [loop, windowFrames] of [
    [loopOf(() => 0), 512],
    [loopOf(noise()), 8],
  ] as const) {
    expect(Math.abs(bestMatch(loop.pcm, 100, range, windowFrames) - 2500)).toBeLessThanOrEqual(20);
  }
});
