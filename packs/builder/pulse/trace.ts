import { SEMITONES } from '@/services/core/pack/harmony';
import { noteOf, partialFinder, thinned, THINNING } from '../harmony/partials';
import { dbToGain, peakOf, type Sound } from '../sound';
import { SURVEY_RATE } from '../spectrum';
import { highest, sum } from '../statistics';
import { attacksOf, SLICE_FRAMES } from './attacks';

export interface Hit {
  seconds: number;
  /** 1 for the file's hardest. */
  strength: number;
}

/** What can be measured of a file before its tempo and bar lines are known. */
export interface Trace {
  /** These three have a value for each slice. */
  attacks: Float32Array;
  levels: Float32Array;
  /** The level of what lies under about 120 Hz. */
  lows: Float32Array;
  hits: Hit[];
  /** The twelve notes' strengths, once in every `NOTES_SECONDS`. */
  notes: Float32Array;
  /** From 0 for noise and speech to 1 for notes that keep to semitones. */
  inTune: number;
  /** Infinity for silence. */
  firstSoundSeconds: number;
}

export const SLICE_SECONDS = SLICE_FRAMES / SURVEY_RATE;
const THIN_RATE = SURVEY_RATE / THINNING;
const THIN_SLICE = SLICE_FRAMES / THINNING;
const NOTES_HOP = 256;
export const NOTES_SECONDS = NOTES_HOP / THIN_RATE;
const findPartials = partialFinder(THIN_RATE, 2 * NOTES_HOP);

const LOW_SMOOTHING = 1 - Math.exp((-2 * Math.PI * 120) / THIN_RATE);
/** Over dither and hiss. */
const AUDIBLE = dbToGain(-60);
/** Beside the file's strongest, weaker hits and notes are left out. */
const FAINT = 0.05;

function levelsOf(samples: Float32Array, sliceFrames: number): Float32Array {
  const levels = new Float32Array(Math.floor(samples.length / sliceFrames));
  for (let slice = 0; slice < levels.length; slice++) {
    let energy = 0;
    for (let i = slice * sliceFrames, end = i + sliceFrames; i < end; i++) energy += samples[i] * samples[i];
    levels[slice] = Math.sqrt(energy / sliceFrames);
  }
  return levels;
}

function lowsOf(thin: Float32Array): Float32Array {
  const low = new Float32Array(thin.length);
  // The trace of an offset keeps the filter out of the tiny numbers that processors are slow on.
  for (let i = 0, once = 0, twice = 0; i < thin.length; i++) {
    once += LOW_SMOOTHING * (thin[i] + 1e-12 - once);
    low[i] = twice += LOW_SMOOTHING * (once - twice);
  }
  return levelsOf(low, THIN_SLICE);
}

/** The frame, in or just before a slice with an attack, at which the wave first leaps. */
function onsetIn(samples: Float32Array, slice: number): number {
  const [from, to] = [
    Math.max(1, (slice - 1) * SLICE_FRAMES),
    Math.min(samples.length, (slice + 2) * SLICE_FRAMES),
  ];
  const leap = (frame: number) => Math.abs(samples[frame] - samples[frame - 1]);
  let [before, top] = [0, 0];
  for (let frame = Math.max(1, from - SLICE_FRAMES); frame < from; frame++)
    before = Math.max(before, leap(frame));
  for (let frame = from; frame < to; frame++) top = Math.max(top, leap(frame));
  let frame = from;
  while (frame < to && leap(frame) < before + (top - before) / 4) frame++;
  return frame - 1;
}

/** An attack that builds over several slices is one hit. */
function hitsOf(samples: Float32Array, attacks: Float32Array): Hit[] {
  const hardest = highest(attacks);
  const hits: Hit[] = [];
  for (let slice = 0; slice < attacks.length; slice++) {
    if (attacks[slice] <= FAINT * hardest) continue;
    const run = attacks.subarray(slice, slice + 8);
    const top = highest(run);
    const steep = slice + run.findIndex((attack) => attack > top / 2);
    hits.push({ seconds: onsetIn(samples, steep) / SURVEY_RATE, strength: top / hardest });
    slice += run.length;
  }
  return hits;
}

function notesOf(thin: Float32Array): Pick<Trace, 'notes' | 'inTune'> {
  let [along, across] = [0, 0];
  const levels = levelsOf(thin, NOTES_HOP);
  const least = Math.max(AUDIBLE, FAINT * highest(levels));
  const notes = new Float32Array(levels.length * SEMITONES);
  levels.forEach((level, hop) => {
    if (level <= least) return;
    findPartials(thin, (hop + 0.5) * NOTES_HOP, (pitch, strength) => {
      notes[hop * SEMITONES + noteOf(pitch)] += strength;
      along += strength * Math.cos(2 * Math.PI * pitch);
      across += strength * Math.sin(2 * Math.PI * pitch);
    });
  });
  return { notes, inTune: Math.hypot(along, across) / (sum(notes) || 1) };
}

function firstSoundOf(samples: Float32Array, levels: Float32Array): number {
  const slice = levels.findIndex((level) => level > AUDIBLE);
  if (slice < 0) return Infinity;
  // Lossy encoders smear a faint echo ahead of a hit.
  const from = slice * SLICE_FRAMES;
  const least = peakOf([samples], from, Math.min(samples.length, from + 6 * SLICE_FRAMES)) / 10;
  return (from + samples.subarray(from).findIndex((sample) => Math.abs(sample) >= least)) / SURVEY_RATE;
}

export function traceOf(samples: Float32Array): Trace {
  const [attacks, levels, thin] = [attacksOf(samples), levelsOf(samples, SLICE_FRAMES), thinned([samples])];
  return {
    attacks,
    levels,
    lows: lowsOf(thin),
    hits: hitsOf(samples, attacks),
    ...notesOf(thin),
    firstSoundSeconds: firstSoundOf(samples, levels),
  };
}

/** For a loop at the engine's rate, which is twice the survey's. */
export function traceOfLoop([left, right = left]: Sound): Trace {
  const samples = new Float32Array(Math.floor(left.length / 2));
  for (let i = 0; i < samples.length; i++)
    samples[i] = (left[2 * i] + left[2 * i + 1] + right[2 * i] + right[2 * i + 1]) / 4;
  return traceOf(samples);
}

/** Gives a function for the mean of a measure between two times. `width` values stand side by side in each step. */
export function spanMeans(values: Float32Array, stepSeconds: number, width = 1) {
  const steps = values.length / width;
  const totals = new Float64Array(values.length + 2 * width);
  for (let i = 0; i < values.length + width; i++) totals[i + width] = totals[i] + (values[i] ?? 0);
  function totalAt(seconds: number, column: number): number {
    const step = Math.min(steps, Math.max(0, seconds / stepSeconds));
    const at = Math.floor(step) * width + column;
    return totals[at] + (step % 1) * (totals[at + width] - totals[at]);
  }
  return (from: number, to: number, column = 0): number =>
    ((totalAt(to, column) - totalAt(from, column)) * stepSeconds) / (to - from);
}
