import { expect, test } from 'vitest';
import { range } from '../statistics';
import { band, type Playing } from '../testing/band';
import { fourOf, kick, played, times } from '../testing/signals';
import { settleGrid } from './settleGrid';
import { traceOf } from './trace';

const tracesOf = (playing: Playing) => Object.values(band(playing)).map(traceOf);
const gridOf = (playing: Playing, stated = {}) => settleGrid('Song', tracesOf(playing), stated).grid;

test.each([0.007, 0.12, 0.125, 0.25, 0.5, 1, 1.731, 1.99])('a lead-in of %f s is found', (leadIn) => {
  expect(Math.abs(gridOf({ leadIn }, { bpm: 120 }).offsetSeconds - leadIn)).toBeLessThan(0.003);
});

test.each([0, 0.008, 0.02])('stems that start on bar 1 stay there, played up to %f s off', (looseness) => {
  expect(gridOf({ looseness }, { bpm: 120 }).offsetSeconds).toBe(0);
});

test('loose playing after a rest is no lead-in either', () => {
  const { Snare, Hats, Bass } = band({ looseness: 0.015, bars: 32 });
  expect(settleGrid('Song', [Snare, Hats, Bass].map(traceOf), { bpm: 120 }).grid.offsetSeconds).toBe(0);
});

test.each([
  [72, 144],
  [97, 97],
  [127.33, 127.33],
  [174, 87],
])('a tempo of %f is found with bar 1, or as %f', (bpm, alike) => {
  const grid = gridOf({ bpm, leadIn: 0.3 });
  expect([bpm, alike]).toContainEqual(expect.closeTo(grid.bpm, 1.7));
  expect(grid.offsetSeconds).toBeCloseTo(0.3, 2);
});

test('where any beat could be the first, it refuses and names the cure, which it then obeys', () => {
  // A kick on every beat, in a file that starts part of the way through one.
  const traces = [traceOf(played(times(16, fourOf(kick)), 24_000).subarray(3000))];
  expect(() => settleGrid('Song', traces, { bpm: 120 })).toThrow(/in doubt.*"offsetSeconds"/);
  expect(settleGrid('Song', traces, { bpm: 120, offsetSeconds: 0.375 }).grid.offsetSeconds).toBe(0.375);
});

test.each([
  [3, '3/4'],
  [5, '5/4'],
  [7, '7/4'],
])('%i beats to the bar are refused as %s, with or without a tempo', (beatsPerBar, name) => {
  const traces = tracesOf({ beatsPerBar, bars: 24, bpm: 126 });
  for (const stated of [{ bpm: 126 }, {}])
    expect(() => settleGrid('Song', traces, stated)).toThrow(`Song is in ${name}`);
});

test('a part in threes over a band in 4/4 is no waltz, and nor is a tempo that is wrong by a third', () => {
  const traces = tracesOf({});
  const across = range(2).map(() => traceOf(band({ beatsPerBar: 3, bars: 21 }).Bass));
  expect(settleGrid('Song', [...traces, ...across], { bpm: 120 }).grid).toEqual({
    bpm: 120,
    offsetSeconds: 0,
  });
  expect(() => settleGrid('Song', traces, { bpm: 90 })).toThrow('keep time at 120 BPM');
});

test('music with no pulse is taken at the artist’s word, and needs it', () => {
  const drone = [traceOf(Float32Array.from(range(480_000), (frame) => 0.3 * Math.sin(frame / 20)))];
  expect(settleGrid('Song', drone, { bpm: 100 }).found.offsetSeconds).toEqual({
    value: 0,
    sureness: 'unsure',
  });
  expect(() => settleGrid('Song', drone, {})).toThrow('Give its "bpm"');
});
