import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { dismissNotice, useNotice } from '@/components/notices';
import { storageOn } from '@/services/storage/Storage';
import { memoryStore } from '@/services/storage/testing/memoryStore';
import { SAVE_FAILED_MESSAGE } from './pendingWrites';
import { createRecordStore } from './recordStore';
import { beginLaunch } from './services';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function loaded() {
  const keyValues = memoryStore({
    'pair/a': '{"version":1,"x":0,"y":0}',
    'pair/b': '{"version":1,"x":0,"y":0}',
  });
  beginLaunch({ storage: storageOn(keyValues) });
  const pairs = createRecordStore({
    name: 'pair',
    noun: 'pair',
    schema: z.object({ x: z.int(), y: z.int() }),
  });
  await pairs.load();
  return { keyValues, pairs };
}

const said = () => useNotice.getState().notice?.message;

test('failed writes are shown again and again, hold up no other record, and land in order', async () => {
  const { keyValues, pairs } = await loaded();
  keyValues.full = true;
  const written = Promise.all([pairs.change('a', { x: 1 }), pairs.change('a', { x: 2 })]);
  await pairs.remove('b');
  expect(keyValues.texts.has('pair/b')).toBe(false);
  expect(pairs.get('a')).toEqual({ x: 2, y: 0 });
  expect(said()).toBe(SAVE_FAILED_MESSAGE);
  dismissNotice();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(said()).toBe(SAVE_FAILED_MESSAGE);

  keyValues.full = false;
  await vi.runAllTimersAsync();
  await written;
  expect(keyValues.texts.get('pair/a')).toBe('{"version":1,"x":2,"y":0}');
  expect(said()).toBe('Everything is saved again.');
});

test('news from another tab does not undo a change that is still waiting', async () => {
  const { keyValues, pairs } = await loaded();
  keyValues.full = true;
  void pairs.change('a', { x: 1 });
  keyValues.writeElsewhere('pair/a', { version: 1, x: 0, y: 7 });
  await vi.advanceTimersByTimeAsync(100);
  expect(pairs.get('a')?.x).toBe(1);

  keyValues.full = false;
  await vi.runAllTimersAsync();
  expect(pairs.get('a')).toEqual({ x: 1, y: 7 });
});
