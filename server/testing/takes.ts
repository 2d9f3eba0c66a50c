import { SAMPLE_RATE } from '@/config/limits';
import { encodeFlac } from '@/services/core/flac/encodeFlac';

/** A FLAC of seeded noise, which hardly compresses. `level` gives its loudness, from 0 to 1, through the take. */
export function noiseTake(seconds: number, level = (_share: number) => 0.5): Buffer<ArrayBuffer> {
  const frames = Math.round(seconds * SAMPLE_RATE);
  let seed = frames;
  const noise = () => (seed = (Math.imul(seed, 1664525) + 1013904223) | 0) >> 16;
  const channels = [new Int16Array(frames), new Int16Array(frames)];
  for (const samples of channels)
    for (let frame = 0; frame < frames; frame++) samples[frame] = noise() * level(frame / frames);
  return Buffer.from(encodeFlac(channels).buffer);
}

/** A long take that is quick to make and to send. */
export const silentTake = (seconds: number): Buffer<ArrayBuffer> =>
  Buffer.from(encodeFlac([new Int16Array(Math.round(seconds * SAMPLE_RATE))]).buffer);

/** The same sound under a header that claims another length. */
export function claiming(take: Buffer, seconds: number): Buffer<ArrayBuffer> {
  const copy = Buffer.from(take);
  copy.writeUInt32BE(seconds * SAMPLE_RATE, 22);
  return copy;
}

export const SHORT_TAKE = noiseTake(1);

/** The same sound with a block of padding among its tags. */
export function padded(take: Buffer, bytes: number): Buffer<ArrayBuffer> {
  const padding = Buffer.alloc(4 + bytes);
  padding.writeUInt32BE(0x01000000 + bytes);
  return Buffer.concat([take.subarray(0, 42), padding, take.subarray(42)]);
}
