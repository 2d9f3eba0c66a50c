import { SAMPLE_RATE } from '@/config/limits';
import { barsToFrames, barsToMs, framesToMs } from '@/services/audio/time/musicalTime';
import { LOOP_BARS } from '@/services/pack/format';
import { decode, resampleLoop } from './decode/decode';
import type { AudioFile } from './decode/probe';
import { Problem } from './problems';
import { cutLoop } from './seam';
import { framesOf, loopFrames, peakOf, type Sound } from './sound';

/** How far a file's length may miss its bars. */
export const LENGTH_TOLERANCE_MS = 20;
/** Lossy encoders fill their last block or two with silence. */
const MAX_PADDING_FRAMES = 2304;

const inSeconds = (ms: number) => `${(ms / 1000).toFixed(3)} s`;
export const inBars = (bars: number): string => (bars === 1 ? '1 bar' : `${bars} bars`);

function wrongLength({ path }: AudioFile, lengthMs: number, bars: number, bpm: number): Problem {
  const fitting = LOOP_BARS.find((other) => Math.abs(barsToMs(other, bpm) / lengthMs - 1) < 0.01);
  const advice =
    fitting && fitting !== bars
      ? `Did you mean "bars: ${fitting}"?`
      : lengthMs > barsToMs(bars, bpm)
        ? 'Check the bars and BPM, or give a "startBar" to cut the loop from the file.'
        : 'Check the bars and BPM.';
  const expected = `${inBars(bars)} at ${bpm} BPM would be ${inSeconds(barsToMs(bars, bpm))}`;
  return new Problem(`${path} is ${inSeconds(lengthMs)} long, but ${expected}. ${advice}`);
}

function audible(loop: Sound, what: string): Sound {
  const peak = peakOf(loop);
  if (!Number.isFinite(peak)) throw new Problem(`${what} is damaged: some samples are not numbers.`);
  if (peak < 1 / 32768) throw new Problem(`${what} is silent.`);
  return loop;
}

/** A file that holds one loop. If it is lossless, exact in length and at the engine's rate, no sample changes. */
export async function wholeFileLoop(file: AudioFile, bars: number, bpm: number): Promise<Sound> {
  const expectedMs = barsToMs(bars, bpm);
  const headerMs = (file.seconds ?? 0) * 1000;
  if (!file.lossy && headerMs > 2 * expectedMs) throw wrongLength(file, headerMs, bars, bpm);

  const sound = await decode(file, 'own rate');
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
  // Programs round a length up or down as they please, and one frame is no reason to touch the seam.
  const fitted =
    file.lossy || Math.abs(spareFrames) > 1
      ? cutLoop(sound, 0, ownFrames)
      : sound.map((channel) => withLength(channel, ownFrames));
  const loop = file.rate === SAMPLE_RATE ? fitted : await resampleLoop(fitted, file, loopFrames(bars, bpm));
  return audible(loop, file.path);
}

function withLength(channel: Float32Array, frames: number): Float32Array {
  const fitted = new Float32Array(frames).fill((channel[channel.length - 1] + channel[0]) / 2, -1);
  fitted.set(channel.subarray(0, frames));
  return fitted;
}

/** Some bars of a stem that has been decoded at the engine's rate. */
export function loopFromStem(
  stem: Sound,
  { file, startBar, bars }: { file: string; startBar: number; bars: number },
  bpm: number,
): Sound {
  const [lengthMs, endMs] = [framesToMs(framesOf(stem)), barsToMs(startBar + bars, bpm)];
  const passage = `${inBars(bars)} from startBar ${startBar}`;
  if (endMs > lengthMs + LENGTH_TOLERANCE_MS) {
    throw new Problem(
      `${file} is ${inSeconds(lengthMs)} long, but ${passage} at ${bpm} BPM would end at ${inSeconds(endMs)}.`,
    );
  }
  const loop = cutLoop(stem, Math.round(barsToFrames(startBar, bpm)), loopFrames(bars, bpm));
  return audible(loop, `${file}, for ${passage},`);
}
