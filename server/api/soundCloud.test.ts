import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { api } from '@/services/core/contract/api';
import { phoneRedirectUri, SOUNDCLOUD_RETURN_PATH, soundCloudState } from '@/services/core/contract/oauth';
import { RATE_LIMITS } from '../rateLimit';
import { postForm } from '../testing/fans';
import { request } from '../testing/site';
import { startTestServer, type TestServer } from '../testing/startTestServer';
import { expectRefusal } from '../testing/uploads';

const CODE_GRANT = {
  grant_type: 'authorization_code',
  code: 'the-code',
  code_verifier: 'the-verifier',
  redirect_uri: phoneRedirectUri('audioService'),
};
const REFRESH_GRANT = { grant_type: 'refresh_token', refresh_token: 'the-refresh-token' };

describe('the SoundCloud token broker', () => {
  let server: TestServer;
  let calls: object[];
  let reply: (response: ServerResponse) => void;
  const standIn = createServer(async (call, response) => {
    calls.push({ path: call.url, ...Object.fromEntries(new URLSearchParams(await text(call))) });
    reply(response);
  });
  const broker = (fields: Record<string, string>) => postForm(server, api.getSoundCloudToken.path, fields);

  beforeAll(async () => {
    await once(standIn.listen(0, '127.0.0.1'), 'listening');
    const SOUNDCLOUD_AUTH_URL = `http://127.0.0.1:${standIn.address().port}`;
    server = await startTestServer({
      env: { SOUNDCLOUD_CLIENT_ID: 'the-id', SOUNDCLOUD_CLIENT_SECRET: 'the-secret', SOUNDCLOUD_AUTH_URL },
    });
  });
  beforeEach(() => {
    calls = [];
    reply = (response) => response.end('{"access_token":"the-access-token"}');
    server.clock.advance(RATE_LIMITS.soundCloudByNetwork.windowMs);
  });
  afterAll(async () => {
    standIn.close();
    await server.stop();
  });

  it.each([CODE_GRANT, REFRESH_GRANT])(
    'adds the secret to a $grant_type grant, and drops other fields',
    async (grant) => {
      const answer = await broker({ ...grant, scope: 'everything' });
      expect(await answer.json()).toEqual({ access_token: 'the-access-token' });
      expect(answer.headers.get('Cache-Control')).toBe('no-store');
      expect(calls).toEqual([
        { path: '/oauth/token', ...grant, client_id: 'the-id', client_secret: 'the-secret' },
      ]);
      expect(server.logLines.join('')).not.toMatch(/the-\w+/);
    },
  );

  it('takes the one redirect, which hands the answer to a browser or a phone and nowhere else', async () => {
    expect((await broker({ ...CODE_GRANT, redirect_uri: server.url + SOUNDCLOUD_RETURN_PATH })).status).toBe(
      200,
    );
    const answer = (state: string) =>
      request(
        server,
        `${SOUNDCLOUD_RETURN_PATH}?${new URLSearchParams({ code: 'the-code"', state, next: 'elsewhere' })}`,
      );

    expect((await answer(soundCloudState('browser', '1'))).headers.get('Location')).toBe(
      '/oauth/audioService?code=the-code%22&state=browser.1',
    );
    expect(await (await answer(soundCloudState('phone', '1'))).text()).toContain(
      'href="musicremix://oauth/audioService?code=the-code%22&amp;state=phone.1"',
    );
    expect((await answer('//elsewhere.example')).status).toBe(400);
    expect(server.logLines.join('')).not.toContain('the-code');
  });

  it('tells the app the client’s id, and never its secret', async () => {
    const about = await (await request(server, api.getAbout.path)).text();
    expect(JSON.parse(about).soundCloud.clientId).toBe('the-id');
    expect(about).not.toContain('the-secret');
  });

  it('allows no other grant, and no other redirect', async () => {
    await expectRefusal(broker({ grant_type: 'client_credentials' }), 400, 'badRequest');
    for (const redirect_uri of [
      'https://elsewhere.example/oauth/audioService',
      phoneRedirectUri('contest'),
    ]) {
      await expectRefusal(broker({ ...CODE_GRANT, redirect_uri }), 400, 'badRequest');
    }
    expect(calls).toEqual([]);
  });

  it('passes a refusal on, but follows no redirect and shows no error page', async () => {
    reply = (response) => response.writeHead(401).end('{"error":"invalid_grant"}');
    const refused = await broker(REFRESH_GRANT);
    expect([refused.status, await refused.json()]).toEqual([401, { error: 'invalid_grant' }]);

    reply = (response) => response.writeHead(307, { Location: '/elsewhere' }).end();
    await expectRefusal(broker(REFRESH_GRANT), 502, 'vendorUnreachable');
    reply = (response) => response.writeHead(503).end('<html>Down</html>');
    await expectRefusal(broker(REFRESH_GRANT), 502, 'vendorUnreachable');
    expect(calls).toHaveLength(3);
  });

  it('is rate limited', async () => {
    const { max } = RATE_LIMITS.soundCloudByNetwork;
    for (let sent = 0; sent < max; sent++) await broker(REFRESH_GRANT);
    await expectRefusal(broker(REFRESH_GRANT), 429, 'rateLimited');
    expect(calls).toHaveLength(max);
  });
});
