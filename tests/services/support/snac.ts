import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { freePorts } from '../../../server/testing/freePorts';

const SNAC = process.env.SNAC ?? 'snac';

function run(args: string[], input = ''): string {
  try {
    return execFileSync(SNAC, args, { input, encoding: 'utf8' });
  } catch (cause) {
    throw new Error('snac could not be run. Install it (Debian: snac2), or set SNAC to its path.', { cause });
  }
}

/** A real server of Mastodon's API on loopback, with one user. It follows nobody, so it calls no other server. */
export async function startSnac() {
  const [port] = await freePorts(1);
  const url = `http://127.0.0.1:${port}`;
  const { host, hostname } = new URL(url);

  const root = await mkdtemp(join(tmpdir(), 'snac-'));
  const dir = join(root, 'data');
  run(['init', dir], `${hostname}\n${port}\n${host}\n\n\n`);
  const settingsFile = join(dir, 'server.json');
  await writeFile(
    settingsFile,
    JSON.stringify({ ...JSON.parse(await readFile(settingsFile, 'utf8')), protocol: 'http' }),
  );
  const password = /password is (\S+)/.exec(run(['adduser', dir, 'fan']))![1];

  const child = spawn(SNAC, ['httpd', dir], { stdio: 'ignore' });
  const exited = once(child, 'exit');
  await expect(() => fetch(`${url}/api/v1/instance`)).toPass();
  return {
    url,
    handle: `@fan@${host}`,
    password,
    async stop() {
      child.kill();
      await exited;
      await rm(root, { recursive: true });
    },
  };
}
