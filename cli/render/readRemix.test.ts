import { describe, expect, it } from 'vitest';
import { catalogueWith, layoutOf, loopOf, trackOf } from '@/services/core/remix/testing/remixes';
import { readRemix } from './readRemix';

const spares = Array.from({ length: 17 }, (_, index) => loopOf(`spare ${index}`, 'fx', 1));
const catalogue = catalogueWith(trackOf([loopOf('kick', 'beat', 4), loopOf('bass', 'bass', 2), ...spares]));

const clip = (loopId: string, startBar = 0, repeats = 1) => ({ loopId, startBar, repeats });
const read = (fields: object) => readRemix({ version: 1, ...fields }, catalogue);

function problemsOf(fields: object): string[] {
  try {
    read(fields);
    return [];
  } catch (error) {
    return (error as Error).message.split('\n');
  }
}

describe('readRemix', () => {
  it('fills in defaults, and each loop’s length from the pack', () => {
    const remix = read({ lanes: [{ clips: [clip('kick', 0, 2)] }, { clips: [clip('bass', 4)] }] });
    expect(layoutOf(remix)).toEqual(['0: kick 0-8', '1: bass 4-6']);
    expect(remix).toMatchObject({ bpm: 128, key: 'auto', effects: { delay: { enabled: false } } });
    expect(remix.lanes.map((lane) => lane.volume)).toEqual(Array(8).fill(1));
  });

  it('reads back what the app stores', () => {
    const remix = read({ title: 'Kept', key: 'A minor', lanes: [{}, { solo: true, clips: [clip('bass')] }] });
    expect(readRemix(JSON.parse(JSON.stringify(remix)), catalogue)).toEqual(remix);
  });

  it('takes link fields, places lanes by their index, and finds an effect’s settings under params', () => {
    const remix = read({
      lanes: [
        { id: 'a', remixId: 'r', index: 5, clips: [{ ...clip('kick'), laneId: 'a' }] },
        { index: 0, clips: [clip('bass')] },
      ],
      effects: { delay: { remixId: 'r', type: 'delay', enabled: true, params: { wet: 0.8 } } },
    });
    expect(layoutOf(remix)).toEqual(['0: bass 0-2', '5: kick 0-4']);
    expect(new Set(remix.lanes.map((lane) => lane.id)).size).toBe(8);
    expect(remix.effects.delay).toMatchObject({ enabled: true, wet: 0.8 });
  });

  it('lists every problem at once', () => {
    const lanes = [{ clips: [clip('kick'), clip('bass', 2)] }, { clips: [clip('nope'), clip('kick', 62)] }];
    expect(problemsOf({ bpm: 200, lanes })).toEqual([
      'lanes[1].clips[0].loopId: the pack has no loop "nope"',
      'bpm: must be a number from 70 to 180, not 200',
      'lanes[0]: "bass" at bars 2 to 3 overlaps "kick" at bars 0 to 3',
      'lanes[1]: "kick" at bars 62 to 65 runs past the song\'s 64 bars',
    ]);
  });

  it.each([
    [{ version: undefined }, 'version: is missing'],
    [{ version: 3 }, 'version: must be 1 or 2, not 3'],
    [{ bpm: '128' }, 'bpm: must be a number from 70 to 180, not "128"'],
    [{ bpm: 127.5 }, 'bpm: must be a whole number, not 127.5'],
    [{ tempo: 100 }, 'top level: has no field "tempo"'],
    [{ key: 'Q minor' }, 'key: must be "auto", "off" or a key such as "A minor", not "Q minor"'],
    [{ title: '' }, 'title: Give it a title.'],
    [{ lanes: {} }, 'lanes: must be a list'],
    [{ lanes: [null] }, 'lanes[0]: must be an object, not null'],
    [{ lanes: [{ muted: 'yes' }] }, 'lanes[0].muted: must be true or false, not "yes"'],
    [{ lanes: Array(9).fill({}) }, 'lanes: must be at most 8'],
    [{ lanes: [{ index: 1 }, {}] }, 'lanes[1].index: lanes[0] is lane 1 already'],
    [{ lanes: [{ index: 8 }] }, 'lanes[0].index: must be a whole number from 0 to 7'],
    [{ lanes: [{ clips: [{ loopId: 'kick', startBar: 0 }] }] }, 'lanes[0].clips[0].repeats: is missing'],
    [
      { effects: { delay: { timeBeats: 2 } } },
      'effects.delay.timeBeats: must be 0.25 or 0.5 or 0.75 or 1, not 2',
    ],
    [{ effects: { delay: { type: 'looper' } } }, 'effects.delay.type: must be "delay"'],
    [
      { lanes: [{ clips: spares.map(({ id }, bar) => clip(id, bar)) }] },
      expect.stringContaining('16 different loops'),
    ],
  ])('names the problem in %j', (fields, problem) => {
    expect(problemsOf(fields)).toEqual([problem]);
  });

  const move = (curves: object, startBar = 0) => ({ name: 'Sweep', startBar, bars: 4, curves });
  const cut = (fields: object) => ({
    lanes: [{ clips: [{ loopId: 'kick', startBar: 0, bars: 3, ...fields }] }],
  });

  it.each([
    [{ moves: [move({}), move({}, 3)] }, 'moves[1]: "Sweep" at bars 3 to 6 overlaps "Sweep" at bars 0 to 3'],
    [{ moves: [move({}, 62)] }, 'moves[0]: "Sweep" at bars 62 to 65 runs past the song\'s 64 bars'],
    [
      { moves: [move({ 'reverb.wet': [[0, 1]] })] },
      expect.stringMatching(/^moves\[0].curves: has no curve "reverb.wet"; .*delay.wet/),
    ],
    [
      { moves: [move({ volume: [[0, 2]] })] },
      'moves[0].curves.volume[0][1]: must be a number from 0 to 1, not 2',
    ],
    [
      { moves: [move({ 'delay.timeBeats': [[0, 0.3]] })] },
      'moves[0].curves["delay.timeBeats"][0][1]: must be 0.25 or 0.5 or 0.75 or 1, not 0.3',
    ],
    [
      {
        moves: [
          move({
            volume: [
              [0.5, 1],
              [0.25, 0],
            ],
          }),
        ],
      },
      'moves[0].curves.volume[1]: is out of order: place 0.25 comes after 0.5',
    ],
    [
      { moves: [move({ volume: [0.5] })] },
      'moves[0].curves.volume[0]: must be a point such as [0.5, 1], not 0.5',
    ],
    [{ moves: [move({ volume: [] })] }, 'moves[0].curves.volume: must not be empty'],
    [
      { moves: [move({ volume: Array(8193).fill([0, 1]) })] },
      'moves: must have at most 8192 points in all, not 8193',
    ],
    [
      { sections: [{ startBar: 4 }, { startBar: 4 }] },
      'sections[1].startBar: is the same as that of sections[0]',
    ],
    [{ sections: [{ startBar: 0, plays: 5 }] }, 'sections[0].plays: must be a number from 1 to 4, not 5'],
    [{ pads: [{ loopId: 'nope', lane: 0 }] }, 'pads[0].loopId: the pack has no loop "nope"'],
    [
      { ...cut({}), pads: spares.slice(1).map(({ id }) => ({ loopId: id, lane: 0 })) },
      expect.stringContaining('16 different loops'),
    ],
    [cut({ offsetBars: 4 }), "lanes[0].clips[0].offsetBars: must be less than the loop's 4 bars, not 4"],
    [cut({ bars: 0 }), 'lanes[0].clips[0].bars: must be a whole number from 1 to 64, not 0'],
    [cut({ repeats: 1 }), 'lanes[0].clips[0]: has no field "repeats"'],
    [{ ...cut({ repeats: 1 }), version: 1 }, 'lanes[0].clips[0].bars: needs "version": 2'],
    [{ lanes: [{ clips: Array(600_000).fill({}) }] }, 'lanes[0].clips: must be at most 64'],
  ])('names problem %# of a version 2 document', (fields, problem) => {
    expect(problemsOf({ version: 2, ...fields })).toEqual([problem]);
  });

  it.each([null, [], 'remix'])('refuses %j', (document) => {
    expect(() => readRemix(document, catalogue)).toThrow('must be an object');
  });
});
