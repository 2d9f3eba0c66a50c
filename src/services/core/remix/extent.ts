import type { BarRange } from '../engine/protocol';
import { playedBars } from '../engine/score';
import { barsToMs } from '../time/musicalTime';
import type { Clip, Remix, Section } from './schema';

/** A clip or a move: something that fills whole bars. */
export type Block = Pick<Clip, 'startBar' | 'bars'>;

export function clipEndBar({ startBar, bars }: Block): number {
  'worklet';
  return startBar + bars;
}

/** How many passes of its loop a clip touches, whole or not. */
export function repeatsOf({ offsetBars, bars, loopBars }: Clip): number {
  'worklet';
  return Math.ceil((offsetBars + bars) / loopBars);
}

export const byStartBar = (a: { startBar: number }, b: { startBar: number }): number =>
  a.startBar - b.startBar;

export const clipsOf = (remix: Remix): Clip[] => remix.lanes.flatMap((lane) => lane.clips);

export const clipsPlaying = (remix: Remix, loopId: string): Clip[] =>
  clipsOf(remix).filter((clip) => clip.loopId === loopId);

/** Without the loops that only a pad has. */
export const clipLoopIdsOf = (remix: Remix): Set<string> =>
  new Set(clipsOf(remix).map(({ loopId }) => loopId));

const knownLoopIds = new WeakMap<Remix, ReadonlySet<string>>();

/** Those of clips and pads. Remembered, since every row of a list of loops asks after each edit. */
export function loopIdsOf(remix: Remix): ReadonlySet<string> {
  const loopIds =
    knownLoopIds.get(remix) ?? new Set([...clipsOf(remix), ...remix.pads].map(({ loopId }) => loopId));
  knownLoopIds.set(remix, loopIds);
  return loopIds;
}

/** The remix's loops in the order in which they were added. Those that a document does not list follow, lane by lane and then pad by pad. */
export function orderedLoopIds(remix: Remix): string[] {
  const used = loopIdsOf(remix);
  return [...new Set([...remix.loopOrder.filter((loopId) => used.has(loopId)), ...used])];
}

export const songBars = (remix: Remix): number => Math.max(0, ...clipsOf(remix).map(clipEndBar));

/** The sections in their order, each cut off at the song's end. One that begins after that is empty. */
export function sectionSpans(remix: Remix): (Section & BarRange)[] {
  const lastBar = songBars(remix);
  return [...remix.sections].sort(byStartBar).map((section, index, sorted) => ({
    ...section,
    endBar: Math.max(section.startBar, Math.min(sorted[index + 1]?.startBar ?? lastBar, lastBar)),
  }));
}

export const songDurationMs = (remix: Remix): number =>
  barsToMs(playedBars(songBars(remix), sectionSpans(remix)), remix.bpm);

/** The bars that repeat: the user's region, or else the used bars. Null when nothing repeats. */
export function loopRegionOf(remix: Remix): BarRange | null {
  if (!remix.looping) return null;
  const endBar = songBars(remix);
  return remix.region ?? (endBar > 0 ? { startBar: 0, endBar } : null);
}
