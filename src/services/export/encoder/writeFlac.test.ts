import { expect, test } from 'vitest';
import { encodeFlac } from '../../core/flac/encodeFlac';
import { decodeFlac } from '../../core/flac/testing/decodeFlac';
import { memoryPort } from '../testing/memoryPort';
import { writeFlac } from './writeFlac';

const FRAMES_PER_MS = 48;
const DURATION_MS = 20_000;

/** Noise, whose frames are large, then silence, whose frames are tiny. */
const channels = [7919, 104729].map((step) =>
  Int16Array.from({ length: DURATION_MS * FRAMES_PER_MS }, (_, at) =>
    at < 15_000 * FRAMES_PER_MS ? ((at * at + at * step) % 65536) - 32768 : 0,
  ),
);
const file = encodeFlac(channels);

async function cut(startMs: number, endMs: number, fadeMs = 0, source = file) {
  const { port, written } = memoryPort(source);
  await writeFlac({ fileUri: '', startMs, endMs, fadeMs }, {}, port);
  return decodeFlac(written());
}

test.each([
  [0, 1000],
  [1875, 9375],
  [12_001, 17_333],
  [16_000, DURATION_MS],
])('from %i to %i ms, a cut keeps every bit between its ramps', async (startMs, endMs) => {
  const sides = await cut(startMs, endMs);
  sides.forEach((side, index) => {
    const source = channels[index].subarray(startMs * FRAMES_PER_MS, endMs * FRAMES_PER_MS);
    expect(side.length).toBe(source.length);
    expect(side.subarray(256, -257).findIndex((sample, at) => sample !== source[at + 256])).toBe(-1);
    expect(side.at(-1)).toBe(0);
  });
  if (startMs > 0) expect(sides[0][0]).toBe(0);
});

test('a fade is at a quarter of the level half way through', async () => {
  const [left] = await cut(0, 8000, 4000);
  const at = (ms: number) => left[ms * FRAMES_PER_MS] / channels[0][ms * FRAMES_PER_MS];
  expect(at(3999)).toBe(1);
  expect(at(6000)).toBeCloseTo(0.25, 2);
});

test.each([
  ['missing', new Uint8Array()],
  ['cut short', file.slice(0, file.length / 2)],
  ['damaged in the middle', file.slice().fill(0, 1_000_000, 1_050_000)],
])('a file that is %s is refused', async (_, source) => {
  await expect(cut(1000, DURATION_MS, 0, source)).rejects.toThrow('missing or damaged');
});
