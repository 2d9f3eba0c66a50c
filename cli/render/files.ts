import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { getSystemErrorMap } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** The system's own words, such as "no such file or directory", without Node's codes around them. */
const reasonOf = (error: NodeJS.ErrnoException) =>
  getSystemErrorMap().get(error.errno ?? 0)?.[1] ?? error.message;

export async function readJson(file: string): Promise<unknown> {
  const bytes = await readFile(file).catch((cause) => {
    throw new Error(`${file} cannot be read: ${reasonOf(cause)}.`, { cause });
  });
  try {
    return JSON.parse(legacyHookDecode(bytes));
  } catch (cause) {
    const reason = (cause as Error).message.replace(/[\p{C}\s]+/gu, ' ');
    throw new Error(`${file} is not valid JSON: ${reason}`, { cause });
  }
}

/** The file appears whole or not at all, and an older one stays until then. */
export async function writeWhole(file: string, bytes: Uint8Array): Promise<void> {
  const draft = `${file}.${process.pid}.part`;
  try {
    await writeFile(draft, bytes);
    await rename(draft, file);
  } catch (cause) {
    await rm(draft, { force: true }).catch(() => {});
    throw new Error(`${file} cannot be written: ${reasonOf(cause as Error)}.`, { cause });
  }
}
