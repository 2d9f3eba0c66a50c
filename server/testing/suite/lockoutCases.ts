import { expect, it } from 'vitest';
import { NOISY_NETWORK_GUESSES } from '../../accounts/credentials';
import { addOperator } from '../../accounts/operators';
import { ACCOUNT_PATHS } from '../../accounts/paths';
import { RATE_LIMITS, readCounter, tryAttempt, type Counter } from '../../rateLimit';
import { readSettings } from '../../settings';
import { newEmail, PASSWORD, signInFan, signUpFan } from '../fans';
import { signInOperator } from '../operators';
import { createVisitor } from '../site';
import type { Stage } from './stage';

/** The addresses here are only ever written in a header. */
export function lockoutCases(stage: Stage) {
  const counts = () => ({ db: stage.db, now: stage.server.now });
  const spent = async (counter: Counter) => (await readCounter(counts(), counter))?.attempts ?? 0;
  const spend = async (counter: Counter, attempts: number) => {
    for (let done = 0; done < attempts; done++) await tryAttempt(counts(), counter);
  };
  const from = (address: string) => createVisitor(stage.server, { 'X-Forwarded-For': address });
  const signIn = async (address: string, email: string, password = PASSWORD) =>
    (await from(address).post(ACCOUNT_PATHS.signIn, { email, password })).status;

  it('takes an IPv6 /64 for one guesser, whose refused tries cost nobody anything', async () => {
    const { email } = await signUpFan(stage.server);
    const { max } = RATE_LIMITS.guessByEmailAndNetwork;
    const guesses = Array.from({ length: 110 }, (_, host) =>
      signIn(`2001:db8:0:7::${host}`, email, 'a wrong guess'),
    );
    expect((await Promise.all(guesses)).filter((status) => status === 400)).toHaveLength(max);
    expect(await spent(['guessByNetwork', '2001:db8:0:7'])).toBe(max);
    expect(await signIn('2001:db8:0:8::1', email)).toBe(303);
  });

  it('lets a known browser, or anyone after a new password, past guesses from everywhere', async () => {
    const operator = await signInOperator(stage.server);
    const { email } = operator;
    await spend(['guessByEmail', email], RATE_LIMITS.guessByEmail.max);
    expect(await signIn('203.0.113.20', email)).toBe(429);
    expect(await spent(['guessByEmailAndNetwork', `${email} 203.0.113.20`])).toBe(0);
    expect((await stage.operator.post(ACCOUNT_PATHS.signIn, { email, password: PASSWORD })).status).toBe(429);
    expect((await operator.post(ACCOUNT_PATHS.signIn, { email, password: PASSWORD })).status).toBe(303);

    await from('203.0.113.20').post(await addOperator(readSettings(stage.server.env), email), {
      password: PASSWORD,
    });
    expect(await signIn('203.0.113.20', email)).toBe(303);
  });

  it('stops guesses from a known browser too', async () => {
    const operator = await signInOperator(stage.server);
    const guess = async () =>
      (await operator.post(ACCOUNT_PATHS.signIn, { email: operator.email, password: 'a wrong guess' }))
        .status;
    await Promise.all(Array.from({ length: RATE_LIMITS.guessByKnownBrowser.max }, guess));
    expect(await guess()).toBe(429);
  });

  it('lets a right password in from a network where someone else has been guessing', async () => {
    const [{ email }, venue] = [await signUpFan(stage.server), '203.0.113.30'];
    await spend(['guessByNetwork', venue], NOISY_NETWORK_GUESSES);
    const [target, statuses] = [newEmail(), [] as number[]];
    for (let guess = 0; guess < 4; guess++) statuses.push(await signIn(venue, target, 'a wrong guess'));
    expect(statuses).toEqual([400, 400, 400, 429]);
    expect(await signIn(venue, email)).toBe(303);
  });

  it('spends nothing of a network’s on fans who confirm and sign in, or on letters that it held back', async () => {
    const budgets = () =>
      Promise.all([spent(['mailByNetwork', '203.0.113.1']), spent(['guessByNetwork', '203.0.113.1'])]);
    const before = await budgets();
    const { email } = await signUpFan(stage.server);
    await signInFan(stage.server, email);
    expect(await budgets()).toEqual(before);

    for (let tries = 0; tries < 9; tries++) await from('203.0.113.40').post(ACCOUNT_PATHS.forgot, { email });
    expect(await spent(['mailByNetwork', '203.0.113.40'])).toBe(RATE_LIMITS.mailByInbox.max);
  });
}
