import { expect, test } from 'vitest';
import type { PerformedBar } from '@/services/core/performance/performance';
import { cutPlacesOf, partSharesOf } from '../recordings/shape/shape';
import { liveliestStart } from './liveliest';
import { showOf } from './showOf';

const BAR_MS = 2000;
const [first, second] = [{ id: 'first' }, { id: 'second' }];
const entry = (id, partType, track) => [
  id,
  { loop: { id, name: id, partType, bars: 2, waveform: '_'.repeat(64) }, track },
];
const catalogue = { entries: new Map([entry('pad', 'lead', first), entry('kick', 'beat', second)]) };

const bar = (index: number, loopIds: string[], curves = {}, offsetMs = 0): PerformedBar => ({
  startMs: index * BAR_MS + offsetMs,
  durationMs: BAR_MS,
  bpm: 120,
  lanes: loopIds.map((loopId) => ({
    loopId,
    loopBars: 2,
    loopBar: index % 2,
    semitones: 0,
    gain: 1,
    dry: false,
  })),
  curves,
});

/** A song of 60 bars, with a drop of 16 bars from `dropBar`. */
function songWithDrop(dropBar: number) {
  const inDrop = (index: number) => index >= dropBar && index < dropBar + 16;
  const bars = Array.from({ length: 60 }, (_, index) =>
    bar(index, inDrop(index) ? ['pad', 'kick'] : ['pad']),
  );
  const peaks = Array.from({ length: 1407 }, (_, block) =>
    inDrop((block * 4096) / 48 / BAR_MS) ? 0.9 : 0.4,
  );
  return { peaks, performance: { bars } };
}

const whole = { startMs: 0, endMs: 120_000 };

test.each([15_000, 30_000])(
  'a video of %i ms starts on a bar line, one or two bars before the drop',
  (videoMs) => {
    expect([56_000, 58_000]).toContain(liveliestStart(songWithDrop(30), whole, videoMs));
  },
);

test('the start keeps the video inside the trim, and needs no performance', () => {
  expect(liveliestStart(songWithDrop(0), whole, 30_000)).toBe(0);
  expect(liveliestStart(songWithDrop(30), { startMs: 10_000, endMs: 70_000 }, 30_000)).toBeLessThanOrEqual(
    40_000,
  );
  expect(liveliestStart(songWithDrop(30), { startMs: 10_000, endMs: 14_000 }, 4000)).toBe(10_000);
  expect(liveliestStart({ ...songWithDrop(30), performance: null }, whole, 30_000)).toBe(57_000);
  expect(liveliestStart({ peaks: [], performance: null }, whole, 30_000)).toBe(0);
});

test('cuts fall on the bar lines as they were played, and leave no sliver', () => {
  const performance = { bars: [0, 1, 2].map((index) => bar(index, ['pad'], {}, -700)) };
  expect(cutPlacesOf(performance, { startMs: 0, endMs: 5400 })).toEqual([0, 1300, 3300, 5400]);
  expect(cutPlacesOf(null, { startMs: 0, endMs: 2700 })).toEqual([0, 1000, 2000, 2700]);
});

test('the waveform has the colours of the parts that played, and keeps them through the echoes', () => {
  const performance = { bars: [bar(0, ['pad']), bar(1, ['pad', 'kick'])] };
  const shares = partSharesOf(performance, catalogue, { startMs: 0, endMs: 6000 }, 3);
  expect(shares).toMatchObject([
    { lead: 1, beat: 0 },
    { lead: 0.5, beat: 0.5 },
    { lead: 0.5, beat: 0.5 },
  ]);
});

test('the video shows the loops and effects of its own span, under the recording’s cover', () => {
  const muffle = {
    'lowFilter.enabled': [[0, 1]],
    'lowFilter.cutoffHz': [
      [0, 20_000],
      [1, 100],
    ],
  };
  const echo = { 'delay.enabled': [[0, 1]], 'delay.wet': [[0, 0.5]] };
  const bars = [bar(0, ['pad'], echo), bar(1, ['kick', 'gone']), bar(2, ['kick'], muffle)];
  const { show, tracks } = showOf({ bars }, { startMs: 2000, endMs: 6000 }, [first], catalogue);

  expect(tracks).toEqual([first, second]);
  expect(show.pads).toMatchObject([{ name: 'kick', cover: 1 }]);
  expect(show.cues).toEqual([
    { pad: 0, startMs: 2000, endMs: 4000, from: 0.5, to: 1 },
    { pad: 0, startMs: 4000, endMs: 6000, from: 0, to: 0.5 },
  ]);
  expect(Object.keys(show.effects)).toEqual(['muffle']);
  expect([59, 90, 119].map((frame) => show.effects.muffle![frame])).toEqual([0, expect.closeTo(0.55, 1), 1]);
});
