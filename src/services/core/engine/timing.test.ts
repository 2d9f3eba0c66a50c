import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BPM, SAMPLE_RATE } from '@/config/limits';
import { BLOCK_FRAMES, createStereo, FADE_FRAMES } from '../dsp/block';
import { planStretch } from '../stretch/planStretch';
import { entries, largestDifference, peak, rms } from '../testing/measures';
import { BAR, BEAT, join, Rig } from '../testing/rig';
import { clipOf, scoreWith, withGains } from '../testing/scores';
import { drums, loopOf, noise, sine, sum } from '../testing/sounds';
import { barsToFrames } from '../time/musicalTime';
import { LoopStore } from './LoopStore';
import { Sequencer } from './Sequencer';

const TEMPOS = Array.from({ length: BPM.max - BPM.min + 1 }, (_, index) => BPM.min + index);
const TEN_MINUTES = 600 * SAMPLE_RATE;

const click = loopOf((frame) => (frame === 0 ? 20_000 : 0), { id: 'click', percussive: true });
const beat = loopOf(drums(120), { id: 'beat', bars: 2, percussive: true, right: drums(120, 5) });
const pad = loopOf(sum(sine(220, 3000), sine(277, 3000), noise(500)), { id: 'pad', bars: 2 });
const tone = loopOf(sine(440), { id: 'tone' });

describe('the grid', () => {
  const clicksAt = (bpm: number) =>
    scoreWith([clipOf(click, { bars: 3 })], { bpm, loopRegion: { startBar: 0, endBar: 3 } });

  it('starts each repeat within a frame of its ideal time for ten minutes, at every tempo', () => {
    for (const bpm of TEMPOS) {
      const steps = planStretch(click, bpm, 0);
      let step = steps.next();
      while (!step.done) step = steps.next();
      const loops = new LoopStore();
      loops.load(click);
      loops.receive({ type: 'splices', loopId: click.id, bpm, semitones: 0, plan: step.value });
      const sequencer = new Sequencer(loops);
      sequencer.setScore(clicksAt(bpm));
      sequencer.start(0, 0);

      // A voice keeps no playhead, so only the blocks around each bar line need rendering.
      const block = createStereo();
      const sound = new Float64Array(3 * BLOCK_FRAMES);
      let worst = 0;
      for (let bar = 1; barsToFrames(bar, bpm) < TEN_MINUTES; bar++) {
        const ideal = barsToFrames(bar, bpm);
        const first = (Math.floor(ideal / BLOCK_FRAMES) - 1) * BLOCK_FRAMES;
        for (let at = 0; at < sound.length; at += BLOCK_FRAMES) {
          sequencer.render(block, first + at);
          sound.set(block.left, at);
        }
        worst = Math.max(worst, Math.abs(first + sound.indexOf(20_000) - ideal));
      }
      expect(worst, `${bpm} BPM`).toBeLessThan(1);
    }
  });

  it('keeps that promise through the whole engine', () => {
    const rig = new Rig([click], clicksAt(137)).play();
    const clicks = Array.from({ length: 60 }, (_, part) =>
      entries(rig.hear(TEN_MINUTES / 60)).map((frame) => frame + (part * TEN_MINUTES) / 60),
    ).flat();
    expect(clicks).toHaveLength(343);
    expect(peak(clicks.map((frame, bar) => frame - barsToFrames(bar, 137)))).toBeLessThan(1);
  });

  it('plays a loop at its own tempo and key bit for bit, repeat after repeat', () => {
    const loop = loopOf(noise(29_000), { bpm: 140, right: noise(29_000, 2) });
    const rig = new Rig([loop], scoreWith([clipOf(loop, { bars: 8 })], { bpm: 140 })).play();
    const left = rig.hear(barsToFrames(8, 140));
    for (let bar = 0; bar < 8; bar++) {
      const start = Math.round(barsToFrames(bar, 140));
      const frames = Math.min(loop.left.length, Math.round(barsToFrames(bar + 1, 140)) - start);
      expect(largestDifference(left.subarray(start, start + frames), loop.left.subarray(0, frames))).toBe(0);
      expect(
        largestDifference(rig.right.subarray(start, start + frames), loop.right.subarray(0, frames)),
      ).toBe(0);
    }
  });

  it('keeps the first hit of a later clip whole, and lets no hit through after its end', () => {
    const sound = new Rig([beat], scoreWith([clipOf(beat, { startBar: 1 })])).play().hear(4 * BAR);
    expect(peak(sound.subarray(0, BAR))).toBe(0);
    expect(largestDifference(sound.subarray(BAR, 3 * BAR), beat.left)).toBe(0);
    expect(peak(sound.subarray(3 * BAR))).toBeLessThanOrEqual(peak(beat.left.subarray(-FADE_FRAMES)));
    expect(peak(sound.subarray(3 * BAR + FADE_FRAMES))).toBe(0);
  });
});

