import { wrap } from 'comlink';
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

const patch: Folder['patch'] = (...request) => {
  const worker = new Worker('/workers/patchFile.js');
  return new Promise<void>((resolve, reject) => {
    worker.onerror = () => reject(new Error('The file could not be opened for writing.'));
    wrap<Folder['patch']>(worker)(...request).then(resolve, reject);
  }).finally(() => worker.terminate());
};

async function remove(path: string): Promise<void> {
  const [folder, name] = await locate(path);
  await folder.removeEntry(name);
}

export const createFolder = (): Folder => ({
  size: (path) => fileAt(path).then((file) => file.size, ifMissing(0)),
  read: async (path, start, end) =>
    new Uint8Array(await (await fileAt(path)).slice(start, end).arrayBuffer()),
  body: fileAt,
  patch,
  async handOver(path, head, { name, type }) {
    const copy = new Blob([head, (await fileAt(path)).slice(head.length)], { type });
    const href = URL.createObjectURL(copy);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LINK_LIFE_MS);
  },
  remove: (path) => remove(path).catch(ifMissing(undefined)),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
});
