import { expect, test } from 'vitest';
import { loudnessOf } from './loudness';
import { dbToGain } from './sound';
import { played, sampled, sine, times } from './testing/signals';

const tone = (db: number) => sine(1000, dbToGain(db));

test('a 1 kHz tone at -23 dBFS is -23 LUFS, in stereo or in mono', () => {
  const samples = sampled(tone(-23), 3);
  expect(loudnessOf([samples, samples])).toBeCloseTo(-23, 1);
  expect(loudnessOf([samples])).toBeCloseTo(-23, 1);
});

test('quiet passages are gated out', () => {
  const samples = played([...times(5, tone(-36)), ...times(30, tone(-23)), ...times(5, tone(-36))]);
  expect(loudnessOf([samples])).toBeCloseTo(-23, 1);
});

test('silence has no loudness', () => {
  expect(loudnessOf([new Float32Array(48_000)])).toBe(-Infinity);
});
