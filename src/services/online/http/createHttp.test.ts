import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { Stalled } from '../failures';
import { createHttp } from './createHttp';
import type { Outgoing, Reply } from './messages';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** An upload whose line the test works by hand. */
async function beginUpload() {
  let line: Outgoing & { answer(reply: Reply): void };
  const http = createHttp(
    { size: async () => 1, body: async () => new Blob(['x']) },
    (request) =>
      new Promise((answer, reject) => {
        line = { ...request, answer };
        request.signal.addEventListener('abort', reject);
      }),
  );
  const outcome = http(
    { name: 'the service', url: 'http://127.0.0.1' },
    { path: '/', take: { fileUri: 'take' }, reply: z.string() },
  ).catch((failure) => failure);
  await vi.advanceTimersByTimeAsync(0);
  return { line: line!, outcome };
}

test.for([0, 3])('gives up 30 s after the last of %i signs of progress, and no sooner', async (signs) => {
  const { line, outcome } = await beginUpload();
  for (let sign = 1; sign <= signs; sign++) {
    vi.advanceTimersByTime(10_000);
    line.onSent(sign / 10);
  }
  vi.advanceTimersByTime(29_999);
  expect(line.signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(await outcome).toBeInstanceOf(Stalled);
});

test('never cuts a slow upload that keeps moving, and leaves no timer behind', async () => {
  const { line, outcome } = await beginUpload();
  for (let percent = 1; percent <= 100; percent++) {
    vi.advanceTimersByTime(29_999);
    line.onSent(percent / 100);
  }
  line.answer({ status: 200, headers: {}, text: '"sent"' });
  expect(await outcome).toBe('sent');
  line.onSent(1);
  expect(vi.getTimerCount()).toBe(0);
});
