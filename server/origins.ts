import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEFAULT_PORT, type Settings } from './settings';

export const originsOf = ({ PUBLIC_URL }: Settings, port: number): string[] =>
  PUBLIC_URL
    ? [PUBLIC_URL]
    : ['127.0.0.1', 'localhost'].map((host) => new URL(`http://${host}:${port}`).origin);

const portFile = ({ DATA_DIR }: Settings) => join(DATA_DIR, 'port');

/** So that `operator add`, run in another terminal, prints a link that opens. */
export async function rememberPort(settings: Settings, port: number): Promise<void> {
  if (settings.PUBLIC_URL) return;
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  await writeFile(portFile(settings), String(port));
}

export async function recallOrigin(settings: Settings): Promise<string> {
  const lastPort = await readFile(portFile(settings), 'utf8').then(Number, () => 0);
  return originsOf(settings, settings.PORT || lastPort || DEFAULT_PORT)[0];
}
