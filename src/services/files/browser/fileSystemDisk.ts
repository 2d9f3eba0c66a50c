import type { Disk } from './Disk';

declare global {
  /** Only workers have these, so the page's types leave them out. */
  interface FileSystemSyncAccessHandle {
    write(bytes: Uint8Array, options?: { at: number }): number;
    getSize(): number;
    truncate(length: number): void;
    flush(): void;
    close(): void;
  }
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<FileSystemSyncAccessHandle>;
  }
}

const PROBE_FOLDER = 'room';
/** Chromium rounds each file's claim up to a power of two, so room is claimed in pieces of such a size. */
const PIECE_BYTES = 2 ** 23;

const ifMissing =
  <Result>(result: Result) =>
  (error: Error): Result => {
    if (error.name === 'NotFoundError') return result;
    throw error;
  };

/** The browser's private file system. Only its sync access handles keep every byte when the browser is killed. */
export function fileSystemDisk(root: FileSystemDirectoryHandle): Disk {
  /** The folder that holds `path`, and the file's name in it. */
  async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
    const names = path.split('/');
    let folder = root;
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create });
    return [folder, names[names.length - 1]];
  }

  async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
    const [folder, name] = await locate(path, create);
    return folder.getFileHandle(name, { create });
  }

  const file = async (path: string) => (await handleAt(path)).getFile();
  const open = async (path: string, create = false) =>
    (await handleAt(path, create)).createSyncAccessHandle();

  async function names(folderName: string): Promise<string[]> {
    const [folder] = await locate(`${folderName}/`);
    const found: string[] = [];
    for await (const name of folder.keys()) found.push(name);
    return found;
  }

  /** Grows empty files and shrinks them again, which writes nothing but must pass the browser's quota. */
  async function reserve(bytes: number, piece = 0): Promise<void> {
    const probe = await open(`${PROBE_FOLDER}/${piece}`, true);
    try {
      probe.truncate(Math.min(bytes, PIECE_BYTES));
      if (bytes > PIECE_BYTES) await reserve(bytes - PIECE_BYTES, piece + 1);
    } finally {
      probe.truncate(0);
      probe.close();
    }
  }

  return {
    isTemporary: false,
    file,
    names: (folderName) => names(folderName).catch(ifMissing([])),
    size: (path) => file(path).then(({ size }) => size, ifMissing(0)),
    read: async (path, start, end) =>
      new Uint8Array(await (await file(path)).slice(start, end).arrayBuffer()),
    remove: (path) =>
      locate(path)
        .then(([folder, name]) => folder.removeEntry(name))
        .catch(ifMissing(undefined)),

    async openToAppend(path) {
      const growing = await open(path, true);
      return {
        async append(pieces) {
          for (const bytes of pieces) {
            if (growing.write(bytes, { at: growing.getSize() }) < bytes.length)
              throw new Error('The storage is full.');
          }
          growing.flush();
        },
        close: () => growing.close(),
      };
    },

    async patch(path, head, length) {
      const patched = await open(path);
      try {
        patched.write(head, { at: 0 });
        patched.truncate(length);
        patched.flush();
      } finally {
        patched.close();
      }
    },

    canReserve: (bytes) =>
      navigator.locks
        .request(PROBE_FOLDER, () => reserve(bytes))
        .then(
          () => true,
          (error: Error) => error.name !== 'QuotaExceededError',
        ),
  };
}
