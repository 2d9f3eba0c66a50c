import { describe, expect, it } from 'vitest';
import { MAX_TAKE_MS, SAMPLE_RATE } from '@/config/limits';
import { BLOCK_FRAMES, FADE_FRAMES, FULL_SCALE } from '../dsp/block';
import { CEILING, LOOK_AHEAD_FRAMES } from '../dsp/Limiter';
import { entries, largestDifference, largestStep, peak } from '../testing/measures';
import { BAR, BEAT, join, Rig } from '../testing/rig';
import { clipOf, scoreWith, withGains } from '../testing/scores';
import { drums, loopOf, sine } from '../testing/sounds';
import { msToFrames } from '../time/musicalTime';
import { Status, TAKE_RING_FRAMES } from './protocol';

const beat = loopOf(drums(120), { id: 'beat', percussive: true, right: drums(120, 5) });
const tone = loopOf(sine(440), { id: 'tone' });
const looping = scoreWith([clipOf(beat, { bars: 4 })], { loopRegion: { startBar: 0, endBar: 4 } });

/** One side of the take so far, or of its last frames if the ring has wrapped. */
function takeOf(rig: Rig, side = 0): Int16Array {
  const frames = rig.read('takeFrames');
  const first = Math.max(0, frames - TAKE_RING_FRAMES);
  return new Int16Array(frames - first).map(
    (_, i) => rig.memory.takeRing[((first + i) % TAKE_RING_FRAMES) * 2 + side],
  );
}

describe('play and stop', () => {
  it('answers Play on an empty score, and Stop while stopped, with nothing rendered', () => {
    expect(new Rig().send({ type: 'play' }).eventTypes()).toEqual(['started', 'stopped', 'idle']);
    expect(new Rig().send({ type: 'stop' }).eventTypes()).toEqual(['stopped', 'idle']);
    expect(new Rig().send({ type: 'startTake' }).events).toContainEqual({ type: 'takeEnded', frames: 0 });
  });

  it('answers a second Play without restarting', () => {
    const rig = new Rig([beat], looping).play();
    rig.hear(BAR);
    rig.send({ type: 'play' }).hear(BAR);
    expect(rig.eventTypes()).toEqual(['started', 'started']);
    expect(rig.read('bar')).toBeCloseTo(2);
  });

  it('closes the old run before it starts one that was asked for during the fade', () => {
    const rig = new Rig([beat], looping).send({ type: 'startTake' });
    rig.hear(BAR);
    rig.send({ type: 'stop' }).seek(2).send({ type: 'play' }).hear(BAR);
    expect(rig.eventTypes()).toEqual(['started', 'takeStarted', 'takeEnded', 'stopped', 'started']);
    expect(rig.read('bar')).toBeCloseTo(3, 1);
  });

  it('returns to the bar last sought', () => {
    const rig = new Rig([beat], looping).seek(1).play();
    rig.hear(BAR);
    rig.send({ type: 'stop' }).hearUntil('idle');
    expect([rig.read('bar'), rig.read('playing'), rig.read('masterLevel')]).toEqual([1, 0, 0]);
  });

  it('stops by itself after the last echo, and starts afresh if asked to before that', () => {
    const echoing = () =>
      new Rig([tone], scoreWith([clipOf(tone)]), { delay: { timeBeats: 1, feedback: 0.5 } }).play();
    const sound = echoing().hearUntil('stopped');
    expect(peak(sound.subarray(BAR + 5 * BEAT))).toBeGreaterThan(100);
    expect(peak(sound.subarray(-BEAT))).toBeLessThan(5);

    const rig = echoing();
    rig.hear(BAR + BEAT);
    rig.send({ type: 'play' }).hear(BEAT);
    expect(rig.eventTypes()).toEqual(['started', 'stopped', 'started']);
    expect(rig.read('bar')).toBeCloseTo(0.25, 1);
  });

  it('meters each lane after its volume, and the master', () => {
    const rig = new Rig(
      [tone],
      withGains(scoreWith([clipOf(tone), clipOf(tone), clipOf(tone)]), 1, 0.5, 0),
    ).play();
    rig.hear(BEAT);
    const levels = [...rig.memory.status.subarray(Status.masterLevel, Status.firstLaneLevel + 3)];
    expect(levels).toEqual([0.55, 0.36, 0.18, 0].map((level) => expect.closeTo(level, 1)));
  });
});