describe('seeking', () => {
  it.each([
    [120, 0, 3],
    [97, 0, 1],
    [151, 0, 2.37],
    [97, -3, 3],
    [120, 4, 1.5],
  ])('at %i BPM, shifted by %i, gives from bar %d what a play from bar 0 gives', (bpm, semitones, bar) => {
    const score = scoreWith([clipOf(beat, { bars: 6 }), clipOf(pad, { startBar: 0, bars: 6, semitones })], {
      bpm,
    });
    const from = Math.round(barsToFrames(bar, bpm));
    const expected = new Rig([beat, pad], score)
      .play()
      .hear(from + 2 * BAR)
      .subarray(from + FADE_FRAMES);

    const cued = new Rig([beat, pad], score).seek(bar).play();
    const moved = new Rig([beat, pad], score).play();
    moved.hear(50 * BLOCK_FRAMES);
    moved.seek(bar).hear(BLOCK_FRAMES);
    for (const rig of [cued, moved]) {
      expect(largestDifference(rig.hear(2 * BAR).subarray(FADE_FRAMES), expected)).toBeLessThanOrEqual(1);
    }
  });
});

describe('the loop region', () => {
  it('never lets a clip past its end be heard, at any tempo', () => {
    const rig = new Rig([tone]);
    for (const bpm of TEMPOS) {
      rig.setScore(
        scoreWith([clipOf(tone, { startBar: 2 })], { bpm, loopRegion: { startBar: 1, endBar: 2 } }),
      );
      expect(peak(rig.play().hear(barsToFrames(2.1, bpm))), `${bpm} BPM`).toBe(0);
      rig.send({ type: 'stop' }).hearUntil('idle');
    }
  });

  it('never lets the rest of a clip that it cuts be heard', () => {
    const late = loopOf((frame) => (frame < BAR ? 0 : sine(110)(frame)), { bars: 2 });
    const score = scoreWith([clipOf(late)], { loopRegion: { startBar: 0, endBar: 1 } });
    expect(peak(new Rig([late], score).play().hear(3 * BAR))).toBe(0);
  });

  it('takes Play, and a seek past its end, to its start', () => {
    const rig = new Rig(
      [tone],
      scoreWith([clipOf(tone, { bars: 16 })], { loopRegion: { startBar: 4, endBar: 8 } }),
    );
    expect(rig.play().read('bar')).toBeCloseTo(4);
    expect(rig.seek(12).read('bar')).toBe(4);
  });

  it('is rejoined on the next bar line when it is moved behind the playhead', () => {
    const score = scoreWith([clipOf(tone, { bars: 16 })]);
    const rig = new Rig([tone], score).seek(9.5).play();
    rig.setScore({ ...score, loopRegion: { startBar: 2, endBar: 4 } }).hear(BAR);
    expect(rig.read('bar')).toBeCloseTo(2.5);
  });
});

