import { FADE_FRAMES } from '../dsp/block';
import { BLOCK_FRAMES } from '../flac/format';
import { encodeFrame } from '../flac/frame';
import { MOST_LATE_FRAMES } from './lateness';
import { TAKE_RING_FRAMES } from './protocol';

/** A waveform needs only some of the samples. An odd step takes them from both sides. */
const PEAK_STRIDE = 17;

/** A late finish may take back the end, and a take that is cut off needs room for a fade. */
const HELD_FRAMES = MOST_LATE_FRAMES + FADE_FRAMES;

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

export function peakOf(block: Int16Array): number {
  let peak = 0;
  for (let at = 0, end = block.length; at < end; at += PEAK_STRIDE) {
    const sample = block[at];
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return Math.min(255, Math.ceil(peak / 128));
}

export const fadedOut = (block: Int16Array, framesToLast: number) =>
  block.map((sample, at) => sample * Math.min(1, (framesToLast - (at >> 1)) / FADE_FRAMES));

const ringIndex = (frame: number) => (frame % TAKE_RING_FRAMES) * 2;

/** Follows one take through the engine's ring. It throws if the ring has run over what was still unread. */
export function createTakeEncoder(takeRing: Int16Array): TakeEncoder {
  let encodedFrames = 0;

  function nextChunk(takeFrames: number, fadeOut: boolean): TakeChunk {
    const unreadFrames = takeFrames - encodedFrames;
    if (unreadFrames > TAKE_RING_FRAMES)
      throw new Error('The device could not write the recording fast enough.');
    const frames = Math.min(BLOCK_FRAMES, unreadFrames);
    // The ring's length is a whole number of blocks, so a block never wraps.
    const block = takeRing.subarray(ringIndex(encodedFrames), ringIndex(encodedFrames) + 2 * frames);
    const bytes = encodeFrame(
      fadeOut ? fadedOut(block, unreadFrames - 1) : block,
      2,
      encodedFrames / BLOCK_FRAMES,
    );
    encodedFrames += frames;
    return { bytes: bytes.slice(), peaks: Uint8Array.of(peakOf(block)) };
  }

  return {
    drain: (takeFrames) =>
      takeFrames - encodedFrames >= BLOCK_FRAMES + HELD_FRAMES ? nextChunk(takeFrames, false) : null,
    finish(takeFrames) {
      if (encodedFrames >= takeFrames) return null;
      const last = ringIndex(takeFrames - 1);
      return nextChunk(takeFrames, takeRing[last] !== 0 || takeRing[last + 1] !== 0);
    },
  };
}