describe('when loops or plans are late', () => {
  const stretched = { ...looping, bpm: 100 };
  const onTime = new Rig([beat], stretched).play().hear(2 * BAR);

  it.each(['play', 'startTake'] as const)('%s waits, and begins with the downbeat whole', (type) => {
    const rig = new Rig([beat], stretched).send({ type });
    rig.plannerCalls = 0;
    expect(peak(rig.hear(100 * BLOCK_FRAMES))).toBe(0);
    expect(rig.read('playing')).toBe(0);

    rig.plannerCalls = Infinity;
    const sound = rig.hear(LOOK_AHEAD_FRAMES + BAR).subarray(LOOK_AHEAD_FRAMES);
    expect(largestDifference(type === 'play' ? sound : takeOf(rig), onTime.subarray(0, BAR))).toBe(0);
  });

  it('Play goes ahead after 2 s without them', () => {
    const rig = new Rig([beat], stretched).send({ type: 'play' });
    rig.plannerCalls = 0;
    rig.hear(2.1 * SAMPLE_RATE);
    expect(rig.read('playing')).toBe(1);
  });

  it('a clip is silent until its loop and plan are there, and then fades in at its right place', () => {
    const rig = new Rig([], stretched).play();
    expect(peak(rig.hear(BEAT))).toBe(0);
    rig.plannerCalls = 0;
    expect(peak(rig.send({ type: 'loadLoop', loop: beat }).hear(BEAT))).toBe(0);
    rig.plannerCalls = Infinity;
    const joined = rig.hear(BAR).subarray(2 * FADE_FRAMES);
    expect(largestDifference(joined, onTime.subarray(2 * BEAT + 2 * FADE_FRAMES, 2 * BEAT + BAR))).toBe(0);
  });
});

describe('a take', () => {
  it('starts the song where Play would, and holds exactly what was heard', () => {
    const rig = new Rig([beat], { ...looping, loopRegion: { startBar: 1, endBar: 4 } }, { delay: {} }).seek(
      3,
    );
    const left = rig.send({ type: 'startTake' }).hear(BAR).subarray(LOOK_AHEAD_FRAMES);
    expect(rig.read('bar')).toBeCloseTo(4);
    expect(largestDifference(takeOf(rig), left)).toBe(0);
    expect(largestDifference(takeOf(rig, 1), rig.right.subarray(LOOK_AHEAD_FRAMES))).toBe(0);
  });

  it('ends in a short fade at Stop', () => {
    const rig = new Rig([tone], scoreWith([clipOf(tone)])).play();
    rig.send({ type: 'startTake' }).hear(200 * BLOCK_FRAMES);
    rig.send({ type: 'stop' }).hearUntil('idle');
    expect(rig.events).toContainEqual({ type: 'takeEnded', frames: 200 * BLOCK_FRAMES + FADE_FRAMES });
    expect(largestStep([...takeOf(rig), 0])).toBeLessThan(1.1 * largestStep(tone.left));
    expect(peak(takeOf(rig).subarray(-8))).toBeLessThan(400);
  });

  it('is finished by ending the song on the next bar, and letting the echoes ring out', () => {
    const click = loopOf((frame) => (frame === 3 * BEAT ? 16_000 : 0), { percussive: true });
    const score = scoreWith([clipOf(click, { bars: 8 })]);
    const rig = new Rig([click], score, { delay: { timeBeats: 1, feedback: 0.1, wet: 0.5 } });
    rig.send({ type: 'startTake' }).hear(BEAT);
    rig.send({ type: 'finishTake' }).hearUntil('idle');
    expect(entries(takeOf(rig), 5).map((frame) => frame / BEAT)).toEqual([3, 4, 5, 6, 7]);
    expect(rig.eventTypes()).toEqual(['started', 'takeStarted', 'takeEnded', 'stopped', 'idle']);
  });

  it('stops the song at its longest, to the frame, with a fade', () => {
    const rig = new Rig([tone], scoreWith([clipOf(tone)], { loopRegion: { startBar: 0, endBar: 1 } }));
    rig.send({ type: 'startTake' });
    for (let part = 0; part < 61; part++) rig.hear(10 * SAMPLE_RATE);
    expect(rig.events.slice(2)).toEqual([
      { type: 'takeEnded', frames: msToFrames(MAX_TAKE_MS) },
      { type: 'stopped' },
      { type: 'idle' },
    ]);
    expect(peak(takeOf(rig).subarray(-8))).toBeLessThan(400);
  });
});

