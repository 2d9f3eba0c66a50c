import { existsSync } from 'node:fs';
import { readdir, readFile, rename, stat, statfs, truncate, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { api } from '@/services/core/contract/api';
import { addOperator, listOperators } from './accounts/operators';
import { readSettings } from './settings';
import { newEmail, readCurrentContest, signUpFan } from './testing/fans';
import { request } from './testing/site';
import { spawnServer } from './testing/spawnServer';
import { startTestServer, type TestServer } from './testing/startTestServer';
import { noiseTake } from './testing/takes';
import { expectRefusal } from './testing/uploads';

vi.mock('node:fs/promises', { spy: true });
// So that a file over the limit is quick to make.
vi.mock('@/config/limits', async (original) => ({
  ...(await original<object>()),
  MAX_UPLOAD_BYTES: 1_000_000,
}));

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const inData = (...path: string[]) => join(server.env.DATA_DIR, ...path);
const statusOf = async (path: string) => (await request(server, path)).status;

it('keeps the database to its own user, and nothing of a deleted account in it', async () => {
  const fan = await signUpFan(server, { name: 'Unmistakable name' });
  await fan.host();
  const files = (await readdir(inData())).filter((name) => name.includes('.sqlite'));
  const readAll = async () =>
    Buffer.concat(await Promise.all(files.map((name) => readFile(inData(name))))).toString('latin1');
  expect(files).toHaveLength(3);
  for (const name of files) expect((await stat(inData(name))).mode & 0o077, name).toBe(0);
  expect((await readAll()).includes(fan.email)).toBe(true);

  await fan.call(api.deleteAccount);
  expect(new RegExp(`${fan.email}|Unmistakable`).test(await readAll())).toBe(false);
});

it('serves only what the pack lists', async () => {
  for (const path of ['.env', 'loops/fedcba9876543210.flac']) {
    await writeFile(join(server.packDir, path), 'not for fans');
    for (const base of ['/pack/', '/%70ack/', '/pack//', '/pack/covers/..%2f']) {
      expect(await (await request(server, base + path)).text(), base + path).not.toContain('not for fans');
    }
  }
  expect(await statusOf('/pack/covers/first.png')).toBe(200);
});

it('serves a pack that is rebuilt while it runs', async () => {
  const indexFile = join(server.packDir, 'pack.json');
  await rename(join(server.packDir, 'covers/second.png'), join(server.packDir, 'covers/rebuilt.png'));
  await writeFile(indexFile, (await readFile(indexFile, 'utf8')).replace('second.png', 'rebuilt.png'));
  expect(await statusOf('/pack/covers/rebuilt.png')).toBe(200);
});

it('refuses what a bare nginx proxy_pass sends', async () => {
  const { host, hostname, port } = new URL(server.url);
  const socket = connect(Number(port), hostname);
  socket.write(`GET /pack/pack.json HTTP/1.0\r\nHost: ${host}\r\nConnection: close\r\n\r\n`);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 403.*Set PUBLIC_URL/s);
});

it('is not healthy on a full disk, but starts on one', async () => {
  vi.mocked(statfs).mockResolvedValue({ ...(await statfs(inData())), bavail: 0 });
  onTestFinished(() => void vi.mocked(statfs).mockRestore());
  await server.restart();
  const health = await request(server, '/health');
  expect([health.status, await health.json()]).toEqual([503, { database: true, storage: false }]);
});

it('answers for a stored file that was cut short', async () => {
  const before = await server.storedFiles();
  const { url } = await (await (await signUpFan(server)).host()).json();
  await truncate(
    inData(
      'audio',
      (await server.storedFiles()).find((name) => !before.includes(name))!,
    ),
    5000,
  );
  expect(await statusOf(`${url}/audio`)).toBe(500);
});

it('stops a file of undeclared size at the limit', async () => {
  const [fan, before] = [await signUpFan(server), await server.storedFiles()];
  const audio = ReadableStream.from([noiseTake(6)]);
  await expectRefusal(fan.enter(await readCurrentContest(server), { audio }), 413, 'tooLarge');
  expect(await server.storedFiles()).toEqual(before);
});

it('makes no database for an operator command with a mistyped DATA_DIR', async () => {
  const settings = readSettings({ DATA_DIR: inData('../dta') });
  await expect(addOperator(settings, newEmail())).rejects.toThrow(
    `No server has run with ${settings.DATA_DIR}`,
  );
  await expect(listOperators(settings)).rejects.toThrow('Set DATA_DIR');
  expect(existsSync(settings.DATA_DIR)).toBe(false);
});

it('logs as JSON what Node and libraries print', async () => {
  const strays = `process.on("SIGTERM", () => { console.error("a library’s words", new Error("why")); process.emitWarning("a warning") })`;
  const NODE_OPTIONS = `--import data:text/javascript,${encodeURIComponent(strays)}`;
  const own = await spawnServer({ DATA_DIR: inData('../spawned'), NODE_OPTIONS }, server.packDir);
  await request(own, '/health');
  await own.end('SIGTERM');
  expect(own.logLines.map((line) => JSON.parse(line).msg)).toEqual(
    expect.arrayContaining(['a library’s words', 'a warning']),
  );
});