describe('a change of tempo or key', () => {
  const lanesAt = (bpm: number, semitones = 0) =>
    scoreWith([clipOf(beat, { bars: 64 }), clipOf(pad, { bars: 64, semitones })], { bpm });

  it.each([Infinity, 1])(
    'survives 50 changes in 2 s with %d planner calls between, and the last wins',
    (calls) => {
      const rig = new Rig([beat, pad], lanesAt(120)).seek(0.5).play();
      rig.plannerCalls = calls;
      for (let change = 1; change <= 150; change++) {
        const before = rig.read('bar');
        if (change <= 50) rig.setScore(lanesAt(120 + change));
        expect(rms(rig.hear(SAMPLE_RATE / 25))).toBeGreaterThan(1000);
        expect(rig.read('bar')).toBeGreaterThan(before);
      }
      expect(rig.read('bpm')).toBe(170);
    },
  );

  it('takes over exactly on the next bar line', () => {
    const clicks = (bpm: number) => scoreWith([clipOf(click, { bars: 8 })], { bpm });
    const rig = new Rig([click], clicks(120)).play();
    const sound = join([rig.hear(BEAT), rig.setScore(clicks(150)).hear(2.5 * BAR)]);
    expect(entries(sound)).toEqual([0, BAR, 1.8 * BAR, 2.6 * BAR]);
  });

  it.each([
    ['tempo', lanesAt(90)],
    ['key', lanesAt(120, 2)],
  ])('leaves the old %s playing until every lane is ready', (_, changed) => {
    const expected = new Rig([beat, pad], lanesAt(120)).play().hear(3 * BAR);
    const rig = new Rig([beat, pad], lanesAt(120)).play();
    rig.plannerCalls = 0;
    expect(largestDifference(rig.setScore(changed).hear(1.5 * BAR), expected.subarray(0, 1.5 * BAR))).toBe(0);

    rig.plannerCalls = Infinity;
    expect(largestDifference(rig.hear(0.5 * BAR), expected.subarray(1.5 * BAR, 2 * BAR))).toBe(0);
    const after = new Rig([beat, pad], changed).seek(2).play().hear(BAR);
    expect(
      largestDifference(rig.hear(BAR).subarray(FADE_FRAMES), after.subarray(FADE_FRAMES)),
    ).toBeLessThanOrEqual(1);
  });
});

describe('editing in play', () => {
  it('leaves the sound alone when the playing clip is not touched', () => {
    const score = scoreWith([clipOf(pad, { bars: 4 })], { bpm: 100 });
    const expected = new Rig([pad], score).play().hear(BAR);
    const rig = new Rig([pad, beat], score).play();
    const edited = Array.from({ length: 20 }, (_, edit) => {
      const later = clipOf(beat, { startBar: 4 + edit });
      return rig.setScore(scoreWith([[clipOf(pad, { bars: 4 }), later]], { bpm: 100 })).hear(BAR / 20);
    });
    expect(largestDifference(join(edited), expected)).toBe(0);
  });

  it.each([
    { semitones: [0, 0, 0], gains: [0.3] },
    { semitones: [0, 0, 0, 0, 0, 0, 0], gains: [0.1, 0.3, 0.7] },
    { semitones: [2, -1, 0, 3, -4, 1], gains: [0.6] },
  ])('gives the same samples however often the lanes are cued: %j', ({ semitones, gains }) => {
    const clips = semitones.map((shift, lane) => clipOf(lane % 2 ? pad : beat, { semitones: shift }));
    const score = withGains(scoreWith(clips, { bpm: 100 }), ...gains);
    const [calm, busy] = [1, 2].map(() => new Rig([pad, beat], score).play());
    for (let turn = 0; turn < 300; turn++) {
      const frames = 3 * BLOCK_FRAMES;
      expect(largestDifference(busy.setScore(score).hear(frames), calm.hear(frames))).toBe(0);
      expect(largestDifference(busy.right, calm.right)).toBe(0);
    }
  });

  it('never doubles a lane, and leaves silence after Stop', () => {
    // With constant loops, the level counts the voices.
    const LEVEL = 10_000;
    const loops = [1, 2].map((bars) => loopOf(() => LEVEL, { id: `${bars}`, bars }));
    const edit = fc.record({
      loop: fc.constantFrom(...loops),
      startBar: fc.nat(2),
      bpm: fc.constantFrom(120, 97, 180),
      semitones: fc.constantFrom(0, 0, 2),
      seekTo: fc.option(fc.integer({ min: 0, max: 400 }), { freq: 2 }),
      frames: fc.oneof(fc.nat(300), fc.nat(30_000)),
    });
    fc.assert(
      fc.property(fc.array(edit, { minLength: 20, maxLength: 40 }), (edits) => {
        const loopRegion = { startBar: 0, endBar: 4 };
        const rig = new Rig(loops, scoreWith([], { loopRegion })).play();
        for (const { loop, startBar, bpm, semitones, seekTo, frames } of edits) {
          rig.setScore(scoreWith([clipOf(loop, { startBar, semitones })], { bpm, loopRegion }));
          if (seekTo !== null) rig.seek(seekTo / 100);
          const sound = rig.hear(frames);
          expect(peak(sound)).toBeLessThanOrEqual(2 * LEVEL);
          expect(peak(sound.subarray(3 * FADE_FRAMES))).toBeLessThanOrEqual(LEVEL + 1);
        }
        rig.send({ type: 'stop' }).hear(3 * FADE_FRAMES);
        expect(peak(rig.hear(BEAT))).toBe(0);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
