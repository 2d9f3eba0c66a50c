import { join, posix } from 'node:path';
import { loopSlugOf, slugOf } from '../ids';
import { forEachFile, type Job, locate } from '../job';
import type { ManifestLoop, ManifestTrack } from '../manifest/schema';
import type { Bar } from './bars';
import { barsIn, choosePassages } from './choosePassages';
import { findStems } from './findStems';
import { identify, keptLoops } from './loopIds';
import { placesInPhrase } from './phrases';
import { isFullMix, nameStems, spell } from './stemNames';
import { surveyStem } from './surveyStem';

export interface Choice {
  /** Every loop of the track: listed by the artist, kept from an earlier build or newly chosen. */
  loops: ManifestLoop[];
  skipped: { file: string; reason: string }[];
}

/** Chooses loops from each of a track's stems that has none among `earlier`, the loops of its last build. */
export async function chooseLoops(
  job: Job,
  track: ManifestTrack & { stems: string },
  artist: string,
  earlier: readonly ManifestLoop[],
): Promise<Choice> {
  const folder = locate(job, track.stems);
  const { files, folders } = await findStems(folder);
  const skipped = folders.map((name) => ({ file: `${name}/`, reason: 'folders inside are not searched' }));
  const typedPath = (file: string) => posix.join(track.stems, file);

  const stems = nameStems(files, track.title, artist)
    .map((name, index) => ({ ...name, file: files[index] }))
    .filter(({ file, words }) => {
      const isMix = files.length > 1 && isFullMix(words);
      if (isMix) skipped.push({ file, reason: 'its name says that it is not a stem' });
      return !isMix;
    });

  const listedIds = new Set(track.loops.map(loopSlugOf));
  const kept = keptLoops(
    earlier,
    stems.map(({ file }) => typedPath(file)),
  );
  const loops = [...track.loops, ...kept.filter((loop) => !listedIds.has(loopSlugOf(loop)))];
  const cutsFrom = (file: string) => loops.filter((loop) => locate(job, loop.file) === join(folder, file));
  const fresh = new Set(stems.filter(({ file }) => cutsFrom(file).length === 0));
  if (fresh.size === 0) return { loops, skipped };

  // The stems already cut are measured too: they help to find the phrases, and no new loop may copy theirs.
  const surveys = await forEachFile(job, 'listening to stems', stems, async ({ file, words }) =>
    surveyStem(await job.open(join(folder, file)), words, track.bpm),
  );
  const measured = surveys.map((survey) => (survey && 'bars' in survey ? survey.bars : []));
  const places = placesInPhrase(measured);
  const barsOfCuts = (index: number): Bar[] =>
    cutsFrom(stems[index].file).flatMap(({ startBar = 0, bars }) => barsIn(measured[index], startBar, bars));
  const taken = stems.flatMap((_, index) => barsOfCuts(index));

  stems.forEach((stem, index) => {
    const survey = surveys[index];
    if (!survey || !fresh.has(stem)) return;
    if ('useless' in survey) return skipped.push({ file: stem.file, reason: survey.useless });
    const passages = choosePassages(survey.bars, places, taken);
    if (passages.length === 0)
      skipped.push({ file: stem.file, reason: 'it sounds the same as another stem' });
    const { part } = survey;
    const name = /[a-z]/.test(slugOf(stem.name)) ? stem.name : spell(part);
    for (const passage of passages) {
      const identity = identify({ part, ...passage }, name, loops, earlier);
      loops.push({ ...identity, part, ...passage, file: typedPath(stem.file) });
    }
    taken.push(...barsOfCuts(index));
  });
  return { loops, skipped };
}
