import { describe, expect, it } from 'vitest';
import { SAMPLE_RATE } from '@/config/limits';
import { BLOCK_FRAMES, FADE_FRAMES } from '../dsp/block';
import { beat, chord, moveOf, repeated, writtenOut } from '../testing/arrangements';
import { largestDifference, largestStep, peak, rms } from '../testing/measures';
import { BAR, BEAT, join, Rig } from '../testing/rig';
import { clipOf, effectsWith, scoreWith } from '../testing/scores';
import { loopOf, sine } from '../testing/sounds';
import { barsToFrames } from '../time/musicalTime';
import type { LoopAudio, Score } from './protocol';
import { renderScore } from './renderScore';

const rendered = (score: Score, ...loops: LoopAudio[]) =>
  join(
    Array.from(renderScore(score, loops), (chunk) =>
      Float32Array.from(chunk.filter((_, at) => at % 2 === 0)),
    ),
  );

describe('a cut clip', () => {
  const rising = loopOf((frame) => sine(110.125, 3000 * (1 + frame / BAR), 1)(frame), {
    bars: 4,
  });
  const sound = rendered(scoreWith([clipOf(rising, { startBar: 1, bars: 2, offsetBars: 1 })]), rising);

  it('plays its own bars of the loop', () => {
    const [from, to] = [BAR + FADE_FRAMES, 3 * BAR];
    expect(peak(sound.subarray(0, BAR))).toBe(0);
    expect(largestDifference(sound.subarray(from, to), rising.left.subarray(from, to))).toBe(0);
  });

  it.each([1, 3])('makes no click at bar %i', (bar) => {
    expect(Math.abs(rising.left[bar * BAR])).toBeGreaterThan(3000);
    const around = join([sound, new Float32Array(1)]).subarray(bar * BAR - 500, bar * BAR + 500);
    expect(largestStep(around)).toBeLessThan(2 * largestStep(rising.left.subarray(2 * BAR + 1, 3 * BAR)));
  });
});

describe('a section played three times', () => {
  it.each([70, 120, 131, 173])('equals its bars written out, at %i BPM', (bpm) => {
    const sound = rendered({ ...repeated, bpm }, beat, chord);
    expect(sound.length).toBeGreaterThanOrEqual(barsToFrames(5, bpm) - 1);
    expect(largestDifference(sound, rendered({ ...writtenOut, bpm }, beat, chord))).toBe(0);
  });

  it.each([1, 100, 441, 1152])('is the same in buffers of %i frames', (frames) => {
    const expected = rendered(repeated, beat, chord);
    const rig = new Rig([beat, chord], repeated).play();
    const parts = Array.from({ length: Math.ceil(expected.length / frames) }, () => rig.hear(frames));
    expect(largestDifference(join(parts).subarray(0, expected.length), expected)).toBe(0);
  });

  it.each([
    [{ startBar: 0, endBar: 3 }, [0, 1, 2, 1, 2, 0, 1, 2, 1]],
    [{ startBar: 2, endBar: 4 }, [2, 3, 2, 3, 2, 3, 2, 3, 2]],
  ])('repeats only if the loop region %o holds all of it', (loopRegion, bars) => {
    const repeats = [{ startBar: 1, endBar: 3, plays: 2 }];
    const rig = new Rig([beat], scoreWith([clipOf(beat, { bars: 4 })], { repeats, loopRegion })).play();
    const heard = bars.map((_, index) => (rig.hear(index ? BAR : BEAT), Math.floor(rig.read('bar'))));
    expect(heard).toEqual(bars);
  });
});

