import { expect, onTestFinished, test, vi } from 'vitest';
import { MEMORY_POLL_MS, pollMemory } from './pollMemory';

test('warns once each time that the app outgrows its share, however long it stays there', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const readings = [100, null, 310, 400, 290, 310, 200, 500];
  const warnedAt: number[] = [];
  let polls = 0;
  const readMemory = async () => {
    const usedBytes = readings[polls++];
    return usedBytes === null ? null : { usedBytes, totalBytes: 1000 };
  };

  pollMemory(readMemory, () => warnedAt.push(polls - 1));
  await vi.advanceTimersByTimeAsync(readings.length * MEMORY_POLL_MS);

  expect(warnedAt).toEqual([2, 7]);
});
