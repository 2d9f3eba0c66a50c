import { posix } from 'node:path';
import type { PartType } from '@/services/core/pack/format';
import { loopSlugOf } from '../ids/slugs';
import { locate, sourceKey, type Job, type Source } from '../job';
import type { ManifestLoop, ManifestTrack } from '../manifest/schema';
import { findStems } from './findStems';
import { keptLoops } from './loopIds';
import { partsFromName } from './partsFromName';
import { sourcesIn } from './sources';
import { isFullMix, nameStems } from './stemNames';

export interface Skipped {
  file: string;
  reason: string;
}

export interface Stem {
  source: Source;
  /** What to call it in a report. */
  file: string;
  /** For fans to read. */
  name: string;
  /** The parts that it may be, the likeliest first. Absent if only its sound can tell. */
  allowed?: PartType[];
  /** The loops that it has given already. */
  cuts: ManifestLoop[];
}

export interface StemList {
  stems: Stem[];
  /** The loops that the artist lists, and those kept from an earlier build. */
  settled: ManifestLoop[];
  skipped: Skipped[];
}

/** A track's stems, as far as their names and headers tell. */
export async function listStems(
  job: Job,
  track: ManifestTrack,
  artist: string,
  earlier: readonly ManifestLoop[],
): Promise<StemList> {
  const typed = track.stems;
  if (!typed) return { stems: [], settled: track.loops, skipped: [] };
  const { files, folders, isOneFile } = await findStems(locate(job, typed));
  const pathOf = (file: string) => (isOneFile ? typed : posix.join(typed, file));

  const listedIds = new Set(track.loops.map(loopSlugOf));
  const kept = keptLoops(earlier, files.map(pathOf)).filter((loop) => !listedIds.has(loopSlugOf(loop)));
  const used = new Set([...track.loops, ...kept].map((loop) => sourceKey(job, loop)));
  const sources = await sourcesIn(job, files, pathOf, (file) =>
    used.has(sourceKey(job, { file: pathOf(file) })),
  );

  const rightFiles = new Map(sources.map(({ source }) => [source.file, source.rightFile]));
  const settled = [
    ...track.loops,
    ...kept.map((loop) => ({ ...loop, rightFile: rightFiles.get(loop.file) })),
  ];
  const settledKeys = settled.map((loop) => sourceKey(job, loop));

  const named = sources.filter(({ ownName }) => ownName !== undefined);
  const names = nameStems(
    named.map(({ ownName = '' }) => ownName),
    track.title,
    artist,
  );
  const skipped = folders.map((name) => ({ file: `${name}/`, reason: 'folders inside are not searched' }));
  const stems: Stem[] = [];
  for (const found of sources) {
    const { source, file, usualParts } = found;
    const { words, name = '' } = names[named.indexOf(found)] ?? {};
    const key = sourceKey(job, source);
    const cuts = settled.filter((_, index) => settledKeys[index] === key);
    if (sources.length > 1 && cuts.length === 0 && words !== undefined && isFullMix(words)) {
      skipped.push({ file, reason: 'its name says that it is not a stem' });
    } else stems.push({ source, file, name, allowed: partsFromName(words ?? '') ?? usualParts, cuts });
  }
  return { stems, settled, skipped };
}
