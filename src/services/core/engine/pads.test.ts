import { describe, expect, it } from 'vitest';
import { BUFFER_SIZES_MS } from '@/config/limits';
import { BLOCK_FRAMES, FADE_FRAMES } from '../dsp/block';
import { moveOf } from '../testing/arrangements';
import { entries, largestDifference, largestStep, peak } from '../testing/measures';
import { BAR, BEAT, join, Rig } from '../testing/rig';
import { clipOf, effectsWith, padOf, scoreWith } from '../testing/scores';
import { loopOf, sine } from '../testing/sounds';
import { barsToFrames, beatsToFrames, msToFrames } from '../time/musicalTime';
import { CURVE_TARGETS } from './curves';
import { readLane, readQueuedJump } from './liveStatus';
import type { Score } from './protocol';

/** Each bar holds a level of its own, from `base` up, so a sample tells which bar of which loop is sounding. */
const stairs = (id: string, base: number, bars = 4, bpm = 120) => {
  const barFrames = barsToFrames(1, bpm);
  const level = (frame) => (frame > bars * barFrames - 9 ? 0 : base * (1 + Math.floor(frame / barFrames)));
  return loopOf(level, { id, bars, bpm });
};
const [a, b, hit] = [stairs('a', 1000), stairs('b', 10), stairs('hit', 1, 2)];
const pads = [padOf(a, 0), padOf(b, 0), padOf(hit, 1, { once: true })];
const EIGHT_LANES = Array.from({ length: 8 }, () => []);

function start(changes: Partial<Score> = {}, lanes = EIGHT_LANES, loops = [a, b, hit]) {
  const score = scoreWith(lanes, { pads, ...changes });
  const rig = new Rig(loops, score).play();
  const tap = (...ids: string[]) => ids.forEach((loopId) => rig.send({ type: 'tapPad', loopId }));
  /** From the middle of a bar, the level in the middle of each of the next. */
  const levels = (bars: number) => Array.from({ length: bars }, () => rig.hear(BAR).at(-1));
  const lane = (index: number) => readLane(rig.memory.status, score, index);
  rig.hear(BAR / 2);
  return { rig, score, tap, levels, lane };
}

