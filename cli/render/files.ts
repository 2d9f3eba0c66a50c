import { open, readFile, rename, rm, stat, type FileHandle } from 'node:fs/promises';
import { getSystemErrorMap } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_REMIX_BYTES } from '@/config/limits';

/** The system's own words, such as "no such file or directory", without Node's codes around them. */
const reasonOf = (error: NodeJS.ErrnoException) =>
  getSystemErrorMap().get(error.errno ?? 0)?.[1] ?? error.message;

async function readText(file: string): Promise<string> {
  const unreadable = (cause: Error) => {
    throw new Error(`${file} cannot be read: ${reasonOf(cause)}.`, { cause });
  };
  if ((await stat(file).catch(unreadable)).size > MAX_REMIX_BYTES) {
    throw new Error(`${file} is not a remix: it is over the limit of ${MAX_REMIX_BYTES / 1e6} MB.`);
  }
  return legacyHookDecode(await readFile(file).catch(unreadable));
}

export async function readJson(file: string): Promise<unknown> {
  const text = await readText(file);
  try {
    return JSON.parse(text);
  } catch (cause) {
    // The parser's message counts characters, and may quote any bytes of the file.
    const reason = (cause as Error).message
      .replace(/ in JSON at position (\d+).*/, (_, at) => ` on line ${text.slice(0, at).split('\n').length}`)
      .replace(/[\p{C}\s]+/gu, ' ');
    throw new Error(`${file} is not valid JSON: ${reason}.`, { cause });
  }
}

/** The file appears whole or not at all, and an older one stays until then. */
export async function writeWhole(file: string, write: (draft: FileHandle) => Promise<void>): Promise<void> {
  const draft = `${file}.${process.pid}.part`;
  try {
    const handle = await open(draft, 'w');
    await write(handle).finally(() => handle.close());
    await rename(draft, file);
  } catch (cause) {
    await rm(draft, { force: true }).catch(() => {});
    throw new Error(`${file} cannot be written: ${reasonOf(cause as Error)}.`, { cause });
  }
}
