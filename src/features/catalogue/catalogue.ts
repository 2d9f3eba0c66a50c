import { catalogueOf, type Catalogue } from '@/services/core/pack/catalogue';
import type { Loop, Track } from '@/services/core/pack/format';
import { orderedLoopIds } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { services } from '../runtime/services';

let loaded: Catalogue | undefined;

export async function loadCatalogue(): Promise<void> {
  loaded = catalogueOf(await services().packSource.readPack());
}

/** The pack never changes while the app runs, and no page shows before it has loaded. */
export function catalogue(): Catalogue {
  if (!loaded) throw new Error('loadCatalogue must finish before the catalogue is read');
  return loaded;
}

/** Undefined for a loop that is missing from the pack. */
export const loopById = (loopId: string): Loop | undefined => catalogue().entries.get(loopId)?.loop;

/** Those of these loops that the pack has. */
export const loopsById = (loopIds: Iterable<string>): Loop[] =>
  [...loopIds].flatMap((loopId) => loopById(loopId) ?? []);

export const trackById = (trackId: string): Track | undefined =>
  catalogue().tracks.find(({ id }) => id === trackId);

/** The tracks that a remix draws on, in the order in which it came to them. */
export const tracksInRemix = (remix: Remix): Track[] => [
  ...new Set(orderedLoopIds(remix).flatMap((loopId) => catalogue().entries.get(loopId)?.track ?? [])),
];
