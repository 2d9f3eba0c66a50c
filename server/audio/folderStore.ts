import { access, constants, mkdir, open, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { checkRoom, fileNameOf, wrongSize, type AudioStore } from './AudioStore';

export async function openFolderStore(folder: string): Promise<AudioStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((cause) => {
    throw new Error(
      `${folder} cannot be made (${cause.code}). Set DATA_DIR to a folder that you can write to.`,
      { cause },
    );
  });
  const pathOf = (id: string) => join(folder, fileNameOf(id));

  return {
    async write(id, fill) {
      const file = await open(pathOf(id), 'wx', 0o600);
      try {
        const result = await fill(file);
        await file.sync();
        return result;
      } finally {
        await file.close();
      }
    },
    async read(stored, range) {
      const { size } = await stat(pathOf(stored.audioId));
      if (size !== stored.sizeBytes) throw wrongSize(stored, size);
      return (await open(pathOf(stored.audioId))).createReadStream(range);
    },
    remove: (id) => rm(pathOf(id), { force: true }),
    check: () => access(folder, constants.W_OK).then(() => checkRoom(folder)),
  };
}
