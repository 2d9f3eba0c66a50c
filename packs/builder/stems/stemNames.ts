import { parse } from 'node:path';
import { slugOf } from '../ids/slugs';
import { partsFromName } from './partsFromName';

const MAX_NAME_LENGTH = 40;

/** Fans read these names, and do not know the studio's shorthand. */
const IN_FULL = new Map(
  Object.entries({
    bd: 'Kick',
    bgv: 'Backing Vocals',
    bgvox: 'Backing Vocals',
    bv: 'Backing Vocals',
    fx: 'FX',
    gtr: 'Guitar',
    hh: 'Hi-Hats',
    hvy: 'Heavy',
    perc: 'Percussion',
    pno: 'Piano',
    prc: 'Percussion',
    sfx: 'FX',
    sn: 'Snare',
    snr: 'Snare',
    sy: 'Synth',
    syn: 'Synth',
    vox: 'Vocals',
  }),
);

const wordsOf = (text: string): string[] =>
  text
    .normalize()
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/[\d.]+[\s_-]*bpm/gi, ' ')
    .match(/[\p{L}\p{M}\p{N}][\p{L}\p{M}\p{N}'’#]*|&/gu) ?? [];

/** Takes out the first run of words that spells `phrase`, however it is spaced. */
function without(words: string[], phrase: string): string[] {
  const letters = (text: string) => slugOf(text).replaceAll('-', '');
  const [wanted, spelled] = [letters(phrase), words.map(letters)];
  for (let from = 0; from < words.length; from++) {
    let run = '';
    for (let to = from; to < words.length && wanted.startsWith((run += spelled[to])); to++) {
      if (run === wanted) return words.toSpliced(from, to + 1 - from);
    }
  }
  return words;
}

/** Takes out a track number and words that all the files share, unless they name an instrument. */
function distinguishing(names: string[][]): string[][] {
  const isShared = (word: string) => names.length > 2 && names.every((words) => words.includes(word));
  return names.map((words) => {
    const kept = words.filter((word) => !/^stems?$/i.test(word) && (!isShared(word) || partsFromName(word)));
    const first = kept.findIndex((word) => !/^\d{1,2}$/.test(word));
    return first < 0 ? kept : kept.slice(first);
  });
}

export function spell(word: string): string {
  const lower = word.toLowerCase();
  return IN_FULL.get(lower) ?? lower.replace(/^./u, (letter) => letter.toUpperCase());
}

export interface StemName {
  /** What the file's name says of this stem alone. Empty if it only names the song. */
  words: string;
  /** For fans to read. */
  name: string;
}

/** Names a track's stems from their files: "3.Sodium_Stem_GLITCH HH.m4a" is "Glitch Hi-Hats". */
export function nameStems(files: readonly string[], title: string, artist: string): StemName[] {
  const own = files.map((file) => {
    const words = wordsOf(parse(file).name);
    const rest = without(without(words, title), artist);
    // In a song called "Bass", Bass.wav is the bass.
    return rest.length === 0 && partsFromName(words.join(' ')) ? words : rest;
  });
  return distinguishing(own).map((words) => ({
    words: words.join(' '),
    name: [...words.map(spell).join(' ')].slice(0, MAX_NAME_LENGTH).join('').trim(),
  }));
}

const MIX_WORDS = /master(ed)?|mix(down)?|bounce|instrumental|ref(erence)?|click-track|metronome/g;
const VERSION_WORDS = /full|final|stereo|rough|original|pre|v?\d+|-/g;

/** The whole song or a guide, which exports often put beside the stems. */
export function isFullMix(words: string): boolean {
  const slug = slugOf(words);
  const rest = slug.replace(MIX_WORDS, '');
  return slug === '' || (rest !== slug && rest.replace(VERSION_WORDS, '') === '');
}
