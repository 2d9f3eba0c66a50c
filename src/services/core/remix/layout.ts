import { clamp } from '@/config/clamp';
import { SONG_BARS } from '@/config/limits';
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
  return [...row].sort(byStartBar).flatMap((item, index, sorted) => {
    const under = sorted.slice(0, index).find((earlier) => clipEndBar(earlier) > item.startBar);
    return [
      ...(under ? [`${describe(item)} overlaps ${describe(under)}`] : []),
      ...(clipEndBar(item) > SONG_BARS ? [`${describe(item)} runs past the song's ${SONG_BARS} bars`] : []),
    ].map((cause) => ({ path: pathOf(item), cause }));
  });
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
