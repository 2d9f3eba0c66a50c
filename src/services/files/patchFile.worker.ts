// Only a worker may change a file in place. From a page, each write would copy the whole take.
import { expose } from 'comlink';
import { handleAt } from './opfs';

async function patchFile(path: string, head: Uint8Array<ArrayBuffer>, length: number): Promise<void> {
  const file = await (await handleAt(path)).createSyncAccessHandle();
  try {
    file.write(head, { at: 0 });
    file.truncate(length);
    file.flush();
  } finally {
    file.close();
  }
}

expose(patchFile);
