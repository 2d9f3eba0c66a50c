import { describe, expect, it } from 'vitest';
import { BPM, DELAY_TIMES_BEATS, LANE_COUNT, LOOPER_LENGTHS_BEATS, SAMPLE_RATE } from '@/config/limits';
import { BLOCK_FRAMES, FADE_FRAMES, FULL_SCALE } from '../dsp/block';
import { decibels, entries, largestDifference, peak, rms, spectrum, spuriousDb } from '../testing/measures';
import { BAR, BEAT, join, Rig } from '../testing/rig';
import { clipOf, scoreWith, type EffectChanges } from '../testing/scores';
import { loopOf, noise, sine } from '../testing/sounds';
import { beatsToFrames } from '../time/musicalTime';

const MINUS_1_DBFS = FULL_SCALE * 10 ** (-1 / 20);
const hiss = loopOf(noise(8000), { id: 'hiss', bars: 2, right: noise(8000, 2) });
const click = loopOf((frame) => (frame === 0 ? 20_000 : 0), { id: 'click', percussive: true });

describe('the filters', () => {
  function gainDb(hz: number, effects: EffectChanges): number {
    const tone = loopOf(sine(hz, 2000));
    const rig = new Rig([tone], scoreWith([clipOf(tone)]), effects).play();
    const sound = rig.hear(BAR);
    expect(largestDifference(sound, rig.right)).toBe(0);
    return decibels(rms(sound.subarray(BAR / 2)) / rms(tone.left));
  }

  it.each([
    ['lowFilter', 50, 2000, 4000],
    ['highFilter', 5000, 125, 62.5],
  ])('%s passes its band, and falls 12 dB an octave beyond it', (name, passHz, stopHz, octaveOnHz) => {
    const effects = { [name]: { cutoffHz: 500, resonance: Math.SQRT1_2 } };
    expect(gainDb(passHz, effects)).toBeCloseTo(0, 1);
    expect(gainDb(500, effects)).toBeCloseTo(-3, 1);
    expect(gainDb(octaveOnHz, effects) - gainDb(stopHz, effects)).toBeCloseTo(-12.1, 0);
  });

  it.each(['lowFilter', 'highFilter'])('%s has a gain of Q at its cutoff', (name) => {
    expect(gainDb(1000, { [name]: { cutoffHz: 1000, resonance: 10 } })).toBeCloseTo(20, 1);
  });

  it.each([
    ['a sweep from end to end on every block at resonance 10', (block: number) => (block % 2 ? 20 : 20_000)],
    ['a cutoff that is not a number', () => NaN],
  ])('stay finite through %s', (_, cutoffAt) => {
    const rig = new Rig([hiss], scoreWith([clipOf(hiss, { bars: 4 })]), { delay: {} }).play();
    for (let block = 0; block < 1000; block++) {
      const filter = (offset: number) => ({ cutoffHz: cutoffAt(block + offset), resonance: 10 });
      rig.setEffects({ lowFilter: filter(0), highFilter: filter(1), delay: {} }).hear(BLOCK_FRAMES);
    }
    // A NaN would lodge in the filters and the delay, and leave the output stuck.
    const after = rig
      .setEffects({ lowFilter: {}, highFilter: {}, delay: { wet: 0 } })
      .hear(BAR)
      .subarray(BEAT);
    expect(decibels(rms(after) / rms(hiss.left))).toBeCloseTo(-0.8, 0);
  });
});

describe('the delay', () => {
  it.each(DELAY_TIMES_BEATS)(
    'adds echoes %d beats apart: the first at wet, each next at feedback times the last',
    (timeBeats) => {
      const rig = new Rig([click], scoreWith([clipOf(click)], { bpm: 100 }), {
        delay: { timeBeats, wet: 0.5, feedback: 0.25 },
      });
      const gap = beatsToFrames(timeBeats, 100);
      const sound = rig.play().hear(3.5 * gap);
      expect(entries(sound).map((frame) => [frame, sound[frame]])).toEqual([
        [0, 20_000],
        [gap, 10_000],
        [2 * gap, 2500],
        [3 * gap, 625],
      ]);
    },
  );
});

