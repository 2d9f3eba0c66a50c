import type { Loop, Pack, Track } from './format';

export interface CatalogueEntry {
  loop: Loop;
  track: Track;
}

/** A pack with its loops found by id. */
export interface Catalogue extends Pack {
  entries: ReadonlyMap<string, CatalogueEntry>;
}

export const catalogueOf = (pack: Pack): Catalogue => ({
  ...pack,
  entries: new Map(
    pack.tracks.flatMap((track) => track.loops.map((loop) => [loop.id, { loop, track }] as const)),
  ),
});
