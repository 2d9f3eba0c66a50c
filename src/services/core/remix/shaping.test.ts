import { describe, expect, it } from 'vitest';
import { valueAt } from '../engine/curves';
import { addLoop, placeLoop } from './addLoop';
import { findClip, moveClip, stepClipLength } from './clipRules';
import { silenceBar, splitClip, trimClip } from './cutRules';
import { loopIdsOf, songDurationMs } from './extent';
import { soundingKey } from './keyMatching';
import { MOVE_NAMES, presetMove } from './movePresets';
import { addMove, cutMove, dropMove, resizeMove } from './moveRules';
import { createRemix, type Remix } from './schema';
import {
  deleteSection,
  duplicateSection,
  insertSection,
  markSection,
  setSectionPlays,
  stepSection,
} from './sectionRules';
import { setLane, setRegion } from './settingRules';
import { shuffle } from './shuffle';
import { silenceOf } from './silence';
import { swapChoices, swapClip, swapLoop } from './swap';
import { applied, catalogueWith, layoutOf, loopOf, remixWith, trackOf } from './testing/remixes';

const [kick, hats, bass, impact] = [
  loopOf('kick', 'beat'),
  loopOf('hats', 'beat'),
  loopOf('bass', 'bass'),
  loopOf('impact', 'fx', 1),
];
const [shaker, bigKick, sub, riser] = [
  loopOf('shaker', 'beat'),
  loopOf('big kick', 'beat', 2),
  loopOf('sub', 'bass', 8),
  loopOf('riser', 'fx', 4),
];
const catalogue = catalogueWith(
  trackOf([kick, hats, bass, impact]),
  trackOf([shaker, bigKick, sub, riser], { key: 'D major' }),
);

const clipIn = (remix: Remix, id: string) => findClip(remix, id)!.clip;
const sectionsOf = ({ sections }: Remix) => sections.map(({ id, startBar }) => `${id} ${startBar}`);
const movesOf = ({ moves }: Remix) =>
  moves.map(({ name, startBar, bars }) => `${name} ${startBar}-${startBar + bars}`);

describe('swap', () => {
  const twice = applied(remixWith([['bass', 4, 4, 2]]), splitClip('bass', 10, 'rest'));

  it('keeps the bars, joins in phrase, and touches one clip or all', () => {
    const one = applied(twice, swapClip('rest', sub, catalogue));
    expect(layoutOf(one)).toEqual(['0: bass 4-10', '0: sub 10-12']);
    expect(clipIn(one, 'rest')).toMatchObject({ offsetBars: 2, loopBars: 8 });
    expect(layoutOf(applied(twice, swapLoop('bass', sub, catalogue)))).toEqual([
      '0: sub 4-10',
      '0: sub 10-12',
    ]);
  });

  it('keeps the key that is sounding, and leaves it on auto where that does', () => {
    expect(applied(twice, swapClip('rest', sub, catalogue)).key).toBe('auto');
    expect(soundingKey(applied(twice, swapLoop('bass', sub, catalogue)), catalogue)).toBe('A minor');
  });

  it('at 16 loops takes all of a loop but not one clip of two', () => {
    const full = {
      ...twice,
      pads: Array.from({ length: 15 }, (_, index) => ({ loopId: `p${index}`, lane: 1 })),
    };
    expect(swapClip('rest', sub, catalogue)(full)).toBe('tooManyLoops');
    expect(loopIdsOf(applied(full, swapLoop('bass', sub, catalogue))).size).toBe(16);
  });

  it('hands over the pad, and never leaves two pads for one loop', () => {
    const remix = createRemix({
      pads: [
        { loopId: 'kick', lane: 0 },
        { loopId: 'hats', lane: 1 },
      ],
    });
    expect(applied(remix, swapLoop('hats', shaker, catalogue)).pads[1]).toEqual({
      loopId: 'shaker',
      lane: 1,
    });
    expect(applied(remix, swapLoop('hats', kick, catalogue)).pads).toEqual([{ loopId: 'kick', lane: 0 }]);
  });

  it('offers the same part, and a kick other kicks first', () => {
    const remix = remixWith([['kick', 0, 4]]);
    expect(swapChoices(remix, clipIn(remix, 'kick'), catalogue)).toEqual([kick, bigKick, hats, shaker]);
  });
});

describe('shuffle', () => {
  const remix = remixWith([['kick', 0, 4, 2]], [['hats', 0, 4]], [['bass', 4, 4]]);

  it('takes like for like from other tracks, in the same form and key', () => {
    const rolled = applied(
      remix,
      shuffle(null, catalogue, () => 0.99),
    );
    expect(layoutOf(rolled)).toEqual(['0: big kick 0-8', '1: shaker 0-4', '2: sub 4-8']);
    expect(soundingKey(rolled, catalogue)).toBe('A minor');
  });

  it('leaves the other lanes alone, and says when there is nothing to roll', () => {
    expect(
      layoutOf(
        applied(
          remix,
          shuffle(1, catalogue, () => 0),
        ),
      ),
    ).toEqual(['0: kick 0-8', '1: shaker 0-4', '2: bass 4-8']);
    expect(shuffle(7, catalogue, () => 0)(remix)).toBe('nothingToShuffle');
  });
});

