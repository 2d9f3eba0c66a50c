import { expect, it } from 'vitest';
import { createHeardPosition } from './heardPosition';

const BAR_MS = 2000;

/** What the screen shows on each frame, for an engine that moves in bursts of 21 ms and loops four bars. */
function shownBars(latencyMs: number) {
  const heardPosition = createHeardPosition();
  return Array.from({ length: 600 }, (_, frame) => {
    const timeMs = (frame * 1000) / 60;
    const bar = ((Math.floor(timeMs / 21) * 21) / BAR_MS) % 4;
    return { timeMs, bar: heardPosition({ timeMs, bar, bpm: 120 }, latencyMs) };
  });
}

it('shows the bar that is heard, which is later than the engine’s by the latency', () => {
  const shown = shownBars(171);
  expect(shown[5].bar).toBe(0);
  for (const { timeMs, bar } of shown.slice(30, 470))
    expect(Math.abs(bar * BAR_MS - (timeMs - 171))).toBeLessThan(20);
});

it.each([0, 21, 85, 171])('never shows the bar after the loop’s end, at a latency of %i ms', (latencyMs) => {
  expect(Math.max(...shownBars(latencyMs).map(({ bar }) => bar))).toBeLessThan(4);
});

it('moves evenly between the engine’s bursts, and jumps only when the loop comes round', () => {
  const bars = shownBars(85)
    .slice(30)
    .filter(({ bar }) => bar < 3.9999);
  const stepsMs = bars.slice(1).map(({ bar }, frame) => (bar - bars[frame].bar) * BAR_MS);
  expect(stepsMs.filter((stepMs) => Math.abs(stepMs - 1000 / 60) > 2)).toEqual([
    expect.closeTo(-4 * BAR_MS, -2),
  ]);
});
