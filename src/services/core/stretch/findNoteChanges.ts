// Spectral flux: finds the notes of a legato line, which change pitch without getting louder.
import FFT from 'fft.js';
import { around, isPeak } from './circular';

/** Notes are told apart by their lower partials, so this many frames are summed into one. */
const DECIMATION = 8;
/** 43 ms, in steps of 5 ms. */
const WINDOW = 256;
const HOP = 32;
/** Up to 2.6 kHz. Nearer to the decimated rate's limit, a steady tone beats with its own alias. */
const BINS = 112;
const WINDOW_HOPS = WINDOW / HOP;
/** A sound is new if it was not in these 160 ms, which is about a cycle of vibrato. */
const MEMORY_HOPS = 30;
/** 75 ms: just under a sixteenth at the fastest tempo. */
const MIN_GAP_HOPS = 14;

/** The share of the sound's energy that must be new. */
const MIN_NOVELTY = 0.075;
/** A sound this far under the loop's peak, about -30 dB, counts as silence. */
const FLOOR = 0.03;

/** What a sine of amplitude 1 comes to in its bin. */
const SINE_MAGNITUDE = (DECIMATION * WINDOW) / 4;

const HANN = Array.from({ length: WINDOW }, (_, i) => Math.sin((Math.PI * i) / WINDOW) ** 2);

/** For each hop, the magnitudes of the window that begins there. */
function spectrogram(left: Int16Array, right: Int16Array): Float32Array[] {
  const mono = new Float64Array(Math.ceil(left.length / DECIMATION));
  for (let frame = 0; frame < left.length; frame++)
    mono[Math.floor(frame / DECIMATION)] += left[frame] + right[frame];

  const fft = new FFT(WINDOW);
  const windowed = new Float64Array(WINDOW);
  const bins = new Float64Array(2 * WINDOW);
  return Array.from({ length: Math.ceil(mono.length / HOP) }, (_, hop) => {
    for (let i = 0; i < WINDOW; i++) windowed[i] = HANN[i] * mono[(hop * HOP + i) % mono.length];
    fft.realTransform(bins, windowed);
    const magnitudes = new Float32Array(BINS);
    for (let i = 0; i < magnitudes.length; i++)
      magnitudes[i] = Math.sqrt(bins[2 * i] ** 2 + bins[2 * i + 1] ** 2);
    return magnitudes;
  });
}

const energyOf = (spectrum: Float32Array) =>
  spectrum.reduce((sum, magnitude) => sum + magnitude * magnitude, 0);

/** The energy by which the window from `hop` on exceeds every recent window that ends before it. */
function newEnergy(spectra: Float32Array[], hop: number): number {
  const spectrum = spectra[hop];
  const past = Array.from({ length: MEMORY_HOPS / 2 }, (_, age) =>
    around(spectra, hop - WINDOW_HOPS - 2 * age),
  );
  let energy = 0;
  for (let bin = 0; bin < spectrum.length; bin++) {
    let excess = spectrum[bin];
    for (let age = 0; age < past.length && excess > 0; age++)
      excess = Math.min(excess, spectrum[bin] - past[age][bin]);
    if (excess > 0) energy += excess * excess;
  }
  return energy;
}

/** The frames where a new note begins, ascending, to within about 10 ms. */
export function findNoteChanges(left: Int16Array, right: Int16Array): number[] {
  const spectra = spectrogram(left, right);
  const peak = left.reduce((most, sample, frame) => Math.max(most, Math.abs(sample + right[frame])), 1);
  const floor = (peak * FLOOR * SINE_MAGNITUDE) ** 2;
  const novelty = Float64Array.from(
    spectra,
    (spectrum, hop) => newEnergy(spectra, hop) / (energyOf(spectrum) + floor),
  );
  return [...novelty.keys()]
    .filter((hop) => novelty[hop] >= MIN_NOVELTY && isPeak(novelty, hop, MIN_GAP_HOPS))
    .map((hop) => hop * HOP * DECIMATION);
}
