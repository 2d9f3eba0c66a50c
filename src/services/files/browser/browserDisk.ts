import { databaseDisk } from './databaseDisk';
import type { Disk } from './Disk';
import { fileSystemDisk } from './fileSystemDisk';

/** Firefox's and Safari's private windows have no file system, but they do have a database. */
export async function browserDisk(): Promise<Disk> {
  try {
    return fileSystemDisk(await navigator.storage.getDirectory());
  } catch {
    return databaseDisk;
  }
}

export const fileAt = async (path: string): Promise<Blob> => (await browserDisk()).file(path);
