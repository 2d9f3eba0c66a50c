import { z } from 'zod';
import type { Backend, RequestContext } from '../Backend';
import { clientNetwork } from '../http/network';
import { countAttempt, forgetAttempts, readCounter, refundAttempt, type Counter } from '../rateLimit';
import { FieldError } from '../site/forms';
import { emailField, passwordField } from './fields';
import { findKnownBrowser, rememberBrowser } from './knownBrowser';
import { inboxCounter } from './letters';

/** Past this many wrong passwords, a network gets fewer tries at each account. A right one still gets in. */
export const NOISY_NETWORK_GUESSES = 300;

export const credentialsSchema = z.object({ email: emailField, password: passwordField });
type Credentials = z.output<typeof credentialsSchema>;

export const findUser = async ({ auth }: Pick<Backend, 'auth'>, email: string) =>
  (await (await auth.$context).internalAdapter.findUserByEmail(email))?.user;

export type User = NonNullable<Awaited<ReturnType<typeof findUser>>>;

/** A public server lets nobody in whose address is not proved. */
export const isAdmitted = ({ settings }: Backend, user: User): boolean =>
  user.emailVerified || !settings.PUBLIC_URL;

export const findPasswordHash = async ({ auth }: Backend, { id }: User) =>
  (await (await auth.$context).internalAdapter.findCredentialAccount(id))?.password;

/** It takes as long for an address that has no account, so that the time tells nothing. */
export async function isPasswordOf(backend: Backend, user: User | undefined, password: string) {
  const { password: hasher } = await backend.auth.$context;
  const hash = user && (await findPasswordHash(backend, user));
  return hash ? hasher.verify({ hash, password }) : hasher.hash(password).then(() => false);
}

/** Guessing from one place locks out only that place, long before it can lock out every unknown browser. */
async function guessCounters(backend: Backend, c: RequestContext, email: string): Promise<Counter[]> {
  const browser = await findKnownBrowser(backend, c, email);
  if (browser) return [['guessByKnownBrowser', browser]];

  const network = clientNetwork(backend, c);
  const guesses = (await readCounter(backend, ['guessByNetwork', network]))?.attempts ?? 0;
  const here = guesses < NOISY_NETWORK_GUESSES ? 'guessByEmailAndNetwork' : 'guessByEmailOnNoisyNetwork';
  return [
    [here, `${email} ${network}`],
    ['guessByEmail', email],
    ['guessByNetwork', network],
  ];
}

/** Gives the account that these open, confirmed or not. */
export async function checkPassword(
  backend: Backend,
  c: RequestContext,
  { email, password }: Credentials,
): Promise<User> {
  // Counted first and given back if right, so that guesses sent together cannot outrun the count.
  const counters = await guessCounters(backend, c, email);
  await countAttempt(backend, counters, backend.mailer ? ', or use “Forgot password”' : '');
  const user = await findUser(backend, email);
  if (!(await isPasswordOf(backend, user, password)) || !user) {
    throw new FieldError('password', 'That email and password do not match an account.');
  }
  await refundAttempt(backend, counters);
  return user;
}

/** Gives the new session's Set-Cookie headers. */
export async function startSession(backend: Backend, c: RequestContext, user: User): Promise<string[]> {
  const { headers } = await backend.auth.api.startSession({ body: { userId: user.id }, returnHeaders: true });
  await rememberBrowser(backend, c, user.email);
  return headers.getSetCookie();
}

/** For someone who has just set the password by its link: no earlier guess stands in their way. */
export async function welcomeOwner(backend: Backend, c: RequestContext, email: string): Promise<void> {
  const here = `${email} ${clientNetwork(backend, c)}`;
  await forgetAttempts(backend, [
    ['guessByEmail', email],
    ['guessByEmailAndNetwork', here],
    ['guessByEmailOnNoisyNetwork', here],
    inboxCounter('password', email),
  ]);
  await rememberBrowser(backend, c, email);
}
