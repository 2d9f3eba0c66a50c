import { LOOP_BARS, type Loop } from '@/services/core/pack/format';
import { dot, mean, range, sum } from '../statistics';
import { firstStepOf, lastStepOf, SILENT_BAR, typicalStepWeight, type Bar } from './bars';
import { PHRASE_BARS } from './phrases';

const weightOf = (bars: readonly Bar[]) => sum(bars.map((bar) => bar.weight));

/** From 0 to 1, how nearly one passage repeats another, bar for bar. Volume counts, so a swell does not repeat itself. */
const likeness = (a: readonly Bar[], b: readonly Bar[]): number =>
  (2 * sum(a.map((bar, index) => dot(bar.print, b[index].print)))) / (weightOf(a) + weightOf(b) || 1);

const likenessAtAnyVolume = (a: Bar, b: Bar) => dot(a.print, b.print) / (Math.sqrt(a.weight * b.weight) || 1);

/** From 0 to 1, how much of a passage is among `heard` in any order. So a half, a double or a rotation is no news. */
function familiarity(passage: readonly Bar[], heard: readonly Bar[]): number {
  const bestMatch = (bar: Bar) => Math.max(0, ...heard.map((other) => likenessAtAnyVolume(bar, other)));
  return sum(passage.map((bar) => bar.weight * bestMatch(bar))) / weightOf(passage);
}

const MAX_LOOPS_PER_STEM = 3;
/** Halves more alike than this are one idea played twice, and the half is the loop. */
const REPEAT_LIKENESS = 0.95;
/** A passage more familiar than this is a near copy of one already chosen. */
const COPY_FAMILIARITY = 0.8;
/** Two stems may well share a rhythm, so between stems only the same recording is a copy. */
const TWIN_FAMILIARITY = 0.985;
/** About 10 dB under the stem's loudest bar. Anything fainter would be lost in a remix. */
const MIN_LEVEL = 1 / 3;
/** A further loop must be at least this good beside the stem's best. */
const MIN_RELATIVE_SCORE = 0.55;
/** Other things being equal, a whole phrase beats a scrap of one. */
const LENGTH_APPEAL = { 1: 0.65, 2: 0.82, 4: 1, 8: 1 };
/** A short loop may start inside a phrase, as fills do, but one that opens a phrase is better. */
const MID_PHRASE_APPEAL = 0.9;

export interface ChosenPassage {
  startBar: number;
  bars: Loop['bars'];
}

export const barsIn = (stem: readonly Bar[], startBar: number, bars: number): Bar[] =>
  range(bars, startBar).map((bar) => stem[bar] ?? SILENT_BAR);

/** Mostly sound, near the stem's full level somewhere, and no longer than its idea. */
function isOneIdea(passage: Bar[]): boolean {
  const half = passage.length / 2;
  return (
    passage.filter((bar) => bar.sounds).length > half &&
    passage.some((bar) => bar.level > MIN_LEVEL) &&
    (half < 1 || likeness(passage.slice(0, half), passage.slice(half)) < REPEAT_LIKENESS)
  );
}

const distance = (a: Float32Array, b: Float32Array) => Math.max(0, dot(a, a) + dot(b, b) - 2 * dot(a, b));

function scoreOf(stem: readonly Bar[], { startBar, bars }: ChosenPassage): number {
  const passage = barsIn(stem, startBar, bars);
  const [before, after] = [barsIn(stem, startBar - bars, bars), barsIn(stem, startBar + bars, bars)];
  const [previous, first, last, next] = [before[bars - 1], passage[0], passage[bars - 1], after[0]];

  const strength = Math.sqrt(mean(passage.map((bar) => bar.level * bar.fullness)));

  // A passage is whole if, at each end, the artist either repeated it or stopped playing.
  const loudest = Math.max(...passage.map((bar) => bar.level));
  const edge = (neighbour: Bar[], touching: Bar) =>
    Math.max(likeness(passage, neighbour) ** 4, 1 - touching.level / loudest);
  const wholeness = (edge(before, previous) + edge(after, next)) / 2;

  // The seam is natural if the end is like what led to the start, or the start is like what followed the end.
  const mismatch = Math.min(
    distance(lastStepOf(last), lastStepOf(previous)),
    distance(firstStepOf(first), firstStepOf(next)),
  );
  const seam = 1 / (1 + mismatch / mean(passage.map(typicalStepWeight)));

  return strength * (0.5 + wholeness) * (0.25 + seam) * LENGTH_APPEAL[bars];
}

/**
 * The best few distinct passages of a stem, in the order of the song.
 * `places` is each bar's place in its phrase, and `taken` holds the bars of the track's other loops.
 */
export function choosePassages(
  stem: readonly Bar[],
  places: readonly number[],
  taken: readonly Bar[],
): ChosenPassage[] {
  const candidates = LOOP_BARS.flatMap((bars) =>
    range(stem.length - bars + 1)
      .filter((startBar) => places[startBar] % Math.min(bars, PHRASE_BARS) === 0)
      .map((startBar) => ({ startBar, bars })),
  )
    .filter(({ startBar, bars }) => isOneIdea(barsIn(stem, startBar, bars)))
    .map((passage) => ({
      passage,
      score: scoreOf(stem, passage) * (places[passage.startBar] === 0 ? 1 : MID_PHRASE_APPEAL),
    }))
    .sort((a, b) => b.score - a.score);

  const chosen: ChosenPassage[] = [];
  const heard: Bar[] = [];
  for (const { passage, score } of candidates) {
    if (chosen.length === MAX_LOOPS_PER_STEM || score < candidates[0].score * MIN_RELATIVE_SCORE) break;
    const bars = barsIn(stem, passage.startBar, passage.bars);
    const overlaps = bars.some((bar) => bar !== SILENT_BAR && heard.includes(bar));
    if (overlaps || familiarity(bars, heard) > COPY_FAMILIARITY) continue;
    if (familiarity(bars, taken) <= TWIN_FAMILIARITY) chosen.push(passage);
    heard.push(...bars);
  }
  return chosen.sort((a, b) => a.startBar - b.startBar);
}
