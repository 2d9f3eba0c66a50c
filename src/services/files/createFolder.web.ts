import { browserDisk, fileAt } from './browser/browserDisk';
import { connectWorker } from './browser/connectWorker';
import { freeBytes } from './browser/storageManager';
import type { Folder } from './Folder';

/** Long enough for the browser to have begun the download. */
const DOWNLOAD_LINK_LIFE_MS = 60_000;

export function createFolder(): Folder {
  const inWorker = connectWorker();
  return {
    names: async (folderName) => (await browserDisk()).names(folderName),
    size: async (path) => (await browserDisk()).size(path),
    read: async (path, start, end) => (await browserDisk()).read(path, start, end),
    body: fileAt,
    append: (path, bytes) => inWorker((remote) => remote.append(path, bytes)),
    patch: (path, head, length) => inWorker((remote) => remote.patch(path, head, length)),
    async handOver(path, head, { name, type }) {
      const copy = new Blob([head, (await fileAt(path)).slice(head.length)], { type });
      const href = URL.createObjectURL(copy);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LINK_LIFE_MS);
    },
    remove: async (path) => (await browserDisk()).remove(path),
    isTemporary: async () => (await browserDisk()).isTemporary,
    async hasRoom(bytes) {
      // Chromium overstates the quota, so that sites cannot tell devices apart by it. Only asking for the room tells.
      return (await freeBytes()) >= bytes && inWorker((remote) => remote.canReserve(bytes));
    },
  };
}
