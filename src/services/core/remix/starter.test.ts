import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LOOP_BARS, PART_TYPES, type PartType } from '../pack/format';
import { packLevels } from '../pack/loopDetails';
import { bareDocument } from './bareDocument';
import { clipEndBar, clipsOf, loopIdsOf, sectionSpans, songBars, songDurationMs } from './extent';
import { layoutProblems } from './layout';
import { createRemix } from './schema';
import { starterOf } from './starter';
import { FORMS, STEP_BARS } from './starterForms';
import { clipsByBar, layoutOf, loopOf, trackOf } from './testing/remixes';

const fullTrack = (bpm: number) =>
  trackOf(
    [
      ...['hats', 'Kick', 'perc'].map((name) => loopOf(name, 'beat', 2)),
      ...(['bass', 'lead', 'vocal'] as const).flatMap((part) => [
        loopOf(`${part}1`, part),
        loopOf(`${part}2`, part),
      ]),
      { ...loopOf('falls', 'fx', 2), waveform: packLevels([1, 0.5, 0.1, 0]) },
      { ...loopOf('climbs', 'fx'), waveform: packLevels([0, 0.1, 0.5, 1]) },
    ],
    { bpm },
  );

it('leaves a gap before the drop, leads into it with the riser, and lands on the impact', () => {
  expect(layoutOf(createRemix(starterOf(fullTrack(124))))).toEqual(
    expect.arrayContaining([
      '0: Kick 4-7',
      '0: Kick 8-24',
      '2: bass2 32-40',
      '5: climbs 4-8',
      '5: falls 8-10',
    ]),
  );
});

it.each([70, 112, 124, 140, 174])('at %d BPM opens on the hook, has two unlike peaks, and ends', (bpm) => {
  const remix = createRemix(starterOf(fullTrack(bpm)));
  const clips = clipsOf(remix);
  const loopsAt = (bar: number) =>
    clips.filter((clip) => clip.startBar <= bar && bar < clipEndBar(clip)).map(({ loopId }) => loopId);
  const peaks = sectionSpans(remix).filter(({ name }) => /Drop|Chorus/.test(name));

  expect(loopsAt(0)).toContain('vocal1');
  expect(Math.min(...peaks.map(({ startBar }) => loopsAt(startBar + 2).length))).toBeGreaterThanOrEqual(4);
  expect(loopsAt(peaks[0].startBar)).not.toEqual(loopsAt(peaks[1].startBar));
  expect(loopsAt(peaks[0].endBar).length).toBeLessThan(3);
  expect(loopsAt(songBars(remix) - 1).length).toBeLessThan(4);
  expect(remix.moves.at(-1)!.name).toMatch(/Echo out|Fade out/);
  expect(clipEndBar(remix.moves.at(-1)!)).toBe(songBars(remix));
  expect(songDurationMs(remix)).toBeGreaterThan(65_000);
  expect(deflateRawSync(JSON.stringify(bareDocument(remix))).toString('base64url').length).toBeLessThan(800);
});

it('has a letter for each step of each section', () => {
  for (const { sections, plans } of FORMS) {
    for (const plan of Object.values(plans))
      expect(plan.split(' ').map((steps) => steps.length * STEP_BARS)).toEqual(
        sections.map(([, bars]) => bars),
      );
  }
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

it('makes a song with no silent bar from any track’s first twelve loops, and leaves room for others', () => {
  const anyLoop = fc.tuple(fc.constantFrom(...PART_TYPES), fc.constantFrom(...LOOP_BARS));
  const anyLoops = fc.oneof(
    fc.array(anyLoop, { minLength: 1, maxLength: 5 }),
    fc.array(anyLoop, { minLength: 15, maxLength: 40 }),
  );
  fc.assert(
    fc.property(anyLoops, fc.integer({ min: 70, max: 180 }), (shapes, bpm) => {
      const loops = shapes.map(([part, bars], index) => loopOf(`${index}`, part, bars));
      const remix = createRemix(starterOf(trackOf(loops, { bpm })));
      const musical = clipsOf(remix).filter(({ loopId }) => loops[loopId].partType !== 'fx');
      expect(layoutProblems(remix)).toEqual([]);
      expect(songBars(remix)).toBeGreaterThanOrEqual(36);
      expect(clipsByBar(clipsOf(remix), songBars(remix))).not.toContain(0);
      expect(musical.filter((clip) => clip.startBar % clip.loopBars !== clip.offsetBars)).toEqual([]);
      expect(remix.lanes.filter(({ clips }) => clips.length > 0).length).toBeLessThanOrEqual(6);
      expect(Math.max(...[...loopIdsOf(remix)].map(Number))).toBeLessThan(12);
    }),
    { seed: 1, numRuns: 500 },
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
