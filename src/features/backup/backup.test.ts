import { describe, expect, it, vi } from 'vitest';
import { useNotice } from '@/components/notices';
import { createRemix } from '@/services/core/remix/schema';
import { catalogueWith, loopOf, trackOf } from '@/services/core/remix/testing/remixes';
import { storageOn } from '@/services/storage/Storage';
import { memoryStore } from '@/services/storage/testing/memoryStore';
import { loadCatalogue } from '../catalogue/catalogue';
import { saveRemixFile } from '../links/remixFile';
import { recordings } from '../recordings/recordings';
import { useOpenRemix } from '../remix/openRemix';
import { savedRemixes } from '../remix/saved/savedRemixes';
import { beginLaunch } from '../runtime/services';
import { backUp, openFile, useBackupWork } from './backupWork';

const MOMENT = '2027-01-01T18:30:00.000Z';
const soundOf = (index: number, bytes: number) => Buffer.alloc(bytes, `sound ${index}`);

/** A device whose files are in memory. `ahead` is the most that was ever read and not yet written. */
async function device({ takes = 0, takeBytes = 5000, texts = {} } = {}) {
  const keyValues = memoryStore(texts);
  const files = new Map<string, Buffer>();
  const io = { read: 0, written: 0, ahead: 0, hasRoom: true, picked: Buffer.alloc(0), sent: [] as Buffer[] };
  const reading = (bytes: Buffer) => {
    io.read += bytes.length;
    io.ahead = Math.max(io.ahead, io.read - io.written);
    return bytes;
  };
  beginLaunch({
    storage: storageOn(keyValues),
    packSource: { readPack: async () => catalogueWith(trackOf([loopOf('kick', 'beat')])) },
    pickFile: async () => ({
      name: 'picked',
      sizeBytes: io.picked.length,
      read: async (start, end) => reading(io.picked.subarray(start, end)),
    }),
    folder: {
      names: async () => [...files.keys()].map((path) => path.slice('takes/'.length)),
      size: async (path) => files.get(path)?.length ?? 0,
      read: async (path, start, end) => reading(files.get(path)!.subarray(start, end)),
      append: async (path, bytes) =>
        void files.set(path, Buffer.concat([files.get(path) ?? Buffer.alloc(0), bytes])),
      remove: async (path) => void files.delete(path),
      hasRoom: async () => io.hasRoom,
    },
    exporter: {
      send: async () => 'saved',
      draft: () => ({
        async write(_position, bytes) {
          await new Promise(setImmediate);
          io.sent.push(Buffer.from(bytes));
          io.written += bytes.length;
        },
        finish: () => ({}),
        discard() {},
      }),
    },
  });
  await Promise.all([loadCatalogue(), recordings.load(), savedRemixes.load()]);
  for (let index = 0; index < takes; index++) {
    const [id, fileUri] = [`t${index}`, `takes/t${index}.flac`];
    files.set(fileUri, soundOf(index, takeBytes)).set(`${fileUri}.peaks`, Buffer.from([index]));
    await recordings.put(id, {
      id,
      fileUri,
      title: id,
      remixId: null,
      durationMs: 9,
      createdAt: MOMENT,
      status: 'saved',
    });
  }
  async function open(file: Buffer) {
    io.picked = file;
    await openFile();
    return useNotice.getState().notice?.message;
  }
  return { keyValues, files, io, open };
}

const kept = createRemix({ id: 'a', title: 'Kept', bpm: 97, updatedAt: MOMENT });

async function backupOf(options = {}) {
  const from = await device({
    takes: 2,
    texts: { 'account/contest': '{"version":1,"tokenRef":"secret"}' },
    ...options,
  });
  await savedRemixes.put(kept.id, kept);
  await backUp();
  expect(useBackupWork.getState().step).toBe('ready');
  return { ...from, file: Buffer.concat(from.io.sent) };
}

const titles = () => [...savedRemixes.useRecords.getState().values()].map(({ title }) => title);

