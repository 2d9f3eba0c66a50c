import { wrap, type Remote } from 'comlink';
import type { Folder } from './Folder';
import type { FolderWorker } from './folder.worker';
import { fileAt, locate } from './opfs';

/** Long enough for the browser to have begun the download. */
const DOWNLOAD_LINK_LIFE_MS = 60_000;

const ifMissing =
  <Result>(result: Result) =>
  (error: Error): Result => {
    if (error.name === 'NotFoundError') return result;
    throw error;
  };

function startWorker() {
  const worker = new Worker('/workers/folder.js');
  const lost = new Promise<never>((_resolve, reject) => {
    worker.onerror = () => {
      running = undefined;
      reject(new Error('The app’s files could not be opened.'));
    };
  });
  return { remote: wrap<FolderWorker>(worker), lost };
}

let running: { remote: Remote<FolderWorker>; lost: Promise<never> } | undefined;

/** Rejects if the worker cannot be loaded, and the next call starts another. */
function inWorker<Result>(call: (remote: Remote<FolderWorker>) => Promise<Result>): Promise<Result> {
  running ??= startWorker();
  return Promise.race([call(running.remote), running.lost]);
}

async function hasRoom(bytes: number): Promise<boolean> {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  // Chromium overstates the quota, so that sites cannot tell devices apart by it. Only asking for the room tells.
  return quota - usage >= bytes && inWorker((remote) => remote.canReserve(bytes));
}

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

export const createFolder = (): Folder => ({
  names: (folderName) => names(folderName).catch(ifMissing([])),
  size: (path) => fileAt(path).then((file) => file.size, ifMissing(0)),
  read: async (path, start, end) =>
    new Uint8Array(await (await fileAt(path)).slice(start, end).arrayBuffer()),
  body: fileAt,
  patch: (path, head, length) => inWorker((remote) => remote.patch(path, head, length)),
  async handOver(path, head, { name, type }) {
    const copy = new Blob([head, (await fileAt(path)).slice(head.length)], { type });
    const href = URL.createObjectURL(copy);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LINK_LIFE_MS);
  },
  remove: (path) => remove(path).catch(ifMissing(undefined)),
  hasRoom,
});
