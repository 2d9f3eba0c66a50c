import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { dismissNotice, useNotice } from '@/components/notices';
import { storageOn } from '@/services/storage/Storage';
import { memoryShelf } from '@/services/storage/testing/memoryShelf';
import { keptRecords } from './keptRecords';
import { SAVE_FAILED_MESSAGE } from './pendingWrites';
import { provideServices } from './services';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function loaded() {
  const shelf = memoryShelf({ 'pair/a': '{"version":1,"x":0,"y":0}', 'pair/b': '{"version":1,"x":0,"y":0}' });
  provideServices({ storage: storageOn(shelf) });
  const pairs = keptRecords({ name: 'pair', noun: 'pair', schema: z.object({ x: z.int(), y: z.int() }) });
  await pairs.load();
  return { shelf, pairs };
}

const said = () => useNotice.getState().notice?.message;

test('failed writes are shown again and again, hold up no other record, and land in order', async () => {
  const { shelf, pairs } = await loaded();
  shelf.full = true;
  const written = Promise.all([pairs.change('a', { x: 1 }), pairs.change('a', { x: 2 })]);
  await pairs.remove('b');
  expect(shelf.texts.has('pair/b')).toBe(false);
  expect(pairs.get('a')).toEqual({ x: 2, y: 0 });
  expect(said()).toBe(SAVE_FAILED_MESSAGE);
  dismissNotice();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(said()).toBe(SAVE_FAILED_MESSAGE);

  shelf.full = false;
  await vi.runAllTimersAsync();
  await written;
  expect(shelf.texts.get('pair/a')).toBe('{"version":1,"x":2,"y":0}');
  expect(said()).toBe('Everything is saved again.');
});

test('news from another tab does not undo a change that is still waiting', async () => {
  const { shelf, pairs } = await loaded();
  shelf.full = true;
  void pairs.change('a', { x: 1 });
  shelf.writeElsewhere('pair/a', { version: 1, x: 0, y: 7 });
  await vi.advanceTimersByTimeAsync(100);
  expect(pairs.get('a')?.x).toBe(1);

  shelf.full = false;
  await vi.runAllTimersAsync();
  expect(pairs.get('a')).toEqual({ x: 1, y: 7 });
});
