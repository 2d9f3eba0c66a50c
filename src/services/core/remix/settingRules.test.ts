import { expect, it } from 'vitest';
import { createRemix } from './schema';
import { setBpm, setEffect, setLane, setLooping, setRegion, setSensitivity } from './settingRules';
import { applied } from './testing/remixes';

const remix = createRemix({ region: { startBar: 4, endBar: 8 } });

it('keeps tempo, sensitivity and the region within their limits', () => {
  expect([20, 99.6, 999].map((bpm) => applied(remix, setBpm(bpm)).bpm)).toEqual([70, 100, 180]);
  expect(applied(remix, setSensitivity(9)).sensitivity).toBe(2);
  expect(applied(remix, setRegion({ startBar: 70, endBar: 3 })).region).toEqual({ startBar: 63, endBar: 64 });
});

it('switches looping on with a region', () => {
  expect(applied(remix, setLooping(false), setRegion({ startBar: 0, endBar: 2 })).looping).toBe(true);
});

it('gives back the same remix when nothing changes, so that no undo step is made', () => {
  const idle = [
    setBpm(128),
    setRegion({ startBar: 4, endBar: 8 }),
    setEffect('delay', { wet: 0.3 }),
    setLane(0, { volume: 1 }),
  ];
  expect(applied(remix, ...idle)).toBe(remix);
});

it('leaves the lanes alone when an effect changes, so that the score is not sent again', () => {
  const changed = applied(remix, setEffect('delay', { wet: 1 }));
  expect(changed.effects.delay).toEqual({ ...remix.effects.delay, wet: 1 });
  expect(changed.lanes).toBe(remix.lanes);
});