describe('a preview', () => {
  const preview = (loopId: string, semitones = 0) => ({ type: 'startPreview', loopId, semitones }) as const;

  it('plays a loop as it is, over and over, while the song is stopped', () => {
    const loop = loopOf(drums(133), { bpm: 133, percussive: true });
    const rig = new Rig([loop], looping, { lowFilter: { cutoffHz: 100 } }).send(preview(loop.id, 3));
    for (let pass = 0; pass < 3; pass++)
      expect(largestDifference(rig.hear(loop.left.length), loop.left)).toBe(0);
    rig.hear(loop.left.length / 2);
    expect(rig.read('previewProgress')).toBeCloseTo(0.5);
  });

  it('joins a playing song in time and in key, and stays out of the take', () => {
    const score = scoreWith([], { bpm: 100, loopRegion: { startBar: 0, endBar: 4 } });
    const { lanes } = withGains(
      scoreWith([clipOf(beat, { bars: 4, semitones: 2 })]),
      CEILING / FULL_SCALE / 2,
    );
    const expected = new Rig([beat], { ...score, lanes }).send({ type: 'play' }).hear(3 * BAR);

    const rig = new Rig([beat], score).send({ type: 'startTake' });
    const sound = join([rig.hear(BEAT), rig.send(preview(beat.id, 2)).hear(3 * BAR - BEAT)]);
    expect(largestDifference(sound.subarray(2 * BEAT), expected.subarray(2 * BEAT))).toBeLessThanOrEqual(1);
    expect(peak(takeOf(rig))).toBe(0);
  });

  it('stays under the ceiling over a loud song', () => {
    const loud = loopOf(sine(440, 32_767));
    const rig = new Rig([loud], scoreWith([clipOf(loud)])).play();
    expect(peak(rig.send(preview(loud.id)).hear(BEAT))).toBeLessThanOrEqual(CEILING);
  });

  it('replaces the one before, and outlasts the song', () => {
    const rig = new Rig([beat, tone], looping).play().send(preview(beat.id));
    rig.hear(BEAT);
    rig.send(preview(tone.id)).hear(BEAT);
    rig.send({ type: 'stop' }).hear(BEAT);
    expect(peak(rig.hear(BAR))).toBe(peak(tone.left));
    expect(rig.eventTypes()).toEqual(['started', 'stopped']);
  });

  it.each([{ type: 'stopPreview' }, { type: 'unloadLoop', loopId: 'tone' }] as const)(
    'fades and goes idle on $type',
    (command) => {
      const rig = new Rig([tone]).send(preview(tone.id));
      const sound = join([rig.hear(BEAT + 27), rig.send(command).hearUntil('idle'), rig.hear(BEAT)]);
      expect(largestStep(sound)).toBeLessThan(1.1 * largestStep(tone.left));
      expect(peak(sound.subarray(-BEAT + BLOCK_FRAMES))).toBe(0);
    },
  );
});
