import { catalogueOf } from '@/services/core/pack/catalogue';
import type { Pack } from '@/services/core/pack/format';
import { createJob, type Progress } from './job';
import { chosenFileOf, readChosenTracks, writeChosenManifest } from './manifest/chosenManifest';
import { readManifest } from './manifest/readManifest';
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
}

function idsOnlyIn(pack: Pack, other: Pack): string[] {
  const { entries } = catalogueOf(other);
  return [...catalogueOf(pack).entries.keys()].filter((id) => !entries.has(id));
}

/** Builds the pack that a manifest describes, or throws one error that lists every problem and changes nothing. */
export async function buildPack(
  manifestFile: string,
  outDir: string,
  onProgress: (progress: TrackProgress) => void = () => {},
): Promise<BuildReport> {
  const problems = new Problems();
  const { manifest, outline } = await readManifest(manifestFile, problems);
  const old = await packToReplace(outDir);
  const jobFor = (index: number) =>
    createJob(manifestFile, problems, (progress) =>
      onProgress({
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
  const reports: TrackReport[] = [];

  async function* draftsOf(source: Manifest) {
    for (const [index, asked] of source.tracks.entries()) {
      const prepared = await problems.attempt(() =>
        prepareTrack(jobFor(index), asked, source.artist, earlier),
      );
      if (!prepared) continue;
      reports.push({ asked, settled: prepared.settled, skipped: prepared.skipped });
      yield prepared.draft;
    }
    if (problems.any) throw problems.report(manifestFile);
    // Before the pack is swapped in, so that no loop reaches fans without a record of its id.
    if (hasStems)
      await writeChosenManifest(manifestFile, { ...source, tracks: reports.map(({ settled }) => settled) });
  }

  const pack = await writePack(outDir, { ...manifest, tracks: draftsOf(manifest) });
  return {
    pack,
    tracks: reports,
    chosenFile: hasStems ? chosenFileOf(manifestFile) : undefined,
    lostLoopIds: old ? idsOnlyIn(old, pack) : [],
    newLoopIds: old ? idsOnlyIn(pack, old) : [],
  };
}
