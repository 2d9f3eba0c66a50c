// Alone in its file, and so in its process: the rig weighs the whole process, another test's garbage included.
import { expect, test } from 'vitest';
import { phoneWithSong } from './performance';

test('a loop is held once for three runtimes, and freed with the sound card at rest', async () => {
  const { phone } = await phoneWithSong();
  const output = phone.app.createOutput(() => {});
  const loops = phone.loops.slice(0, 16);
  const sizeBytes = loops.reduce((sum, loop) => sum + loop.sizeBytes, 0);
  const emptyBytes = await phone.heldBytes();
  const copiesHeld = async () => ((await phone.heldBytes()) - emptyBytes) / sizeBytes;

  for (const loop of loops) await output.loadLoop(loop);
  expect(output.heldBytes()).toBeCloseTo(sizeBytes, -2);
  await expect.poll(copiesHeld).toBeCloseTo(1, 0);

  for (const loop of loops) output.unloadLoop(loop.id);
  expect(output.heldBytes()).toBe(0);
  await expect.poll(copiesHeld).toBeLessThan(1 / 4);
});
