import { expect, it } from 'vitest';
import { api } from '@/services/core/contract/api';
import { OAUTH, phoneRedirectUri, webRedirectUri } from '@/services/core/contract/oauth';
import { ACCOUNT_PATHS } from '../../accounts/paths';
import { RATE_LIMITS } from '../../rateLimit';
import { beginSignIn, PASSWORD, postForm, signInFan, signUpFan } from '../fans';
import { locationOf, request } from '../site';
import { expectRefusal } from '../uploads';
import type { Stage } from './stage';

export function signInCases(stage: Stage) {
  const me = (token: string) =>
    request(stage.server, api.getAccount.path, { headers: { Authorization: `Bearer ${token}` } });

  it('returns to the app with its state and our issuer, and a code that works once', async () => {
    const { email } = await signUpFan(stage.server, { name: 'Ada' });
    const { visitor, page, state, exchange } = await beginSignIn(stage.server);
    const redirect = await locationOf(
      visitor.post(page, { email: ` ${email.toUpperCase()} `, password: PASSWORD }),
    );

    const { issuer } = await (await request(stage.server, api.getAbout.path)).json();
    expect(redirect.split('?')[0]).toBe(webRedirectUri(stage.server.url, 'contest'));
    expect(Object.fromEntries(new URL(redirect).searchParams)).toMatchObject({ state, iss: issuer });
    expect(visitor.cookie()).not.toContain('session');

    const { access_token } = await (await exchange(redirect)).json();
    expect(await (await me(access_token)).json()).toMatchObject({ displayName: 'Ada', email });
    expect(await (await exchange(redirect)).json()).toMatchObject({ error: 'invalid_grant' });
  });

  it('refuses a wrong verifier, and a request without PKCE', async () => {
    const { email } = await signUpFan(stage.server);
    const { visitor, page, exchange } = await beginSignIn(stage.server);
    const redirect = await locationOf(visitor.post(page, { email, password: PASSWORD }));
    expect((await exchange(redirect, 'x'.repeat(43))).ok).toBe(false);
    expect((await beginSignIn(stage.server, { code_challenge_method: 'plain' })).page).toContain('error=');
  });

  it('returns only to its own redirects, even if the page’s address is changed', async () => {
    const { email } = await signUpFan(stage.server);
    const foreign = [
      'https://elsewhere.example/oauth/contest',
      'http://127.0.0.1:9/oauth/contest',
      webRedirectUri(stage.server.url, 'social'),
      phoneRedirectUri('audioService'),
    ];
    for (const redirect_uri of foreign) {
      expect((await beginSignIn(stage.server, { redirect_uri })).page).toMatch(/^\/account\/problem/);
      const { visitor, page } = await beginSignIn(stage.server);
      const changed = page.replace(/redirect_uri=[^&]*/, `redirect_uri=${encodeURIComponent(redirect_uri)}`);
      expect(await locationOf(visitor.post(changed, { email, password: PASSWORD }))).toMatch(
        /^\/account\/problem/,
      );
    }
  });

  it('asks for the password and for consent each time before it returns to the phone’s scheme', async () => {
    const { email } = await signUpFan(stage.server);
    const toPhone = { redirect_uri: phoneRedirectUri('contest') };
    const { visitor } = await beginSignIn(stage.server);
    const answer = async (choice: string) => {
      const { page, exchange } = await beginSignIn(stage.server, { ...toPhone, prompt: 'none' }, visitor);
      expect(page).toContain(ACCOUNT_PATHS.signIn);
      const consent = await locationOf(visitor.post(page, { email, password: PASSWORD }));
      expect(await visitor.read(consent)).toContain('Continue to the app?');
      return { exchange, redirect: await locationOf(visitor.post(consent, { answer: choice })) };
    };

    const allowed = await answer('allow');
    expect(allowed.redirect).toMatch(/^musicremix:\/\/oauth\/contest\?code=/);
    expect((await allowed.exchange(allowed.redirect)).status).toBe(200);
    expect((await answer('cancel')).redirect).toMatch(/^musicremix:\/\/oauth\/contest\?error=access_denied/);
  });

  it('refreshes again after a lost reply, and long after the sign-in page’s session has gone', async () => {
    const fan = await signUpFan(stage.server);
    await fan.refresh();
    const second = await (await fan.refresh()).json();
    expect((await me(second.access_token)).status).toBe(200);

    const { id } = await (await me(second.access_token)).json();
    const sessions = stage.db.updateTable('session').set({ expiresAt: new Date(0).toISOString() });
    await sessions.where('userId', '=', id).execute();
    const third = await (await fan.refresh(second.refresh_token)).json();
    expect((await me(third.access_token)).status).toBe(200);

    await stage.db.deleteFrom('session').where('userId', '=', id).execute();
    const fourth = await (await fan.refresh(third.refresh_token)).json();
    expect((await me(fourth.access_token)).status).toBe(200);
  });

  it('ends both tokens on sign-out, and only on that device', async () => {
    const fan = await signUpFan(stage.server);
    const otherDevice = await signInFan(stage.server, fan.email);
    expect((await postForm(stage.server, OAUTH.revokePath, { token: fan.tokens.refresh_token })).status).toBe(
      200,
    );
    await expectRefusal(fan.call(api.getAccount), 401, 'signInRequired');
    expect((await otherDevice.call(api.getAccount)).status).toBe(200);
    expect((await fan.refresh()).status).toBe(400);
  });

  it('stops guesses at a password for a while', async () => {
    const { email } = await signUpFan(stage.server);
    const { visitor, page } = await beginSignIn(stage.server);
    const { max, windowMs } = RATE_LIMITS.guessByEmailAndNetwork;
    for (let guess = 0; guess < max; guess++) {
      expect((await visitor.post(page, { email, password: 'a wrong guess' })).status).toBe(400);
    }
    const refused = await visitor.post(page, { email, password: PASSWORD });
    expect([refused.status, await refused.text()]).toEqual([429, expect.stringContaining('Too many tries')]);

    stage.server.clock.advance(windowMs);
    expect((await visitor.post(page, { email, password: PASSWORD })).status).toBe(303);
  });

  it.each([
    'oauth2/register',
    'oauth2/create-client',
    'sign-up/email',
    'sign-in/email',
    'check-access-token',
    'start-session',
  ])('does not offer the library’s %s', async (path) => {
    expect((await stage.operator.post(`${OAUTH.issuerPath}/${path}`)).status).toBe(404);
  });
}
