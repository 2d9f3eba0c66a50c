import { cp, mkdtemp, rm, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_PACK_DIR } from '../../cli/packagePaths';
import { firstDifference, joined, peakOf, startPerformance } from './performance';
import { startPhone } from './rig/startPhone';

test.each(['release', 'development'] as const)(
  'in a %s build, a remix with effect moves reaches the sound card sample for sample',
  async (kind) => {
    const { phone, output, score, send, moveEffects, renderInNode } = await startPerformance(kind);
    send({ type: 'play' });
    const before = await phone.listen(10, { beforePull: moveEffects });
    send({ type: 'setScore', score: { ...score, bpm: 97 } });
    output.setBufferMs(21);
    const after = await phone.listen(10, { beforePull: moveEffects });

    const heard = joined(before, after);
    const expected = await renderInNode(heard.left.length);
    expect(peakOf(heard.left)).toBeGreaterThan(0.3);
    expect(firstDifference(heard.left, expected.left)).toBe(-1);
    expect(firstDifference(heard.right, expected.right)).toBe(-1);
    expect(output.sharesMainThread).toBe(false);
    for (const name of ['remix-pump', 'remix-helper'])
      expect(phone.runtimes.named(name).global.ranBytecode).toBe(true);
  },
);

test('sound goes on unbroken while the main runtime is blocked, and while the helper is', async () => {
  const { phone, send, renderInNode } = await startPerformance();
  send({ type: 'play' });
  const withoutMain = await phone.listen(3, { mainIsBusy: true });
  phone.runtimes.named('remix-helper').starved = true;
  const withoutHelper = await phone.listen(3);

  const { left } = joined(withoutMain, withoutHelper);
  expect(peakOf(withoutHelper.left)).toBeGreaterThan(0.3);
  expect(firstDifference(left, (await renderInNode(left.length)).left)).toBe(-1);
});

test('Stop is heard to its end before the sound card rests, and the next Play starts clean', async () => {
  const { phone, output, send, renderInNode } = await startPerformance();
  send({ type: 'play' });
  const playing = await phone.listen(1);
  send({ type: 'stop' });
  void output.suspend();
  const { left } = joined(playing, await phone.listen(1));
  expect(firstDifference(left, (await renderInNode(left.length)).left)).toBe(-1);
  await phone.listenUntil(() => phone.runningContexts() === 0);

  await output.resume();
  send({ type: 'play' });
  expect(firstDifference((await phone.listen(1)).left, playing.left)).toBe(-1);
});

test.each([
  ['cut short', 20_000],
  ['not FLAC at all', 10],
])('a loop whose file is %s is refused', async (_name, keptBytes) => {
  const packDir = await mkdtemp(join(tmpdir(), 'damaged-pack-'));
  onTestFinished(() => rm(packDir, { recursive: true }));
  await cp(DEMO_PACK_DIR, packDir, { recursive: true });
  const phone = await startPhone(packDir);
  const [loop] = phone.loops;
  await truncate(join(packDir, loop.audioAsset), keptBytes);

  const output = phone.app.createOutput(() => {});
  await expect(output.loadLoop(loop)).rejects.toThrow('damaged');
  expect(output.heldBytes()).toBe(0);
});
