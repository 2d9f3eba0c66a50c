import type { Catalogue, CatalogueEntry } from '../pack/catalogue';
import { isPitched } from '../pack/format';
import { semitonesBetween, type Key } from '../pack/keys';
import { orderedLoopIds } from './extent';
import type { Remix } from './schema';

/** The key that pitched loops shift to. Null when matching is off, or no loop has set a key yet. */
export function soundingKey(remix: Remix, catalogue: Catalogue): Key | null {
  if (remix.key === 'off') return null;
  if (remix.key !== 'auto') return remix.key;
  const entries = orderedLoopIds(remix).map((loopId) => catalogue.entries.get(loopId));
  return entries.find((entry) => entry && isPitched(entry.loop.partType))?.track.key ?? null;
}

export const semitonesFor = ({ loop, track }: CatalogueEntry, key: Key | null): number =>
  key && isPitched(loop.partType) ? semitonesBetween(track.key, key) : 0;
