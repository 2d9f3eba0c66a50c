import { describe, expect, test } from 'vitest';
import { KEYS, parseKey, semitonesBetween } from './keys';

describe('key spellings', () => {
  test.each([
    [
      'A minor',
      ['Am', 'am', 'A m', 'A min', 'Amin', 'A min.', 'A MINOR', 'a minor', 'A-minor', 'A_minor', ' Ami '],
    ],
    ['F# minor', ['F#m', 'F♯m', 'f# min', 'Gbm', 'G♭ minor', 'F sharp minor', 'F-sharp minor', 'F♯\uFE0Fm']],
    ['Bb major', ['Bb', 'Bbmaj', 'B♭', 'B flat', 'B-flat Major', 'bb maj', 'A#', 'BB MAJOR']],
    ['G minor', ['G aeolian', 'g Aeolian']],
    ['Ab major', ['Ab ionian']],
    ['B minor', ['Bm', 'bm', 'Cb minor']],
    ['Bb minor', ['Bbm', 'bbm', 'A#m']],
    ['C major', ['C', 'CMaj', 'C\u00A0major', 'B#', '8B', '08b', 'Camelot 8B', '1d', 'Open Key 1d']],
  ])('%s', (key, spellings) => {
    for (const spelling of spellings) expect(parseKey(spelling), spelling).toBe(key);
  });

  test('each key reads as itself', () => {
    expect(KEYS.map(parseKey)).toEqual(KEYS);
  });

  test('the Camelot and Open Key wheels go round in fifths', () => {
    const wheel = (letter: string) => Array.from({ length: 12 }, (_, i) => parseKey(`${i + 1}${letter}`));
    const keys = (tonics: string, mode: string) => tonics.split(' ').map((tonic) => `${tonic} ${mode}`);
    expect(wheel('A')).toEqual(keys('Ab Eb Bb F C G D A E B F# Db', 'minor'));
    expect(wheel('B')).toEqual(keys('B F# Db Ab Eb Bb F C G D A E', 'major'));
    expect(wheel('m')).toEqual(keys('A E B F# Db Ab Eb Bb F C G D', 'minor'));
    expect(wheel('d')).toEqual(keys('C G D A E B F# Db Ab Eb Bb F', 'major'));
  });

  test.each(['', 'H', 'X minor', 'A dorian', 'Am7', 'C##', '13A', '0A', '8C', '8', 'minor', 'A-', 'AM', 'a'])(
    '"%s" is unknown or in doubt, and never C major',
    (spelling) => expect(parseKey(spelling)).toBeNull(),
  );
});

test('keys shift the shortest way, and relative keys not at all', () => {
  expect(semitonesBetween('G minor', 'A minor')).toBe(2);
  expect(semitonesBetween('C major', 'G major')).toBe(-5);
  expect(semitonesBetween('C major', 'A minor')).toBe(0);
});
