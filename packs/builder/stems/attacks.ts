import { SURVEY_RATE } from './spectrum';

/** 4 ms. */
const SLICE_FRAMES = 96;
export const SLICES_PER_MINUTE = (60 * SURVEY_RATE) / SLICE_FRAMES;
/** Longer than a wave of the deepest bass, whose ripple would otherwise count as hits. */
const MASKING_SLICES = 6;

/** For each slice of a stem, how far its treble-tilted level rises above all that came just before. */
export function attacksOf(samples: Float32Array): Float32Array {
  const levels = new Float32Array(Math.floor(samples.length / SLICE_FRAMES));
  const attacks = new Float32Array(levels.length);
  for (let slice = 0; slice < levels.length; slice++) {
    let energy = 0;
    for (let i = slice * SLICE_FRAMES + 1; i < (slice + 1) * SLICE_FRAMES; i++) {
      energy += (samples[i] - samples[i - 1]) ** 2;
    }
    levels[slice] = Math.sqrt(Math.sqrt(energy));
    let before = 0;
    for (let i = Math.max(0, slice - MASKING_SLICES); i < slice; i++) before = Math.max(before, levels[i]);
    attacks[slice] = Math.max(0, levels[slice] - before);
  }
  return attacks;
}
