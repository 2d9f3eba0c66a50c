import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeFlac } from './encodeFlac';
import { BLOCK_FRAMES } from './format';
import { flacHeader, HEADER_BYTES } from './header';
import { decodeFlac } from './testing/decodeFlac';
import { findWholeEnd } from './wholeFrames';

const hash = (index) =>
  Math.imul(Math.imul(index, 0x9e3779b1) ^ (Math.imul(index, 0x85ebca6b) >>> 13), 0xc2b2ae35) >> 16;

const SIGNALS = {
  silence: () => 0,
  tone: (index) => 20000 * Math.sin(index / 20),
  'tone with hiss': (index) => 20000 * Math.sin(index / 20) + (hash(index) >> 8),
  noise: hash,
  'full-scale square': (index) => (index % 2 ? 32767 : -32768),
  'lone clicks': (index) => (index % 1000 === 7 ? -32768 : 0),
};
const signal = (name, frames) => new Int16Array(frames).map((_, index) => SIGNALS[name](index));
const same = (a, b) => Buffer.from(a.buffer).equals(Buffer.from(b.buffer));
const wholeEndOf = (file) =>
  findWholeEnd(file.length, (offset, length) => file.subarray(offset, offset + length));

describe('the encoder', () => {
  it('is lossless for any pair of signals at any length', async () => {
    const names = fc.array(fc.constantFrom(...Object.keys(SIGNALS)), { minLength: 1, maxLength: 2 });
    const lastBlock = fc.oneof(fc.constantFrom(0, 1, 2, 3, BLOCK_FRAMES - 1), fc.nat(BLOCK_FRAMES));
    await fc.assert(
      fc.asyncProperty(names, lastBlock, async (chosen, extra) => {
        const channels = chosen.map((name) => signal(name, 3 * BLOCK_FRAMES + extra));
        const decoded = await decodeFlac(encodeFlac(channels));
        expect(decoded.map((samples, channel) => same(samples, channels[channel]))).toEqual(
          channels.map(() => true),
        );
      }),
      { seed: 1, numRuns: 120 },
    );
  });

  it('numbers the frames of a long file', async () => {
    const samples = new Int16Array(2100 * BLOCK_FRAMES).fill(5);
    const file = encodeFlac([samples]);
    expect(same((await decodeFlac(file))[0], samples)).toBe(true);
    expect(await wholeEndOf(file)).toEqual({ byteLength: file.length, totalFrames: samples.length });
  });

  it('shrinks music, and does not grow noise', () => {
    const share = (left, right) => (encodeFlac([left, right]).length - HEADER_BYTES) / (4 * left.length);
    expect(share(signal('tone with hiss', 48000), signal('tone with hiss', 48000))).toBeLessThan(0.35);
    expect(share(signal('noise', 48000), signal('noise', 48000).reverse())).toBeLessThan(1.035);
  });
});

describe('the header', () => {
  it('keeps its size whatever the total and the tags', () => {
    const header = flacHeader({ channels: 2, totalFrames: 28_800_000, tags: { TITLE: '夜の海 🌊' } });
    expect(header).toHaveLength(HEADER_BYTES);
    expect(Buffer.from(header).readUInt32BE(22)).toBe(28_800_000);
    expect(Buffer.from(header).includes('TITLE=夜の海 🌊')).toBe(true);
  });

  it('refuses tags that do not fit', () => {
    expect(() =>
      flacHeader({ channels: 2, totalFrames: 0, tags: { TITLE: 'x'.repeat(HEADER_BYTES) } }),
    ).toThrow(/too long/);
  });
});

describe('a cut file', () => {
  const channels = [signal('tone with hiss', 9 * BLOCK_FRAMES + 99), signal('noise', 9 * BLOCK_FRAMES + 99)];
  const file = encodeFlac(channels);
  const ends = Array.from({ length: 11 }, (_, blocks) => {
    const kept = channels.map((samples) => samples.subarray(0, blocks * BLOCK_FRAMES));
    return { byteLength: encodeFlac(kept).length, totalFrames: kept[0].length };
  });

  it('ends at its last whole frame, wherever it was cut', async () => {
    const nearAnEnd = fc.constantFrom(...ends.flatMap(({ byteLength }) => [byteLength - 1, byteLength]));
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.nat(file.length), nearAnEnd), async (cut) => {
        expect(await wholeEndOf(file.subarray(0, cut))).toEqual(
          ends.findLast((end) => end.byteLength <= cut) ?? ends[0],
        );
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  it('looks past the zeros that a crash can leave', async () => {
    const padded = new Uint8Array(file.length + 300_000);
    padded.set(file.subarray(0, ends[5].byteLength + 500));
    expect(await wholeEndOf(padded)).toEqual(ends[5]);
  });
});
