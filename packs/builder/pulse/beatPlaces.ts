// Laid over each other beat by beat, a track's hits pile up at a few places. One of those is the beat itself.
import { highest, range, sum, wrapped } from '../statistics';
import type { Hit } from './trace';

const STEP_SECONDS = 0.0005;
/** Hits this near each other are heard as one. */
export const TOGETHER_SECONDS = 0.03;
const LOOSE_SECONDS = 0.012;
const TIGHT_SECONDS = 0.003;
/** Fewer hits than this in a pile could be chance. */
const LEAST_HITS = 8;
/** How many times as high as an even spread the highest pile must be. */
const LEAST_CONTRAST = 2.5;
/** Beside the highest pile. */
const LEAST_SHARE = 0.2;

/** A player's hits are spread out, so that less than this share of a pile lies tightly together. */
const TIGHT_SHARE = 0.4;

/** From `b` to `a` the short way round a cycle, so negative if `a` comes first. */
export const gapBetween = (a: number, b: number, cycle: number): number =>
  wrapped(a - b + cycle / 2, cycle) - cycle / 2;

/** The hits of several files, weighted so that a busy one does not drown the rest. */
export const pooled = (files: readonly { hits: Hit[] }[]): Hit[] =>
  files.flatMap(({ hits }) => {
    const share = 1 / Math.sqrt(sum(hits.map((hit) => hit.strength)));
    return hits.map(({ seconds, strength }) => ({ seconds, strength: strength * share }));
  });

/** For each step of a cycle, the weight of the hits within `reach` of it. */
export function pileUp(
  hits: readonly Hit[],
  cycleSeconds: number,
  reachSeconds = TIGHT_SECONDS,
): Float32Array {
  const pile = new Float32Array(Math.round(cycleSeconds / STEP_SECONDS));
  const reach = Math.round(reachSeconds / STEP_SECONDS);
  for (const { seconds, strength } of hits) {
    const step = Math.round((seconds / cycleSeconds) * pile.length) + pile.length;
    for (let by = 1 - reach; by < reach; by++)
      pile[(step + by) % pile.length] += strength * (1 - Math.abs(by) / reach);
  }
  return pile;
}

export interface BeatPlace {
  /** From the start of the files, within the first beat. */
  seconds: number;
  /** 1 for the place with most hits. */
  weight: number;
  /** Whether the hits here are spread widely enough to be aimed at the files' very start. */
  reachesStart: boolean;
}

/** Where in each beat the hits fall, the commonest place first. None if they keep no pulse at this tempo. */
export function beatPlaces(hits: readonly Hit[], beatSeconds: number): BeatPlace[] {
  const [loose, tight] = [pileUp(hits, beatSeconds, LOOSE_SECONDS), pileUp(hits, beatSeconds)];
  const top = highest(loose);
  const secondsAt = (step: number) => (step * beatSeconds) / loose.length;
  const isNear = (a: number, b: number, reach: number) => Math.abs(gapBetween(a, b, beatSeconds)) < reach;
  const piled = hits.filter((hit) => isNear(hit.seconds, secondsAt(loose.indexOf(top)), LOOSE_SECONDS));
  // Scattered hits make piles too, but lower ones the more there are.
  const chance = 1 + 4 * Math.sqrt(beatSeconds / LOOSE_SECONDS / hits.length);
  if (piled.length < LEAST_HITS || top < (Math.max(LEAST_CONTRAST, chance) * sum(loose)) / loose.length)
    return [];

  const places: BeatPlace[] = [];
  const steps = range(loose.length);
  for (const step of steps.toSorted((a, b) => loose[b] - loose[a])) {
    if (loose[step] < LEAST_SHARE * top) break;
    if (places.some(({ seconds }) => isNear(seconds, secondsAt(step), 1.5 * TOGETHER_SECONDS))) continue;
    const peak = steps
      .filter((other) => isNear(secondsAt(other), secondsAt(step), LOOSE_SECONDS))
      .reduce((best, other) => (tight[other] > tight[best] ? other : best));
    const isLoose = tight[peak] < TIGHT_SHARE * loose[step];
    const reachesStart =
      isLoose && isNear(secondsAt(peak), 0, TOGETHER_SECONDS) && loose[0] > loose[step] / 2;
    places.push({ seconds: secondsAt(peak), weight: loose[step] / top, reachesStart });
  }
  return places;
}

/** Whether a fair share of the hits fall on the eighths that are counted from the files' very start. */
export function fallsOnEighths(hits: readonly Hit[], beatSeconds: number): boolean {
  const pile = pileUp(hits, beatSeconds / 2);
  return pile[0] > highest(pile) / 3;
}

/** How late a file's hits are, if they plainly keep together and miss every sixteenth and triplet. */
export function secondsOffGrid(
  hits: readonly Hit[],
  beatSeconds: number,
  offsetSeconds: number,
): number | undefined {
  const stepSeconds = beatSeconds / 4;
  const pile = pileUp(hits, stepSeconds);
  const top = highest(pile);
  const late = gapBetween((pile.indexOf(top) * stepSeconds) / pile.length, offsetSeconds, stepSeconds);
  const isTight = hits.length >= LEAST_HITS / 2 && top > 0.6 * sum(hits.map((hit) => hit.strength));
  const isTriplet = Math.abs(Math.abs(late) - stepSeconds / 3) < TIGHT_SECONDS;
  return isTight && !isTriplet && Math.abs(late) > LOOSE_SECONDS - TIGHT_SECONDS ? late : undefined;
}
