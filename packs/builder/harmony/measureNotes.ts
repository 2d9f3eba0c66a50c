import { SAMPLE_RATE } from '@/config/limits';
import { SEMITONES } from '@/services/core/pack/harmony';
import { framesOf, type Sound } from '../sound';
import { range, sum } from '../statistics';
import { powerSpectrum } from '../stems/spectrum';

/** Notes lie low, so a copy at an eighth of the rate holds them all. */
const THINNING = 8;
const RATE = SAMPLE_RATE / THINNING;
/** A third of a second: long enough to tell a bass's notes apart. */
const WINDOW = 2048;
const WINDOWS_PER_BAR = 16;
const [LOWEST_BIN, HIGHEST_BIN] = [30, 2000].map((hz) => Math.round((hz * WINDOW) / RATE));
const C0_HZ = 16.3516;
/** A peak is a partial as far as it stands over the bins this near, which noise and drums do not. */
const NEIGHBOUR_BINS = 8;
const CLEARANCE = 1.5;

const spectrumAt = powerSpectrum(WINDOW);

/** Mono, and smoothed by a triangle so that little of the treble folds down. */
function thinned(sound: Sound): Float32Array {
  const samples = new Float32Array(Math.floor(framesOf(sound) / THINNING));
  for (const channel of sound) {
    for (let at = 1; at < samples.length; at++) {
      for (let by = 1 - THINNING; by < THINNING; by++) {
        samples[at] += channel[at * THINNING + by] * (THINNING - Math.abs(by));
      }
    }
  }
  return samples;
}

/** Adds each partial in a spectrum to the note that it is nearest, the more so the better it is in tune. */
function addPartials(notes: number[], power: Float32Array): void {
  const magnitudes = power.map(Math.sqrt);
  for (let bin = LOWEST_BIN; bin < HIGHEST_BIN; bin++) {
    if (magnitudes[bin] <= magnitudes[bin - 1] || magnitudes[bin] < magnitudes[bin + 1]) continue;
    const around = magnitudes.subarray(bin - NEIGHBOUR_BINS, bin + NEIGHBOUR_BINS + 1);
    const strength = magnitudes[bin] - (CLEARANCE * sum(around)) / around.length;
    if (strength <= 0) continue;
    // The true peak lies between bins, at the top of a parabola through three of them.
    const [below, at, above] = [-1, 0, 1].map((by) => Math.log(magnitudes[bin + by] + 1e-12));
    const hz = ((bin + (below - above) / (2 * (below - 2 * at + above))) * RATE) / WINDOW;
    const pitch = SEMITONES * Math.log2(hz / C0_HZ);
    notes[Math.round(pitch) % SEMITONES] += strength * Math.cos(Math.PI * pitch) ** 2;
  }
}

const measured = new WeakMap<Sound, number[]>();

/** Bar by bar, how strongly each of the twelve notes sounds in a loop, from C upward. The strongest is 1. */
export function measureNotes(sound: Sound, bars: number): number[] {
  const known = measured.get(sound);
  if (known) return known;
  const samples = thinned(sound);
  const barFrames = samples.length / bars;
  const strengths = range(bars).flatMap((bar) => {
    const notes = new Array<number>(SEMITONES).fill(0);
    const own = samples.subarray(bar * barFrames, (bar + 1) * barFrames);
    for (const step of range(WINDOWS_PER_BAR)) {
      addPartials(notes, spectrumAt(own, ((step + 0.5) * barFrames) / WINDOWS_PER_BAR));
    }
    return notes;
  });
  const strongest = Math.max(...strengths) || 1;
  const levels = strengths.map((strength) => strength / strongest);
  measured.set(sound, levels);
  return levels;
}