describe('the Looper', () => {
  function engagedAt(frame: number, lengthBeats: number) {
    const rig = new Rig([hiss], scoreWith([clipOf(hiss, { bars: 64 })])).play();
    const before = rig.hear(frame);
    return { rig, before, engage: () => rig.setEffects({ looper: { lengthBeats } }) };
  }
  /** All of a repeat but the crossfade into the next. */
  const repeatOf = (samples: Float32Array | Int16Array, start: number, frames: number) =>
    samples.subarray(start, start + frames - FADE_FRAMES);

  it.each(LOOPER_LENGTHS_BEATS)('repeats the %d beats that began on its last grid line', (lengthBeats) => {
    const frames = lengthBeats * BEAT;
    const { before, engage } = engagedAt(BEAT + 1500, lengthBeats);
    const sound = join([before, engage().hear(4 * BAR)]);
    for (let start = BEAT; start + frames < sound.length; start += frames) {
      expect(largestDifference(repeatOf(sound, start, frames), repeatOf(hiss.left, BEAT, frames))).toBe(0);
    }
  });

  it('holds a whole beat at the slowest tempo, caught at its very end', () => {
    const slow = loopOf(noise(), { bpm: BPM.min });
    const [start, end, again] = [1, 2, 5].map((beats) => Math.round(beatsToFrames(beats, BPM.min)));
    const rig = new Rig([slow], scoreWith([clipOf(slow, { bars: 8 })], { bpm: BPM.min })).play();
    const before = rig.hear(end - 3 * FADE_FRAMES);
    const sound = join([before, rig.setEffects({ looper: { lengthBeats: 1 } }).hear(again)]);
    const frames = end - start - 1;
    expect(largestDifference(repeatOf(sound, again, frames), repeatOf(slow.left, start, frames))).toBe(0);
  });

  it('keeps its start when it is lengthened', () => {
    const { rig, before, engage } = engagedAt(BEAT + 1500, 0.125);
    const sound = join([
      before,
      engage().hear(BAR),
      rig.setEffects({ looper: { lengthBeats: 1 } }).hear(BAR),
    ]);
    expect(largestDifference(repeatOf(sound, 7 * BEAT, BEAT), repeatOf(hiss.left, BEAT, BEAT))).toBe(0);
  });

  it('lets the song run on underneath', () => {
    const { rig, engage } = engagedAt(BEAT, 0.25);
    engage().hear(BAR - BEAT);
    const released = rig.setEffects({ looper: { engaged: false } }).hear(BAR);
    expect(
      largestDifference(released.subarray(2 * FADE_FRAMES), hiss.left.subarray(BAR + 2 * FADE_FRAMES)),
    ).toBe(0);
  });

  it('lets go when the song ends', () => {
    const rig = new Rig([hiss], scoreWith([clipOf(hiss)]), { looper: {} }).play();
    expect(rig.hearUntil('stopped').length).toBeLessThan(2 * BAR + BEAT);
  });
});

describe('stale sound', () => {
  const filled: EffectChanges = {
    delay: { feedback: 0.9, wet: 1, timeBeats: 1 },
    looper: { lengthBeats: 1 },
  };
  const score = scoreWith([clipOf(hiss)], { loopRegion: { startBar: 0, endBar: 8 } });

  it('is not replayed by effects that were switched off', () => {
    const rig = new Rig([hiss], score, filled).play();
    rig.hear(2 * BAR - BEAT);
    rig.setEffects().hear(2.5 * BEAT);
    expect(peak(rig.setEffects(filled).hear(2 * BAR))).toBe(0);
  });

  it('is not replayed after Stop', () => {
    const rig = new Rig([hiss], score, filled).play();
    rig.hear(BAR + 5000);
    rig.send({ type: 'stop' }).hearUntil('idle');
    expect(
      peak(
        rig
          .seek(4.2)
          .play()
          .hear(2 * BAR),
      ),
    ).toBe(0);
  });
});

describe('the limiter', () => {
  it('holds eight full lanes at feedback 0.9 and resonance 10 under -1 dBFS, and the echoes die away', () => {
    const square = loopOf((frame) => (frame % 240 < 120 ? 32_767 : -32_768), { right: noise(32_767) });
    const filter = { cutoffHz: 200, resonance: 10 };
    const effects = {
      lowFilter: filter,
      highFilter: filter,
      delay: { timeBeats: 0.25, feedback: 0.9, wet: 1 },
    };
    const rig = new Rig(
      [square],
      scoreWith(Array(LANE_COUNT).fill(clipOf(square, { bars: 2 }))),
      effects,
    ).play();
    const sound = rig.hear(30 * SAMPLE_RATE);

    expect(Math.max(peak(sound), peak(rig.right))).toBeLessThan(MINUS_1_DBFS);
    expect(peak(sound)).toBeGreaterThan(0.99 * MINUS_1_DBFS);
    expect(peak(sound.subarray(-SAMPLE_RATE))).toBe(0);
    expect(rig.eventTypes()).toEqual(['started', 'stopped', 'idle']);
  });

  it('turns a loud bass note down without distorting it', () => {
    const bass = loopOf(sine(40, 30_000));
    const sound = new Rig([bass], scoreWith([clipOf(bass), clipOf(bass)])).play().hear(BAR);
    expect(spuriousDb(spectrum(sound.subarray(BEAT)), [40])).toBeLessThan(-70);
  });

  it('leaves quiet sound alone again after a peak', () => {
    const score = scoreWith([clipOf(hiss), clipOf(click), clipOf(click)]);
    const sound = new Rig([hiss, click], score).play().hear(2 * BAR);
    expect(peak(sound)).toBeLessThan(MINUS_1_DBFS);
    expect(largestDifference(sound.subarray(BAR), hiss.left.subarray(BAR))).toBe(0);
  });
});
