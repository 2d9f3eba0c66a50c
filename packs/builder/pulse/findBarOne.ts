import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { surenessOf, type Finding } from '../finding';
import { range, sum } from '../statistics';
import { chordVotes, depthVotes, entryVotes, firstHitVotes, startVotes, type Votes } from './barCues';
import {
  beatPlaces,
  fallsOnEighths,
  gapBetween,
  pooled,
  TOGETHER_SECONDS,
  type BeatPlace,
} from './beatPlaces';
import type { Trace } from './trace';

/** As near as a hit's start can be told. */
const EXACT_SECONDS = 0.002;
/** How far one candidate must lead another: the votes for it less those against, over their spread. */
const LEAD = { slight: 0.7, fair: 1.2, sure: 2 };

export interface BarOne extends Finding<number> {
  /** Where else it could well be, if the finding is unsure. */
  rivalSeconds: number;
}

/** Hits that are only played a little late or early are no reason to move the bar lines. */
function isAtStart({ seconds, reachesStart }: BeatPlace, beatSeconds: number, firstSound: number): boolean {
  const gap = gapBetween(seconds, 0, beatSeconds);
  if (Math.abs(gap) <= EXACT_SECONDS) return true;
  const followsSilence = Math.abs(firstSound - gap) <= EXACT_SECONDS;
  const hasNoLeadIn = firstSound <= EXACT_SECONDS && Math.abs(gap) < TOGETHER_SECONDS;
  return hasNoLeadIn || (reachesStart && !followsSilence);
}

/** A hit is noticed a moment after it starts, and a cut had better be early than blunt it. */
const justBefore = (seconds: number) => Math.max(0, Math.round(seconds * 1000 - 1) / 1000);

/** Many cues that agree make a long lead. Few, weak or quarrelling ones make a short one. */
function leadOf(cues: Votes[], candidate: number, other: number): number {
  const margins = cues.map((votes) => votes[candidate] - votes[other]);
  return sum(margins) / Math.sqrt(0.25 + sum(margins.map((margin) => margin ** 2)));
}

/** The seconds before a track's first bar line. Undefined if its files have no pulse to tell by. */
export function findBarOne(traces: readonly Trace[], bpm: number): BarOne | undefined {
  const [beatSeconds, barSeconds] = [60 / bpm, (BEATS_PER_BAR * 60) / bpm];
  const hits = pooled(traces);
  const places = beatPlaces(hits, beatSeconds);
  if (places.length === 0) return undefined;

  const firstSound = Math.min(...traces.map((trace) => trace.firstSoundSeconds));
  const candidates = places.flatMap((place) => {
    const seconds = isAtStart(place, beatSeconds, firstSound) ? 0 : place.seconds;
    return range(BEATS_PER_BAR).map((beat) => seconds + beat * beatSeconds);
  });
  // A part may play only between the beats, and then it has no hit where bar 1 is.
  const isStartUnplayed = candidates.every(
    (first) => Math.abs(gapBetween(first, 0, barSeconds)) > TOGETHER_SECONDS,
  );
  if (isStartUnplayed && fallsOnEighths(hits, beatSeconds)) candidates.push(0);

  const cues = [
    ...traces.flatMap((trace) =>
      [entryVotes, firstHitVotes, chordVotes].map((cue) => cue(trace, candidates, barSeconds)),
    ),
    ...depthVotes(traces, candidates, barSeconds),
    startVotes(firstSound, candidates, barSeconds),
    candidates.map((_, index) => (places[Math.floor(index / BEATS_PER_BAR)]?.weight ?? 0) / 2),
  ];
  const totals = candidates.map((_, index) => sum(cues.map((votes) => votes[index])));
  const [best, ...others] = range(candidates.length).sort((a, b) => totals[b] - totals[a]);
  const [rival] = others.sort((a, b) => leadOf(cues, best, a) - leadOf(cues, best, b));

  // Stems are meant to start on a bar line, so it takes a lead to doubt it, and more of one if the music starts at once.
  const start = candidates.indexOf(0);
  if (start >= 0 && leadOf(cues, best, start) < (firstSound < TOGETHER_SECONDS ? LEAD.fair : LEAD.slight)) {
    const isSure = best === start && leadOf(cues, best, rival) >= LEAD.fair;
    return { value: 0, sureness: isSure ? 'sure' : 'fairly sure', rivalSeconds: candidates[rival] };
  }
  // A line just short of the second bar, with music before it, may be the first, trimmed or played early.
  const isJustEarly =
    barSeconds - candidates[best] < TOGETHER_SECONDS && firstSound < candidates[best] - beatSeconds;
  if (isJustEarly) return { value: justBefore(candidates[best]), sureness: 'unsure', rivalSeconds: 0 };
  return {
    value: justBefore(candidates[best]),
    sureness: surenessOf(leadOf(cues, best, rival), LEAD.fair, LEAD.sure),
    rivalSeconds: justBefore(candidates[rival]),
  };
}