describe('a pad', () => {
  it('joins in phrase on the next bar, and stops on the bar after a second tap', () => {
    const { tap, levels, lane } = start();
    levels(1);
    tap('a');
    expect(lane(0)).toMatchObject({ loopId: null, queued: { loopId: 'a' }, takenOver: false });
    expect(levels(4)).toEqual([3000, 4000, 1000, 2000]);
    expect(lane(0)).toMatchObject({ loopId: 'a', queued: null, progress: expect.closeTo(0.375, 2) });
    tap('a');
    expect(lane(0).queued).toBe('stop');
    expect(levels(1)).toEqual([0]);
  });

  it.each([70, 127, 180])('starts on its exact frame at %d BPM', (bpm) => {
    const one = stairs('one', 5000, 1, bpm);
    const { rig, tap } = start({ bpm, pads: [padOf(one, 0)] }, EIGHT_LANES, [one]);
    tap('one');
    const heard = rig.hear(barsToFrames(1, bpm));
    expect(entries(heard)).toEqual([Math.round(barsToFrames(1, bpm)) - BAR / 2]);
  });

  it('is called off by a tap while it is queued, and so is its stop', () => {
    const { tap, levels, lane } = start({}, [[clipOf(b, { bars: 8 })]]);
    tap('a', 'a');
    expect([...levels(1), lane(0).takenOver]).toEqual([20, false]);
    tap('b', 'b');
    expect([...levels(1), lane(0).takenOver]).toEqual([30, false]);
  });

  it('replaces its lane’s loop with no gap and no click', () => {
    const tones = [sine(110, 12_000, 1), sine(165, 12_000, 2)].map((tone, index) =>
      loopOf(tone, { id: `${index}`, bars: 4 }),
    );
    const { rig, tap } = start({ pads: tones.map((tone) => padOf(tone, 0)) }, EIGHT_LANES, tones);
    tap('0');
    rig.hear(BAR);
    tap('1');
    const heard = rig.hear(BAR);
    expect(largestStep(heard)).toBeLessThan(1.5 * largestStep(tones[1].left));
    expect(entries(heard, 2000, FADE_FRAMES / 2)).toHaveLength(1);
    expect(
      largestDifference(
        heard.subarray(BAR / 2 + FADE_FRAMES),
        tones[1].left.subarray(2 * BAR + FADE_FRAMES, 2.5 * BAR),
      ),
    ).toBe(0);
  });

  it('plays an fx loop once, from its start', () => {
    const { tap, levels, lane } = start();
    tap('hit');
    expect([...levels(4), lane(1).loopId]).toEqual([1, 2, 0, 0, null]);
  });

  it('takes its lane from the song until Back to song', () => {
    const { rig, tap, levels, lane } = start({}, [[clipOf(b, { bars: 8 })]]);
    expect(lane(0)).toMatchObject({ loopId: 'b', takenOver: false });
    tap('a');
    expect(levels(1)).toEqual([2000]);
    tap('a');
    expect([...levels(1), lane(0).takenOver]).toEqual([0, true]);
    rig.send({ type: 'backToSong' });
    expect([lane(0).queued, ...levels(2), lane(0).takenOver]).toEqual(['song', 40, 10, false]);
  });

  it('stays in phrase through a region, and is let go by Stop', () => {
    const { rig, tap, levels } = start({ loopRegion: { startBar: 1, endBar: 4 } });
    tap('a');
    expect(levels(4)).toEqual([3000, 4000, 2000, 3000]);
    rig.send({ type: 'stop' }).hearUntil('idle');
    expect(peak(rig.play().hear(2 * BAR))).toBe(0);
  });

  it('is never moved by another pad or by an edit, and hands on to the loop that it is swapped for', () => {
    const tone = loopOf(sine(220.25), { id: 'tone', bars: 4 });
    const quiet = loopOf(() => 0, { id: 'quiet' });
    const [left, disturbed] = [0, 1].map(() =>
      start({ pads: [padOf(tone, 0), padOf(quiet, 1)] }, EIGHT_LANES, [tone, quiet, a]),
    );
    const { rig, score } = disturbed;
    const edits = [
      () => disturbed.tap('quiet'),
      () => rig.setScore({ ...score, pads: [padOf(quiet, 1), padOf(tone, 5)] }),
      () => rig.setScore(scoreWith([[], [], [clipOf(quiet, { bars: 16 })]], { pads: score.pads })),
    ];
    for (const each of [left, disturbed]) each.tap('tone');
    const heard = join(edits.map((edit) => (edit(), rig.hear(BAR))));
    expect(largestDifference(heard, left.rig.hear(3 * BAR))).toBe(0);
    rig.setScore({ ...score, pads: [padOf(a, 0)] });
    expect(disturbed.levels(1)).toEqual([1000]);
    rig.setScore({ ...score, pads: [padOf(quiet, 1)] });
    expect(disturbed.levels(1)).toEqual([0]);
  });

  it('plays past bar 64 of an empty grid', () => {
    const { rig, tap, levels } = start();
    tap('a');
    expect(levels(66).slice(-4)).toEqual([4000, 1000, 2000, 3000]);
    expect(rig.read('bar')).toBeCloseTo(2.5, 1);
  });

  it('is planned before it is tapped, so a launch never waits', () => {
    const { rig, tap } = start({ bpm: 100 });
    rig.plannerCalls = 0;
    tap('a');
    expect(rig.hear(BAR).at(-1)).toBe(2000);
  });

  it('starts the song again from its last echoes', () => {
    const { rig, tap } = start({}, [[clipOf(b, { bars: 1 })]]);
    rig.setEffects({ delay: {} }).hear(BAR / 2 + BLOCK_FRAMES);
    expect(rig.read('playing')).toBe(0);
    tap('a');
    expect(rig.hear(BEAT / 4).at(-1)).toBeCloseTo(1000, -2);
  });
});

