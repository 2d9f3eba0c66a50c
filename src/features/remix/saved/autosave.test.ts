import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRemix } from '@/services/remix/schema';
import { setBpm } from '@/services/remix/settingRules';
import { storageOn } from '@/services/storage/Storage';
import { memoryShelf } from '@/services/storage/testing/memoryShelf';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts afresh, with remix "a" open and saved. */
async function launch() {
  vi.resetModules();
  const shelf = memoryShelf();
  const leaving: (() => void)[] = [];
  const { provideServices } = await import('../../runtime/services');
  provideServices({ storage: storageOn(shelf), device: { onLeaving: (listener) => leaving.push(listener) } });
  await (await import('./startSavedRemixes')).startSavedRemixes();
  const app = {
    ...(await import('../openRemix')),
    ...(await import('./autosave')),
    ...(await import('./remixActions')),
  };
  app.openRemix(createRemix({ id: 'a', title: 'A', bpm: 70 }));
  await vi.runAllTimersAsync();
  const tempos = async () => {
    const remixes = (await shelf.entries('remix/')).map(([, text]) => JSON.parse(text));
    return Object.fromEntries(remixes.map(({ title, bpm }) => [title, bpm]));
  };
  return { ...app, shelf, tempos, leave: () => leaving.forEach((listener) => listener()) };
}

test('edits that never pause are each saved within a second, in far fewer writes', async () => {
  const app = await launch();
  const writes = vi.spyOn(app.shelf, 'update');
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
  app.shelf.full = true;
  app.editRemix(setBpm(90));
  app.openRemix(null);
  await app.openSavedRemix('a');
  expect(app.useOpenRemix.getState().remix?.bpm).toBe(90);

  app.shelf.full = false;
  await vi.runAllTimersAsync();
  expect(await app.tempos()).toEqual({ A: 90 });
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
  app.shelf.writeElsewhere('remix/a', { version: 2, title: 'Newer', bpm: 1 });
  app.editRemix(setBpm(90));
  await vi.runAllTimersAsync();
  expect(await app.tempos()).toEqual({ Newer: 1, 'A copy': 90 });
  expect(app.useOpenRemix.getState().remix?.title).toBe('A copy');
});
