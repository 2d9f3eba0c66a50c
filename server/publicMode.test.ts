import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { api } from '@/services/core/contract/api';
import { PRIVACY_PATH } from '@/services/core/contract/paths';
import { ACCOUNT_PATHS } from './accounts/paths';
import { RATE_LIMITS } from './rateLimit';
import { beginSignIn, newEmail, PASSWORD, readCurrentContest, signInFan, signUpFan } from './testing/fans';
import { startMailbox } from './testing/mailbox';
import { signInOperator } from './testing/operators';
import { createVisitor, request } from './testing/site';
import { startTestServer, type TestServer } from './testing/startTestServer';
import { publicSuite } from './testing/suite/serverSuite';
import { expectRefusal } from './testing/uploads';

describe('one public server on SQLite', () => publicSuite((env) => startTestServer({ isPublic: true, env })));

describe('a public server', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ isPublic: true })));
  afterAll(() => server.stop());

  const signUp = async (email: string, password = PASSWORD) =>
    (await createVisitor(server).post(ACCOUNT_PATHS.signUp, { name: 'Test fan', email, password })).text();

  it('has no demo contest, and serves the app and the artist’s loops only if asked', async () => {
    expect(await readCurrentContest(server)).toBeNull();
    expect(await (await request(server, '/')).text()).toContain('Remix the music of Test Artist');
    expect((await request(server, '/pack/pack.json')).status).toBe(404);

    const asked = await startTestServer({ isPublic: true, env: { SERVE_APP: 'true' } });
    onTestFinished(asked.stop);
    expect(await (await request(asked, '/')).text()).toBe('the app');
    expect((await request(asked, '/pack/pack.json')).status).toBe(200);
  });

  it('keeps to HTTPS, and gives a contact address', async () => {
    const { email } = await signInOperator(server);
    const { headers } = await createVisitor(server).post(ACCOUNT_PATHS.signIn, { email, password: PASSWORD });
    for (const flag of ['Secure', 'HttpOnly', 'SameSite=Lax'])
      expect(headers.get('Set-Cookie')).toContain(flag);
    expect(headers.get('Strict-Transport-Security')).toContain('max-age');
    expect(await (await request(server, PRIVACY_PATH)).text()).toContain('mailto:contact@remix.example');
  });

  it('lets nobody in until their address is confirmed, and sends the link again', async () => {
    const email = newEmail();
    expect(await signUp(email)).toContain(`We have sent an email to ${email}`);
    const { visitor, page } = await beginSignIn(server);
    expect((await visitor.post(page, { email, password: PASSWORD })).status).toBe(200);
    expect(server.mailbox!.lettersTo(email)).toHaveLength(2);

    const link = server.mailbox!.lastLinkTo(email);
    expect((await visitor.open(`${link}x`)).status).toBe(400);
    expect(await visitor.read(link)).toContain('Address confirmed');
    expect((await visitor.post(page, { email, password: PASSWORD })).status).toBe(303);
  });

  it('does not tell a stranger which addresses have accounts', async () => {
    const [{ email }, unknown] = [await signUpFan(server), newEmail()];
    const forgot = async (email: string) =>
      (await createVisitor(server).post(ACCOUNT_PATHS.forgot, { email })).text();
    expect((await forgot(email)).replaceAll(email, unknown)).toBe(await forgot(unknown));
    expect((await signUp(email, 'a stranger’s')).replaceAll(email, unknown)).toBe(await signUp(unknown));

    expect(server.mailbox!.lettersTo(email).at(-1)).toContain('already has one');
    expect((await (await signInFan(server, email)).call(api.getAccount)).status).toBe(200);
  });

  it('resets a password by mail, and signs the account out everywhere', async () => {
    const fan = await signUpFan(server);
    const visitor = createVisitor(server);
    await visitor.post(ACCOUNT_PATHS.forgot, { email: fan.email });
    await visitor.post(server.mailbox!.lastLinkTo(fan.email), { password: 'a new password' });

    await expectRefusal(fan.call(api.getAccount), 401, 'signInRequired');
    expect((await fan.refresh()).status).toBe(400);
    await expect(signInFan(server, fan.email)).rejects.toThrow('do not match');
    expect((await (await signInFan(server, fan.email, 'a new password')).call(api.getAccount)).status).toBe(
      200,
    );
  });

  it('cannot be used to flood an inbox', async () => {
    const { email } = await signUpFan(server);
    for (let tries = 0; tries < 9; tries++) await createVisitor(server).post(ACCOUNT_PATHS.forgot, { email });
    const [, ...afterConfirming] = server.mailbox!.lettersTo(email);
    expect(afterConfirming).toHaveLength(RATE_LIMITS.mailByInbox.max);
  });

  it('says so when it cannot send mail, and lets nobody in unconfirmed', async () => {
    const closed = await startMailbox({ refuses: true });
    onTestFinished(closed.stop);
    const own = await startTestServer({ isPublic: true, env: { SMTP_URL: closed.url } });
    onTestFinished(own.stop);
    expect(own.logLines[0]).toMatch(/Closed for repairs.*check SMTP_URL/);
    const fields = { name: 'Test fan', email: newEmail(), password: PASSWORD };
    const submit = async (page: string) => (await createVisitor(own).post(page, fields)).text();
    expect(await submit(ACCOUNT_PATHS.signUp)).toContain('We could not send mail');
    expect(await submit(ACCOUNT_PATHS.signIn)).toContain('We could not send mail');
  });

  it('counts guesses by the address that the proxy saw, not by one that the sender claims', async () => {
    const { email } = await signUpFan(server);
    const signIn = async (forwardedFor: string, password: string) =>
      (
        await createVisitor(server, { 'X-Forwarded-For': forwardedFor }).post(ACCOUNT_PATHS.signIn, {
          email,
          password,
        })
      ).status;
    for (let guess = 0; guess < RATE_LIMITS.guessByEmailAndNetwork.max; guess++) {
      await signIn(`192.0.2.${guess}, 203.0.113.7`, 'a wrong guess');
    }
    expect(await signIn('192.0.2.99, 203.0.113.7', PASSWORD)).toBe(429);
    expect(await signIn('203.0.113.8', PASSWORD)).toBe(303);
  });

  it.each([
    ['is not the trusted one', '10.0.0.0/8', '203.0.113.7', 'add this proxy to TRUSTED_PROXY'],
    [
      'stands behind an untrusted one',
      'loopback',
      '203.0.113.7, 10.0.0.5',
      'add this proxy to TRUSTED_PROXY',
    ],
    ['names no visitor', 'loopback', '', 'make the proxy send X-Forwarded-For'],
  ])('warns once when the proxy %s', async (_, TRUSTED_PROXY, forwardedFor, remedy) => {
    const own = await startTestServer({ isPublic: true, env: { TRUSTED_PROXY, LOG_LEVEL: 'warn' } });
    onTestFinished(own.stop);
    const headers = { 'X-Forwarded-For': forwardedFor };
    await request(own, '/health', { headers });
    expect(own.logLines).toEqual([]);
    for (const path of ['/', PRIVACY_PATH]) await request(own, path, { headers });
    expect(own.logLines).toEqual([expect.stringContaining(remedy)]);
  });

  it('reports storage that has failed to the health check, and to an uploader as something to retry', async () => {
    const fan = await signUpFan(server);
    expect(await (await request(server, '/health')).json()).toEqual({ database: true, storage: true });
    await rm(join(server.env.DATA_DIR, 'audio'), { recursive: true });

    const health = await request(server, '/health');
    expect([health.status, await health.json()]).toEqual([503, { database: true, storage: false }]);
    await expectRefusal(fan.host(), 500, 'serverError');
    expect((await fan.takes()).takes).toEqual([]);
    expect(server.logLines.join('')).not.toContain(fan.tokens.access_token);
  });
});