describe.each([70, 180])('at %d BPM, as heard', (bpm) => {
  const loop = stairs('loop', 1000, 4, bpm);
  const beat = beatsToFrames(1, bpm);

  /** What sounds late in the second bar and in the third, after a tap this far from the line between first and second. */
  function tapAt(beats: number, latencyMs: number) {
    const rig = new Rig([loop], scoreWith(EIGHT_LANES, { bpm, pads: [padOf(loop, 0)] })).play();
    const before = rig.hear((4 + beats) * beat + msToFrames(latencyMs));
    rig.send({ type: 'tapPad', loopId: 'loop', latencyMs });
    const heard = join([before, rig.hear(12.1 * beat - before.length)]);
    return {
      levels: [7.5, 11.5].map((at) => heard[Math.round(at * beat)]),
      kept: rig.bars.map(({ lanes }) => lanes[0]?.loopBar),
    };
  }

  it.each(BUFFER_SIZES_MS)(
    'taps from a beat early to half a beat late belong to one bar, with %d ms',
    (latencyMs) => {
      for (const beats of [-1, -0.25, -0.01, 0, 0.25, 0.5])
        expect(tapAt(beats, latencyMs), `${beats}`).toEqual({
          levels: [2000, 3000],
          kept: [undefined, 1, 2],
        });
      expect(tapAt(0.6, latencyMs)).toEqual({ levels: [0, 3000], kept: [undefined, undefined, 2] });
    },
  );

  it.each([
    [-0.5, 4],
    [0.5, 4],
    [0.6, 8],
  ])('a finish %d beats from a line ends the take after %d beats', (beats, keptBeats) => {
    const rig = new Rig([loop], scoreWith([clipOf(loop)], { bpm })).send({ type: 'startTake' });
    rig.hear((4 + beats) * beat + msToFrames(171));
    rig.send({ type: 'finishTake', latencyMs: 171 }).hearUntil('idle');
    const { frames } = rig.events.find(({ type }) => type === 'takeEnded');
    expect(frames / beat).toBeCloseTo(keptBeats, 0);
    expect(rig.bars).toHaveLength(keptBeats / 4);
    if (beats === 0.5) expect(frames).toBe(Math.round(4 * beat));
  });
});

describe('a jump', () => {
  const song = [[clipOf(a, { bars: 4 })]];

  it('waits for the bar line, even the song’s last, and a second ask calls it off', () => {
    const { rig, levels } = start({}, song);
    rig.send({ type: 'jump', bar: 3 });
    expect([readQueuedJump(rig.memory.status), ...levels(1)]).toEqual([3, 4000]);
    rig.send({ type: 'jump', bar: 0 });
    expect([...levels(1), readQueuedJump(rig.memory.status)]).toEqual([1000, null]);
    rig.send({ type: 'jump', bar: 3 }).send({ type: 'jump', bar: 3 });
    expect(levels(1)).toEqual([2000]);
  });

  it('acts at once and in step when it is a little late', () => {
    const { rig } = start({}, song);
    rig.hear(BAR / 2 + BEAT / 4);
    rig.send({ type: 'jump', bar: 3 });
    expect(rig.hear(BEAT).at(-1)).toBe(4000);
    expect(rig.read('bar')).toBeCloseTo(3 + 1.25 / 4, 2);
  });
});

it('reports the effects as a move and a finger make them', () => {
  const sweep = moveOf(0, 1, {
    'lowFilter.cutoffHz': [
      [0, 100],
      [1, 10_000],
    ],
    'delay.wet': [
      [0, 0],
      [1, 0.2],
    ],
    volume: [
      [0, 1],
      [1, 0.5],
    ],
  });
  const { rig } = start({ moves: [sweep] });
  const finger = effectsWith({
    looper: { lengthBeats: 0.25 },
    highFilter: { cutoffHz: 300, resonance: 3 },
    delay: { timeBeats: 0.75, feedback: 0.6, wet: 0.9 },
  });
  rig.send({ type: 'setLiveLayers', layers: { tilt: {}, finger: { ...finger, lowFilter: undefined } } });
  rig.hear(BAR);
  const lastRow = rig.bars[0].effectRows.slice(-CURVE_TARGETS.length);
  expect(Object.fromEntries(CURVE_TARGETS.map((target, index) => [target, lastRow[index]]))).toEqual({
    'looper.enabled': 1,
    'looper.engaged': 1,
    'looper.lengthBeats': 0.25,
    'highFilter.enabled': 1,
    'highFilter.cutoffHz': 300,
    'highFilter.resonance': 3,
    'lowFilter.enabled': 1,
    'lowFilter.cutoffHz': expect.closeTo(10_000, -2),
    'lowFilter.resonance': 0.7,
    'delay.enabled': 1,
    'delay.timeBeats': 0.75,
    'delay.feedback': 0.6,
    'delay.wet': 0.9,
    volume: expect.closeTo(0.5, 2),
  });
});
