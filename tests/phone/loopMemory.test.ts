// Alone in its file, and so in its process, which it weighs as the system does. It forces no collection.
import { expect, test } from 'vitest';
import { phoneWithSong } from './performance';

test('a loop is held once for three runtimes, and is freed though nothing collects', async () => {
  const { phone } = await phoneWithSong();
  const output = phone.app.createOutput(() => {});
  const loops = phone.loops.toSorted((a, b) => b.frames - a.frames).slice(0, 16);
  const sizeBytes = loops.reduce((sum, loop) => sum + loop.frames * 4, 0);
  await output.loadLoop(loops[0]);
  output.unloadLoop(loops[0].id);
  await phone.listen(0.1);
  const emptyBytes = phone.residentBytes();
  const copiesHeld = () => (phone.residentBytes() - emptyBytes) / sizeBytes;

  for (let round = 0; round < 3; round++) {
    for (const loop of loops) await output.loadLoop(loop);
    expect(output.heldBytes()).toBeCloseTo(sizeBytes, -2);
    expect(copiesHeld()).toBeLessThan(1.25);

    for (const loop of loops) output.unloadLoop(loop.id);
    await phone.listen(0.1);
    expect(output.heldBytes()).toBe(0);
    expect(copiesHeld()).toBeLessThan(1 / 4);
  }
});
