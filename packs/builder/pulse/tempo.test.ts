import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SURVEY_RATE } from '../spectrum';
import { range, sum } from '../statistics';
import { sampled, sine } from '../testing/signals';
import { attacksOf, SLICES_PER_MINUTE } from './attacks';
import { rivalTempo } from './tempo';

const BEATS = 256;

/** The attacks of a stem that hits at these places in every `cycleBeats`. */
function stem(bpm: number, cycleBeats: number, places: number[], { strength = 1, lateSlices = [0] } = {}) {
  const attacks = new Float32Array(Math.round((BEATS * SLICES_PER_MINUTE) / bpm));
  range(Math.floor(BEATS / cycleBeats))
    .flatMap((cycle) => places.map((place) => cycle * cycleBeats + place))
    .forEach((beat, hit) => {
      attacks[Math.round((beat * SLICES_PER_MINUTE) / bpm) + lateSlices[hit % lateSlices.length]] = strength;
    });
  return attacks;
}

const band = (bpm: number, playing = {}) => [
  stem(bpm, 4, [0, 1.75, 2.5], playing),
  stem(bpm, 2, [1], playing),
  stem(bpm, 1, [0, 0.5], { ...playing, strength: 0.5 }),
];

test.each([
  [140, 128],
  [140, 139.8],
  [90, 120],
  [127.5, 128],
  [133.33, 133],
  [174, 170],
])('stems at %d BPM contradict %d', (real, typed) => {
  expect(rivalTempo(band(real), typed)).toBe(real);
});

const held = (...hz: number[]) =>
  attacksOf(sampled((t) => sum(hz.map((pitch) => sine(pitch, 0.2)(t))), 60, SURVEY_RATE));
const lateSlices = fc.sample(fc.nat(10), { seed: 1, numRuns: 997 });

test.each<[string, Float32Array[]]>([
  ['at that tempo', band(120)],
  ['at half of it', band(60)],
  ['at double', band(240)],
  ['off by a rounding', band(120.004)],
  ['played loosely', band(120, { lateSlices })],
  ['swung', [stem(120, 1, [0]), stem(120, 0.5, [0, 0.31])]],
  ['in triplets', [stem(120, 1, [0]), stem(120, 1, [0, 1 / 3, 2 / 3])]],
  ['under a louder arpeggio in threes', [stem(120, 1, [0]), stem(120, 0.75, [0], { strength: 3 })]],
  ['with no pulse', [stem(120, 1, [0], { lateSlices: fc.sample(fc.nat(124), { seed: 2, numRuns: BEATS }) })]],
  ['that hold a note', [held(55)]],
  ['that hold a deep chord', [held(110, 130.8, 164.8)]],
  ['of two bars', [stem(120, 0.75, [0]).subarray(0, 1000)]],
  ['that are silent or empty', [new Float32Array(5000), new Float32Array(0)]],
  ['that could not be read', []],
])('120 BPM stands for stems %s', (_, stems) => {
  expect(rivalTempo(stems, 120)).toBeUndefined();
});

test('any bar of sixteenths keeps its own tempo, however often it is played', () => {
  const places = fc.subarray(
    range(16).map((step) => step / 4),
    { minLength: 1 },
  );
  const keeps = fc.property(
    places,
    fc.integer({ min: 60, max: 180 }),
    fc.integer({ min: 1, max: 24 }),
    (hits, bpm, bars) => {
      const attacks = stem(bpm, 4, hits).subarray(0, (4 * bars * SLICES_PER_MINUTE) / bpm);
      return rivalTempo([attacks], bpm) === undefined;
    },
  );
  fc.assert(keeps, { seed: 1, numRuns: 40 });
});
