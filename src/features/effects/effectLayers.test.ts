import { expect, test } from 'vitest';
import { createRemix } from '@/services/remix/schema';
import { heardEffects } from './effectLayers';

const { effects: saved } = createRemix();

test('a finger wins over tilt, and tilt over the remix, one value at a time', () => {
  const tilt = { lowFilter: { cutoffHz: 500 }, delay: { wet: 0.8 } };
  const heard = heardEffects(saved, tilt, { lowFilter: { cutoffHz: 900 } });
  expect(heard.lowFilter).toMatchObject({ cutoffHz: 900, resonance: saved.lowFilter.resonance });
  expect(heard.delay).toMatchObject({ wet: 0.8, feedback: saved.delay.feedback });
  expect(heard.highFilter).toEqual(saved.highFilter);
});

test('either a finger or tilt holds the Looper, and a document cannot', () => {
  const [held, free] = [true, false].map((engaged) => ({ looper: { engaged } }));
  const stuck = { ...saved, looper: { ...saved.looper, enabled: true, engaged: true } };
  expect(heardEffects(saved, held, free).looper.engaged).toBe(true);
  expect(heardEffects(saved, free, held).looper.engaged).toBe(true);
  expect(heardEffects(stuck, {}, {}).looper.engaged).toBe(false);
});
