import { BackupFlaw, parseManifest, type Manifest } from '@/services/backup/format';
import { bareDocument } from '@/services/core/remix/bareDocument';
import { distinctTitle } from '@/services/core/remix/defaultTitle';
import { parseRemix } from '@/services/core/remix/parseRemix';
import type { Remix } from '@/services/core/remix/schema';
import type { Watch } from '@/services/export/Exporter';
import type { PickedFile } from '@/services/files/PickedFile';
import { belongsTo } from '@/services/files/takePaths';
import { decodeRecord } from '@/services/storage/recordKind';
import { recordingKind, recordings, type Recording } from '../recordings/recordings';
import { remixOf, savedRemixes, savedTitles } from '../remix/saved/savedRemixes';
import { services } from '../runtime/services';
import { loadArchive } from './backUp';

export class NoRoom extends Error {
  constructor(readonly neededBytes: number) {
    super('There is no room for the recordings.');
  }
}

function contentsOf(manifest: Manifest, fileBytes: number) {
  const remixes = manifest.remixes.map((document) => parseRemix(document));
  const readings = manifest.recordings.map((record) => decodeRecord(recordingKind, JSON.stringify(record)));
  if ([...remixes, ...readings].some(({ flaw }) => flaw === 'newer')) throw new BackupFlaw('newer');
  if (Object.values(manifest.files).reduce((sum, bytes) => sum + bytes, 0) > fileBytes)
    throw new BackupFlaw('damaged');
  return {
    files: manifest.files,
    // One that was already damaged when it was backed up must not keep the rest out.
    unreadable: [...remixes, ...readings].filter(({ flaw }) => flaw).length,
    remixes: remixes.flatMap(({ remix }) => remix ?? []),
    recordings: readings.flatMap(({ value }) => value ?? []),
  };
}

const contentOf = (remix: Remix | undefined) => remix && JSON.stringify(bareDocument(remix));

/** What is here stays. Another version of it comes in beside it, under an id that a second restore finds again. */
async function restoreRemix(remix: Remix): Promise<boolean> {
  const here = await savedRemixes.readStored(remix.id);
  if (here?.value && contentOf(remixOf(here.value)) === contentOf(remix)) return false;
  const id = here ? `${remix.id}@${remix.updatedAt}` : remix.id;
  if (here && (await savedRemixes.readStored(id))) return false;
  const title = here ? distinctTitle(remix.title, ' (backup)', savedTitles()) : remix.title;
  await savedRemixes.put(id, { ...remix, id, title });
  return true;
}

/** A sound that is here only in part, as after a restore that was cut off, counts as not here. */
async function missingRecordings(backedUp: Recording[], files: Manifest['files']): Promise<Recording[]> {
  const sizes = await Promise.all(backedUp.map(({ fileUri }) => services().folder.size(fileUri)));
  return backedUp.filter(
    ({ id, fileUri }, index) => fileUri in files && (!recordings.get(id) || sizes[index] < files[fileUri]),
  );
}

/** Adds what the backup holds to what is here. It reads the file twice, so that a faulty one changes nothing. */
export async function restoreBackup(file: PickedFile, { signal, onProgress }: Watch) {
  const { folder } = services();
  const { readArchive } = await loadArchive();
  let readBytes = 0;
  function count({ length }: Uint8Array): void {
    if (signal?.aborted) throw new Error('The restore was cancelled.');
    readBytes += length;
    onProgress?.(readBytes / (2 * file.sizeBytes));
  }

  let contents!: ReturnType<typeof contentsOf>;
  await readArchive(file, {
    onManifest: (manifest) => (contents = contentsOf(parseManifest(manifest), file.sizeBytes)),
    onPiece: async (_, piece) => count(piece),
  });

  const missing = await missingRecordings(contents.recordings, contents.files);
  const paths = new Set(
    Object.keys(contents.files).filter((path) => missing.some(({ fileUri }) => belongsTo(fileUri, path))),
  );
  const neededBytes = [...paths].reduce((sum, path) => sum + contents.files[path], 0);
  if (neededBytes > 0 && !(await folder.hasRoom(neededBytes))) throw new NoRoom(neededBytes);

  const begun = new Set<string>();
  const stray = () =>
    [...begun].filter(
      (path) => !missing.some(({ id, fileUri }) => belongsTo(fileUri, path) && recordings.get(id)),
    );
  try {
    if (paths.size > 0) {
      await readArchive(file, {
        onManifest() {},
        async onPiece(path, piece) {
          count(piece);
          if (!paths.has(path)) return;
          if (!begun.has(path)) await folder.remove(path);
          begun.add(path);
          await folder.append(path, piece.slice());
        },
      });
    }
  } catch (error) {
    await Promise.all(stray().map(folder.remove));
    throw error;
  }

  for (const recording of missing) await recordings.put(recording.id, recording);
  let remixCount = 0;
  for (const remix of contents.remixes) if (await restoreRemix(remix)) remixCount++;
  return { remixCount, recordingCount: missing.length, unreadable: contents.unreadable };
}
