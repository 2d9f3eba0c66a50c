import { clamp } from '@/config/clamp';
import { SONG_BARS } from '@/config/limits';
import type { BarRange } from '../engine/protocol';
import { byStartBar, clipEndBar, type Block } from './extent';
import type { Problem } from './problems';
import type { Remix } from './schema';

export const isFree = (clips: readonly Block[], startBar: number, endBar: number): boolean =>
  clips.every((clip) => clipEndBar(clip) <= startBar || clip.startBar >= endBar);

/** The first bar from `wantedBar` on where `bars` fit between `clips`. Null when the song ends first. */
export function nextFreeBar(clips: readonly Block[], wantedBar: number, bars: number): number | null {
  let startBar = clamp(wantedBar, 0, SONG_BARS - bars);
  for (const clip of [...clips].sort(byStartBar)) {
    if (!isFree([clip], startBar, startBar + bars)) startBar = clipEndBar(clip);
  }
  return startBar + bars <= SONG_BARS ? startBar : null;
}

/** A block that jumped further than this from where it was dropped would seem to have vanished. */
const FURTHEST_SNAP_BARS = 8;

/** Where a dropped block lands: on another, it goes to the next bar where it fits, if that is near. */
export function landingBar(others: readonly Block[], wantedBar: number, bars: number): number | null {
  const startBar = nextFreeBar(others, wantedBar, bars);
  return startBar === null || startBar > Math.max(0, wantedBar) + FURTHEST_SNAP_BARS ? null : startBar;
}

/** The nearest start in one direction at which a block is free, so that it hops over others. */
export function hopBar(others: readonly Block[], { startBar, bars }: Block, step: -1 | 1): number | null {
  for (let bar = startBar + step; bar >= 0 && bar + bars <= SONG_BARS; bar += step) {
    if (isFree(others, bar, bar + bars)) return bar;
  }
  return null;
}

/** The free bars on both sides of one that is free. */
export const gapAround = (blocks: readonly Block[], bar: number): BarRange => ({
  startBar: Math.max(0, ...blocks.map(clipEndBar).filter((endBar) => endBar <= bar)),
  endBar: bar + mostBars(blocks, { startBar: bar, bars: 1 }),
});

/** How long a clip can be before it meets the next one or the end of the song. */
export function mostBars(clips: readonly Block[], clip: Block): number {
  const later = clips.map((other) => other.startBar).filter((startBar) => startBar > clip.startBar);
  return Math.min(SONG_BARS, ...later) - clip.startBar;
}

function rowProblems<Item extends Block>(
  row: Item[],
  pathOf: (item: Item) => PropertyKey[],
  nameOf: (item: Item) => string,
): Problem[] {
  const describe = (item: Item) =>
    `${JSON.stringify(nameOf(item))} at bars ${item.startBar} to ${clipEndBar(item) - 1}`;
  const problems: Problem[] = [];
  const report = (item: Item, fault: string) =>
    problems.push({ path: pathOf(item), cause: `${describe(item)} ${fault}` });
  // The first that has not ended.
  let first = 0;
  [...row].sort(byStartBar).forEach((item, index, sorted) => {
    while (first < index && clipEndBar(sorted[first]) <= item.startBar) first++;
    if (first < index) report(item, `overlaps ${describe(sorted[first])}`);
    if (clipEndBar(item) > SONG_BARS) report(item, `runs past the song's ${SONG_BARS} bars`);
  });
  return problems;
}

function twinProblems<Item>(items: Item[], list: string, field: keyof Item & string): Problem[] {
  return items.flatMap((item, index) => {
    const first = items.findIndex((other) => other[field] === item[field]);
    return first < index
      ? { path: [list, index, field], cause: `is the same as that of ${list}[${first}]` }
      : [];
  });
}

/** What the edit rules never allow but a document may hold, in words that count bars as it does: from 0. */
export const layoutProblems = ({ lanes, moves, sections, pads }: Remix): Problem[] => [
  ...lanes.flatMap(({ clips }, index) =>
    rowProblems(
      clips,
      () => ['lanes', index],
      (clip) => clip.loopId,
    ),
  ),
  ...rowProblems(
    moves,
    (move) => ['moves', moves.indexOf(move)],
    (move) => move.name,
  ),
  ...twinProblems(sections, 'sections', 'startBar'),
  ...twinProblems(pads, 'pads', 'loopId'),
];
