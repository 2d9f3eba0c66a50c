import type { Backend } from '../Backend';
import type { Database } from '../database/tables';
import { MAX_REQUEST_MS } from '../http/listen';
import { isoAfter } from '../time';

const unusedAudio = (db: Database) =>
  db
    .selectFrom('audioFiles')
    .leftJoin('entries', 'entries.audioId', 'audioFiles.id')
    .leftJoin('takes', 'takes.audioId', 'audioFiles.id')
    .where('entries.id', 'is', null)
    .where('takes.id', 'is', null)
    .select('audioFiles.id');

async function removeAudio({ db, store }: Backend, files: { id: string }[]): Promise<void> {
  for (const { id } of files) {
    await db.transaction().execute(async (transaction) => {
      // The row goes first: if anything has come to refer to it, the database refuses and the file is spared.
      await transaction.deleteFrom('audioFiles').where('id', '=', id).execute();
      await store.remove(id);
    });
  }
}

/** Deletes those of these files that nothing refers to. It never throws: the sweep gets what it cannot. */
export async function releaseAudio(backend: Backend, audioIds: (string | null)[]): Promise<void> {
  const ids = audioIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  try {
    await removeAudio(backend, await unusedAudio(backend.db).where('audioFiles.id', 'in', ids).execute());
  } catch (err) {
    backend.log.warn({ err }, 'audio is left for the next sweep');
  }
}

/**
 * Deletes what a killed process left, once no upload can still be writing it. It goes by our own list, never
 * by listing the store, so starting with the wrong database deletes nothing.
 */
export async function sweepAudio(backend: Backend): Promise<void> {
  const before = isoAfter(backend.now(), -2 * MAX_REQUEST_MS);
  await removeAudio(
    backend,
    await unusedAudio(backend.db).where('audioFiles.createdAt', '<', before).execute(),
  );
}
