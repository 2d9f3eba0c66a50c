import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { renderScore } from '@/services/core/engine/renderScore';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import { DEMO_PACK_DIR } from '../../cli/packagePaths';
import { readLoop } from '../../packs/readPack';
import { phoneWithSong } from './performance';
import { effectsAt } from './song';

const TAKE = 'takes/made.flac';

async function phoneThatRenders(kind?: 'release' | 'development') {
  const { phone, loops, score: plain } = await phoneWithSong(kind);
  const score = { ...plain, effects: effectsAt(0.3) };
  const session = phone.app.createAudioSession(phone.app.createOutput);
  session.setScore(score, loops);
  await phone.listenUntil(() => session.state.loadedLoops === loops.length);
  const render = (onProgress: (progress) => void, signal = new AbortController().signal) =>
    session.render({ score, loops, fileUri: TAKE, signal, onProgress });
  return { phone, session, score, loops, render };
}

test.each(['release', 'development'] as const)(
  'in a %s build the helper renders what Node does, though the engine’s loops are freed meanwhile',
  async (kind) => {
    const { phone, session, score, loops, render } = await phoneThatRenders(kind);
    const bars: unknown[] = [];
    await render((progress) => {
      bars.push(...progress.bars);
      session.freeMemory();
    });
    await phone.app.createTakeFiles().seal(TAKE, { artist: '', line: '' });
    const sides = await decodeFlac(await readFile(join(phone.disk.documents, TAKE)));

    const audio = await Promise.all(loops.map((loop) => readLoop(DEMO_PACK_DIR, loop)));
    const expected = Array.from(renderScore(score, audio), (block) => [...block]).flat();
    expect(sides[0]).toHaveLength(expected.length / 2);
    expect(expected.findIndex((sample, at) => sample !== sides[at % 2][at >> 1])).toBe(-1);
    expect(bars).toHaveLength(8);
    expect(phone.runningContexts()).toBe(0);
  },
);

test('Cancel is obeyed after one piece', async () => {
  const { render } = await phoneThatRenders();
  const job = new AbortController();
  let pieces = 0;
  await render(() => job.abort(pieces++), job.signal);
  expect(pieces).toBe(1);
});

test('a full disk fails it', async () => {
  const { phone, render } = await phoneThatRenders();
  phone.disk.freeBytes = 300_000;
  await expect(render(() => {})).rejects.toThrow('could not be written');
});
