import { deflateRawSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { SAMPLE_RATE } from '@/config/limits';
import { LOOK_AHEAD_FRAMES } from '../dsp/Limiter';
import { renderScore } from '../engine/renderScore';
import type { PartType } from '../pack/format';
import { bareDocument } from '../remix/bareDocument';
import { clipsOf, loopIdsOf, songBars } from '../remix/extent';
import { layoutProblems } from '../remix/layout';
import { presetMove } from '../remix/movePresets';
import { createRemix, type Remix } from '../remix/schema';
import { scoreOf } from '../remix/score';
import { catalogueWith, layoutOf, loopOf as packLoopOf, trackOf } from '../remix/testing/remixes';
import { firstUnequalFrame, handAt, renderRemix, seededTaps, shareOfLikeBeats } from '../testing/jams';
import { peak } from '../testing/measures';
import { join, Rig } from '../testing/rig';
import { drums, loopOf, noise, sine, struck, sum } from '../testing/sounds';
import { barsToFrames, barsToMs } from '../time/musicalTime';
import { momentAt, performanceOf, settingAt } from './performance';
import { decodePerformance, encodePerformance } from './performanceFile';
import { remixFromJam, remixFromPerformance } from './remixFromPerformance';

const SHAPES = [
  ['kit', 'beat', 2, 0, drums(120)],
  ['break', 'beat', 1, 0, drums(120, 5)],
  ['hats', 'beat', 1, 1, struck(noise(5000, 9), 12_000, 900)],
  ['drone', 'bass', 1, 2, sine(41.25, 6000)],
  ['pluck', 'bass', 2, 2, struck(sine(82), 36_000, 9000)],
  ['chord', 'lead', 4, 3, sum(sine(220.25, 4000), sine(277.25, 3000), sine(1320, 1500))],
  ['voice', 'vocal', 2, 4, struck(sine(660, 6000), 64_000, 20_000)],
  ['crash', 'fx', 2, 5, struck(noise(6000, 3), 192_000, 30_000)],
] as const;
const loops = SHAPES.map(([id, part, bars, , sound]) =>
  loopOf(sound, { id, bars, percussive: part === 'beat' }),
);
const packLoops = SHAPES.map(([id, part, bars]) => packLoopOf(id, part as PartType, bars));
const catalogue = catalogueWith(
  trackOf(packLoops.slice(0, 6)),
  trackOf(packLoops.slice(6), { key: 'B minor' }),
);
const loopIds = loops.map(({ id }) => id);
const pads = SHAPES.map(([loopId, , , lane]) => ({ loopId, lane }));

const STEP_FRAMES = 768;

/** Records from Stop, and finishes on the line after `bars`. `each` is called every 16 ms. */
function record(remix: Remix, { bars, taps = [], fromBar = 0, each = (_rig: Rig, _seconds: number) => {} }) {
  const rig = new Rig(loops).send({ type: 'setScore', score: scoreOf(remix, catalogue) }).seek(fromBar);
  rig.send({ type: 'startTake' }).hear(LOOK_AHEAD_FRAMES);
  const barFrames = barsToFrames(1, remix.bpm);
  const waiting = [...taps];
  const heard = [];
  for (let frame = 0; frame < (bars - 0.1) * barFrames; frame += STEP_FRAMES) {
    while (waiting[0]?.bar * barFrames <= frame) rig.send({ type: 'tapPad', loopId: waiting.shift().loopId });
    each(rig, frame / SAMPLE_RATE);
    heard.push(rig.hear(STEP_FRAMES));
  }
  heard.push(rig.send({ type: 'finishTake' }).hearUntil('takeEnded'));
  // By way of its file, as in the app.
  return { sound: join(heard), performance: decodePerformance(encodePerformance(performanceOf(rig.bars)))! };
}

function opened(performance, pack = catalogue, trim?) {
  const { fields, losses } = remixFromPerformance(performance, pack, trim)!;
  const remix = createRemix(fields);
  expect(layoutProblems(remix)).toEqual([]);
  return { remix, losses };
}

const lanesOf = ({ bars }) => bars.map(({ lanes }) => lanes);

function performanceOfRemix(remix: Remix) {
  const bars = [];
  Array.from(renderScore(scoreOf(remix, catalogue), loops, (bar) => bars.push(bar)));
  return performanceOf(bars);
}

const moveHand = (rig: Rig, seconds: number) =>
  void rig.send({ type: 'setLiveLayers', layers: handAt(seconds) });

describe('a jam opened as a remix', () => {
  it.each([
    [120, {}],
    [
      173,
      { lanes: [{ volume: 0.37 }, {}, { dry: true }], effects: { delay: { enabled: true, wet: 0.123456 } } },
    ],
  ])('equals its recording sample for sample, after 200 early taps at %d BPM', (bpm, mix) => {
    const taps = seededTaps(loopIds, 200, 39, [0.2, 0.98]);
    const { sound, performance } = record(createRemix({ bpm, pads, ...mix }), { bars: 40, taps });
    const { remix, losses } = opened(performance);
    expect([losses, remix.moves, peak(sound) > 10_000, clipsOf(remix).length > 50]).toEqual([
      [],
      [],
      true,
      true,
    ]);
    expect(firstUnequalFrame(sound, renderRemix(remix, catalogue, loops))).toBe(-1);
  });

  it('has the same loops and offsets in every bar, after late taps from the middle of a song', () => {
    const clips = [{ loopId: 'chord', startBar: 2, bars: 20, offsetBars: 1, loopBars: 4 }];
    const song = createRemix({
      bpm: 180,
      pads,
      lanes: [{}, {}, {}, {}, {}, {}, { clips }],
      region: { startBar: 3, endBar: 14 },
    });
    const taps = seededTaps(
      loopIds.filter((id) => id !== 'chord'),
      60,
      16,
      [0, 0.11],
    );
    const { performance } = record(song, { bars: 16, taps, fromBar: 5 });
    expect(performance.bars[0].lanes[6]).toMatchObject({ loopId: 'chord', loopBar: 0 });
    expect(lanesOf(performanceOfRemix(opened(performance).remix))).toEqual(lanesOf(performance));
  });

  it('is within 2 dB in nine beats of ten after 64 bars of tilt and thumb, and is small enough for a link', () => {
    const taps = [{ bar: 0, loopId: 'kit' }, { bar: 0, loopId: 'chord' }, ...seededTaps(loopIds, 200, 63)];
    const { sound, performance } = record(createRemix({ bpm: 100, pads }), {
      bars: 64,
      taps,
      each: moveHand,
    });
    const { remix, losses } = opened(performance);
    const share = shareOfLikeBeats(sound, renderRemix(remix, catalogue, loops), barsToFrames(0.25, 100));
    const link = deflateRawSync(JSON.stringify(bareDocument(remix))).toString('base64url');
    expect(losses).toEqual([]);
    expect(share).toBeGreaterThanOrEqual(0.9);
    expect(link.length).toBeLessThan(7500);
  });

  it('keeps a song’s own moves', () => {
    const moves = [
      presetMove('Sweep up', 0, 2),
      presetMove('Stutter', 2),
      presetMove('Echo out', 3),
      presetMove('Fade out', 6, 2),
    ];
    const clips = [{ loopId: 'kit', startBar: 0, bars: 8, loopBars: 2 }];
    const song = createRemix({ bpm: 131, lanes: [{ clips }], moves });
    const performance = performanceOfRemix(song);
    const [sound, again] = [song, opened(performance).remix].map((remix) =>
      renderRemix(remix, catalogue, loops),
    );
    expect(shareOfLikeBeats(sound, again, barsToFrames(0.25, 131))).toBe(1);
    const moment = momentAt(performance, barsToMs(1.5, 131))!;
    expect(settingAt(moment, 'highFilter.cutoffHz')! / (20 * 300 ** 0.75)).toBeCloseTo(1, 1);
    expect([settingAt(moment, 'delay.wet'), settingAt(moment, 'volume')]).toEqual([null, 1]);
  });

  it('rounds a mute to bars, and keeps the tempo and key that lasted longest, and says so', () => {
    const jam = createRemix({ pads, bpm: 120 });
    const edits = [
      [2.4, { lanes: [{ muted: true }] }],
      [5.4, {}],
      [9, { bpm: 180, key: 'C minor', lanes: [{ volume: 0.5 }] }],
    ] as const;
    const waiting = [...edits];
    function each(rig: Rig, seconds: number): void {
      if (seconds >= waiting[0]?.[0])
        rig.send({
          type: 'setScore',
          score: scoreOf(createRemix({ ...jam, lanes: [], ...waiting.shift()![1] }), catalogue),
        });
    }
    const taps = ['kit', 'voice'].map((loopId) => ({ bar: 0, loopId }));
    const { remix, losses } = opened(record(jam, { bars: 6, taps, each }).performance);
    expect(layoutOf(remix)).toEqual(['0: kit 0-1', '0: kit 3-7', '4: voice 0-7']);
    expect([remix.bpm, remix.key, remix.lanes[0].volume]).toEqual([120, 'A minor', 1]);
    expect(losses).toEqual([
      expect.stringContaining('120 BPM'),
      expect.stringContaining('A minor'),
      expect.stringContaining('Mixer'),
    ]);
  });
});

describe('at the edges', () => {
  /** A bar of two seconds for each loop id, with null for silence. */
  const played = (ids: (string | null)[]) => ({
    bars: ids.map((loopId, bar) => ({
      ...{ startMs: 2000 * bar, durationMs: 2000, bpm: 120, curves: {} },
      lanes: Array.from({ length: 8 }, (_, lane) =>
        loopId && lane === 0
          ? { loopId, loopBars: 2, loopBar: bar % 2, semitones: 0, gain: 1, dry: false }
          : null,
      ),
    })),
  });
  const long = played([null, ...Array(70).fill('kit'), ...Array(9).fill('pluck'), null]);

  it('takes 64 bars from the trim’s start, and says that more were played', () => {
    expect(opened(long).losses).toEqual([expect.stringMatching(/first 64 of 80 bars/)]);
    const { remix, losses } = opened(long, catalogue, { startMs: 2000 * 60.6, endMs: 2000 * 75.4 });
    expect([layoutOf(remix), clipsOf(remix)[0].offsetBars, losses]).toEqual([
      ['0: kit 0-10', '0: pluck 10-14'],
      1,
      [],
    ]);
  });

  it('gives a second across a bar line the bar that it holds most of, and echoes none', () => {
    const two = played(['kit', 'pluck']);
    expect(layoutOf(opened(two, catalogue, { startMs: 1600, endMs: 2600 }).remix)).toEqual(['0: pluck 0-1']);
    expect(remixFromPerformance(two, catalogue, { startMs: 4000, endMs: 5000 })).toBeNull();
  });

  it('keeps the last 64 bars of a jam, without its silence', () => {
    const { fields, losses } = remixFromJam(long, catalogue)!;
    expect([layoutOf(createRemix(fields)), losses]).toEqual([
      ['0: kit 0-55', '0: pluck 55-64'],
      [expect.stringMatching(/last 64/)],
    ]);
    expect(songBars(createRemix(remixFromJam(played([null, 'kit', null]), catalogue)!.fields))).toBe(1);
  });

  it('keeps the 16 loops that played most', () => {
    const many = Array.from({ length: 19 }, (_, index) => packLoopOf(`loop${index}`, 'beat', 2));
    const ids = [...many, ...many.slice(3)].map(({ id }) => id);
    const { remix, losses } = opened(played(ids), catalogueWith(trackOf(many)));
    expect([...loopIdsOf(remix)]).toEqual(ids.slice(19).map((_, index) => `loop${index + 3}`));
    expect(losses).toEqual([expect.stringContaining('3 loops')]);
  });

  it('keeps the clips of a loop that the pack has lost, and says so', () => {
    const { remix, losses } = opened(played(['kit', 'gone']));
    expect([layoutOf(remix), losses]).toEqual([
      ['0: kit 0-1', '0: gone 1-2'],
      [expect.stringContaining('lacks 1')],
    ]);
  });

  it('makes nothing of silence', () => {
    expect([remixFromPerformance(played([null]), catalogue), remixFromJam(played([]), catalogue)]).toEqual([
      null,
      null,
    ]);
  });

  it('reads every whole bar of a file that was cut anywhere, and nothing of a later version', () => {
    const performance = played(['kit', 'kit', 'pluck']);
    const text = encodePerformance(performance);
    for (let length = 0; length <= text.length; length++) {
      const wholeBars = text.slice(0, length + 1).split('\n').length - (length === text.length ? 1 : 2);
      expect(decodePerformance(text.slice(0, length))?.bars ?? []).toEqual(
        performance.bars.slice(0, Math.max(0, wholeBars)),
      );
    }
    expect(decodePerformance(text.replace('"version":1', '"version":2'))).toBeNull();
  });
});
