import { expect, test } from 'vitest';
import { heardEffects } from '../engine/effectLayers';
import { createRemix } from './schema';
import { withLooperReleased } from './score';

const { effects: saved } = createRemix();

test('a finger wins over tilt, and tilt over the remix, one value at a time', () => {
  const tilt = { lowFilter: { cutoffHz: 500 }, delay: { wet: 0.8 } };
  const heard = heardEffects(saved, {}, { tilt, finger: { lowFilter: { cutoffHz: 900 } } });
  expect(heard.lowFilter).toMatchObject({ cutoffHz: 900, resonance: saved.lowFilter.resonance });
  expect(heard.delay).toMatchObject({ wet: 0.8, feedback: saved.delay.feedback });
  expect(saved.highFilter).toMatchObject(heard.highFilter);
});

test('either a finger or tilt holds the Looper, and a document cannot', () => {
  const [held, free] = [true, false].map((engaged) => ({ looper: { engaged } }));
  const stuck = { ...saved, looper: { ...saved.looper, enabled: true, engaged: true } };
  expect(heardEffects(saved, {}, { tilt: held, finger: free }).looper.engaged).toBe(true);
  expect(heardEffects(saved, {}, { tilt: free, finger: held }).looper.engaged).toBe(true);
  expect(withLooperReleased(createRemix({ effects: stuck })).effects.looper.engaged).toBe(false);
});

test('a move lies over the remix, and under tilt', () => {
  const move = { lowFilter: { enabled: true, cutoffHz: 300, resonance: 3 } };
  const heard = heardEffects(saved, move, { tilt: { lowFilter: { cutoffHz: 500 } }, finger: {} });
  expect(heard.lowFilter).toEqual({ enabled: true, cutoffHz: 500, resonance: 3 });
});
