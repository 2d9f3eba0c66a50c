import { dirname } from 'node:path';
import { catalogueOf } from '@/services/core/pack/catalogue';
import type { Pack } from '@/services/core/pack/format';
import { semitonesBetween } from '@/services/core/pack/keys';
import { IdRegister, type ChangedLoop } from './ids/IdRegister';
import { createJob, type Progress } from './job';
import {
  chosenFileOf,
  lastBuildOf,
  leftOut,
  readChosenTracks,
  writeChosenManifest,
} from './manifest/chosenManifest';
import { readManifest } from './manifest/readManifest';
import { canWriteIn } from './manifest/saveWhole';
import type { Manifest, ManifestTrack } from './manifest/schema';
import { packToReplace } from './packFolder';
import { checkTrackFiles, prepareTrack, type PreparedTrack } from './prepareTrack';
import { Problems } from './problems';
import { writePack } from './writePack';

export interface TrackProgress extends Progress {
  title: string;
  /** Counted from 1. */
  track: number;
  tracks: number;
}

export interface TrackReport extends Omit<PreparedTrack, 'draft'> {
  asked: ManifestTrack;
}

export interface BuildReport {
  pack: Pack;
  tracks: TrackReport[];
  /** Present if any loops were chosen from stems. */
  chosenFile?: string;
  /** Ids that the replaced pack had and this one has not. */
  lostLoopIds: string[];
  /** The other way round. None on a first build. */
  newLoopIds: string[];
  changedLoops: ChangedLoop[];
  /** Anything else that the artist should know. */
  notes: string[];
}

export interface BuildOptions {
  /** Lets a loop that has become another passage or length take the old one's place in fans' remixes. */
  keepIds?: boolean;
  onProgress?(progress: TrackProgress): void;
  onTrack?(report: TrackReport): void;
}

function idsOnlyIn(pack: Pack, other: Pack): string[] {
  const { entries } = catalogueOf(other);
  return [...catalogueOf(pack).entries.keys()].filter((id) => !entries.has(id));
}

const keyChanges = (old: Pack, pack: Pack) =>
  pack.tracks.flatMap(({ id, title, key }) => {
    const before = old.tracks.find((track) => track.id === id)?.key ?? key;
    return semitonesBetween(before, key) === 0
      ? []
      : `${title} was in ${before}, so its loops change pitch in fans’ remixes.`;
  });

/** Builds the pack that a manifest describes, or throws one error that lists every problem and changes nothing. */
export async function buildPack(
  manifestFile: string,
  outDir: string,
  { keepIds = false, onProgress, onTrack }: BuildOptions = {},
): Promise<BuildReport> {
  const problems = new Problems();
  const { manifest, outline } = await readManifest(manifestFile, problems);
  const old = await packToReplace(outDir);
  const jobFor = (index: number) =>
    createJob(manifestFile, problems, (progress) =>
      onProgress?.({
        ...progress,
        title: outline[index].title ?? '',
        track: index + 1,
        tracks: outline.length,
      }),
    );

  if (!manifest || problems.any) {
    for (const [index, track] of outline.entries()) await checkTrackFiles(jobFor(index), track);
    throw problems.report(manifestFile);
  }

  const hasStems = manifest.tracks.some((track) => track.stems);
  const earlier = hasStems ? await readChosenTracks(manifestFile) : [];
  const ids = await IdRegister.open(manifestFile, outDir, old, keepIds);
  const reports: TrackReport[] = [];
  const notes: string[] = [];

  async function* draftsOf(source: Manifest) {
    for (const [index, asked] of source.tracks.entries()) {
      const prepared = await problems.attempt(() =>
        prepareTrack(jobFor(index), asked, source.artist, lastBuildOf(asked, earlier)),
      );
      if (!prepared) continue;
      const { draft, ...report } = prepared;
      reports.push({ ...report, asked });
      onTrack?.({ ...report, asked });
      yield ids.enter(draft);
    }
    if (problems.any) throw problems.report(manifestFile);
    // Before the pack is swapped in, so that no loop reaches fans without a record of its id.
    if (hasStems) {
      const tracks = reports.map(({ settled }) => settled);
      const setAside = leftOut(tracks, earlier);
      await writeChosenManifest(manifestFile, {
        ...source,
        tracks,
        setAside: setAside.length > 0 ? setAside : undefined,
      });
    }
    if (canWriteIn(dirname(manifestFile))) await ids.save();
    else notes.push('The manifest’s folder is read-only, so only this pack records what its ids mean.');
  }

  const pack = await writePack(outDir, { ...manifest, tracks: draftsOf(manifest) });
  return {
    pack,
    tracks: reports,
    chosenFile: hasStems ? chosenFileOf(manifestFile) : undefined,
    lostLoopIds: old ? idsOnlyIn(old, pack) : [],
    newLoopIds: old ? idsOnlyIn(pack, old) : [],
    changedLoops: ids.changed,
    notes: [...(old ? keyChanges(old, pack) : []), ...notes],
  };
}
