import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SAMPLE_RATE } from '@/config/limits';
import { hitTiming } from '../testing/hitTiming';
import {
  centsBetween,
  decibels,
  largestStep,
  peak,
  pitchHz,
  rms,
  spectrum,
  spuriousDb,
} from '../testing/measures';
import { BEAT, playStretched, Rig } from '../testing/rig';
import { clipOf, scoreWith } from '../testing/scores';
import { drums, loopOf, noise, sine, struck, sum } from '../testing/sounds';
import { barsToFrames } from '../time/musicalTime';

const TEMPOS = [70, 100, 121, 140, 180];

describe.each(TEMPOS)('stretched from 120 to %i BPM', (bpm) => {
  it('drums keep every hit, once, on the new grid', () => {
    const loop = loopOf(drums(120), { bars: 2, percussive: true });
    const { errorsMs, doubledOrMissing } = hitTiming(loop.left, playStretched(loop, 1, bpm));
    expect(errorsMs.length).toBeGreaterThanOrEqual(24);
    expect(peak(errorsMs)).toBeLessThan(0.5);
    expect(doubledOrMissing).toBe(0);
  });

  it('a hit’s attack and the 10 ms before it are played sample for sample', () => {
    const loop = loopOf(sum(struck(noise(), BEAT, 1500), sine(47, 3000)), { percussive: true });
    const sound = playStretched(loop, 1, bpm);
    const [attack, ideal] = [
      loop.left.subarray(BEAT - 470, BEAT + 1000),
      Math.round(barsToFrames(0.25, bpm)),
    ];
    const near = sound.subarray(ideal - 494, ideal + 1024);
    expect(near.join()).toContain(attack.join());
  });

  it('a held note keeps its pitch and level, with no click at any splice or seam', () => {
    const loop = loopOf(sine(440), { bars: 4 });
    const sound = playStretched(loop, 3, bpm);
    expect(Math.abs(centsBetween(440, pitchHz(spectrum(sound))))).toBeLessThan(5);
    const coefficient = 2 * Math.cos((2 * Math.PI * 440) / SAMPLE_RATE);
    const residue = sound.subarray(2).map((sample, i) => sample - coefficient * sound[i + 1] + sound[i]);
    expect(decibels(peak(residue) / peak(sound))).toBeLessThan(-50);
  });

  it('a chord stays pure', () => {
    const notesHz = [220, 261.5, 329.5];
    const loop = loopOf(sum(...notesHz.map((hz) => sine(hz, 5000))), { bars: 4 });
    expect(spuriousDb(spectrum(playStretched(loop, 1, bpm)), notesHz)).toBeLessThan(-24);
  });

  it('noise bursts gain no steady tone', () => {
    const loop = loopOf(struck(noise(), BEAT, 5000), { bars: 4, percussive: true });
    const peakOverMeanDb = (samples: ArrayLike<number>) => {
      const powers = spectrum(samples, 4096).map(({ power }) => power);
      return decibels(peak(powers) / (powers.reduce((a, b) => a + b) / powers.length)) / 2;
    };
    expect(peakOverMeanDb(playStretched(loop, 1, bpm))).toBeLessThan(peakOverMeanDb(loop.left) + 3);
  });

  it('steady noise keeps its level', () => {
    const loop = loopOf(noise());
    expect(Math.abs(decibels(rms(playStretched(loop, 1, bpm)) / rms(loop.left)))).toBeLessThan(0.3);
  });
});

describe('a key shift', () => {
  it.each([30, 55, 440, 1500, 3001, 7919.5, 12_003, 15_000])(
    'moves %d Hz to within 5 cents, with all false tones under -55 dB',
    (hz) => {
      const loop = loopOf(sine(hz), { bars: 4 });
      for (const [semitones, bpm] of [
        [-6, 120],
        [-3, 70],
        [-1, 177],
        [1, 120],
        [2, 143],
        [5, 97],
      ]) {
        const bins = spectrum(
          playStretched(loop, 2, bpm, semitones).subarray(barsToFrames(2, bpm), barsToFrames(6, bpm)),
        );
        const heardHz = pitchHz(bins);
        expect(Math.abs(centsBetween(hz, heardHz) - 100 * semitones), `${semitones}`).toBeLessThan(5);
        expect(spuriousDb(bins, [heardHz]), `${semitones} at ${bpm} BPM`).toBeLessThan(-55);
      }
    },
  );

  it('keeps the sides apart', () => {
    const loop = loopOf(sine(440), { right: () => 0 });
    const rig = new Rig([loop], scoreWith([clipOf(loop, { semitones: 2 })])).play();
    expect(peak(rig.hear(BEAT))).toBeCloseTo(12_000, -2);
    expect(peak(rig.right)).toBe(0);
  });

  it('keeps notes on the grid', () => {
    const loop = loopOf(struck(sum(sine(330), sine(2310, 4000)), BEAT / 2, 2500), { bars: 2 });
    const { errorsMs, doubledOrMissing } = hitTiming(loop.left, playStretched(loop, 1, 100, -5));
    expect(errorsMs).toHaveLength(16);
    expect(peak(errorsMs)).toBeLessThan(1);
    expect(doubledOrMissing).toBe(0);
  });
});

describe('a low drone of one bar', () => {
  it.each([
    [30, -6, 180],
    [30, 1, 140],
    [41, 0, 100],
    [55, -2, 180],
    [55, 0, 121],
  ])('at %d Hz, shifted by %i at %i BPM, stays in tune and pure from seam to seam', (hz, semitones, bpm) => {
    const bins = spectrum(playStretched(loopOf(sine(hz)), 9, bpm, semitones));
    const heardHz = pitchHz(bins);
    expect(Math.abs(centsBetween(hz, heardHz) - 100 * semitones)).toBeLessThan(5);
    expect(spuriousDb(bins, [heardHz])).toBeLessThan(-55);
  });

  it('is previewed over the song as purely, with a progress that follows each repeat', () => {
    const loop = loopOf(sine(55));
    const rig = new Rig([loop], scoreWith([], { bpm: 180, loopRegion: { startBar: 0, endBar: 16 } })).play();
    rig.send({ type: 'startPreview', loopId: loop.id, semitones: -2 }).hear(BEAT);
    const bins = spectrum(rig.hear(barsToFrames(5.25, 180) - BEAT));
    expect(spuriousDb(bins, [pitchHz(bins)])).toBeLessThan(-55);
    expect(rig.read('previewProgress')).toBeCloseTo(0.25);
  });
});

it('any hits, tempo and shift give sound with no gap, spike or step', () => {
  const loopsAt = [60, 120, 200].map((bpm) => loopOf(() => 10_000, { bpm }));
  const place = fc.oneof(fc.nat(1000), fc.nat(57_599), fc.integer({ min: 56_600, max: 57_599 }));
  fc.assert(
    fc.property(
      fc.constantFrom(...loopsAt),
      fc.uniqueArray(place, { maxLength: 30 }),
      fc.boolean(),
      fc.integer({ min: 70, max: 180 }),
      fc.integer({ min: -6, max: 5 }),
      (loop, onsets, percussive, bpm, semitones) => {
        const sound = playStretched(
          { ...loop, percussive, onsets: onsets.sort((a, b) => a - b) },
          2,
          bpm,
          semitones,
        );
        expect([sound[0], largestStep(sound)]).toEqual([10_000, 0]);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
