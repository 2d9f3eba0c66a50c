import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Folder } from './Folder';

const COPY_CHUNK_BYTES = 2 ** 20;

// Looked up each time, never stored: iOS moves the folder on every update.
export const fileAt = (path: string) => new File(Paths.document, path);

/** For a name that a user chose. expo-file-system leaves brackets and the like as they are, and Android refuses them. */
export const fileNamed = (folder: Directory, name: string) =>
  new File(`${folder.uri.replace(/\/$/, '')}/${encodeURIComponent(name)}`);

export async function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Promise<Result>,
) {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

export const readRange = (file: File, start: number, end: number): Promise<Uint8Array> =>
  withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = start;
    return handle.readBytes(end - start);
  });

const writeHead = (file: File, head: Uint8Array) =>
  withHandle(file, FileMode.ReadWrite, (handle) => handle.writeBytes(head));

/** A path in an emptied folder of the cache, so that copies never pile up. */
function scratchFile(folderName: string, name: string): File {
  const folder = new Directory(Paths.cache, folderName);
  if (folder.exists) folder.delete();
  folder.create();
  return fileNamed(folder, name);
}

/** expo-file-system cannot shorten a file, so its first bytes are copied and moved over it. */
async function cut(file: File, length: number): Promise<void> {
  // With no room for the copy the torn end stays. Players stop before it, at the header's total.
  if (Paths.availableDiskSpace < length + COPY_CHUNK_BYTES) return;
  const copy = scratchFile('cutting', file.name);
  copy.create();
  await withHandle(file, FileMode.ReadOnly, (from) =>
    withHandle(copy, FileMode.WriteOnly, async (to) => {
      for (let done = 0; done < length; done += COPY_CHUNK_BYTES) {
        await to.writeBytes(await from.readBytes(Math.min(COPY_CHUNK_BYTES, length - done)));
      }
    }),
  );
  await copy.move(file, { overwrite: true });
}

export const createFolder = (): Folder => ({
  async names(folderName) {
    const folder = new Directory(Paths.document, folderName);
    return folder.exists ? (folder.info().files ?? []) : [];
  },
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : 0;
  },
  read: (path, start, end) => readRange(fileAt(path), start, end),
  body: async (path) => fileAt(path).uri,
  async append(path, bytes) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    await withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },
  async patch(path, head, length) {
    const file = fileAt(path);
    await writeHead(file, head);
    if (file.size > length) await cut(file, length);
  },
  async handOver(path, head, { name, type }) {
    const copy = scratchFile('sending', name);
    await fileAt(path).copy(copy);
    await writeHead(copy, head);
    await shareAsync(copy.uri, { mimeType: type, dialogTitle: name });
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  isTemporary: async () => false,
  hasRoom: async (bytes) => Paths.availableDiskSpace >= bytes,
});
