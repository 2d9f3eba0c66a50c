import { FLACDecoder } from '@wasm-audio-decoders/flac';
import { FADE_FRAMES } from '../../core/dsp/block';
import { measureFrame } from '../../core/flac/measureFrame';
import { findWholeEnd } from '../../core/flac/wholeFrames';
import { framesToMs, msToFrames } from '../../core/time/musicalTime';
import { fadeAt, frameCountOf, type Excerpt } from '../excerpt';
import { PIECE_BYTES, type Port } from '../job';
import { release } from '../release';

export type Stereo = [left: Float32Array<ArrayBuffer>, right: Float32Array<ArrayBuffer>];

type Source = Pick<Port, 'soundBytes' | 'readSound'>;

/** The decoder's floats are 16-bit samples over this. */
export const FULL_SCALE = 32767;

const DAMAGED = 'The recording’s file is missing or damaged.';

/** Our files have no seek table, but each of their frames is numbered. So a place is found by halving. */
async function seek(source: Source, fileBytes: number, frame: number) {
  const wholeBefore = (offset: number) =>
    findWholeEnd(offset, (start, length) => source.readSound(start, start + length));
  let [low, high] = [0, frame > 0 ? fileBytes : 0];
  while (high - low > PIECE_BYTES) {
    const middle = Math.floor((low + high) / 2);
    if ((await wholeBefore(middle)).totalFrames <= frame) low = middle;
    else high = middle;
  }
  return wholeBefore(low);
}

/** The library could find the frames too, but it copies each several times over as it looks. */
async function* decode(source: Source, from: number, to: number): AsyncGenerator<Float32Array[]> {
  const decoder = new FLACDecoder();
  await decoder.ready;
  try {
    for (let start = from; start < to;) {
      const piece = await source.readSound(start, Math.min(to, start + PIECE_BYTES));
      let at = 0;
      for (let frame; (frame = measureFrame(piece, at)); at = frame.byteLength) {
        const { channelData, errors } = await decoder.decodeFrames([piece.subarray(at, frame.byteLength)]);
        if (errors.length > 0) return;
        yield channelData;
      }
      if (at === 0) return;
      start += at;
      release(piece);
    }
  } finally {
    decoder.free();
  }
}

/** Applies the fade, and a few milliseconds' ramp at each end, where a cut would click. */
function shape(block: Stereo, firstFrame: number, excerpt: Excerpt): Stereo {
  const [left, right] = block;
  const lastFrame = frameCountOf(excerpt) - 1;
  for (let at = 0; at < left.length; at++) {
    const frame = firstFrame + at;
    const rampIn = excerpt.startMs > 0 ? frame / FADE_FRAMES : 1;
    const ramp = Math.min(1, rampIn, (lastFrame - frame) / FADE_FRAMES);
    const gain = ramp * fadeAt(excerpt, excerpt.startMs + framesToMs(frame));
    left[at] *= gain;
    right[at] *= gain;
  }
  return block;
}

/** The excerpt's sound, in blocks of `blockFrames` and a shorter last one. Each is good until the next, and the file is never held whole. */
export async function* readExcerpt(
  source: Source,
  excerpt: Excerpt,
  blockFrames: number,
): AsyncGenerator<Stereo> {
  const fileBytes = await source.soundBytes();
  const startFrame = Math.round(msToFrames(excerpt.startMs));
  const totalFrames = frameCountOf(excerpt);
  const place = await seek(source, fileBytes, startFrame);
  let toSkip = startFrame - place.totalFrames;
  let [given, filled] = [0, 0];
  const newBlock = (): Stereo => {
    const frames = Math.min(blockFrames, totalFrames - given);
    return [new Float32Array(frames), new Float32Array(frames)];
  };
  let block = newBlock();

  for await (const channels of decode(source, place.byteLength, fileBytes)) {
    const frames = channels[0].length;
    let at = Math.min(frames, toSkip);
    toSkip -= at;
    while (at < frames) {
      const count = Math.min(frames - at, block[0].length - filled);
      block.forEach((side, index) => side.set(channels[index].subarray(at, at + count), filled));
      at += count;
      filled += count;
      if (filled < block[0].length) continue;
      yield shape(block, given, excerpt);
      given += filled;
      if (given === totalFrames) return;
      filled = 0;
      if (totalFrames - given < blockFrames) block = newBlock();
    }
  }
  throw new Error(DAMAGED);
}
