// Music repeats after a beat, a bar and any number of bars. So a tempo fits as well as the attacks match
// themselves when they are shifted by those lengths.
import FFT from 'fft.js';
import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { range, sum } from '../statistics';
import { SLICES_PER_MINUTE } from './attacks';

/** These tell a tempo from its relatives, such as 120 from 90. Shifts of many bars tell it from its neighbours. */
const SHORT_SHIFTS_BEATS = [0.25, 0.5, 1, 2, 4, 8, 16];
/** Pads, speech and free playing fit no tempo this well, and so contradict none. */
const CLEAR_FIT = 0.2;
/** A tempo is in doubt when it fits less than this share as well as another. */
const DOUBTFUL_SHARE = 0.85;
/** A few bars may be played across the beat, and prove nothing. */
const LEAST_SLICES = SLICES_PER_MINUTE / 4;
const STEPS_PER_BPM = 100;

type Fit = (bpm: number) => number;

/** For each shift, from -1 to 1, how well the attacks match themselves. */
function autocorrelation(attacks: Float32Array): Float64Array {
  const size = 2 ** Math.ceil(Math.log2(2 * attacks.length + 2));
  const [fft, signal, spectrum] = [new FFT(size), new Float64Array(size), new Float64Array(2 * size)];
  const average = sum(attacks) / attacks.length;
  // Each attack is spread over its neighbours, as hits fall anywhere in a slice.
  attacks.forEach((attack, slice) =>
    [1, 2, 1].forEach((weight, by) => (signal[slice + by] += weight * (attack - average))),
  );
  fft.realTransform(spectrum, signal);
  for (let bin = 0; bin <= size / 2; bin++) {
    signal[bin] = signal[(size - bin) % size] = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
  }
  fft.realTransform(spectrum, signal);
  return Float64Array.from(attacks, (_, shift) => spectrum[2 * shift] / (spectrum[0] || 1));
}

function fitOf(attacks: Float32Array): Fit {
  const matches = autocorrelation(attacks);
  function matchOver(shifts: number[]): number {
    let [matched, overlap] = [0, 0];
    for (const shift of shifts.filter((slices) => slices < matches.length - 1)) {
      const whole = Math.floor(shift);
      matched += matches[whole] + (shift - whole) * (matches[whole + 1] - matches[whole]);
      // The longer the shift, the less of the song overlaps, and the less can match.
      overlap += 1 - shift / matches.length;
    }
    return matched / (overlap || 1);
  }
  return (bpm) => {
    const beatSlices = SLICES_PER_MINUTE / bpm;
    const barSlices = BEATS_PER_BAR * beatSlices;
    const short = SHORT_SHIFTS_BEATS.map((beats) => beats * beatSlices);
    const long: number[] = [];
    for (let shift = barSlices; shift < matches.length; shift += barSlices) long.push(shift);
    return (matchOver(short) + matchOver(long)) / 2;
  };
}

const prefers = (fit: Fit, bpm: number, other: number) =>
  fit(bpm) > CLEAR_FIT && fit(other) < DOUBTFUL_SHARE * fit(bpm);

/** The best tempo in the octave about `bpm`, as the roundest number that fits about as well. */
function bestTempo(fit: Fit, bpm: number): number {
  const slowest = Math.round((bpm * STEPS_PER_BPM) / Math.SQRT2);
  const tempos = range(slowest, slowest).map((steps) => steps / STEPS_PER_BPM);
  const fits = tempos.map(fit);
  const best = tempos[fits.indexOf(Math.max(...fits))];
  return (
    [0, 1].map((places) => Number(best.toFixed(places))).find((round) => fit(round) > 0.97 * fit(best)) ??
    best
  );
}

/**
 * The tempo that a track's stems keep, if they plainly do not keep `bpm`, or half or double it.
 * One stem that sides with `bpm` is enough to let it stand: the others may be playing across the beat.
 */
export function rivalTempo(stems: readonly Float32Array[], bpm: number): number | undefined {
  const together = new Float32Array(Math.max(0, ...stems.map((attacks) => attacks.length)));
  if (together.length < LEAST_SLICES) return undefined;
  for (const attacks of stems) attacks.forEach((attack, slice) => (together[slice] += attack));
  const fit = fitOf(together);
  const rival = bestTempo(fit, bpm);
  if (!prefers(fit, rival, bpm)) return undefined;
  return stems.some((attacks) => prefers(fitOf(attacks), bpm, rival)) ? undefined : rival;
}
