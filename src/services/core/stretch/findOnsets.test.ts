import { describe, expect, it } from 'vitest';
import { SAMPLE_RATE } from '@/config/limits';
import { BAR, BEAT } from '../testing/rig';
import { drums, loopOf, noise, sine, struck, sum } from '../testing/sounds';
import { findOnsets } from './findOnsets';

/** Each is found within a millisecond. */
const near = (frames: number[]) => frames.map((frame) => expect.closeTo(frame, -2));

describe('findOnsets', () => {
  it('finds every hit of a beat, loud and quiet', () => {
    const sixteenths = Array.from({ length: 16 }, (_, index) => (index * BEAT) / 4);
    const { onsets } = loopOf(drums(120), { percussive: true });
    expect(onsets.map((onset) => (Math.round(onset / 48) % (BAR / 48)) * 48).sort((a, b) => a - b)).toEqual(
      sixteenths,
    );
  });

  it('finds both strokes of a flam in drums', () => {
    const stroke = (at: number) => {
      const signal = struck(noise(), BAR, 300);
      return (frame: number) => signal(frame + BAR - at);
    };
    expect(loopOf(sum(stroke(5000), stroke(6200)), { percussive: true }).onsets).toEqual(near([5000, 6200]));
  });

  it('finds a hit that is on one side only', () => {
    expect(
      loopOf(() => 0, { right: (frame) => (frame > 9000 && frame < 9500 ? sine(3000)(frame) : 0) }).onsets,
    ).toEqual(near([9000]));
  });

  it.each([
    ['a bass line', [55, 73.4, 49, 65.4]],
    ['a lead', [440, 466.2, 523.3, 392]],
  ])('finds the notes of %s played legato', (_, notesHz) => {
    let phase = 0;
    const { onsets } = loopOf((frame) => {
      phase += (2 * Math.PI * notesHz[Math.floor(frame / BEAT)]) / SAMPLE_RATE;
      return 8000 * Math.sin(phase) + 4000 * Math.sin(2 * phase) + 2000 * Math.sin(3 * phase);
    });
    expect(onsets.filter((onset) => onset > 500 && onset < BAR - 500)).toEqual(
      [BEAT, 2 * BEAT, 3 * BEAT].map((frame) => expect.closeTo(frame, -3)),
    );
  });

  it.each([
    ['silence', () => 0],
    ['a held note', sine(440)],
    ['a note with vibrato', (frame: number) => sine(440, 12_000, sine(5.5, 3)(frame))(frame)],
    ['a low sawtooth', (frame: number) => 20 * (frame % 1200) - 12_000],
    ['a chord whose notes beat', sum(...[131, 155.5, 196, 233].map((hz) => sine(hz, 4000)))],
  ])('finds none in %s', (_, signal) => {
    expect(loopOf(signal).onsets).toEqual([]);
  });

  it('finds no hit in steady noise', () => {
    expect(loopOf(noise(), { percussive: true }).onsets).toEqual([]);
  });

  it('takes a loop of any length', () => {
    for (const frames of [0, 1, 100])
      expect(findOnsets(new Int16Array(frames), new Int16Array(frames), true)).toEqual([]);
  });
});
