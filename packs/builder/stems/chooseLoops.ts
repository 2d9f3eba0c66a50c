import { slugOf } from '../ids/slugs';
import type { ManifestLoop } from '../manifest/schema';
import { sum } from '../statistics';
import type { Bar } from './bars';
import { barsIn, choosePassages } from './choosePassages';
import type { Skipped, Stem } from './listStems';
import { identify } from './loopIds';
import { placesInPhrase } from './phrases';
import { spell } from './stemNames';
import type { Survey } from './surveyStem';

/**
 * Chooses loops from each of a track's stems that has none. Those of the stems that carry the song come first.
 * Stems that have loops help to find the phrases, and no new loop may copy theirs.
 */
export function chooseLoops(
  stems: (Stem & Survey)[],
  settled: readonly ManifestLoop[],
  earlier: readonly ManifestLoop[],
): { loops: ManifestLoop[]; skipped: Skipped[] } {
  const places = placesInPhrase(stems.map((stem) => stem.bars));
  const barsOf = (stem: Survey, cuts: ManifestLoop[]): Bar[] =>
    cuts.flatMap(({ startBar = 0, bars }) => barsIn(stem.bars, startBar, bars));
  const taken = stems.flatMap((stem) => barsOf(stem, stem.cuts));
  const chosen: { loop: ManifestLoop; presence: number }[] = [];
  const skipped: Skipped[] = [];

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
      const loop = { ...identity, part, ...passage, ...stem.source };
      chosen.push({ loop, presence: sum(bars.map((bar) => bar.weight)) });
      taken.push(...barsOf(stem, [loop]));
    }
  }
  return { loops: chosen.sort((a, b) => b.presence - a.presence).map(({ loop }) => loop), skipped };
}
