import { SEMITONES } from '@/services/core/pack/harmony';
import { KEYS, semitonesBetween, type Key } from '@/services/core/pack/keys';
import { surenessOf, type Finding } from '../finding';
import { correlation, highest, range, sum } from '../statistics';

/** How much each note is played, from the tonic upward: the scale, and most of all its home chord. */
const PROFILES = {
  major: [2, 0, 1, 0, 1.4, 1, 0, 1.6, 0, 1, 0, 0.9],
  minor: [2, 0, 1, 1.4, 0, 1, 0, 1.6, 0.9, 0, 1, 0.2],
};
/** A note's third harmonic sounds its fifth, which would otherwise pull every key that way. */
const FIFTH = { semitones: 7, share: 0.2 };
/** Under this, the sound is in no key in particular. */
const CLEAR_FIT = 0.6;
/** Neighbours on the circle of fifths share six notes, and differ by less than this. */
const PLAIN_LEAD = 0.3;

function profileOf(key: Key): number[] {
  const profile = key.endsWith('major') ? PROFILES.major : PROFILES.minor;
  const played = (note: number) => profile[(note - KEYS.indexOf(key) + 3 * SEMITONES) % SEMITONES];
  return range(SEMITONES).map((note) => played(note) + FIFTH.share * played(note - FIFTH.semitones));
}

export interface HeardKey extends Finding<Key> {
  /** Whether the notes plainly rule out a key, and its relative too. */
  contradicts(key: Key): boolean;
}

/** The key of a track, from the notes of its pitched loops. Undefined if they hold none. */
export function findKey(loops: readonly (readonly number[])[]): HeardKey | undefined {
  const totals = new Array<number>(SEMITONES).fill(0);
  for (const notes of loops) {
    // A longer loop says more, and one that is hardly in tune says little.
    const weight = highest(notes) / Math.sqrt(notes.length);
    notes.forEach((level, index) => (totals[index % SEMITONES] += weight * level));
  }
  if (sum(totals) === 0) return undefined;

  // Which notes are played at all says more of the scale than how often.
  const heard = totals.map(Math.sqrt);
  const ranked = KEYS.map((key) => ({ key, fit: correlation(heard, profileOf(key)) })).sort(
    (a, b) => b.fit - a.fit,
  );
  const [best] = ranked;
  const bestFit = (among: (key: Key) => boolean) => ranked.find(({ key }) => among(key))!.fit;
  const isClear = best.fit > CLEAR_FIT;
  const lead = best.fit - bestFit((key) => semitonesBetween(key, best.key) !== 0);
  // One note, or one chord, belongs to many keys.
  const isRich = heard.filter((level) => level > Math.max(...heard) / 3).length > 3;
  return {
    value: best.key,
    sureness: isClear && isRich ? surenessOf(lead, 0.04, 0.1) : 'unsure',
    contradicts: (stated) =>
      isClear && isRich && best.fit - bestFit((key) => semitonesBetween(key, stated) === 0) > PLAIN_LEAD,
  };
}
