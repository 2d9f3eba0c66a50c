import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { BUFFER_SIZES_MS, SAMPLE_RATE } from '@/config/limits';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import { catalogueOf } from '@/services/core/pack/catalogue';
import { performanceOf } from '@/services/core/performance/performance';
import { remixFromPerformance } from '@/services/core/performance/remixFromPerformance';
import { jamOf } from '@/services/core/remix/jam';
import { createRemix } from '@/services/core/remix/schema';
import { scoreOf } from '@/services/core/remix/score';
import {
  firstUnequalFrame,
  handAt,
  renderRemix,
  seededTaps,
  shareOfLikeBeats,
} from '@/services/core/testing/jams';
import { barsToFrames } from '@/services/core/time/musicalTime';
import { DEMO_PACK_DIR } from '../../cli/packagePaths';
import { readLoop } from '../../packs/readPack';
import { startPhone } from './rig/startPhone';

const TAKE = 'takes/jam.flac';

/** Records a jam on the demo's first track. Its bars are counted by what has come out of the speaker. */
async function startJam(bpm: number, bufferMs = 85) {
  const phone = await startPhone(DEMO_PACK_DIR);
  onTestFinished(phone.switchOff);
  const catalogue = catalogueOf(phone.pack);
  const [track] = phone.pack.tracks;
  const session = phone.app.createAudioSession(phone.app.createOutput);
  const { fields, firstLoopIds } = jamOf(track);
  session.setBufferMs(bufferMs);
  session.setScore(scoreOf(createRemix({ ...fields, bpm }), catalogue), track.loops);
  const bars = [];
  let ended = false;
  void session.record(TAKE, (bar) => bars.push(bar)).then(() => (ended = true));
  session.tapPad(firstLoopIds[0]);

  let heardFrames = 0;
  while (heardFrames === 0) {
    const { left } = await phone.listen(0.005);
    const first = left.findIndex((sample) => sample !== 0);
    if (first >= 0) heardFrames = left.length - first;
  }
  async function listenTo(bar: number, options = {}): Promise<void> {
    const frames = barsToFrames(bar, bpm) - heardFrames;
    if (frames > 0) heardFrames += (await phone.listen(frames / SAMPLE_RATE, options)).left.length;
  }

  async function finishAt(bar: number) {
    await listenTo(bar);
    session.finishTake();
    await phone.listenUntil(() => ended);
    const [take] = await decodeFlac(await readFile(join(phone.disk.documents, TAKE)));
    const remix = createRemix(remixFromPerformance(performanceOf(bars), catalogue)!.fields);
    const loops = await Promise.all(track.loops.map((loop) => readLoop(DEMO_PACK_DIR, loop)));
    return { take, bars, render: () => renderRemix(remix, catalogue, loops) };
  }
  return { session, listenTo, finishAt, loopIds: track.loops.map(({ id }) => id) };
}

test('200 early taps, with the screen stuck over each bar line, open as a remix that equals the recording', async () => {
  const { session, listenTo, finishAt, loopIds } = await startJam(140);
  const taps = seededTaps(loopIds, 200, 12);
  for (let bar = 0; bar < 12; bar++) {
    for (const tap of taps.filter((each) => Math.floor(each.bar) === bar)) {
      await listenTo(tap.bar);
      session.tapPad(tap.loopId);
    }
    await listenTo(bar + 1.3, { mainIsBusy: true });
  }
  const { take, bars, render } = await finishAt(12.5);
  expect([
    bars.length,
    new Set(bars.flatMap(({ lanes }) => lanes.flatMap((played) => played?.loopId ?? []))).size,
  ]).toEqual([13, 12]);
  expect(firstUnequalFrame(take, render())).toBe(-1);
});

test('tilt and thumb come back within 2 dB in nine beats of ten', async () => {
  const { session, listenTo, finishAt, loopIds } = await startJam(124);
  for (const loopId of [loopIds[3], loopIds[5]]) session.tapPad(loopId);
  for (let bar = 0; bar < 7.5; bar += 0.01) {
    await listenTo(bar);
    session.setLiveLayers(handAt(2 * bar));
  }
  const { take, render } = await finishAt(7.5);
  expect(shareOfLikeBeats(take, render(), barsToFrames(0.25, 124))).toBeGreaterThanOrEqual(0.9);
});

test.each([70, 180].flatMap((bpm) => BUFFER_SIZES_MS.map((bufferMs) => [bpm, bufferMs])))(
  'at %d BPM with %d ms, presses from a beat early to half a beat late belong to one bar line',
  async (bpm, bufferMs) => {
    const { session, listenTo, finishAt, loopIds } = await startJam(bpm, bufferMs);
    for (const [index, beats] of [
      [1, -1],
      [2, -0.05],
      [3, 0.49],
      [5, 0.65],
    ]) {
      await listenTo(1 + beats / 4);
      session.tapPad(loopIds[index]);
    }
    const { take, bars } = await finishAt(2 + 0.49 / 4);
    const played = bars.map(({ lanes }) => lanes.flatMap((each) => each?.loopId ?? []).sort());
    expect(played).toEqual([loopIds.slice(0, 1), loopIds.slice(0, 4).sort()]);
    expect([take.length, take.at(-1)]).toEqual([Math.round(barsToFrames(2, bpm)), 0]);
  },
);