describe('a move', () => {
  const TONE_HZ = 12_000;
  const tone = loopOf(sine(TONE_HZ, 28_000, 0.5), { id: 'tone' });
  const sweep = moveOf(1, 2, {
    'lowFilter.cutoffHz': [
      [0, 8000],
      [1, 1000],
    ],
    'lowFilter.resonance': [[0, Math.SQRT1_2]],
  });

  /** From how much of the tone gets through, by a Butterworth filter's response. */
  function cutoffHz(sound: Float32Array): number {
    const gain = rms(sound) / rms(tone.left);
    const warped = Math.tan((Math.PI * TONE_HZ) / SAMPLE_RATE) / (1 / gain ** 2 - 1) ** 0.25;
    return (Math.atan(warped) * SAMPLE_RATE) / Math.PI;
  }

  it.each([
    ['from the start', 120, 0, null],
    ['after a seek', 120, 1.4, null],
    ['in a loop region', 120, 1, { startBar: 1, endBar: 2 }],
    ['at the fastest tempo', 180, 0, null],
  ])('keeps its cutoff within a hundredth of its curve %s', (_, bpm, fromBar, loopRegion) => {
    const tone = loopOf(sine(TONE_HZ, 28_000, 0.5), { bpm });
    const score = scoreWith([clipOf(tone, { bars: 3 })], { bpm, loopRegion, moves: [sweep] });
    const sound = new Rig([tone], score)
      .seek(fromBar)
      .play()
      .hear(3 * BAR);
    for (const place of [0.45, 0.6, 0.8, 0.97]) {
      const frame = Math.round(barsToFrames(1 + place - fromBar + (loopRegion ? 1 : 0), bpm));
      const heardHz = cutoffHz(sound.subarray(frame - BLOCK_FRAMES, frame + BLOCK_FRAMES));
      expect(Math.abs(heardHz / (8000 * (1 / 8) ** place) - 1)).toBeLessThan(0.01);
    }
  });

  it('leaves the sound untouched before and after it', () => {
    const sound = rendered(scoreWith([clipOf(tone, { bars: 3 })], { moves: [sweep] }), tone);
    expect(largestDifference(sound.subarray(0, BAR - FADE_FRAMES), tone.left.subarray(0, -FADE_FRAMES))).toBe(
      0,
    );
    expect(
      largestDifference(sound.subarray(2 * BAR + FADE_FRAMES, 3 * BAR), tone.left.subarray(FADE_FRAMES)),
    ).toBe(0);
  });

  const click = loopOf((frame) => (frame === 3 * BEAT ? 16_000 : 0), { id: 'click', percussive: true });
  const effects = effectsWith({ delay: { enabled: false, timeBeats: 1, feedback: 0.5 } });

  it('lets its echoes ring out, and takes no new sound into them', () => {
    const moves = [moveOf(0, 1, { 'delay.wet': [[0, 1]] })];
    const sound = rendered(scoreWith([clipOf(click, { bars: 3 })], { effects, moves }), click);
    expect([4, 5, 6, 7, 8].map((beats) => sound[beats * BEAT])).toEqual([16_000, 8000, 4000, 18_000, 1000]);
  });

  it('holds its volume through the tail at the song’s end', () => {
    const moves = [
      moveOf(0, 1, {
        'delay.wet': [[0, 1]],
        volume: [
          [0, 1],
          [1, 0],
        ],
      }),
    ];
    const sound = rendered(scoreWith([clipOf(click)], { effects, moves }), click);
    expect(sound[3 * BEAT] / 16_000).toBeCloseTo(0.25, 2);
    expect(sound.length).toBeLessThan(BAR + 2 * FADE_FRAMES);
  });
});

describe('a dry lane', () => {
  const wet = scoreWith([clipOf(chord)], {
    effects: effectsWith({ lowFilter: { cutoffHz: 60 }, delay: {}, looper: {} }),
  });
  const dry = { ...wet, lanes: [{ ...wet.lanes[0], dry: true }] };

  it('is untouched by the effects, and follows a move’s volume', () => {
    expect(largestDifference(rendered(dry, chord).subarray(0, 2 * BAR), chord.left)).toBe(0);
    const halved = rendered({ ...dry, moves: [moveOf(0, 2, { volume: [[0, 0.5]] })] }, chord);
    expect(
      largestDifference(
        halved.subarray(0, 2 * BAR).map((sample) => 2 * sample),
        chord.left,
      ),
    ).toBeLessThanOrEqual(1);
  });

  it('is switched while it plays with no click', () => {
    const rig = new Rig([chord], wet, { lowFilter: { cutoffHz: 60 } }).play();
    const sound = join([rig.hear(BEAT), rig.setScore(dry).hear(BEAT), rig.setScore(wet).hear(BEAT)]);
    expect(peak(sound.subarray(BEAT, 2 * BEAT))).toBeGreaterThan(8000);
    expect(largestStep(sound)).toBeLessThan(2 * largestStep(chord.left));
  });
});
