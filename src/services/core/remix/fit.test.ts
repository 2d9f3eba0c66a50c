import { expect, test } from 'vitest';
import { packLevels } from '../pack/loopDetails';
import { rankByFit } from './fit';
import { catalogueWith, loopOf, remixWith, trackOf } from './testing/remixes';

const NAMES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];

/** A loop with one chord in each bar. */
const playing = (id: string, ...chords: string[]) => ({
  ...loopOf(id, 'lead', chords.length as 1),
  notes: packLevels(chords.flatMap((chord) => NAMES.map((name) => Number(chord.split(' ').includes(name))))),
});

const own = [
  playing('chords', 'A C E', 'G B D'),
  playing('roots', 'A', 'G'),
  playing('swapped', 'G', 'A'),
  playing('sour', 'Bb', 'Ab'),
  loopOf('kick', 'beat'),
  loopOf('hats', 'beat'),
];
const catalogue = catalogueWith(trackOf(own), trackOf([playing('higher', 'Bb', 'Ab')], { key: 'Bb minor' }));

const ranked = (ids: string[], remix, startBar = 0, endBar = 8, ignored?: string) =>
  rankByFit(
    ids.map((id) => catalogue.entries.get(id)!.loop),
    remix,
    { startBar, endBar },
    catalogue,
    ignored,
  ).map(({ id }) => id);

const song = remixWith([['chords', 0, 2, 4]]);

test('a loop that follows the chords beats one that is only in key, and that beats one out of key', () => {
  expect(ranked(['sour', 'swapped', 'roots'], song)).toEqual(['roots', 'swapped', 'sour']);
});

test('loops are judged after key matching, or as they are when it is off', () => {
  expect(ranked(['swapped', 'higher'], song)).toEqual(['higher', 'swapped']);
  expect(ranked(['higher', 'swapped'], { ...song, key: 'off' })).toEqual(['swapped', 'higher']);
});

test('a candidate joins in phrase, while a clip plays from its own start and offset', () => {
  expect(ranked(['swapped', 'roots'], song, 3, 4)).toEqual(['roots', 'swapped']);
  const late = remixWith([['chords', 1, 2, 4]]);
  expect(ranked(['roots', 'swapped'], late)).toEqual(['swapped', 'roots']);
  late.lanes[0].clips[0].offsetBars = 1;
  expect(ranked(['swapped', 'roots'], late)).toEqual(['roots', 'swapped']);
});

test('other bars, muted lanes and the clip that is being swapped do not count', () => {
  const muted = { ...song, lanes: song.lanes.map((lane) => ({ ...lane, muted: true })) };
  expect(ranked(['sour', 'roots'], song, 8, 12)).toEqual(['sour', 'roots']);
  expect(ranked(['sour', 'roots'], muted)).toEqual(['sour', 'roots']);
  expect(ranked(['sour', 'roots'], song, 0, 8, 'chords')).toEqual(['sour', 'roots']);
});

test('on an empty grid the pads stand for what sounds', () => {
  const jam = { ...remixWith(), pads: [{ loopId: 'chords', lane: 0 }] };
  expect(ranked(['sour', 'roots'], jam)).toEqual(['roots', 'sour']);
});

test('loops with no notes keep their order, even beside a loop that the pack has lost', () => {
  const remix = remixWith([['chords', 0, 2]], [['lost', 0, 4]]);
  expect(ranked(['hats', 'kick'], remix)).toEqual(['hats', 'kick']);
});
