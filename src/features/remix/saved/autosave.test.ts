import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRemix } from '@/services/core/remix/schema';
import { setBpm } from '@/services/core/remix/settingRules';
import { storageOn } from '@/services/storage/Storage';
import { memoryStore } from '@/services/storage/testing/memoryStore';
import { beginLaunch, services } from '../../runtime/services';
import * as editing from '../openRemix';
import * as autosave from './autosave';
import * as remixActions from './remixActions';
import { remixOf, savedRemixes } from './savedRemixes';
import { startSavedRemixes } from './startSavedRemixes';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts afresh, with remix "a" open and saved. */
async function launch() {
  const keyValues = memoryStore();
  const leaving: (() => void)[] = [];
  beginLaunch({
    storage: storageOn(keyValues),
    device: {
      onLeaving(listener) {
        leaving.push(listener);
        return () => leaving.splice(leaving.indexOf(listener), 1);
      },
    },
  });
  await startSavedRemixes();
  const app = { ...editing, ...autosave, ...remixActions };
  app.openRemix(createRemix({ id: 'a', title: 'A', bpm: 70 }));
  await vi.runAllTimersAsync();
  const tempos = async () => {
    const remixes = (await keyValues.entries('remix/')).map(([, text]) => JSON.parse(text));
    return Object.fromEntries(remixes.map(({ title, bpm }) => [title, bpm]));
  };
  return { ...app, keyValues, tempos, leaving, leave: () => leaving.forEach((listener) => listener()) };
}

test('edits that never pause are each saved within a second, in far fewer writes', async () => {
  const app = await launch();
  const writes = vi.spyOn(app.keyValues, 'update');
  for (let bpm = 71; bpm <= 170; bpm++) {
    app.editRemix(setBpm(bpm));
    await vi.advanceTimersByTimeAsync(50);
    expect((await app.tempos()).A).toBeGreaterThan(bpm - 20);
  }
  expect(writes.mock.calls.length).toBeLessThan(15);
});

test('leaving the app saves at once, and so does opening another remix', async () => {
  const app = await launch();
  app.editRemix(setBpm(90));
  app.leave();
  await vi.advanceTimersByTimeAsync(0);
  expect(await app.tempos()).toEqual({ A: 90 });

  app.editRemix(setBpm(91));
  app.openRemix(createRemix({ title: 'B' }));
  await vi.advanceTimersByTimeAsync(0);
  expect(await app.tempos()).toEqual({ A: 91, B: 128 });
});

test('edits that wait for space survive closing and reopening their remix', async () => {
  const app = await launch();
  app.keyValues.full = true;
  app.editRemix(setBpm(90));
  app.openRemix(null);
  await app.openSavedRemix('a');
  expect(app.useOpenRemix.getState().remix?.bpm).toBe(90);

  app.keyValues.full = false;
  await vi.runAllTimersAsync();
  expect(await app.tempos()).toEqual({ A: 90 });
});

test('a remix opens as its row has it, unless what is stored has changed since', async () => {
  const app = await launch();
  async function reopen() {
    app.openRemix(null);
    await vi.runAllTimersAsync();
    await app.openSavedRemix('a');
    return app.useOpenRemix.getState().remix;
  }
  expect(await reopen()).toBe(remixOf(savedRemixes.get('a')));

  await app.keyValues.update('remix/a', (text) => JSON.stringify({ ...JSON.parse(text), bpm: 99 }));
  expect(savedRemixes.get('a')).toMatchObject({ bpm: 70 });
  expect(await reopen()).toMatchObject({ bpm: 99 });
});

test('an edit just before a delete does not bring the remix back', async () => {
  const app = await launch();
  app.editRemix(setBpm(90));
  await app.deleteRemix('a');
  await vi.runAllTimersAsync();
  expect(await app.tempos()).toEqual({});
  expect(app.useOpenRemix.getState().remix).toBeNull();
});

test('what a newer version wrote under the open remix stays, and edits go on in a copy', async () => {
  const app = await launch();
  app.keyValues.writeElsewhere('remix/a', { version: 3, title: 'Newer', bpm: 1 });
  app.editRemix(setBpm(90));
  await vi.runAllTimersAsync();
  expect(await app.tempos()).toEqual({ Newer: 1, 'A copy': 90 });
  expect(app.useOpenRemix.getState().remix?.title).toBe('A copy');
});

test('a visited remix can be edited and is never saved, and the own one comes back with its history', async () => {
  const app = await launch();
  app.editRemix(setBpm(90));
  const endVisit = app.visitRemix(createRemix({ title: 'Guest' }));
  app.editRemix(setBpm(150));
  await vi.runAllTimersAsync();
  expect(app.useOpenRemix.getState().remix).toMatchObject({ title: 'Guest', bpm: 150 });
  expect(await app.tempos()).toEqual({ A: 90 });

  endVisit();
  app.undo();
  await vi.runAllTimersAsync();
  expect(await app.tempos()).toEqual({ A: 70 });
});

test('starting again on the same services listens once, and writes an edit once', async () => {
  const app = await launch();
  beginLaunch(services());
  await startSavedRemixes();
  await vi.runAllTimersAsync();
  const writes = vi.spyOn(app.keyValues, 'update');
  app.editRemix(setBpm(90));
  await vi.runAllTimersAsync();
  expect([app.leaving.length, writes.mock.calls.length, await app.tempos()]).toEqual([1, 1, { A: 90 }]);
});
