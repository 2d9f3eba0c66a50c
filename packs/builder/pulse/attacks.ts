import { SURVEY_RATE } from '../spectrum';

/** 4 ms. */
export const SLICE_FRAMES = 96;
export const SLICES_PER_MINUTE = (60 * SURVEY_RATE) / SLICE_FRAMES;
/** Longer than the throb of a deep note or chord, which would otherwise count as hits. */
const MASKING_SLICES = 12;
/** About 3 dB. Held notes waver by less, and so evenly that it would pass for a pulse. */
const LEAST_RISE = 1.2;

/** For each slice of a stem, how far its treble-tilted level rises above all that came just before. */
export function attacksOf(samples: Float32Array): Float32Array {
  const levels = new Float32Array(Math.floor(samples.length / SLICE_FRAMES));
  const attacks = new Float32Array(levels.length);
  for (let slice = 0; slice < levels.length; slice++) {
    let energy = 0;
    for (let i = slice * SLICE_FRAMES, end = i + SLICE_FRAMES; i < end; i += 2) {
      energy += (samples[i + 1] - samples[i]) ** 2;
    }
    levels[slice] = Math.sqrt(Math.sqrt(energy));
    let before = 0;
    for (let i = Math.max(0, slice - MASKING_SLICES); i < slice; i++) before = Math.max(before, levels[i]);
    attacks[slice] = Math.max(0, levels[slice] - LEAST_RISE * before);
  }
  return attacks;
}
