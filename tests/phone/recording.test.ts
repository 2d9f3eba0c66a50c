import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { LOOK_AHEAD_FRAMES } from '@/services/core/dsp/Limiter';
import { Status } from '@/services/core/engine/protocol';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import { framesToMs, msToFrames } from '@/services/core/time/musicalTime';
import { firstDifference, joined, peakOf, phoneWithSong, startPerformance } from './performance';
import { PULL_FRAMES, type Phone } from './rig/startPhone';

const TAKE = 'takes/take.flac';
const CREDIT = { artist: 'Artist', line: 'Credit' };

async function readTake(phone: Phone): Promise<Float32Array[]> {
  const channels = await decodeFlac(await readFile(join(phone.disk.documents, TAKE)));
  return channels.map((samples) => Float32Array.from(samples, (sample) => sample / 32768));
}

async function recordFiveSeconds() {
  const { phone, output, send, moveEffects } = await startPerformance();
  await output.openTake(TAKE);
  // The output trails the take by the limiter's look-ahead.
  const startFrame = output.status[Status.frame] + LOOK_AHEAD_FRAMES;
  send({ type: 'startTake' });
  const performed = await phone.listen(5, { beforePull: moveEffects });
  send({ type: 'stop' });
  const heard = joined(performed, await phone.listen(0.5));
  await output.closeTake(output.status[Status.takeFrames]);
  const durationMs = await phone.app.createTakeFiles().seal(TAKE, CREDIT);
  return { phone, heard, startFrame, stopFrame: performed.left.length, durationMs };
}

test('a take holds exactly what was heard, and fades out at Stop', async () => {
  const { phone, heard, startFrame, stopFrame, durationMs } = await recordFiveSeconds();
  const [left, right] = await readTake(phone);

  expect(durationMs / 1000).toBeCloseTo(5, 1);
  expect(peakOf(left)).toBeGreaterThan(0.3);
  expect(firstDifference(left.subarray(0, stopFrame), heard.left.subarray(startFrame))).toBe(-1);
  expect(firstDifference(right.subarray(0, stopFrame), heard.right.subarray(startFrame))).toBe(-1);
  expect(left.at(-1)).toBe(0);
});

test('the player streams a take from any place, forwards and back, and tells its end', async () => {
  const { phone } = await recordFiveSeconds();
  const [take] = await readTake(phone);
  const player = phone.app.createPlayer();
  const ends: string[] = [];

  /** The library decodes on a thread of its own, which must be given real time. */
  async function nextPull(): Promise<Float32Array> {
    await setTimeout(framesToMs(PULL_FRAMES));
    return (await phone.listen(framesToMs(PULL_FRAMES - 1) / 1000)).left;
  }

  for (const fromMs of [3000, 1000, 4500]) {
    player.stop();
    while (peakOf(await nextPull()) > 0);
    player.play(TAKE, fromMs, (end) => ends.push(end));
    let first: Float32Array;
    do first = await nextPull();
    while (peakOf(first) === 0);

    const sound = first.subarray(first.findIndex((sample) => sample !== 0)).subarray(0, 64);
    const foundAt = take.findIndex((_, frame) => sound.every((sample, at) => sample === take[frame + at]));
    expect(foundAt).toBe(msToFrames(fromMs));
    expect(player.positionMs - fromMs).toBeLessThan(50);
  }

  while (ends.length === 0) await nextPull();
  expect(ends).toEqual(['finished']);
});

test('a take that is damaged or gone fails to play, and the app lives', async () => {
  const { phone } = await phoneWithSong();
  await writeFile(join(phone.disk.documents, 'damaged.flac'), 'fLaC and no more');
  const player = phone.app.createPlayer();

  for (const fileUri of ['damaged.flac', 'gone.flac'])
    expect(await new Promise((resolve) => player.play(fileUri, 0, resolve))).toBe('failed');
});

test('a full disk ends the writing with a report, and what was written is a whole take', async () => {
  const { phone, output, events, send } = await startPerformance();
  phone.disk.freeBytes = 300_000;
  await output.openTake(TAKE);
  send({ type: 'startTake' });
  await phone.listen(5);

  expect(events.filter(({ type }) => type === 'takeFailed')).toHaveLength(1);
  await expect(output.closeTake(output.status[Status.takeFrames])).rejects.toThrow();
  phone.disk.freeBytes = 1e9;
  const durationMs = await phone.app.createTakeFiles().seal(TAKE, CREDIT);
  expect(durationMs).toBeGreaterThan(1000);
  expect(framesToMs((await readTake(phone))[0].length)).toBe(durationMs);
});
