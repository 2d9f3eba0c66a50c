import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { mean, range, sum } from '../statistics';
import { SLICE_SECONDS, spanMeans, type Trace } from './trace';

const ODD_METRES = [
  { beats: 3, name: '3/4 or 6/8' },
  { beats: 5, name: '5/4' },
  { beats: 7, name: '7/4 or 7/8' },
];

const STEPS_PER_BEAT = 2;
const LEAST_BEATS = 32;
const LONGEST_SHIFT_BEATS = 21;
/** A file sides with a metre when it changes under this share as much from bar to bar as in the other. */
const CLEAR_SHARE = 0.6;
/** Less change than this, beside the sound itself, is only rounding. */
const LEAST_CHANGE = 0.02;

/** Soft edges, so that a hit on one is shared out the same way each time. In steps. */
const EDGE_BLUR = [0, 0.2, 0.4, 0.6, 0.8];

/** For each shift in beats, how much a file's rhythm differs from itself. */
function changesOf({ levels, lows }: Trace, bpm: number): number[] {
  const stepSeconds = 60 / bpm / STEPS_PER_BEAT;
  const steps = range(Math.floor((levels.length * SLICE_SECONDS) / stepSeconds));
  const rows = [levels, lows].map((values) => {
    const meanIn = spanMeans(values, SLICE_SECONDS);
    return steps.map((step) =>
      sum(EDGE_BLUR.map((by) => meanIn((step + by) * stepSeconds, (step + by + 1) * stepSeconds))),
    );
  });
  return range(LONGEST_SHIFT_BEATS + 1).map((beats) => {
    let [change, power] = [0, 0];
    for (const row of rows) {
      for (let step = beats * STEPS_PER_BEAT; step < row.length; step++) {
        const earlier = row[step - beats * STEPS_PER_BEAT];
        change += (row[step] - earlier) ** 2;
        power += row[step] ** 2 + earlier ** 2;
      }
    }
    return change / (power || 1);
  });
}

/**
 * The name of the metre that a track is plainly in, if that is not 4/4. Music changes least from bar to bar.
 * One file that sides with 4/4 is enough to let it stand: the others may be playing across the bar.
 */
export function oddMetre(traces: readonly Trace[], bpm: number): string | undefined {
  const files = traces
    .filter(({ levels }) => levels.length * SLICE_SECONDS >= (LEAST_BEATS * 60) / bpm)
    .map((trace) => changesOf(trace, bpm));
  // Shifts that are whole bars of both metres tell nothing.
  const changeOver = (changes: number[], bar: number, other: number) =>
    LEAST_CHANGE + mean(changes.filter((_, beats) => beats % bar === 0 && beats % other !== 0));
  return ODD_METRES.find(({ beats }) => {
    const odd = files.map((changes) => changeOver(changes, beats, BEATS_PER_BAR));
    const even = files.map((changes) => changeOver(changes, BEATS_PER_BAR, beats));
    const sidesWith = (own: number[], other: number[]) =>
      own.filter((change, file) => change < CLEAR_SHARE * other[file]).length;
    return (
      sidesWith(even, odd) === 0 && sidesWith(odd, even) >= files.length / 4 && sum(odd) < 0.85 * sum(even)
    );
  })?.name;
}
