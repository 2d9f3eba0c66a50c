// Only a worker may change a file in place. From a page, each write would copy the whole take.
import { expose } from 'comlink';
import { handleAt } from './opfs';

const PROBE_PATH = 'room-probe';

async function change(handle: FileSystemFileHandle, edit: (file: FileSystemSyncAccessHandle) => void) {
  const file = await handle.createSyncAccessHandle();
  try {
    edit(file);
  } finally {
    file.close();
  }
}

/** Grows an empty file and shrinks it again, which writes nothing but must pass the browser's quota. */
const reserve = async (bytes: number) =>
  change(await handleAt(PROBE_PATH, { create: true }), (file) => {
    file.truncate(bytes);
    file.truncate(0);
  });

const folderWorker = {
  patch: async (path: string, head: Uint8Array, length: number): Promise<void> =>
    change(await handleAt(path), (file) => {
      file.write(head, { at: 0 });
      file.truncate(length);
      file.flush();
    }),

  canReserve: (bytes: number): Promise<boolean> =>
    navigator.locks
      .request(PROBE_PATH, () => reserve(bytes))
      .then(
        () => true,
        (error: Error) => error.name !== 'QuotaExceededError',
      ),
};

export type FolderWorker = typeof folderWorker;

expose(folderWorker);
