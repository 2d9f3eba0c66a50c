import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LOOP_BARS, PART_TYPES, type PartType } from '../pack/format';
import { clipsOf, loopIdsOf, songBars } from './extent';
import { createRemix } from './schema';
import { starterOf } from './starter';
import { clipsByBar, layoutOf, loopOf, trackOf } from './testing/remixes';

it('builds up, breaks down without the drums and bass, and comes back changed', () => {
  const loops = [
    loopOf('hats', 'beat'),
    loopOf('Kick', 'beat'),
    loopOf('perc', 'beat'),
    loopOf('riser', 'fx'),
  ];
  for (const part of ['bass', 'lead', 'vocal'] as const)
    loops.push(loopOf(`${part}1`, part), loopOf(`${part}2`, part));
  const remix = createRemix(starterOf(trackOf(loops)));

  const layers = clipsByBar(clipsOf(remix), 40).filter((_, bar) => bar % 4 === 0);
  expect(layers).toEqual([2, 3, 4, 5, 5, 5, 2, 4, 5, 5]);
  expect(layoutOf(remix)).toEqual(
    expect.arrayContaining(['0: Kick 4-24', '0: Kick 32-40', '2: bass1 8-24', '2: bass2 32-40']),
  );
});

/** The loops of each lane, for a track whose loops have these names. */
function lanesFor(names: Partial<Record<PartType, string[]>>): string[][] {
  const loops = PART_TYPES.flatMap((part) => (names[part] ?? []).map((name) => loopOf(name, part)));
  return starterOf(trackOf(loops)).lanes.map(({ clips }) => [...new Set(clips.map((clip) => clip.loopId))]);
}

it('makes a whole kit of drum stems: one kick, hats, and more drums where there is no bass', () => {
  const beat = ['Congas', 'Kick Fill', 'Heavy Kick', 'Kick', 'Hat Fill', 'Snare', 'Fast Hats', 'Shaker'];
  expect(lanesFor({ beat })).toEqual([['Heavy Kick'], ['Fast Hats', 'Shaker'], ['Congas', 'Snare']]);
});

it('puts the lead vocal in front, and backing vocals where leads run out', () => {
  expect(lanesFor({ lead: ['Stabs'], vocal: ['Backing Vocals', 'Verse', 'Chorus'] })).toEqual([
    ['Stabs', 'Backing Vocals'],
    ['Verse', 'Chorus'],
  ]);
});

it('keeps a lone bass for the second drop, and lays no verse over a chorus', () => {
  const beat = ['Kick', 'Hats', 'Shaker', 'Snare'];
  const lanes = lanesFor({ beat, bass: ['Sub'], lead: ['Keys'], vocal: ['Verse', 'Chorus'] });
  expect(lanes.slice(2)).toEqual([['Sub'], ['Keys'], ['Verse', 'Chorus']]);
});

it('makes a song with no silent bar from any track, and leaves room for others', () => {
  const anyLoop = fc.tuple(fc.constantFrom(...PART_TYPES), fc.constantFrom(...LOOP_BARS));
  const anyLoops = fc.oneof(
    fc.array(anyLoop, { minLength: 1, maxLength: 5 }),
    fc.array(anyLoop, { minLength: 15, maxLength: 40 }),
  );
  fc.assert(
    fc.property(anyLoops, (shapes) => {
      const remix = createRemix(
        starterOf(trackOf(shapes.map(([part, bars], index) => loopOf(`l${index}`, part, bars)))),
      );
      expect(songBars(remix)).toBe(40);
      expect(clipsByBar(clipsOf(remix), 40)).not.toContain(0);
      expect(Math.max(...remix.lanes.flatMap(({ clips }) => clipsByBar(clips, 40)))).toBe(1);
      expect(clipsOf(remix).filter((clip) => clip.startBar % clip.loopBars !== 0)).toEqual([]);
      expect(remix.lanes.filter(({ clips }) => clips.length > 0).length).toBeLessThanOrEqual(6);
      expect(loopIdsOf(remix).size).toBeLessThanOrEqual(10);
    }),
    { seed: 1, numRuns: 1500 },
  );
});

it.each([
  [140, 140],
  [127.6, 128],
  [60, 120],
  [200, 100],
])('plays a track of %d BPM at %d', (bpm, expected) => {
  expect(starterOf(trackOf([loopOf('a', 'beat')], { bpm })).bpm).toBe(expected);
});
