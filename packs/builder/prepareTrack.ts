import type { Key } from '@/services/core/pack/keys';
import { bestFirst } from './bestFirst';
import { coverFromFile } from './cover/cover';
import type { Finding } from './finding';
import { findKey } from './harmony/findKey';
import { trackIdOf } from './ids/slugs';
import { locate, type Job } from './job';
import { withLabels } from './labels';
import { listenToTrack, offGridWarning } from './listenToTrack';
import { isCut, loadLoops } from './loadLoops';
import type { TrackOutline } from './manifest/outline';
import type { ManifestLoop, ManifestTrack } from './manifest/schema';
import { Problem } from './problems';
import type { SettledGrid } from './pulse/settleGrid';
import { traceOfLoop } from './pulse/trace';
import { dbToGain, scaled } from './sound';
import { chooseLoops } from './stems/chooseLoops';
import { findStems } from './stems/findStems';
import { listStems, type Skipped } from './stems/listStems';
import { trackGainDb } from './trackGain';
import { notesIn, type LoopDraft, type TrackDraft } from './writePack';

export interface PreparedTrack {
  draft: Omit<TrackDraft, 'loops'> & { loops: (LoopDraft & ManifestLoop)[] };
  /** The track with nothing left to choose. Built again, it gives the same draft. */
  settled: ManifestTrack;
  /** What the manifest left out. */
  found: SettledGrid['found'] & { key?: Finding<Key> };
  skipped: Skipped[];
  warnings: string[];
}

/** For a track with no notes, where the key changes nothing. */
const ANY_KEY: Finding<Key> = { value: 'C major', sureness: 'unsure' };

async function loadCover(job: Job, typed: string | undefined) {
  return typed ? job.problems.attempt(() => coverFromFile(locate(job, typed))) : undefined;
}

function settleKey(loops: readonly LoopDraft[], stated?: Key) {
  const heard = findKey(loops.flatMap(({ notes }) => (notes ? [notes] : [])));
  const { value, sureness } = heard ?? ANY_KEY;
  if (!stated) return { key: value, found: { value, sureness }, warnings: [] };
  const warning = `Its notes sound like ${value}, not ${stated}. With a wrong "key", it is out of tune with other tracks.`;
  return { key: stated, warnings: heard?.contradicts(stated) ? [warning] : [] };
}

/** Chooses, cuts and levels a track's loops. Once the build has a problem, it only looks for more. */
export async function prepareTrack(
  job: Job,
  track: ManifestTrack,
  artist: string,
  lastBuild?: ManifestTrack,
): Promise<PreparedTrack | undefined> {
  const { id, title, genre } = track;
  const earlier = lastBuild?.loops ?? [];
  const cover = await loadCover(job, track.cover);
  const list = await job.problems.attempt(() => listStems(job, track, artist, earlier));
  const heard = list && (await job.problems.attempt(() => listenToTrack(job, track, list, lastBuild)));
  if (!heard) {
    await checkLoopFiles(job, { ...track, loops: track.loops.filter((loop) => !list || !isCut(loop)) });
    return undefined;
  }

  const { grid, stamp } = heard;
  const fresh = chooseLoops(heard.surveyed, list.settled, earlier);
  const skipped = [...list.skipped, ...heard.skipped, ...fresh.skipped];
  const loaded = await loadLoops(job, [...list.settled, ...fresh.loops], grid);
  if (job.problems.any) return undefined;
  if (loaded.length === 0) {
    const reasons = skipped.map(({ file, reason }) => `${file}: ${reason}`).join('; ');
    throw new Problem(`No stem of ${title} gives a loop (${reasons}).`);
  }

  const gainDb = trackGainDb(
    track,
    loaded.map(({ sound }) => sound),
  );
  const levelled = loaded.map(({ loop, sound }) => {
    const draft = { ...loop, sound: scaled(sound, dbToGain(gainDb)) };
    return { ...draft, notes: notesIn(draft), asListed: loop };
  });
  const loops = bestFirst(levelled.slice(0, list.settled.length), levelled.slice(list.settled.length));
  const { key, found, warnings } = settleKey(loops, track.key ?? lastBuild?.key);
  const strays = loops
    .filter((loop) => loop.part === 'beat' && !isCut(loop))
    .flatMap(({ file, sound }) => offGridWarning(file, traceOfLoop(sound), { ...grid, offsetSeconds: 0 }));
  return {
    draft: { id, title, bpm: grid.bpm, key, genre, cover, loops: withLabels(loops) },
    settled: {
      ...{ id: trackIdOf(track), title, ...grid, key, genre, cover: track.cover, gainDb, stamp },
      loops: loops.map(({ asListed }) => asListed),
    },
    found: { ...heard.found, key: found },
    skipped,
    warnings: [...heard.warnings, ...strays, ...warnings],
  };
}

async function checkLoopFiles(job: Job, { bpm, offsetSeconds = 0, loops }: TrackOutline): Promise<void> {
  for (const { file, bars, ...loop } of loops) {
    if (file && !(bars && bpm)) await job.problems.attempt(() => job.open({ ...loop, file }));
  }
  const measurable = loops.flatMap(({ file, bars, ...loop }) =>
    file && bars ? [{ ...loop, file, bars }] : [],
  );
  if (bpm) await loadLoops(job, measurable, { bpm, offsetSeconds });
}

/** For a manifest that cannot be built: finds what is wrong with its files too. */
export async function checkTrackFiles(job: Job, track: TrackOutline): Promise<void> {
  const { cover, stems } = track;
  await loadCover(job, cover);
  if (stems) await job.problems.attempt(() => findStems(locate(job, stems)));
  await checkLoopFiles(job, track);
}
