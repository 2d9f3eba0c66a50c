import { MAX_TAKE_MS } from '@/config/limits';
import { BLOCK_FRAMES, MAX_FRAME_BYTES } from '../flac/format';
import { encodeFrame } from '../flac/frame';
import { msToFrames } from '../time/musicalTime';
import type { BarReport, LoopAudio, Score } from './protocol';
import { renderInSteps } from './renderScore';
import { fadedOut, peakOf, type TakeChunk } from './takeEncoder';

const MAX_FRAMES = msToFrames(MAX_TAKE_MS);
/** About two seconds of sound: few enough messages to be cheap, and quick enough to be cancelled. */
const STEPS_PER_PIECE = 24;

export interface RenderProgress {
  /** Of the whole take so far. */
  frames: number;
  /** Those that ended since the last report. */
  bars: BarReport[];
  isLast: boolean;
}

export interface RenderedPiece extends RenderProgress {
  /** Its bytes are good until the next piece is asked for. */
  chunk: TakeChunk;
}

/** The song as the contents of a take's files, a piece for each call. Echoes past the longest take are cut. */
export function createTakeRenderer(score: Score, loops: LoopAudio[]): () => RenderedPiece {
  const bars: BarReport[] = [];
  const steps = renderInSteps(score, loops, (bar) => bars.push(bar));
  const bytes = new Uint8Array(STEPS_PER_PIECE * MAX_FRAME_BYTES);
  let frames = 0;
  let isLast = false;

  function withinLimit(block: Int16Array): Int16Array {
    const roomFrames = MAX_FRAMES - frames;
    if (block.length < 2 * roomFrames) return block;
    isLast = true;
    return block.length > 2 * roomFrames
      ? fadedOut(block.subarray(0, 2 * roomFrames), roomFrames - 1)
      : block;
  }

  return function nextPiece() {
    const peaks: number[] = [];
    let byteCount = 0;
    for (let step = 0; step < STEPS_PER_PIECE && !isLast; step++) {
      const { value, done = false } = steps.next();
      isLast = done;
      if (!value) continue;
      const block = withinLimit(value);
      const encoded = encodeFrame(block, 2, frames / BLOCK_FRAMES);
      bytes.set(encoded, byteCount);
      byteCount += encoded.length;
      peaks.push(peakOf(block));
      frames += block.length / 2;
    }
    return {
      chunk: { bytes: bytes.subarray(0, byteCount), peaks: Uint8Array.from(peaks) },
      frames,
      bars: bars.splice(0),
      isLast,
    };
  };
}
