import type { BarRange } from '../audio/engine/protocol';
import { barsToMs } from '../audio/time/musicalTime';
import type { Clip, Remix } from './schema';

export function clipBars(clip: Clip): number {
  'worklet';
  return clip.loopBars * clip.repeats;
}

export function clipEndBar(clip: Clip): number {
  'worklet';
  return clip.startBar + clipBars(clip);
}

export const clipsOf = (remix: Remix): Clip[] => remix.lanes.flatMap((lane) => lane.clips);

const knownLoopIds = new WeakMap<Remix, ReadonlySet<string>>();

/** Remembered, since every row of a list of loops asks after each edit. */
export function loopIdsOf(remix: Remix): ReadonlySet<string> {
  const loopIds = knownLoopIds.get(remix) ?? new Set(clipsOf(remix).map((clip) => clip.loopId));
  knownLoopIds.set(remix, loopIds);
  return loopIds;
}

/** The remix's loops in the order in which they were added. Those that a document does not list follow, lane by lane. */
export function orderedLoopIds(remix: Remix): string[] {
  const used = loopIdsOf(remix);
  return [...new Set([...remix.loopOrder.filter((loopId) => used.has(loopId)), ...used])];
}

export const songBars = (remix: Remix): number => Math.max(0, ...clipsOf(remix).map(clipEndBar));
export const songDurationMs = (remix: Remix): number => barsToMs(songBars(remix), remix.bpm);

/** The bars that repeat: the user's region, or else the used bars. Null when nothing repeats. */
export function loopRegionOf(remix: Remix): BarRange | null {
  if (!remix.looping) return null;
  const endBar = songBars(remix);
  return remix.region ?? (endBar > 0 ? { startBar: 0, endBar } : null);
}
