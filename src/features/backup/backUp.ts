import { BACKUP_VERSION, type Manifest } from '@/services/backup/format';
import type { ExportedFile, Watch } from '@/services/export/Exporter';
import { belongsTo, TAKES_FOLDER } from '@/services/files/takePaths';
import { encodeRecord } from '@/services/storage/recordKind';
import { everyRecording, recordingKind } from '../recordings/recordings';
import { ownEditor } from '../remix/openRemix';
import { savedRemixes } from '../remix/saved/savedRemixes';
import { services } from '../runtime/services';

export const loadArchive = () => import('@/services/backup/archive');

function everyRemix(): object[] {
  // From memory, since a backup matters most when storage is too full to take the latest edits.
  const open = ownEditor().store.getState().remix;
  const all = new Map<string, object>(savedRemixes.useRecords.getState());
  return [...(open ? all.set(open.id, open) : all).values()];
}

export interface MadeBackup {
  file: ExportedFile;
  /** Until this is called, a browser holds the whole file. */
  discard(): void;
}

/** Every remix and recording, streamed into one file. */
export async function makeBackup({ signal, onProgress }: Watch): Promise<MadeBackup> {
  const { exporter, folder } = services();
  const recordings = everyRecording().filter(({ status }) => status !== 'writing');
  const paths = (await folder.names(TAKES_FOLDER))
    .map((name) => `${TAKES_FOLDER}/${name}`)
    .filter((path) => recordings.some(({ fileUri }) => belongsTo(fileUri, path)));
  const files = await Promise.all(
    paths.map(async (name) => ({
      name,
      sizeBytes: await folder.size(name),
      read: (start: number, end: number) => folder.read(name, start, end),
    })),
  );
  const manifest: Manifest = {
    version: BACKUP_VERSION,
    remixes: everyRemix() as Manifest['remixes'],
    recordings: recordings.map((recording) => JSON.parse(encodeRecord(recordingKind, recording))),
    files: Object.fromEntries(files.map(({ name, sizeBytes }) => [name, sizeBytes])),
  };

  const totalBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 1);
  const draft = exporter.draft(
    `Music Remix backup ${new Date().toISOString().slice(0, 10)}.tar`,
    'application/x-tar',
  );
  let written = 0;
  try {
    const { writeArchive } = await loadArchive();
    await writeArchive(manifest, files, async (bytes) => {
      if (signal?.aborted) throw new Error('The backup was cancelled.');
      await draft.write(written, bytes);
      written += bytes.length;
      onProgress?.(Math.min(1, written / totalBytes));
    });
  } catch (error) {
    draft.discard();
    throw error;
  }
  return { file: draft.finish(), discard: draft.discard };
}
