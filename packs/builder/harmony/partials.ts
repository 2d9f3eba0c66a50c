import { SEMITONES } from '@/services/core/pack/harmony';
import { framesOf, type Sound } from '../sound';
import { powerSpectrum } from '../spectrum';

/** Notes lie low, so a copy at an eighth of the rate holds them all. */
export const THINNING = 8;

const LOWEST_HZ = 30;
const C0_HZ = 16.3516;
/** A peak is a partial as far as it stands over the bins this near, which noise and drums do not. */
const NEIGHBOUR_BINS = 8;
const CLEARANCE = 1.5;

/** Mono, and smoothed by a triangle so that little of the treble folds down. */
export function thinned(sound: Sound): Float32Array {
  const samples = new Float32Array(Math.floor(framesOf(sound) / THINNING));
  for (const channel of sound) {
    let rising = 0;
    for (let at = 0; at < samples.length; at++) {
      let [total, ramp] = [0, 0];
      for (let by = 0; by < THINNING; by++) {
        total += channel[at * THINNING + by];
        ramp += channel[at * THINNING + by] * by;
      }
      samples[at] += (rising + THINNING * total - ramp) / THINNING ** 2;
      rising = ramp;
    }
  }
  return samples;
}

/** A pitch is in semitones from a C. */
export type OnPartial = (pitch: number, strength: number) => void;

export const noteOf = (pitch: number): number => Math.round(pitch) % SEMITONES;

/** Gives a function that finds the partials in a window about a frame. */
export function partialFinder(rate: number, window: number) {
  const spectrumAt = powerSpectrum(window);
  const [lowestBin, highestBin] = [LOWEST_HZ / rate, 1 / 3].map((share) => Math.round(share * window));
  return (samples: Float32Array, centre: number, onPartial: OnPartial): void => {
    const magnitudes = spectrumAt(samples, centre);
    for (let bin = 0; bin <= highestBin + NEIGHBOUR_BINS; bin++) magnitudes[bin] = Math.sqrt(magnitudes[bin]);
    for (let bin = lowestBin; bin < highestBin; bin++) {
      if (magnitudes[bin] <= magnitudes[bin - 1] || magnitudes[bin] < magnitudes[bin + 1]) continue;
      let around = 0;
      for (let by = -NEIGHBOUR_BINS; by <= NEIGHBOUR_BINS; by++) around += magnitudes[Math.abs(bin + by)];
      const strength = magnitudes[bin] - (CLEARANCE * around) / (2 * NEIGHBOUR_BINS + 1);
      if (strength <= 0) continue;
      // The true peak lies between bins, at the top of a parabola through three of them.
      const below = Math.log(magnitudes[bin - 1] / magnitudes[bin] + 1e-9);
      const above = Math.log(magnitudes[bin + 1] / magnitudes[bin] + 1e-9);
      const hz = ((bin + (below - above) / (2 * (below + above))) * rate) / window;
      onPartial(SEMITONES * Math.log2(hz / C0_HZ), strength);
    }
  };
}
