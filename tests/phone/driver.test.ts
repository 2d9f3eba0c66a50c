// The library's real Android driver, on a stream that behaves as Oboe's does.
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Status } from '@/services/core/engine/protocol';
import { DEMO_PACK_DIR } from '../../cli/packagePaths';
import { firstDifference, peakOf, phoneWithSong, startPerformance } from './performance';
import type { Phone } from './rig/startPhone';

const fromFirstSound = (sound: Float32Array) => sound.subarray(sound.findIndex((sample) => sample !== 0));

async function hearsSound(phone: Phone): Promise<void> {
  await expect.poll(async () => peakOf((await phone.listen(0.2)).left)).toBeGreaterThan(0.01);
}

async function phoneWithSession() {
  const { phone, loops, score } = await phoneWithSong();
  const session = phone.app.createAudioSession(phone.app.createOutput);
  const problems: string[] = [];
  session.on('problem', (problem) => problems.push(problem));
  session.setScore(score, loops);
  async function stop(): Promise<void> {
    session.stop();
    await phone.listenUntil(() => phone.runningContexts() === 0);
  }
  return { phone, session, problems, stop };
}

test('20 of 20 Plays sound on streams that take 20 to 100 ms to start, and none is changed under its thread', async () => {
  const { phone, session, problems, stop } = await phoneWithSession();
  session.setBufferMs(21);
  for (let play = 0; play < 20; play++) {
    phone.setDevice({ startMs: 20 + (80 * play) / 19 });
    await session.play();
    expect(problems).toEqual([]);
    await hearsSound(phone);
    // Every other Play is the first of a new sound card.
    await (play % 2 ? stop() : phone.leaveApp());
  }
  expect(phone.unguardedCallbacks()).toBe(0);
});

test.each([{ opens: false }, { starts: false }])(
  'a stream with %j is reported, and the next Play sounds',
  async (refusal) => {
    const { phone, session, problems } = await phoneWithSession();
    phone.setDevice(refusal);
    await session.play();
    expect(problems).toEqual([expect.stringContaining('would not play sound')]);
    expect(session.state.transport).toBe('stopped');

    phone.setDevice();
    await session.play();
    await hearsSound(phone);
  },
);

test('the output may change at rest and in mid-song', async () => {
  const { phone, session, problems, stop } = await phoneWithSession();
  phone.setDevice({ startMs: 80 });
  await session.play();
  await hearsSound(phone);
  phone.changeOutput();
  await hearsSound(phone);
  await stop();
  phone.changeOutput();
  await session.play();
  await hearsSound(phone);
  expect(problems).toEqual([]);
  expect(phone.unguardedCallbacks()).toBe(0);
});

test.each([
  [128, 1024],
  [896, 1280],
  [1152, 1536],
])(
  'with the shortest buffer, bursts of %i frames are met unbroken from a queue of %i',
  async (burstFrames, depth) => {
    const { phone, output, send, renderInNode } = await startPerformance();
    phone.setDevice({ startMs: 60, burstFrames });
    output.setBufferMs(21);
    send({ type: 'play' });
    const heard = fromFirstSound((await phone.listen(3)).left);
    const expected = fromFirstSound((await renderInNode(output.status[Status.frame])).left);

    expect(peakOf(heard)).toBeGreaterThan(0.3);
    expect(firstDifference(heard, expected)).toBe(-1);
    expect(output.latencyMs * 48).toBeCloseTo(depth);
  },
);

test('the player sounds on a slow stream, and after a refusal, an interruption and a lost output', async () => {
  const { phone, loops } = await phoneWithSong();
  await cp(join(DEMO_PACK_DIR, loops[0].audioAsset), join(phone.disk.documents, 'take.flac'));
  const player = phone.app.createPlayer();
  const play = () => new Promise((resolve) => player.play('take.flac', 0, resolve));
  async function playsUntil(happen: () => unknown) {
    phone.setDevice({ startMs: 80, burstFrames: 1152 });
    const ends: unknown[] = [];
    void play().then((end) => ends.push(end));
    await hearsSound(phone);
    await happen();
    await phone.listenUntil(() => phone.runningContexts() === 0);
    return ends;
  }

  phone.setDevice({ opens: false });
  expect(await play()).toBe('failed');
  expect(await playsUntil(phone.leaveApp)).toEqual(['interrupted']);
  await playsUntil(player.stop);
  phone.changeOutput();
  const ends = await playsUntil(() => {
    phone.setDevice({ opens: false });
    phone.changeOutput();
  });
  await phone.listenUntil(() => ends.length > 0);
  expect(ends).toEqual(['interrupted']);
  await playsUntil(player.stop);
  expect(phone.unguardedCallbacks()).toBe(0);
});
