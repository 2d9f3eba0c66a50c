import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';

/** What signs cookies and links. Unless it is set, it is made once and kept in the data folder. */
export async function readSecret({ AUTH_SECRET, DATA_DIR }: Settings): Promise<string> {
  if (AUTH_SECRET) return AUTH_SECRET;
  const file = join(DATA_DIR, 'secret');
  await writeFile(file, randomBytes(32).toString('base64url'), {
    flag: 'wx',
    mode: 0o600,
    flush: true,
  }).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });
  const secret = (await readFile(file, 'utf8')).trim();
  // better-auth would quietly fall back to a secret that everyone knows.
  if (secret.length < 32) throw new Error(`${file} is damaged. Delete it, and a new one is made.`);
  return secret;
}
