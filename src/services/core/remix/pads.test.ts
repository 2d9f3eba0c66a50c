import { expect, it } from 'vitest';
import { loopIdsOf } from './extent';
import { jamOf } from './jam';
import { soundingKey } from './keyMatching';
import { addPad, padsOf, removePad, setPadLane } from './pads';
import { createRemix, type Remix } from './schema';
import { scoreOf } from './score';
import { applied, catalogueWith, layoutOf, loopOf, remixWith, trackOf } from './testing/remixes';

const NAMES = {
  beat: ['Congas', 'Kick', 'Hats', 'Breakbeat'],
  bass: ['Sub', 'Acid'],
  lead: ['Keys', 'Arp', 'Flute'],
  vocal: ['Verse', 'Chorus'],
  fx: ['Riser', 'Thirteenth'],
} as const;
const track = trackOf(
  Object.entries(NAMES).flatMap(([part, names]) => names.map((name) => loopOf(name, part))),
);
const others = Array.from({ length: 5 }, (_, index) => loopOf(`other${index}`, 'bass'));
const catalogue = catalogueWith(track, trackOf(others, { key: 'B minor' }));
const add = (loopId: string) => addPad(catalogue.entries.get(loopId)!.loop, catalogue);
const listed = (remix: Remix) =>
  padsOf(remix)
    .map(({ lane, loopId }) => `${lane} ${loopId}`)
    .join(', ');

it('a jam has the first twelve loops, with kits in one lane, and opens on a beat, a bass and a lead', () => {
  const { fields, firstLoopIds } = jamOf(track);
  expect(listed(createRemix(fields))).toBe(
    '0 Kick, 0 Breakbeat, 1 Hats, 2 Congas, 3 Sub, 3 Acid, 4 Keys, 4 Flute, 5 Arp, 6 Verse, 6 Chorus, 7 Riser',
  );
  expect(firstLoopIds).toEqual(['Kick', 'Sub', 'Keys']);
  expect(jamOf(trackOf([loopOf('Riser', 'fx')])).firstLoopIds).toEqual(['Riser']);
});

it('a clip’s loop has a pad in its lane, which can move without its clips and goes with them', () => {
  const remix = remixWith([['Kick', 0, 4]], [], [['Sub', 0, 4]]);
  const moved = applied(remix, setPadLane('Kick', 5));
  expect([listed(remix), listed(moved), layoutOf(moved)]).toEqual([
    '0 Kick, 2 Sub',
    '2 Sub, 5 Kick',
    layoutOf(remix),
  ]);
  const removed = applied(moved, removePad('Kick'));
  expect([listed(removed), layoutOf(removed)]).toEqual(['2 Sub', ['2: Sub 0-4']]);
});

it('a new bass shares the bass’s lane, and a new beat gets its own', () => {
  const remix = applied(createRemix(), ...['Kick', 'Sub', 'Acid', 'Hats', 'Sub'].map(add));
  expect(listed(remix)).toBe('0 Kick, 1 Sub, 1 Acid, 2 Hats');
});

it('pads count for the cap, keep the key, and are shifted to it', () => {
  const full = applied(createRemix(jamOf(track).fields), ...others.slice(0, 4).map(({ id }) => add(id)));
  expect([loopIdsOf(full).size, add('other4')(full)]).toEqual([16, 'tooManyLoops']);
  const moved = applied(full, setPadLane('other0', 0));
  expect(soundingKey(moved, catalogue)).toBe('A minor');
  expect(scoreOf(moved, catalogue).pads).toEqual(
    expect.arrayContaining([
      { loopId: 'other0', lane: 0, loopBars: 4, semitones: -2, once: false },
      { loopId: 'Riser', lane: 7, loopBars: 4, semitones: 0, once: true },
    ]),
  );
});
