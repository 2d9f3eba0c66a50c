import { browserDisk, fileAt } from './browser/browserDisk';
import { connectWorker } from './browser/connectWorker';
import { downloadAs, revokeLater } from './browser/download';
import { freeBytes } from './browser/storageManager';
import type { Folder } from './Folder';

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
      downloadAs(name, href);
      revokeLater(href);
    },
    remove: async (path) => (await browserDisk()).remove(path),
    isTemporary: async () => (await browserDisk()).isTemporary,
    async hasRoom(bytes) {
      // Chromium overstates the quota, so that sites cannot tell devices apart by it. Only asking for the room tells.
      return (await freeBytes()) >= bytes && inWorker((remote) => remote.canReserve(bytes));
    },
  };
}
