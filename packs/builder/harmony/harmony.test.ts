import { expect, test } from 'vitest';
import { semitonesBetween } from '@/services/core/pack/keys';
import { highest } from '../statistics';
import { band } from '../testing/band';
import { fourOf, hiss, note, played, rest, sampled } from '../testing/signals';
import { findKey } from './findKey';
import { measureNotes } from './measureNotes';

test.each([440, 432, 447])('each bar’s notes are told, down to a bass, with A at %i Hz', (tuning) => {
  const pitch = (semitones: number) => fourOf(note((tuning / 8) * 2 ** (semitones / 12)));
  const notes = measureNotes([played([pitch(-5), pitch(-4), rest, pitch(27)])], 4);
  const bars = [0, 1, 2, 3].map((bar) => notes.slice(12 * bar, 12 * bar + 12));
  expect(bars.map((bar) => (highest(bar) > 0.3 ? bar.indexOf(highest(bar)) : null))).toEqual([4, 5, null, 0]);
});

test('a slide between notes counts for little', () => {
  const slide = sampled((t) => Math.sin(2 * Math.PI * (200 * t + 6 * t * t)), 2);
  expect(highest(measureNotes([slide], 1))).toBeLessThan(0.4);
});

const keyOf = (semitones: number) => {
  const { Bass, Pad } = band({ semitones, bars: 8, rate: 48_000 });
  return findKey([Bass, Pad].map((stem) => measureNotes([stem], 8)))!;
};

test.each([
  [0, 'A minor'],
  [4, 'Db minor'],
  [-2, 'G minor'],
] as const)('a band %i semitones from A minor is in %s or its relative', (semitones, key) => {
  expect(semitonesBetween(keyOf(semitones).value, key)).toBe(0);
});

test('only a key that is plainly wrong is contradicted', () => {
  const { contradicts } = keyOf(0);
  expect((['A minor', 'C major'] as const).map(contradicts)).toEqual([false, false]);
  expect((['A major', 'Bb minor', 'F# major'] as const).map(contradicts)).toEqual([true, true, true]);
});

test.each([
  ['one note', fourOf(note(110))],
  ['noise', hiss],
])('%s leaves the key in doubt', (_, voice) => {
  const heard = findKey([measureNotes([played([voice])], 1)])!;
  expect([heard.sureness, heard.contradicts('Eb minor')]).toEqual(['unsure', false]);
});
