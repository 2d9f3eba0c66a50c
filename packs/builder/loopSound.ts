import { counted } from '@/config/counted';
import { SAMPLE_RATE } from '@/config/limits';
import { LOOP_BARS } from '@/services/core/pack/format';
import { barsToFrames, barsToMs, framesToMs } from '@/services/core/time/musicalTime';
import { decodeAtOwnRate, decodeSpan, resampleLoop } from './decode/decode';
import type { AudioFile } from './decode/probe';
import { withoutOffset } from './decode/withoutOffset';
import { notNumbers, Problem } from './problems';
import type { Grid } from './pulse/settleGrid';
import { AUDIBLE_CLICK, BLEND_FRAMES, cutLoop, seamClick } from './seam';
import { framesOf, loopFrames, peakOf, type Sound } from './sound';

/** How far a file's length may miss its bars. */
export const LENGTH_TOLERANCE_MS = 20;
/** Lossy encoders fill their last block or two with silence. */
const MAX_PADDING_FRAMES = 2304;

const inSeconds = (ms: number) => `${(ms / 1000).toFixed(3)} s`;

function wrongLength({ path }: AudioFile, lengthMs: number, bars: number, bpm: number): Problem {
  const fitting = LOOP_BARS.find((other) => Math.abs(barsToMs(other, bpm) / lengthMs - 1) < 0.01);
  const advice =
    fitting && fitting !== bars
      ? `Did you mean "bars: ${fitting}"?`
      : lengthMs > barsToMs(bars, bpm)
        ? 'Check the bars and BPM, or give a "startBar" to cut the loop from the file.'
        : 'Check the bars and BPM.';
  const expected = `${counted(bars, 'bar')} at ${bpm} BPM would be ${inSeconds(barsToMs(bars, bpm))}`;
  return new Problem(`${path} is ${inSeconds(lengthMs)} long, but ${expected}. ${advice}`);
}

function audible(loop: Sound, what: string): Sound {
  const peak = peakOf(loop);
  if (!Number.isFinite(peak)) throw notNumbers(what);
  if (peak < 1 / 32768) throw new Problem(`${what} is silent.`);
  return loop;
}

/** A file that holds one loop. If it is clean, lossless, exact in length and at the engine's rate, no sample changes. */
export async function wholeFileLoop(file: AudioFile, bars: number, bpm: number): Promise<Sound> {
  const expectedMs = barsToMs(bars, bpm);
  const headerMs = (file.seconds ?? 0) * 1000;
  if (!file.lossy && headerMs > 2 * expectedMs) throw wrongLength(file, headerMs, bars, bpm);

  const sound = (await decodeAtOwnRate(file)).map(withoutOffset);
  const lengthMs = (framesOf(sound) * 1000) / file.rate;
  const paddingMs = file.lossy ? (MAX_PADDING_FRAMES * 1000) / file.rate : 0;
  if (
    lengthMs < expectedMs - LENGTH_TOLERANCE_MS ||
    lengthMs > expectedMs + LENGTH_TOLERANCE_MS + paddingMs
  ) {
    throw wrongLength(file, lengthMs, bars, bpm);
  }

  const ownFrames = Math.round((barsToFrames(bars, bpm) * file.rate) / SAMPLE_RATE);
  const spareFrames = framesOf(sound) - ownFrames;
  const plain = sound.map((channel) => withLength(channel, ownFrames));
  // Programs round a length up or down as they please, and one frame is no reason to touch the artist's seam.
  const asMade = !file.lossy && Math.abs(spareFrames) <= 1;
  const seamHolds = spareFrames >= -1 && seamClick(plain) < AUDIBLE_CLICK;
  const fitted = asMade || seamHolds ? plain : cutLoop(sound, 0, ownFrames);
  const loop = file.rate === SAMPLE_RATE ? fitted : await resampleLoop(fitted, file, loopFrames(bars, bpm));
  return audible(loop, file.path);
}

/** A missing last frame is filled in halfway to the first. */
function withLength(channel: Float32Array, frames: number): Float32Array {
  const fitted = new Float32Array(frames).fill((channel[channel.length - 1] + channel[0]) / 2, -1);
  fitted.set(channel.subarray(0, frames));
  return fitted;
}

export interface Passage {
  /** Counted from 0. */
  startBar: number;
  bars: number;
}

/** Decodes as much of a stem as the passages need, and gives a function that cuts any one of them. */
export async function openStem(file: AudioFile, passages: readonly Passage[], { bpm, offsetSeconds }: Grid) {
  const startOf = ({ startBar }: Passage) =>
    Math.round(offsetSeconds * SAMPLE_RATE + barsToFrames(startBar, bpm));
  const from = Math.max(0, Math.min(...passages.map(startOf)) - BLEND_FRAMES);
  const to = Math.max(...passages.map((passage) => startOf(passage) + loopFrames(passage.bars, bpm)));
  const span = await decodeSpan(file, from, to);
  const reachedMs = framesOf(span) > 0 ? framesToMs(from + framesOf(span)) : (file.seconds ?? 0) * 1000;

  return (passage: Passage): Sound => {
    const endMs = 1000 * offsetSeconds + barsToMs(passage.startBar + passage.bars, bpm);
    const asked = `${counted(passage.bars, 'bar')} from startBar ${passage.startBar}`;
    if (endMs > reachedMs + LENGTH_TOLERANCE_MS) {
      const needed = `${asked} at ${bpm} BPM would end at ${inSeconds(endMs)}`;
      throw new Problem(`${file.path} is ${inSeconds(reachedMs)} long, but ${needed}.`);
    }
    const loop = cutLoop(span, startOf(passage) - from, loopFrames(passage.bars, bpm));
    return audible(loop.map(withoutOffset), `${file.path}, for ${asked},`);
  };
}
