import fs from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { killApp, launchApp } from '../jest/launchApp';
import { phone } from '../jest/phone';
import { recordUntil } from '../jest/recordUntil';
import { findButton, findText, press, until } from '../jest/steps';
import { cutTakes } from './support/cutTakes';
import { decodeTake } from './support/decodeTake';
import { seedPhone, storedFile, storedFileNames, storedOfKind } from './support/phoneStore';
import {
  lastOpen,
  RATE,
  recordingRecord,
  remixOfTone,
  statedFrames,
  storedRecording,
  together,
  writtenTake,
} from './support/samples';

const MOST_LOST_S = 2;

const appServices = () => jest.requireActual('@/features/runtime/services').services();

async function openStudio(): Promise<void> {
  seedPhone(together(remixOfTone('Tune', 'noon/chords'), lastOpen('Tune')));
  await launchApp();
  await press('Studio');
}

/** Checks that the only take is sealed, whole and of the length that it states, and gives that in seconds. */
async function wholeSeconds(): Promise<number> {
  await findText('Review your recording');
  const file = storedFile(storedOfKind('recording')[0].fileUri);
  expect(decodeTake(file).length).toBe(statedFrames(file));
  return statedFrames(file) / RATE;
}

test('takes that were cut at random bytes are offered at the next launch, whole and seekable', async () => {
  const { stored, cuts } = cutTakes();
  seedPhone(stored);
  await launchApp();
  await until(() => screen.getByDisplayValue(cuts.at(-1)!.id));

  const kept = cuts.filter(({ frames }) => frames > 0);
  expect(storedFileNames()).toHaveLength(2 * kept.length);
  await until(() =>
    expect(storedOfKind('recording').map(({ durationMs }) => durationMs)).toEqual(
      kept.map(({ frames }) => Math.floor(frames / 48)),
    ),
  );
  for (const { id, frames, wholeBytes } of kept) {
    const file = storedFile(`takes/${id}.flac`);
    expect([file.length, statedFrames(file), decodeTake(file).length]).toEqual([wholeBytes, frames, frames]);
  }

  await press('Play');
  await until(() => expect(phone.sound.playingFile).toBeDefined());
  await press('Pause');
});

test('killed while it records, the app loses at most 2 s', async () => {
  await openStudio();
  await recordUntil(5);
  await launchApp();
  expect(await wholeSeconds()).toBeGreaterThan(5 - MOST_LOST_S);
});

test('a performance outlives a kill, opens as a remix, and goes with its recording', async () => {
  await openStudio();
  const openRemix = () => jest.requireActual('@/features/remix/openRemix').useOpenRemix.getState().remix;
  appServices().audio.seek(1);
  await recordUntil(5);
  await findText('From bar 2');
  await launchApp();
  await press('Open as remix');
  await until(() => expect(openRemix().title).toBe('Tune recording remix'));
  expect(openRemix().lanes[0].clips).toMatchObject([
    { loopId: 'noon/chords', startBar: 0, bars: 2, offsetBars: 1 },
  ]);

  await until(() => expect(storedOfKind('recording')).toMatchObject([{ status: 'saved' }]));
  const [recording] = storedOfKind('recording');
  void jest.requireActual('@/features/recordings/recordingActions').deleteRecording(recording);
  await until(() => expect(storedFileNames()).toEqual([]));
});

test('a take whose record could never be stored is found by its file', async () => {
  await openStudio();
  phone.storageFails = true;
  await recordUntil(4);
  await killApp();
  phone.storageFails = false;
  expect(storedOfKind('recording')).toEqual([]);
  await launchApp();
  expect(await wholeSeconds()).toBeGreaterThan(4 - MOST_LOST_S);
});

test('interrupted at 12 s, Review opens with 12 s', async () => {
  await openStudio();
  await recordUntil(12);
  phone.ring();
  expect(await wholeSeconds()).toBeCloseTo(12, 1);
});

test('recording is blocked under 50 MB, and ends whole when space runs low', async () => {
  await openStudio();
  phone.disk.freeBytes = 49_999_999;
  await press('Record');
  await findText(/Recording needs 50 MB of free storage/);
  expect(storedFileNames()).toEqual([]);

  phone.disk.freeBytes = 50_000_000;
  await recordUntil(2);
  phone.disk.freeBytes = 9_000_000;
  await findText(/Storage is nearly full/);
  expect(await wholeSeconds()).toBeGreaterThanOrEqual(2);
});

test('a take outlives a disk that fills in mid-frame, and is cut clean once there is room', async () => {
  await openStudio();
  await recordUntil(3);
  phone.disk.freeBytes = 777;
  phone.storageFails = true;
  await phone.listen(1);
  await findText('Review your recording');

  await launchApp();
  await findText('Review your recording');
  const [{ fileUri }] = storedOfKind('recording');
  expect(statedFrames(storedFile(fileUri))).toBeGreaterThan((3 - MOST_LOST_S) * RATE);

  Object.assign(phone, { storageFails: false }).disk.freeBytes = 1e9;
  await appServices().takeFiles.body(fileUri);
  expect(await wholeSeconds()).toBeGreaterThan(3 - MOST_LOST_S);
});

test('every recording plays after the documents folder has moved', async () => {
  seedPhone(together(storedRecording('One', 1), storedRecording('Two', 2)));
  await launchApp();
  phone.disk.moveDocuments();
  await launchApp();
  await press('My Remixes');
  for (const [title, duration] of [
    ['One', 1],
    ['Two', 2],
  ]) {
    await press(`Play ${title}`);
    await until(() => expect(phone.sound.playingFile).toMatchObject({ duration }));
  }
});

test('a 10-minute take is mended, drawn and sent without being read whole', async () => {
  const { sound, peaks } = writtenTake(600);
  expect(sound.length).toBeGreaterThan(10e6);
  const files = { 'takes/Long.flac': sound.subarray(0, -100), 'takes/Long.flac.peaks': peaks };
  seedPhone({ ...recordingRecord('Long', { status: 'writing' }), files });
  const [pieces, wholes] = [jest.spyOn(fs, 'readSync'), jest.spyOn(fs, 'readFileSync')];
  await launchApp();
  await findText('Review your recording');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Marathon');
  await press('Save', 'Save or send file');
  await until(() => expect(phone.sharedUris).toHaveLength(1));
  await findButton('Play Marathon');

  expect(wholes.mock.calls.filter(([path]) => String(path).endsWith('.flac'))).toEqual([]);
  const largestRead = Math.max(...pieces.mock.calls.map(([, bytes]) => bytes.byteLength));
  jest.restoreAllMocks();
  expect(largestRead).toBeGreaterThan(0);
  expect(largestRead).toBeLessThan(10e6);
  expect(statedFrames(storedFile('takes/Long.flac')) / RATE).toBeCloseTo(600, 0);
});
