import { describe, expect, test } from 'vitest';
import { SURVEY_RATE } from '../spectrum';
import { range } from '../statistics';
import {
  barOf,
  BPM,
  fourOf,
  hat,
  hiss,
  kick,
  louder,
  note,
  played,
  rest,
  times,
  type Voice,
} from '../testing/signals';
import { measureBars } from './bars';
import { choosePassages } from './choosePassages';
import { partFromSound } from './partFromSound';
import { placesInPhrase } from './phrases';
import { timbreOf } from './timbre';

const measured = (bars: Voice[]) => measureBars(played(bars, SURVEY_RATE), BPM);

/** As "startBar+bars". */
function chosenFrom(bars: Voice[], taken: Voice[] = []) {
  const places = range(bars.length).map((bar) => bar % 4);
  return choosePassages(measured(bars), places, measured(taken)).map(
    ({ startBar, bars }) => `${startBar}+${bars}`,
  );
}

const tune = (...hz: number[]) => hz.map((pitch) => fourOf(note(pitch)));
const VERSE = tune(220, 262, 294, 247);
const CHORUS = tune(349, 392, 415, 311);
const KICKS = fourOf(kick);
const RISER = range(4).map(
  (bar): Voice =>
    (t) =>
      ((2 * bar + t) / 8) * hiss(t),
);

describe('choosing passages', () => {
  test('a loop is as long as its idea', () => {
    expect(chosenFrom(times(16, KICKS))).toEqual([expect.stringMatching(/^(0|4|8|12)\+1$/)]);
    expect(chosenFrom(times(8, ...tune(220, 294)))).toEqual([expect.stringMatching(/^(0|4|8|12)\+2$/)]);
    expect(chosenFrom(times(4, ...VERSE))).toEqual([expect.stringMatching(/^(0|4|8|12)\+4$/)]);
    expect(chosenFrom(times(3, ...VERSE, ...CHORUS))).toEqual([expect.stringMatching(/^(0|8|16)\+8$/)]);
  });

  test('each distinct passage is taken once, and silence never', () => {
    const song = [...times(4, rest), ...VERSE, ...times(4, rest), ...CHORUS, ...times(4, rest)];
    const quieterVerse = VERSE.map((bar) => louder(bar, 0.7));
    expect(chosenFrom([...song, ...quieterVerse])).toEqual(['4+4', '12+4']);
  });

  test('a fill is found at the end of its phrase', () => {
    expect(chosenFrom([...times(7, rest), fourOf(hat), ...times(4, rest)])).toEqual(['7+1']);
  });

  test('a riser is kept whole', () => {
    expect(chosenFrom([...times(4, rest), ...RISER, ...times(4, rest)])).toEqual(['4+4']);
  });

  test('what another stem has given is not taken again', () => {
    expect(chosenFrom(times(2, ...VERSE), VERSE)).toEqual([]);
  });
});

describe('finding phrases', () => {
  const starts = (...stems: Voice[][]) =>
    placesInPhrase(stems.map(measured)).flatMap((place, bar) => (place === 0 ? [bar] : []));
  const enter = (at: number, bars: number) => [
    ...times(at, rest),
    ...times(bars, KICKS),
    ...times(20 - at - bars, rest),
  ];

  test('one part that comes in early does not move them', () => {
    expect(starts(enter(0, 16), enter(4, 8), enter(7, 9))).toEqual([0, 4, 8, 12, 16]);
  });

  test('they follow a count-in', () => {
    expect(starts(enter(1, 16), enter(5, 8), enter(9, 8))).toEqual([0, 1, 5, 9, 13, 17]);
  });
});

describe('telling the part by sound', () => {
  const partOf = (bars: Voice[], allowed?) =>
    partFromSound(timbreOf(played(bars, SURVEY_RATE), measured(bars), BPM), allowed);
  const gliding: Voice = (t) =>
    range(6, 1).reduce((sum, n) => sum + Math.sin(2 * Math.PI * n * (180 + 90 * t) * t) / 8, 0) *
    Math.sin(2 * Math.PI * t);

  test.each<[string, Voice[]]>([
    ['beat', times(4, barOf(kick, hat, kick, hat))],
    ['bass', tune(55, 65, 73, 62)],
    ['lead', CHORUS],
    ['vocal', times(4, fourOf(gliding))],
    ['fx', RISER],
  ])('%s', (part, bars) => expect(partOf(bars)).toBe(part));

  test('the sound settles a name with two meanings', () => {
    expect(partOf(tune(55, 65), ['lead', 'bass'])).toBe('bass');
    expect(partOf(times(4, KICKS), ['bass', 'beat'])).toBe('beat');
    expect(partOf(RISER, ['lead', 'bass'])).toBe('lead');
  });
});
