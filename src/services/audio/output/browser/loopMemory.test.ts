import { expect, it } from 'vitest';
import { createLoopMemory } from './loopMemory';

it('never lets two loops overlap, and does not grow however many come and go', () => {
  const memory = createLoopMemory();
  const slabs = new Set();
  const held = [];
  let seed = 1;
  const random = (below) => (seed = (seed * 48_271) % 2_147_483_647) % below;

  for (let mark = 1; mark <= 1000; mark++) {
    if (held.length === 32) {
      const [{ channel, mark: itsMark }] = held.splice(random(32), 1);
      expect([channel[0], channel.at(-1)]).toEqual([itsMark, itsMark]);
      memory.release(channel);
    }
    const channel = memory.allocate(60_000 + random(1_250_000)).fill(mark);
    held.push({ channel, mark });
    slabs.add(channel.buffer);
  }
  // The largest remix there can be at 70 BPM would fill five.
  expect(slabs.size).toBeLessThanOrEqual(5);
});
