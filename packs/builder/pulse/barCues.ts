// What marks a bar line. Each cue gives every candidate for it a vote from 0 to 1, and a cue that can hardly
// tell them apart gives them all much the same.
import { SEMITONES } from '@/services/core/pack/harmony';
import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { highest, mean, range, sum } from '../statistics';
import { PHRASE_BARS } from '../stems/phrases';
import { gapBetween, TOGETHER_SECONDS } from './beatPlaces';
import { NOTES_SECONDS, SLICE_SECONDS, spanMeans, type Trace } from './trace';

export type Votes = number[];

/** A hit on the line belongs to the bar that it opens, even if it is a little early. */
const EARLY_SECONDS = 0.015;
/** Parts stop less tidily than they start: notes ring on, and the last bar is often a fill. */
const EXIT_SHARE = 0.3;

/** 20 dB down. */
const REST_SHARE = 0.1;

const isOn = (seconds: number, first: number, cycle: number) =>
  Math.abs(gapBetween(seconds, first, cycle)) < TOGETHER_SECONDS;

/** Scores that differ by `telling` are half a vote apart. */
function votesFrom(scores: number[], telling: number): Votes {
  const [least, most] = [Math.min(...scores), Math.max(...scores)];
  return scores.map((score) => (score - least) / (most - least + telling || 1));
}

/** The times of a candidate's bar lines, from the one before the file to the one after it. */
const linesOf = ({ levels }: Trace, first: number, barSeconds: number) =>
  range(Math.ceil((levels.length * SLICE_SECONDS) / barSeconds) + 2, -1).map(
    (bar) => first + bar * barSeconds - EARLY_SECONDS,
  );

/** Parts come in on bar lines, so levels change most sharply between true bars. */
export function entryVotes(trace: Trace, candidates: number[], barSeconds: number): Votes {
  const levelIn = spanMeans(trace.levels, SLICE_SECONDS);
  const bars = candidates.map((first) =>
    linesOf(trace, first, barSeconds).map((line) => levelIn(line, line + barSeconds)),
  );
  const loudest = highest(bars.flat()) || 1;
  // Set against several bars, so that a pattern with a louder and a softer bar is no change.
  const entries = (levels: number[]) =>
    sum(
      levels.map((level, bar) => {
        const before = highest(levels.slice(Math.max(0, bar - PHRASE_BARS), bar));
        return (Math.max(0, level - before) / loudest) ** 2;
      }),
    );
  const change = (levels: number[]) => entries(levels) + EXIT_SHARE * entries(levels.toReversed());
  return votesFrom(bars.map(change), 0.5);
}

/** After a rest, a part's first hit is mostly on a beat, and most often on the first. */
export function firstHitVotes({ hits, levels }: Trace, candidates: number[], barSeconds: number): Votes {
  const levelIn = spanMeans(levels, SLICE_SECONDS);
  const entries = hits.filter(({ seconds }) => {
    const line = seconds - EARLY_SECONDS;
    return levelIn(line - barSeconds, line) < REST_SHARE * levelIn(line, line + barSeconds);
  });
  const firsts = entries.filter(
    ({ seconds }, index) => !(seconds - entries[index - 1]?.seconds < barSeconds),
  );
  const countOn = (first: number, cycle: number) =>
    firsts.filter(({ seconds }) => isOn(seconds, first, cycle)).length;
  return candidates.map(
    (first) =>
      (countOn(first, barSeconds) + countOn(first, barSeconds / BEATS_PER_BAR)) / (2 * (firsts.length + 1)),
  );
}

/** Chords change on bar lines, so true bars hold the fewest notes each. */
export function chordVotes(trace: Trace, candidates: number[], barSeconds: number): Votes {
  const noteIn = spanMeans(trace.notes, NOTES_SECONDS, SEMITONES);
  const scores = candidates.map((first) => {
    const bars = linesOf(trace, first, barSeconds).map((line) =>
      range(SEMITONES).map((note) => noteIn(line, line + barSeconds, note)),
    );
    return sum(bars.map((notes) => Math.hypot(...notes)));
  });
  return votesFrom(scores, mean(scores) / 20).map((vote) => vote * trace.inTune);
}

/** A track's deepest hits fall on its beats, and on the first more than on any other. */
export function depthVotes(traces: readonly Trace[], candidates: number[], barSeconds: number): Votes[] {
  const beatSeconds = barSeconds / BEATS_PER_BAR;
  const reach = beatSeconds / 6;
  const rises = traces.map((trace) => {
    const lowIn = spanMeans(trace.lows, SLICE_SECONDS);
    const riseAt = (line: number) => Math.max(0, lowIn(line, line + reach) - lowIn(line - reach, line));
    return candidates.map((first) => sum(linesOf(trace, first, barSeconds).map(riseAt)));
  });
  const onLines = candidates.map((_, index) => sum(rises.map((rise) => rise[index])));
  const onBeats = candidates.map((first) =>
    sum(onLines.filter((_, other) => isOn(candidates[other], first, beatSeconds))),
  );
  // With no kick or bass, there is only a faint echo of the rest to judge by.
  const faint = sum(traces.map(({ levels }) => (sum(levels) * SLICE_SECONDS) / barSeconds)) / 10;
  return [onLines, onBeats].map((scores) => votesFrom(scores, highest(scores) / 4 + faint));
}

/** Most music starts on a bar line. */
export const startVotes = (firstSoundSeconds: number, candidates: number[], barSeconds: number): Votes =>
  candidates.map((first) => Number(isOn(firstSoundSeconds, first, barSeconds)));