describe('place', () => {
  it('lands on the spot, in phrase, and keeps its phrase when moved', () => {
    const placed = applied(createRemix(), placeLoop(bass, { laneIndex: 4, bar: 41 }, catalogue, 'new'));
    expect(layoutOf(placed)).toEqual(['4: bass 41-48']);
    expect(clipIn(applied(placed, moveClip('new', 4, 0)), 'new').offsetBars).toBe(1);
  });

  it('plays an fx loop once, however it is added', () => {
    const song = remixWith([['kick', 0, 4, 4]]);
    expect(layoutOf(applied(song, addLoop(impact, catalogue, 'fx')))).toContain('1: impact 0-1');
    const placed = applied(song, placeLoop(riser, { laneIndex: 1, bar: 6 }, catalogue, 'fx'));
    expect(clipIn(placed, 'fx')).toMatchObject({ startBar: 6, bars: 4, offsetBars: 0 });
  });
});

describe('cut', () => {
  const remix = remixWith([['kick', 8, 4, 2]]);

  it('silences one bar, and the rest sounds as it did', () => {
    const cut = applied(remix, silenceBar('kick', 10, 'rest'));
    expect(layoutOf(cut)).toEqual(['0: kick 8-10', '0: kick 11-16']);
    expect(clipIn(cut, 'rest').offsetBars).toBe(3);
  });

  it('trims from the left, and grows back', () => {
    expect(clipIn(applied(remix, trimClip('kick', 13)), 'kick')).toMatchObject({
      startBar: 13,
      bars: 3,
      offsetBars: 1,
    });
    expect(clipIn(applied(remix, trimClip('kick', 7)), 'kick')).toMatchObject({ bars: 9, offsetBars: 3 });
  });

  it('lengthens a cut clip to the end of its pass, and says when it cannot', () => {
    expect(layoutOf(applied(remix, silenceBar('kick', 15, ''), stepClipLength('kick', 1)))).toEqual([
      '0: kick 8-16',
    ]);
    expect(stepClipLength('kick', 1)(applied(remix, splitClip('kick', 10, 'rest')))).toBe('cannotGrow');
    expect(stepClipLength('kick', -1)(remixWith([['kick', 0, 4]]))).toBe('cannotShrink');
  });
});

describe('sections', () => {
  const song = applied(
    remixWith([['kick', 0, 4, 4]], [['bass', 6, 4, 2]]),
    markSection(0, 'build'),
    markSection(6, 'drop'),
    addMove('Sweep up', 5, 'sweep'),
  );

  it('duplicates with clips and moves, and carries the loop region along', () => {
    const longer = applied(song, setRegion({ startBar: 6, endBar: 16 }), duplicateSection('build', 'copy'));
    expect(layoutOf(longer)).toEqual(['0: kick 0-6', '0: kick 6-12', '0: kick 12-22', '1: bass 12-20']);
    expect(longer.lanes[0].clips.map(({ offsetBars }) => offsetBars)).toEqual([0, 0, 2]);
    expect(movesOf(longer)).toEqual(['Sweep up 2-6', 'Sweep up 8-12']);
    expect(sectionsOf(longer)).toEqual(['build 0', 'copy 6', 'drop 12']);
    expect(longer.region).toEqual({ startBar: 12, endBar: 22 });
  });

  it('inserts, deletes and reorders', () => {
    expect(layoutOf(applied(song, insertSection('build', 'gap')))).toEqual([
      '0: kick 0-6',
      '0: kick 14-24',
      '1: bass 14-22',
    ]);
    expect(layoutOf(applied(song, deleteSection('build')))).toEqual(['0: kick 0-10', '1: bass 0-8']);
    const turned = applied(song, stepSection('drop', -1));
    expect(sectionsOf(turned)).toEqual(['drop 0', 'build 10']);
    expect(movesOf(turned)).toEqual(['Sweep up 12-16']);
    expect(stepSection('drop', 1)(song)).toBe('noNeighbour');
  });

  it('refuses what would pass bar 64, and counts repeats in the length', () => {
    expect(
      duplicateSection('all', 'copy')(applied(remixWith([['kick', 0, 4, 9]]), markSection(0, 'all'))),
    ).toBe('songFull');
    expect(songDurationMs(applied(song, setSectionPlays('drop', 4)))).toBe((songDurationMs(song) * 46) / 16);
  });
});

describe('moves', () => {
  const song = applied(remixWith([['kick', 0, 4, 8]]), markSection(0, 'build'), markSection(16, 'drop'));

  it('every preset is a valid move', () => {
    const moves = MOVE_NAMES.map((name, index) => presetMove(name, 8 * index));
    expect(createRemix({ moves }).moves).toEqual(moves);
  });

  it('go to the end of the section at which they belong, when placed near it', () => {
    const placed = applied(
      song,
      addMove('Sweep up', 14, 'a'),
      addMove('Open up', 18, 'b'),
      addMove('Stutter', 3, 'c'),
    );
    expect(movesOf(placed)).toEqual(['Stutter 3-4', 'Sweep up 12-16', 'Open up 16-24']);
    expect(resizeMove('a', 5)(placed)).toBe('cannotGrow');
    expect(dropMove('c', 13)(placed)).toBe('moveTaken');
  });

  it('sound as they did when a section cuts them', () => {
    const whole = presetMove('Sweep up', 0);
    const hzAt = ({ curves }: typeof whole, place: number) =>
      valueAt(curves['highFilter.cutoffHz']!, 'octaves', place);
    expect(hzAt(cutMove(whole, 1, 3), 0.25)).toBeCloseTo(hzAt(whole, 0.375));
  });
});

it('names the cause of a silence', () => {
  const song = remixWith([['kick', 0, 4]]);
  expect(silenceOf(song)).toBeNull();
  expect(silenceOf(applied(song, setRegion({ startBar: 8, endBar: 12 })))).toBe('emptyRegion');
  expect(silenceOf(applied(song, setLane(3, { solo: true })))).toBe('solo');
  expect(silenceOf(applied(song, setLane(0, { muted: true })))).toBe('muted');
});
