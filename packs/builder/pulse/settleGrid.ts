import type { Finding } from '../finding';
import { Problem } from '../problems';
import { findBarOne } from './findBarOne';
import { oddMetre } from './metre';
import { findTempo, playedTempo, rivalTempo } from './tempo';
import type { Trace } from './trace';

/** Where a track's bar lines lie in its files. */
export interface Grid {
  bpm: number;
  /** Before bar 1. */
  offsetSeconds: number;
}

export interface SettledGrid {
  grid: Grid;
  /** What was not stated. */
  found: { bpm?: Finding<number>; offsetSeconds?: Finding<number> };
}

function settleTempo(title: string, traces: readonly Trace[], stated?: number) {
  const found = stated ? undefined : findTempo(traces);
  const bpm = stated ?? found?.value;
  if (!bpm)
    throw new Problem(`The files of ${title} keep no steady tempo that could be found. Give its "bpm".`);

  const attacks = traces.map((trace) => trace.attacks);
  const rival = stated && rivalTempo(attacks, stated);
  const metre = oddMetre(traces, stated && !rival ? stated : playedTempo(attacks, rival || bpm));
  if (metre) throw new Problem(`${title} is in ${metre}, and loops can only be cut from music in 4/4.`);
  if (!rival) return { bpm, found };
  const kept = `${rival} BPM (or ${rival < 100 ? rival * 2 : rival / 2})`;
  throw new Problem(
    `The stems of ${title} keep time at ${kept}, so loops cut at ${bpm} BPM would be off the beat. Correct its "bpm".`,
  );
}

/** Checks what a manifest states against the sound of a track's files, and finds the rest. Never guesses at bar 1. */
export function settleGrid(title: string, traces: readonly Trace[], stated: Partial<Grid>): SettledGrid {
  const { bpm, found } = settleTempo(title, traces, stated.bpm);
  if (stated.offsetSeconds !== undefined)
    return { grid: { bpm, offsetSeconds: stated.offsetSeconds }, found: { bpm: found } };

  const barOne = findBarOne(traces, bpm);
  if (barOne?.sureness === 'unsure') {
    const places = [barOne.value, barOne.rivalSeconds]
      .map((seconds) => `${seconds.toFixed(3)} s`)
      .join(' or ');
    throw new Problem(
      `The stems of ${title} seem to have a lead-in or a pick-up, and their sound leaves bar 1 in doubt: it may be at ${places}. ` +
        'Give its "offsetSeconds": the time before the first bar line, or 0 if there is none.',
    );
  }
  // With no pulse there is nothing to go by, and no hit to put off the beat.
  const { value, sureness } = barOne ?? { value: 0, sureness: 'unsure' as const };
  return { grid: { bpm, offsetSeconds: value }, found: { bpm: found, offsetSeconds: { value, sureness } } };
}
