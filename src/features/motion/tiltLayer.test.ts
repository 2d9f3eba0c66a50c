import { expect, test } from 'vitest';
import type { EffectLayer } from '@/services/core/engine/protocol';
import { remixSchema } from '@/services/core/remix/schema';
import { tiltLayer } from './tiltLayer';

const assigned = (axes: Record<string, string>) =>
  remixSchema.parse({
    version: 2,
    effects: Object.fromEntries(Object.entries(axes).map(([type, motionAxis]) => [type, { motionAxis }])),
  }).effects;

const allOnY = assigned({ lowFilter: 'y', highFilter: 'y', delay: 'y', looper: 'y' });

test.each([
  [0.5, Math.sqrt(20_000 * 150), Math.sqrt(20 * 6000), 0.5],
  [1, 150, 6000, 1],
])('a value of %d sweeps the filters on a log scale and sets the wet', (y, lowHz, highHz, wet) => {
  expect(tiltLayer({ x: 0.3, y }, allOnY, {})).toMatchObject({
    lowFilter: { cutoffHz: expect.closeTo(lowHz) },
    highFilter: { cutoffHz: expect.closeTo(highHz) },
    delay: { enabled: true, wet },
  });
});

test.each([-0.5, 0, 0.05])('a value of %d leaves the stored settings and any move alone', (y) => {
  expect(tiltLayer({ x: 0.3, y }, allOnY, {})).toEqual({});
});

test('each effect follows its own axis, and one with none is left alone', () => {
  expect(tiltLayer({ x: 0.25, y: 1 }, assigned({ delay: 'x' }), {})).toEqual({
    delay: { enabled: true, wet: 0.25 },
  });
});

test.each([1, -1])('the Looper engages over 0.7 and lets go under 0.6 (direction %i)', (sign) => {
  let layer: EffectLayer = {};
  const engaged = [0.65, 0.7, 0.71, 0.65, 0.6, 0.59, 0.69].map((value) => {
    layer = tiltLayer({ x: 0, y: sign * value }, allOnY, layer);
    return layer.looper?.engaged ?? false;
  });
  expect(engaged).toEqual([false, false, true, true, true, false, false]);
});