describe('a backup', () => {
  it('restores everything on another device, holds no account, and makes no copies the second time', async () => {
    const { file, files } = await backupOf();
    const to = await device();
    expect(await to.open(file)).toBe('Added 1 remix and 2 recordings.');
    expect([to.files, savedRemixes.get('a')]).toEqual([files, kept]);
    expect(await to.open(file)).toBe('Everything in this backup is here already.');
    expect([titles(), recordings.useRecords.getState().size, file.includes('secret')]).toEqual([
      ['Kept'],
      2,
      false,
    ]);
  });

  it('never replaces a remix that has changed since, and brings its own version once', async () => {
    const { file } = await backupOf();
    const to = await device();
    await savedRemixes.put('a', { ...kept, bpm: 150 });
    await to.open(file);
    await to.open(file);
    expect([titles(), savedRemixes.get('a')?.bpm]).toEqual([['Kept', 'Kept (backup)'], 150]);
  });

  it('finishes a restore that was cut off', async () => {
    const { file, files } = await backupOf();
    const to = await device({ takes: 1, takeBytes: 100 });
    await to.open(file);
    expect(to.files).toEqual(files);
  });

  it('streams 300 recordings', async () => {
    const { file, io } = await backupOf({ takes: 300, takeBytes: 200_000 });
    expect(io.ahead).toBeLessThan(12e6);
    const to = await device();
    const shown = vi.fn();
    useBackupWork.subscribe(
      (work) => work.step === 'working' && shown(to.io.read - work.fraction * 2 * file.length),
    );
    expect(await to.open(file)).toBe('Added 1 remix and 300 recordings.');
    expect(Math.max(...shown.mock.calls.flat())).toBeLessThan(12e6);
  });

  const replaced = (file: Buffer, from: string, to: string) =>
    Buffer.from(file.toString('latin1').replace(from, to), 'latin1');

  it.each([
    ['cut in a sound', (file) => file.subarray(0, 9000), /cut short or damaged/],
    [
      'cut before its checksums',
      (file) => file.subarray(0, file.lastIndexOf('checksums.json')),
      /cut short or damaged/,
    ],
    ['altered in a sound', (file) => replaced(file, 'sound 1', 'sound 7'), /cut short or damaged/],
    ['altered in a remix', (file) => replaced(file, '"bpm":97', '"bpm":98'), /cut short or damaged/],
    [
      'with a path that leaves the folder',
      (file) => replaced(file, '"takes/t0.flac":', '"../../t0.flac":'),
      /damaged/,
    ],
    [
      'from a newer app',
      (file) => replaced(file, '{"version":1,"remixes"', '{"version":2,"remixes"'),
      /newer version/,
    ],
    ['that is some other file', () => Buffer.alloc(3e6, 'x'), /over the limit of 2 MB/],
  ])('%s is refused, and changes nothing', async (_, spoil, refusal) => {
    const { file } = await backupOf();
    const to = await device();
    expect(await to.open(spoil(file))).toMatch(refusal);
    expect([to.files.size, to.keyValues.texts.size]).toEqual([0, 0]);
  });

  it('is refused where there is no room for it', async () => {
    const { file } = await backupOf();
    const to = await device();
    to.io.hasRoom = false;
    expect(await to.open(file)).toMatch(/need .* of free storage/);
    expect(to.keyValues.texts.size).toBe(0);
  });
});

describe('a remix file', () => {
  it('opens as a new remix, and names the loops that are missing', async () => {
    const { io, open } = await device();
    const clips = ['kick', 'gone'].map((loopId, startBar) => ({ loopId, startBar, bars: 1, loopBars: 4 }));
    await saveRemixFile(createRemix({ ...kept, lanes: [{ clips }] }));
    expect(await open(Buffer.concat(io.sent))).toContain('does not have “gone”');
    expect(useOpenRemix.getState().remix).toMatchObject({ title: 'Kept', bpm: 97, lanes: { 0: { clips } } });
    expect(useOpenRemix.getState().remix?.id).not.toBe('a');
  });

  it('is not answered with a list of ids when it has only another pack’s loops', async () => {
    const { io, open } = await device();
    const clips = [{ loopId: 'gone', startBar: 0, bars: 1, loopBars: 4 }];
    await saveRemixFile(createRemix({ ...kept, lanes: [{ clips }] }));
    expect(await open(Buffer.concat(io.sent))).toContain('has none of its loops');
  });

  it('opens as Windows saves one of version 1', async () => {
    const { open } = await device();
    await open(
      Buffer.from(
        '\uFEFF{"version":1,\r\n"lanes":[{"clips":[{"loopId":"kick","startBar":0,"repeats":2}]}]}',
        'utf16le',
      ),
    );
    expect(useOpenRemix.getState().remix?.lanes[0].clips[0].bars).toBe(8);
  });
});
