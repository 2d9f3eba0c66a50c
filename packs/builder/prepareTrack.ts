import { coverFromFile } from './cover/cover';
import { trackIdOf } from './ids';
import { type Job, locate } from './job';
import { loadLoops } from './loadLoops';
import type { TrackOutline } from './manifest/outline';
import type { ManifestTrack } from './manifest/schema';
import { Problem } from './problems';
import { dbToGain, scaled } from './sound';
import { type Choice, chooseLoops } from './stems/chooseLoops';
import { findStems } from './stems/findStems';
import { trackGainDb } from './trackGain';
import type { TrackDraft } from './writePack';

export interface PreparedTrack {
  draft: TrackDraft;
  /** The track with nothing left to choose. Built again, it gives the same draft. */
  settled: ManifestTrack;
  skipped: Choice['skipped'];
}

async function loadCover(job: Job, typed: string | undefined) {
  return typed ? job.problems.attempt(() => coverFromFile(locate(job, typed))) : undefined;
}

/** What was chosen at another tempo was chosen by mistake, unless the tempo has only been made more exact. */
const lastBuildOf = (track: ManifestTrack, earlier: readonly ManifestTrack[]) =>
  earlier.find((old) => trackIdOf(old) === trackIdOf(track) && Math.abs(old.bpm / track.bpm - 1) < 0.01);

/** Chooses, cuts and levels a track's loops. Once the build has a problem, it only looks for more. */
export async function prepareTrack(
  job: Job,
  track: ManifestTrack,
  artist: string,
  earlier: readonly ManifestTrack[],
): Promise<PreparedTrack | undefined> {
  const { id, title, bpm, key, stems } = track;
  const cover = await loadCover(job, track.cover);
  const choice = stems
    ? await job.problems.attempt(() =>
        chooseLoops(job, { ...track, stems }, artist, lastBuildOf(track, earlier)),
      )
    : undefined;
  const { loops, skipped } = choice ?? { loops: track.loops, skipped: [] };
  const loaded = await loadLoops(job, loops, bpm);
  if (job.problems.any) return undefined;
  if (loaded.length === 0) {
    const reasons = skipped.map(({ file, reason }) => `${file}: ${reason}`).join('; ');
    throw new Problem(`No stem of ${title} gives a loop (${reasons}).`);
  }

  const gainDb = trackGainDb(
    track,
    loaded.map((loop) => loop.sound),
  );
  const levelled = loaded.map((loop) => ({ ...loop, sound: scaled(loop.sound, dbToGain(gainDb)) }));
  return {
    draft: { id, title, bpm, key, cover, loops: levelled },
    settled: { id: trackIdOf(track), title, bpm, key, cover: track.cover, gainDb, loops },
    skipped,
  };
}

/** For a manifest that cannot be built: finds what is wrong with its files too. */
export async function checkTrackFiles(job: Job, { bpm, cover, stems, loops }: TrackOutline): Promise<void> {
  await loadCover(job, cover);
  if (stems) await job.problems.attempt(() => findStems(locate(job, stems)));
  for (const { file, bars } of loops) {
    if (file && !(bars && bpm)) await job.problems.attempt(() => job.open(locate(job, file)));
  }
  const measurable = loops.flatMap(({ file, bars, startBar }) =>
    file && bars ? [{ file, bars, startBar }] : [],
  );
  if (bpm) await loadLoops(job, measurable, bpm);
}
