import { describe, expect, it } from 'vitest';
import { readRemix } from './readRemix';
import { catalogueWith, layoutOf, loopOf, trackOf } from './testing/remixes';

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
    [{ version: 2 }, 'version: must be 1, not 2'],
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

  it.each([null, [], 'remix'])('refuses %j', (document) => {
    expect(() => readRemix(document, catalogue)).toThrow('must be an object');
  });
});
