import { join, posix } from 'node:path';
import { loopSlugOf, slugOf } from '../ids';
import { forEachFile, type Job, locate } from '../job';
import type { ManifestLoop, ManifestTrack } from '../manifest/schema';
import { Problem } from '../problems';
import { sum } from '../statistics';
import type { Bar } from './bars';
import { barsIn, choosePassages } from './choosePassages';
import { findStems } from './findStems';
import { identify, keptLoops } from './loopIds';
import { placesInPhrase } from './phrases';
import { isFullMix, nameStems, spell, type StemName } from './stemNames';
import { type Survey, surveyStem } from './surveyStem';
import { rivalTempo } from './tempo';

export interface Choice {
  /** Every loop of the track: listed by the artist, kept from an earlier build or newly chosen. */
  loops: ManifestLoop[];
  skipped: { file: string; reason: string }[];
}

interface Stem extends StemName {
  /** Its name in the folder. */
  file: string;
  /** As a manifest would give it. */
  typedPath: string;
  /** The loops that it has given already. */
  cuts: ManifestLoop[];
}

/** Chooses loops from each of a track's stems that has none, in the manifest or in its last build. */
export async function chooseLoops(
  job: Job,
  track: ManifestTrack & { stems: string },
  artist: string,
  lastBuild?: ManifestTrack,
): Promise<Choice> {
  const earlier = lastBuild?.loops ?? [];
  const folder = locate(job, track.stems);
  const { files, folders } = await findStems(folder);
  const typedPaths = files.map((file) => posix.join(track.stems, file));

  const listedIds = new Set(track.loops.map(loopSlugOf));
  const kept = keptLoops(earlier, typedPaths).filter((loop) => !listedIds.has(loopSlugOf(loop)));
  const settled = [...track.loops, ...kept];
  const settledPaths = settled.map((loop) => locate(job, loop.file));

  const found = nameStems(files, track.title, artist).map((name, index) => ({
    ...name,
    file: files[index],
    typedPath: typedPaths[index],
    cuts: settled.filter((_, at) => settledPaths[at] === join(folder, files[index])),
  }));
  const mixes = found.filter(({ words, cuts }) => files.length > 1 && cuts.length === 0 && isFullMix(words));
  const stems = found.filter((stem) => !mixes.includes(stem));
  const skipped = [
    ...folders.map((name) => ({ file: `${name}/`, reason: 'folders inside are not searched' })),
    ...mixes.map(({ file }) => ({ file, reason: 'its name says that it is not a stem' })),
  ];
  const isUnchanged = lastBuild?.bpm === track.bpm && stems.every(({ cuts }) => cuts.length > 0);
  if (isUnchanged) return { loops: settled, skipped };

  // Stems that have loops are measured too: they help to find the phrases, and no new loop may copy theirs.
  const surveyed = await forEachFile(job, 'listening to stems', stems, async (stem) => ({
    ...stem,
    ...(await surveyStem(await job.open(join(folder, stem.file)), stem.words, track.bpm)),
  }));
  const readable = surveyed.filter((stem) => stem !== undefined);
  checkTempo(track, readable);
  const fresh = chooseAmong(readable, settled, earlier);
  return { loops: [...settled, ...fresh.loops], skipped: [...skipped, ...fresh.skipped] };
}

function checkTempo({ title, bpm }: ManifestTrack, stems: Survey[]): void {
  const rival = rivalTempo(
    stems.map((stem) => stem.attacks),
    bpm,
  );
  if (!rival) return;
  const kept = `${rival} BPM (or ${rival < 100 ? rival * 2 : rival / 2})`;
  throw new Problem(
    `The stems of ${title} keep time at ${kept}, so loops cut at ${bpm} BPM would be off the beat. Correct its "bpm".`,
  );
}

function chooseAmong(
  stems: (Stem & Survey)[],
  settled: ManifestLoop[],
  earlier: readonly ManifestLoop[],
): Choice {
  const places = placesInPhrase(stems.map((stem) => stem.bars));
  const barsOf = (stem: Survey, cuts: ManifestLoop[]): Bar[] =>
    cuts.flatMap(({ startBar = 0, bars }) => barsIn(stem.bars, startBar, bars));
  const taken = stems.flatMap((stem) => barsOf(stem, stem.cuts));
  const chosen: { loop: ManifestLoop; presence: number }[] = [];
  const skipped: Choice['skipped'] = [];

  for (const stem of stems.filter(({ cuts }) => cuts.length === 0)) {
    const { file, bars, part } = stem;
    if (!part) {
      skipped.push({ file, reason: bars.length === 0 ? 'it is shorter than a bar' : 'it is silent' });
      continue;
    }
    const passages = choosePassages(bars, places, taken);
    if (passages.length === 0) skipped.push({ file, reason: 'it sounds the same as another stem' });

    const name = /[a-z]/.test(slugOf(stem.name)) ? stem.name : spell(part);
    for (const passage of passages) {
      const soFar = [...settled, ...chosen.map(({ loop }) => loop)];
      const identity = identify({ part, ...passage }, name, soFar, earlier);
      const loop = { ...identity, part, ...passage, file: stem.typedPath };
      chosen.push({ loop, presence: sum(bars.map((bar) => bar.weight)) });
      taken.push(...barsOf(stem, [loop]));
    }
  }
  // The starter remix takes loops in the pack's order, so the stems that carry the song come first.
  return { loops: chosen.sort((a, b) => b.presence - a.presence).map(({ loop }) => loop), skipped };
}
