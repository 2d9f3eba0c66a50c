// Only a worker may change a file in place. From a page, each write would copy the whole take.
import { expose } from 'comlink';
import type { Folder } from '../Folder';
import { browserDisk } from './browserDisk';
import type { Disk } from './Disk';

export type FolderWorker = Pick<Disk, 'patch' | 'canReserve'> & Pick<Folder, 'append'>;

expose({
  async append(path, bytes) {
    const file = await (await browserDisk()).openToAppend(path);
    await file.append([bytes]).finally(file.close);
  },
  patch: async (path, head, length) => (await browserDisk()).patch(path, head, length),
  canReserve: async (bytes) => (await browserDisk()).canReserve(bytes),
} satisfies FolderWorker);
