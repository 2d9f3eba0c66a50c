import { chmod, mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished } from 'vitest';
import { startTestServer } from './testing/startTestServer';
import { upgradeCases } from './testing/suite/upgradeCases';
import { makeTestFolders } from './testing/testFolders';

describe('a data folder written by 1.0.0', () =>
  upgradeCases('sqlite', async ({ dump, audio, AUTH_SECRET }) => {
    const { root, dataDir } = await makeTestFolders();
    onTestFinished(() => rm(root, { recursive: true }));
    await mkdir(join(dataDir, 'audio'), { recursive: true });
    for (const [name, bytes] of audio) await writeFile(join(dataDir, 'audio', name), bytes);
    const file = join(dataDir, 'music-remix.sqlite');
    new Sqlite(file).exec(`pragma foreign_keys = off; ${dump}`).close();
    await chmod(file, 0o644);

    const server = await startTestServer({ isPublic: true, env: { DATA_DIR: dataDir, AUTH_SECRET } });
    expect((await stat(file)).mode & 0o077).toBe(0);
    return server;
  }));
