import { once } from 'node:events';
import { cp, mkdir, stat, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { api } from '@/services/core/contract/api';
import { SERVER_PATH_PREFIXES } from '@/services/core/contract/paths';
import { ACCOUNT_PATHS } from './accounts/paths';
import { OPENAPI_PATH } from './api/openApi';
import { DESK_PATH } from './desk/paths';
import { beginSignIn, PASSWORD, readCurrentContest, signUpFan } from './testing/fans';
import { signInOperator } from './testing/operators';
import { createVisitor, request } from './testing/site';
import { startTestServer, type TestServer } from './testing/startTestServer';
import { SHORT_TAKE } from './testing/takes';
import { eventually, heldBody } from './testing/uploads';
import { DAY_MS } from './time';

async function startOwnServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

describe('a server on one’s own machine', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());

  // fetch does not let a caller set Host.
  async function statusWith(headers: Record<string, string>) {
    const [response] = await once(get(`${server.url}/health`, { headers }), 'response');
    return response.resume().statusCode;
  }

  it('answers only at its own addresses, to its own pages, and through no proxy', async () => {
    const { port } = new URL(server.url);
    expect(await statusWith({ Host: `localhost:${port}`, Origin: `http://localhost:${port}` })).toBe(200);
    for (const headers of [
      { Host: `rebound.example:${port}` },
      { Origin: 'https://elsewhere.example' },
      { Origin: 'null' },
      { 'X-Forwarded-For': '203.0.113.7' },
      { Forwarded: 'for=203.0.113.7' },
    ]) {
      expect(await statusWith(headers), JSON.stringify(headers)).toBe(403);
    }
  });

  it('will not listen beyond loopback, or on a port that is taken', async () => {
    await expect(startTestServer({ env: { HOST: '0.0.0.0' } })).rejects.toThrow('HOST needs PUBLIC_URL');
    const PORT = new URL(server.url).port;
    await expect(startTestServer({ env: { PORT } })).rejects.toThrow(`Port ${PORT} is in use`);
  });

  it('serves the app under a strict policy that lets it be framed, at each of its routes', async () => {
    for (const route of ['/', '/studio', '/tracks/first', '/oauth/contest?code=1']) {
      const response = await request(server, route);
      expect(await response.text()).toBe('the app');
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-security-policy': expect.stringMatching(
          /^default-src 'self'; script-src 'self' 'wasm-unsafe-eval';(?!.*frame-ancestors)/,
        ),
        'cache-control': 'no-cache',
      });
      expect([...response.headers.keys()].filter((name) => /^(cross-origin|x-frame)/.test(name))).toEqual([]);
    }
  });

  it('never lets sign-in, account pages or the desk be framed', async () => {
    for (const path of ['/auth/oauth2/authorize', '/account/sign-in', '/account/delete', DESK_PATH]) {
      const { headers } = await request(server, path);
      expect(headers.get('Content-Security-Policy'), path).toContain("frame-ancestors 'none'");
    }
  });

  it('never passes the app’s page off as a missing file or a page of the server’s', async () => {
    const missing = ['/missing.js', '/pack/missing', '/pack/..%2fdata/secret'];
    for (const path of [...missing, ...SERVER_PATH_PREFIXES.map((prefix) => prefix.replace(/\/?$/, '/x'))]) {
      expect((await request(server, path)).status, path).toBe(path.startsWith(DESK_PATH) ? 303 : 404);
    }
  });

  it('caches hashed files for good, revalidates the rest, and sends Brotli where it was built', async () => {
    const loop = await request(server, '/pack/loops/0123456789abcdef.flac');
    expect(loop.headers.get('Cache-Control')).toContain('immutable');
    const index = await request(server, '/pack/pack.json');
    expect([index.headers.get('Content-Encoding'), (await index.json()).artist]).toEqual([
      'gzip',
      'Test Artist',
    ]);
    const etag = index.headers.get('ETag')!;
    expect((await request(server, '/pack/pack.json', { headers: { 'If-None-Match': etag } })).status).toBe(
      304,
    );

    const bundle = '/index-0123456789abcdef.js';
    await writeFile(join(server.env.DATA_DIR, '../web', `${bundle}.br`), brotliCompressSync('packed'));
    expect(await (await request(server, bundle, { headers: { 'Accept-Encoding': 'br' } })).text()).toBe(
      'packed',
    );
  });

  it('publishes every call of the contract as OpenAPI', async () => {
    const { paths } = await (await request(server, OPENAPI_PATH)).json();
    const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(api).sort());
    const { parameters, security, responses } = paths['/api/v1/takes/{uploadId}'].put;
    expect(parameters.filter(({ required }) => required).map(({ name }) => name)).toEqual([
      'uploadId',
      'title',
      'termsVersion',
    ]);
    expect(security).toHaveLength(1);
    expect(responses[200].content['application/json'].schema.required).toContain('url');
  });

  it('says when an address is taken, and that it has no mail for a forgotten password', async () => {
    const { email } = await signUpFan(server);
    const { visitor, page } = await beginSignIn(server);
    const again = await visitor.post(page.replace('sign-in', 'sign-up'), {
      name: 'Twin',
      email,
      password: PASSWORD,
    });
    expect(await again.text()).toContain('already has an account');
    expect(await visitor.read(ACCOUNT_PATHS.forgot)).toContain('This server sends no mail');
  });

  it('opens one demo contest, another when that is over, and none once there is a real one', async () => {
    const own = await startOwnServer();
    const demo = await readCurrentContest(own);
    expect(demo).toMatchObject({ title: 'Demo contest', demo: true, status: 'open' });
    await own.restart();
    expect((await readCurrentContest(own)).id).toBe(demo.id);

    own.clock.advance(40 * DAY_MS);
    await own.restart();
    expect(await readCurrentContest(own)).toMatchObject({ demo: true, status: 'open' });

    const operator = await signInOperator(own);
    const real = await operator.createContest();
    expect(real.demo).toBe(false);
    await operator.post(`${real.path}/close`);
    expect(await readCurrentContest(own)).toBeNull();
    own.clock.advance(40 * DAY_MS);
    await own.restart();
    expect(await readCurrentContest(own)).toBeNull();
  });

  it('lets an upload finish when it is stopped, and keeps it, its secret and its sign-ins', async () => {
    const own = await startOwnServer();
    const [fan, operator] = [await signUpFan(own), await signInOperator(own)];
    const { audio, finish } = heldBody();
    const answer = fan.enter(await readCurrentContest(own), { audio });
    await eventually(async () => expect(await own.storedFiles()).toHaveLength(1));

    const restarted = own.restart();
    finish();
    const entry = await (await answer).json();
    await restarted;
    expect(await fan.entries()).toEqual([entry]);
    expect((await operator.open(DESK_PATH)).status).toBe(200);
    expect((await stat(join(own.env.DATA_DIR, 'secret'))).mode & 0o077).toBe(0);
  });

  it('comes back whole from a backup made as the manual says, while it ran', async () => {
    const fan = await signUpFan(server);
    const { url } = await (await fan.host()).json();
    const { DATA_DIR } = server.env;
    const backup = join(DATA_DIR, '../backup');
    await mkdir(backup);
    const database = new Sqlite(join(DATA_DIR, 'music-remix.sqlite'));
    await database.backup(join(backup, 'music-remix.sqlite'));
    database.close();
    for (const name of ['audio', 'secret'])
      await cp(join(DATA_DIR, name), join(backup, name), { recursive: true });

    const restored = await startOwnServer({ env: { DATA_DIR: backup } });
    expect((await request(restored, api.getAccount.path, { headers: fan.headers })).status).toBe(200);
    expect(
      SHORT_TAKE.equals(Buffer.from(await (await request(restored, `${url}/audio`)).arrayBuffer())),
    ).toBe(true);
  });

  it('hides its demo when the same data is made public', async () => {
    const own = await startOwnServer({ isPublic: true, env: { DATA_DIR: server.env.DATA_DIR } });
    expect(await readCurrentContest(own)).toBeNull();
  });

  it('refuses a form past its size limit', async () => {
    const answer = await createVisitor(server).post(ACCOUNT_PATHS.signIn, { email: 'x'.repeat(600_000) });
    expect(answer.status).toBe(413);
  });
});
