import { randomUUID } from 'node:crypto';
import { accessSync, constants } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';

/** Replaces a file by one rename, so that neither a crash nor another build leaves half of it. */
export async function saveWhole(file: string, text: string): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, text).catch((cause) => {
    throw new Error(
      `${file} could not be written (${cause.code}). Keep the manifest in a folder that you can write to.`,
      { cause },
    );
  });
  await rename(draft, file);
}

export function canWriteIn(folder: string): boolean {
  try {
    accessSync(folder, constants.W_OK);
    return true;
  } catch {
    return false;
  }
}
