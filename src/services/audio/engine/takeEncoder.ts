import { BLOCK_FRAMES } from '../flac/format';
import { encodeFrame } from '../flac/frame';
import { TAKE_RING_FRAMES } from './protocol';

/** Held back until the take ends, in case it is cut off with no fade of the engine's. */
const CLOSING_FADE_FRAMES = 256;

export interface TakeChunk {
  /** One FLAC frame, to append to the take's file. */
  bytes: Uint8Array<ArrayBuffer>;
  /** Its peak from 0 to 255, to append to the take's waveform. */
  peaks: Uint8Array<ArrayBuffer>;
}

/** Each call gives one chunk, so that a busy thread can stop between them, or null when there is none. */
export interface TakeEncoder {
  /** While the take runs, with the count of frames so far. */
  drain(takeFrames: number): TakeChunk | null;
  /** After it has ended, with its final count. */
  finish(takeFrames: number): TakeChunk | null;
}

/** Follows one take through the engine's ring. It throws if the ring has run over what was still unread. */
export function createTakeEncoder(takeRing: Int16Array): TakeEncoder {
  const block = [new Int32Array(BLOCK_FRAMES), new Int32Array(BLOCK_FRAMES)];
  let encodedFrames = 0;

  const ringIndex = (frame: number) => (frame % TAKE_RING_FRAMES) * 2;

  /** The ring's length is a whole number of blocks, so a block never wraps. Gives the block's peak. */
  function readBlock(frames: number): number {
    const [left, right] = block;
    const ring = takeRing;
    let peak = 0;
    for (let index = 0, at = ringIndex(encodedFrames); index < frames; index++, at += 2) {
      const sum = (left[index] = ring[at]) + (right[index] = ring[at + 1]);
      if (sum > peak) peak = sum;
      else if (-sum > peak) peak = -sum;
    }
    return Math.min(255, Math.ceil(peak / 256));
  }

  function fadeToward(lastFrame: number, frames: number): void {
    for (let index = Math.max(0, lastFrame - CLOSING_FADE_FRAMES - encodedFrames); index < frames; index++) {
      const gain = (lastFrame - encodedFrames - index) / CLOSING_FADE_FRAMES;
      for (const samples of block) samples[index] *= gain;
    }
  }

  function nextChunk(takeFrames: number, fadeOut: boolean): TakeChunk {
    if (takeFrames - encodedFrames > TAKE_RING_FRAMES)
      throw new Error('The device could not write the take fast enough.');
    const frames = Math.min(BLOCK_FRAMES, takeFrames - encodedFrames);
    const peak = readBlock(frames);
    if (fadeOut) fadeToward(takeFrames - 1, frames);
    const bytes = encodeFrame(block, frames, encodedFrames / BLOCK_FRAMES);
    encodedFrames += frames;
    return { bytes, peaks: Uint8Array.of(peak) };
  }

  return {
    drain: (takeFrames) =>
      takeFrames - encodedFrames >= BLOCK_FRAMES + CLOSING_FADE_FRAMES ? nextChunk(takeFrames, false) : null,
    finish(takeFrames) {
      if (encodedFrames >= takeFrames) return null;
      const last = ringIndex(takeFrames - 1);
      return nextChunk(takeFrames, takeRing[last] !== 0 || takeRing[last + 1] !== 0);
    },
  };
}
