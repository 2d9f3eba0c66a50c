import { connectWorker } from './connectWorker';
import type { Folder } from './Folder';
import { fileAt, locate } from './opfs';

/** Long enough for the browser to have begun the download. */
const DOWNLOAD_LINK_LIFE_MS = 60_000;

const ifMissing =
  <Result>(result: Result) =>
  (error: Error): Result => {
    if (error.name === 'NotFoundError') return result;
    throw error;
  };

async function names(folderName: string): Promise<string[]> {
  const [folder] = await locate(`${folderName}/`);
  const found: string[] = [];
  for await (const name of folder.keys()) found.push(name);
  return found;
}

async function remove(path: string): Promise<void> {
  const [folder, name] = await locate(path);
  await folder.removeEntry(name);
}

export function createFolder(): Folder {
  const inWorker = connectWorker();
  return {
    names: (folderName) => names(folderName).catch(ifMissing([])),
    size: (path) => fileAt(path).then((file) => file.size, ifMissing(0)),
    read: async (path, start, end) =>
      new Uint8Array(await (await fileAt(path)).slice(start, end).arrayBuffer()),
    body: fileAt,
    append: (path, bytes) => inWorker((remote) => remote.append(path, bytes)),
    patch: (path, head, length) => inWorker((remote) => remote.patch(path, head, length)),
    async handOver(path, head, { name, type }) {
      const copy = new Blob([head, (await fileAt(path)).slice(head.length)], { type });
      const href = URL.createObjectURL(copy);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LINK_LIFE_MS);
    },
    remove: (path) => remove(path).catch(ifMissing(undefined)),
    async hasRoom(bytes) {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      // Chromium overstates the quota, so that sites cannot tell devices apart by it. Only asking for the room tells.
      return quota - usage >= bytes && inWorker((remote) => remote.canReserve(bytes));
    },
  };
}
