import { expect, it } from 'vitest';
import { BLOCK_FRAMES } from '../flac/format';
import { flacHeader } from '../flac/header';
import { decodeFlac } from '../flac/testing/decodeFlac';
import { TAKE_RING_FRAMES } from './protocol';
import { createTakeEncoder } from './takeEncoder';

/** Plays `samples` through a ring, with the encoder following in uneven steps. */
async function record(samples) {
  const ring = new Int16Array(TAKE_RING_FRAMES * 2);
  const encoder = createTakeEncoder(ring);
  const chunks = [];
  const collect = (next) => {
    for (let chunk = next(); chunk; chunk = next()) chunks.push(chunk);
  };
  samples.forEach((sample, frame) => {
    ring.fill(sample, (frame % TAKE_RING_FRAMES) * 2, (frame % TAKE_RING_FRAMES) * 2 + 2);
    if (frame % 10_007 === 0) collect(() => encoder.drain(frame + 1));
  });
  collect(() => encoder.finish(samples.length));
  const [left] = await decodeFlac(
    Buffer.concat([flacHeader({ channels: 2, totalFrames: 0 }), ...chunks.map((chunk) => chunk.bytes)]),
  );
  return { left, peaks: chunks.flatMap((chunk) => [...chunk.peaks]) };
}

it('keeps every sample of a take longer than the ring, with a peak for each block', async () => {
  const samples = Int16Array.from(
    { length: TAKE_RING_FRAMES + 50_000 },
    (_, frame) => 16384 * Math.sin(frame / 9),
  );
  samples[samples.length - 1] = 0;
  const { left, peaks } = await record(samples);
  expect(Buffer.from(left.buffer).equals(Buffer.from(samples.buffer))).toBe(true);
  expect(peaks).toEqual(new Array(Math.ceil(samples.length / BLOCK_FRAMES)).fill(128));
});

it('fades a take that was cut off, even across a block line', async () => {
  const { left } = await record(new Int16Array(5 * BLOCK_FRAMES + 100).fill(20000));
  expect([left.at(-300), left.at(-1)]).toEqual([20000, 0]);
  expect(Math.max(...left.subarray(1).map((sample, frame) => Math.abs(sample - left[frame])))).toBeLessThan(
    80,
  );
});

it('refuses to encode what the ring has run over', () => {
  const encoder = createTakeEncoder(new Int16Array(TAKE_RING_FRAMES * 2));
  expect(() => encoder.drain(TAKE_RING_FRAMES + 1)).toThrow(/fast enough/);
});
