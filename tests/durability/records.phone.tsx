import { setTimeout as pause } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import { decodePerformance } from '@/services/core/performance/performanceFile';
import { setBpm } from '@/services/core/remix/settingRules';
import { killApp, launchApp } from '../jest/launchApp';
import { phone } from '../jest/phone';
import { findButton, findText, press, until } from '../jest/steps';
import { FLAWED_RECORDS, flawedData } from './support/flawedData';
import { seedPhone, storedOfKind } from './support/phoneStore';
import { randomEdits } from './support/randomEdits';
import { releases } from './support/releases';
import { lastOpen, remixOfTone, together } from './support/samples';

const editor = () => jest.requireActual('@/features/remix/openRemix');
const openRemix = () => editor().useOpenRemix.getState().remix;

async function launchWithTune(): Promise<void> {
  seedPhone(together(remixOfTone('Tune', 'noon/chords'), lastOpen('Tune')));
  await launchApp();
}

async function leaveAndRelaunch(): Promise<void> {
  phone.setAppState('background');
  await pause(0);
  await launchApp();
}

test.each(releases)('everything that release $name stored opens', async ({ stored }) => {
  seedPhone(stored);
  await launchApp();
  await until(() => screen.getByDisplayValue('Cut-off take'));
  await press('Save');
  for (const title of ['Cut-off take', 'Unsaved take', 'Saved take']) {
    await press(`Play ${title}`);
    await until(() => expect(phone.sound.playingFile).toMatchObject({ duration: 2.048 }));
  }
  await findButton('Open Velvet Orbit');
  expect(jest.requireActual('@/features/runtime/unreadableRecords').useUnreadableRecords.getState()).toEqual(
    [],
  );

  const { version: _, ...remix } = JSON.parse(stored.records[`remix/${openRemix().id}`]);
  for (const clip of remix.lanes.flatMap((lane) => lane.clips)) {
    clip.bars ??= clip.repeats * clip.loopBars;
    delete clip.repeats;
  }
  expect(openRemix()).toMatchObject({ ...remix, title: 'Nuit d’été 夜 🎧' });
});

test('every performance that a release stored can be read whole', () => {
  const texts = releases
    .flatMap(({ stored }) => Object.entries(stored.files))
    .flatMap(([path, bytes]) => (path.endsWith('.performance') ? String(bytes) : []));
  expect(texts).not.toEqual([]);
  for (const text of texts) expect(decodePerformance(text)?.bars).toHaveLength(text.split('\n').length - 1);
});

test('the fixtures hold every kind of record that the app stores', async () => {
  const storage = jest.requireActual('@/services/storage/Storage');
  const { storageOn } = storage;
  const kinds = new Set<string>();
  const spy = jest.spyOn(storage, 'storageOn').mockImplementation((keyValues) => {
    const real = storageOn(keyValues);
    return { ...real, collection: (kind) => kinds.add(kind.name) && real.collection(kind) };
  });
  await launchApp();
  spy.mockRestore();
  const keys = releases.flatMap(({ stored }) => Object.keys(stored.records));
  expect(new Set(keys.map((key) => key.split('/')[0]))).toEqual(kinds);
});

test('damaged and newer records are reported and kept byte for byte, while all else opens', async () => {
  seedPhone(together(flawedData(), lastOpen('Torn')));
  await launchApp();
  await until(() => screen.getByDisplayValue('Recovered recording'));
  await press('Save', 'Play Sound');
  await until(() => expect(phone.sound.playingFile).toBeDefined());
  expect(screen.getAllByLabelText('Delete damaged remix')).toHaveLength(2);
  expect(screen.getAllByText(/saved by a newer version/)).toHaveLength(2);
  await press('Open Orphan');
  await findButton('Record');
  editor().editRemix(setBpm(99));
  await leaveAndRelaunch();
  expect(openRemix()).toMatchObject({ id: 'Orphan', bpm: 99 });
  expect(openRemix().lanes[0].clips).toMatchObject([{ loopId: 'gone/hum' }]);
  expect(Object.fromEntries(phone.storage)).toMatchObject(FLAWED_RECORDS);
});

test('killed after 5 s of edits with no pause, the app has lost at most the last second', async () => {
  await launchWithTune();
  const editedAt = new Map<number, number>();
  for (let bpm = 71; bpm <= 170; bpm++) {
    editor().editRemix(setBpm(bpm));
    editedAt.set(bpm, Date.now());
    await pause(50);
  }
  await launchApp();
  const firstLostAt = editedAt.get(openRemix().bpm + 1) ?? Infinity;
  expect(editedAt.get(170)! - firstLostAt).toBeLessThan(1000);
});

test('a failed write is shown, and is tried again until there is room', async () => {
  await launchWithTune();
  phone.storageFails = true;
  editor().editRemix(setBpm(99));
  await findText(/Your latest changes could not be saved/);
  phone.storageFails = false;
  await findText('Everything is saved again.');
  await killApp();
  expect(storedOfKind('remix')).toMatchObject([{ bpm: 99 }]);
});

test('one gesture is one undo step, and undoing it stores the start again', async () => {
  await launchWithTune();
  const start = openRemix();
  const gesture = {};
  for (const bpm of [121, 122, 123]) {
    editor().editRemix(setBpm(bpm), gesture);
    await until(() => expect(storedOfKind('remix')).toMatchObject([{ bpm }]));
  }
  editor().undo();
  expect(editor().useOpenRemix.getState().past).toEqual([]);
  await leaveAndRelaunch();
  expect(openRemix()).toEqual({ ...start, updatedAt: expect.any(String) });
});

test('what 10,000 random edits leave has no overlap, and opens as it was left', async () => {
  await launchWithTune();
  const { editRemix } = editor();
  const rules = randomEdits(10_000);
  editRemix((start) =>
    rules.reduce((remix, rule) => {
      const outcome = rule(remix);
      return typeof outcome === 'string' ? remix : outcome;
    }, start),
  );
  const edited = openRemix();
  // The store refuses to read or write a remix whose clips overlap or pass the last bar.
  await leaveAndRelaunch();
  expect(openRemix()).toEqual(edited);
});
