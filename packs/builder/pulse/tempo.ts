// Music repeats after a beat, a bar and any number of bars. So a tempo fits as well as the attacks match
// themselves when they are shifted by those lengths.
import FFT from 'fft.js';
import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { surenessOf, type Finding } from '../finding';
import { highest, range, sum } from '../statistics';
import { SLICES_PER_MINUTE } from './attacks';
import { pileUp, pooled } from './beatPlaces';
import type { Trace } from './trace';

/** These tell a tempo from its relatives, such as 120 from 90. Shifts of many bars tell it from its neighbours. */
const SHORT_SHIFTS_BEATS = [0.25, 0.5, 1, 2, 4, 8, 16];
/** Pads, speech and free playing fit no tempo this well, and so contradict none. */
const CLEAR_FIT = 0.2;
/** A tempo is in doubt when it fits less than this share as well as another. */
const DOUBTFUL_SHARE = 0.85;
/** A few bars may be played across the beat, and prove nothing. */
const LEAST_SLICES = SLICES_PER_MINUTE / 4;
const STEPS_PER_BPM = 100;

/** Tempos are looked for in the octave about this one. */
const USUAL_BPM = 113;
/** A slower tempo may be half of the true one. */
const FASTEST_HALF_BPM = 90;
/** Tempos that many of the same hits fit. */
const RELATIVES = [2 / 3, 3 / 4, 4 / 5, 5 / 4, 4 / 3, 3 / 2];

/** How well a tempo fits or, given `beats`, how well the attacks match after just that many of its beats. */
type Fit = (bpm: number, beats?: number) => number;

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
  return (bpm, only) => {
    const beatSlices = SLICES_PER_MINUTE / bpm;
    if (only) return matchOver([only * beatSlices]);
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
  const fits = tempos.map((tempo) => fit(tempo));
  const best = tempos[fits.indexOf(Math.max(...fits))];
  return (
    [0, 1].map((places) => Number(best.toFixed(places))).find((round) => fit(round) > 0.97 * fit(best)) ??
    best
  );
}

function fitOfAll(stems: readonly Float32Array[]): Fit {
  const together = new Float32Array(Math.max(0, ...stems.map((attacks) => attacks.length)));
  for (const attacks of stems) attacks.forEach((attack, slice) => (together[slice] += attack));
  return fitOf(together);
}

/**
 * The tempo that a track's stems keep, if they plainly do not keep `bpm`, or half or double it.
 * One stem that sides with `bpm` is enough to let it stand: the others may be playing across the beat.
 */
export function rivalTempo(stems: readonly Float32Array[], bpm: number): number | undefined {
  if (stems.every((attacks) => attacks.length < LEAST_SLICES)) return undefined;
  const fit = fitOfAll(stems);
  const rival = bestTempo(fit, bpm);
  if (!prefers(fit, rival, bpm)) return undefined;
  return stems.some((attacks) => prefers(fitOf(attacks), bpm, rival)) ? undefined : rival;
}

/** Over a whole song, a hundredth of a BPM adds up to more than a hit may be off. */
function sharpened(traces: readonly Trace[], bpm: number): number {
  const hits = pooled(traces);
  const tempos = [bpm, ...range(41, -20).map((step) => Number((bpm + step / 1000).toFixed(3)))];
  const piles = tempos.map((tempo) => highest(pileUp(hits, 60 / tempo)));
  return piles[0] > 0.9 * highest(piles) ? bpm : tempos[piles.indexOf(highest(piles))];
}

/** The tempo that a track's files keep. Undefined if they keep none firmly. */
export function findTempo(traces: readonly Trace[]): Finding<number> | undefined {
  const fit = fitOfAll(traces.map((trace) => trace.attacks));
  const slow = bestTempo(fit, USUAL_BPM);
  if (!(fit(slow) > CLEAR_FIT / 2)) return undefined;
  // Hardly any music runs in thirty-seconds, so there they are the sixteenths of a tempo twice as fast.
  const isHalf = slow <= FASTEST_HALF_BPM && fit(slow, 1 / 8) > Math.max(0.05, fit(slow, 1 / 4) / 3);
  const bpm = isHalf ? bestTempo((tempo) => fit(tempo / 2), 2 * slow) : slow;
  const lead = 1 - highest(RELATIVES.map((ratio) => fit(slow * ratio))) / fit(slow);
  const isFirm = fit(slow) > CLEAR_FIT && traces.some(({ attacks }) => attacks.length >= LEAST_SLICES);
  return { value: sharpened(traces, bpm), sureness: isFirm ? surenessOf(lead, 0.04, 0.1) : 'unsure' };
}

/**
 * A bar of three, five or seven beats repeats just as a bar of four would, so a tempo that was found by its
 * bars may have no hits on its beats. This gives the tempo of the beats that are played.
 */
export function playedTempo(stems: readonly Float32Array[], bpm: number): number {
  const fit = fitOfAll(stems);
  const others = [3 / 4, 3 / 2, 3 / 8, 5 / 4, 5 / 8, 7 / 4, 7 / 8].map((ratio) => bpm * ratio);
  const best = others.reduce((a, b) => (fit(b, 1) > fit(a, 1) ? b : a));
  return fit(best, 1) > Math.max(CLEAR_FIT, 2 * fit(bpm, 1)) ? best : bpm;
}
