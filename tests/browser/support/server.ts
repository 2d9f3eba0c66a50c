import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CLI = ['--import', 'tsx', 'cli/main.ts'];

/** Runs `music-remix` to its end. */
export const runCli = (args: string[], env = {}) =>
  promisify(execFile)(process.execPath, [...CLI, ...args], { env: { ...process.env, ...env } });

export interface Server {
  url: string;
  dataDir: string;
  stop(): Promise<void>;
}

/** The real `music-remix serve` on a free port, with data of its own. With no `packDir` it serves the demo. */
export async function startServer({
  packDir,
  env = {},
  command = CLI,
}: { packDir?: string; env?: Record<string, string>; command?: string[] } = {}): Promise<Server> {
  const dataDir = await mkdtemp(join(tmpdir(), 'music-remix-data-'));
  const child = spawn(process.execPath, [...command, 'serve', ...(packDir ? ['--pack', packDir] : [])], {
    env: { ...process.env, PORT: '0', DATA_DIR: dataDir, ...env },
  });
  const exited = once(child, 'exit');

  let printed = '';
  child.stderr.on('data', (text) => (printed += text));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /is at (http\S+)/.exec(text);
      if (address) resolve(address[1]);
    });
    void exited.then(() => reject(new Error(`The server ended: ${printed}`)));
  });

  return {
    url,
    dataDir,
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
