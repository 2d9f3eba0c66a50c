// Only a worker may change a file in place. From a page, each write would copy the whole take.
import { expose } from 'comlink';
import { handleAt } from './opfs';

const PROBE_FOLDER = 'room';
/** Chromium rounds each file's claim up to a power of two, so room is claimed in pieces of such a size. */
const PIECE_BYTES = 2 ** 23;

async function change(
  handle: FileSystemFileHandle,
  edit: (file: FileSystemSyncAccessHandle) => Promise<void> | void,
) {
  const file = await handle.createSyncAccessHandle();
  try {
    await edit(file);
  } finally {
    file.close();
  }
}

/** Grows empty files and shrinks them again, which writes nothing but must pass the browser's quota. */
const reserve = async (bytes: number, piece = 0): Promise<void> =>
  change(await handleAt(`${PROBE_FOLDER}/${piece}`, { create: true }), async (file) => {
    try {
      file.truncate(Math.min(bytes, PIECE_BYTES));
      if (bytes > PIECE_BYTES) await reserve(bytes - PIECE_BYTES, piece + 1);
    } finally {
      file.truncate(0);
    }
  });

const folderWorker = {
  append: async (path: string, bytes: Uint8Array): Promise<void> =>
    change(await handleAt(path, { create: true }), (file) => {
      if (file.write(bytes, { at: file.getSize() }) < bytes.length) throw new Error('Storage is full.');
    }),

  patch: async (path: string, head: Uint8Array, length: number): Promise<void> =>
    change(await handleAt(path), (file) => {
      file.write(head, { at: 0 });
      file.truncate(length);
      file.flush();
    }),

  canReserve: (bytes: number): Promise<boolean> =>
    navigator.locks
      .request(PROBE_FOLDER, () => reserve(bytes))
      .then(
        () => true,
        (error: Error) => error.name !== 'QuotaExceededError',
      ),
};

export type FolderWorker = typeof folderWorker;

expose(folderWorker);
