import { sql } from 'kysely';
import { z } from 'zod';
import type { Backend, RequestContext } from '../Backend';
import { clientNetwork } from '../http/network';
import { refundAttempt, tooManyTries } from '../rateLimit';
import { FieldError } from '../site/forms';
import { findPasswordHash, findUser, isPasswordOf, type User } from './credentials';
import { emailField, nameField, newPasswordField } from './fields';
import { inboxCounter, LETTERS, mailVisitor } from './letters';
import { issueLink } from './links';
import { ACCOUNT_PATHS } from './paths';

export const signUpSchema = z.object({ name: nameField, email: emailField, password: newPasswordField });
type SignUp = z.output<typeof signUpSchema>;

/** Null if the address has an account. Not by better-auth's own sign-up, which refuses such addresses as r&b@…. */
async function createUser(backend: Backend, { name, email, password }: SignUp): Promise<User | null> {
  const { internalAdapter, password: hasher } = await backend.auth.$context;
  const hash = await hasher.hash(password);
  const user = await internalAdapter
    .createUser({ name, email, emailVerified: false }, { method: 'email-password' })
    .catch(async (error) => ((await findUser(backend, email)) ? null : Promise.reject(error)));
  if (user) {
    await internalAdapter.linkAccount({
      userId: user.id,
      providerId: 'credential',
      accountId: user.id,
      password: hash,
    });
  }
  return user;
}

export async function signUpAtOnce(backend: Backend, signUp: SignUp): Promise<User> {
  const user = await createUser(backend, signUp);
  if (!user) throw new FieldError('email', 'This address already has an account. Sign in instead.');
  return user;
}

/** Two people have claimed the address, and either may be a stranger. Whoever opens a link will choose afresh. */
async function dropUnconfirmedPassword({ db }: Backend, email: string): Promise<void> {
  const unconfirmed = db
    .selectFrom('user')
    .select('id')
    .where('email', '=', email)
    .where(sql<boolean>`not "emailVerified"`);
  await db.deleteFrom('account').where('userId', 'in', unconfirmed).execute();
}

const confirmLetter = async (backend: Backend, user: User) =>
  LETTERS.confirm(await issueLink(backend, 'confirm', user.id));

export const askToConfirm = (backend: Backend, c: RequestContext, user: User) =>
  mailVisitor(backend, c, { purpose: 'signUp', email: user.email }, () => confirmLetter(backend, user));

/** It answers alike for an address that has an account, whose owner is told by mail. Gives whether a letter went. */
export async function signUpByMail(backend: Backend, c: RequestContext, signUp: SignUp): Promise<boolean> {
  const { email, password } = signUp;
  const sent = await mailVisitor(backend, c, { purpose: 'signUp', email }, async () => {
    const created = !(await findUser(backend, email)) && (await createUser(backend, signUp));
    if (created) return confirmLetter(backend, created);

    const user = (await findUser(backend, email)) as User;
    if (!(await isPasswordOf(backend, user, password))) await dropUnconfirmedPassword(backend, email);
    return user.emailVerified
      ? LETTERS.alreadyRegistered(backend.origins[0] + ACCOUNT_PATHS.forgot)
      : confirmLetter(backend, user);
  });
  if (sent) return true;

  if (!(await findUser(backend, email))) throw await tooManyTries(backend, inboxCounter('signUp', email));
  await dropUnconfirmedPassword(backend, email);
  return false;
}

/** Gives the link at which a password must first be chosen, if the address was claimed twice. */
export async function confirmAddress(
  backend: Backend,
  c: RequestContext,
  user: User,
): Promise<string | null> {
  if (user.emailVerified) return null;
  if (!(await findPasswordHash(backend, user))) return issueLink(backend, 'password', user.id);
  await (await backend.auth.$context).internalAdapter.updateUser(user.id, { emailVerified: true });
  // The letter was wanted, so a venue's sign-ups never run out.
  await refundAttempt(backend, [['mailByNetwork', clientNetwork(backend, c)]]);
  return null;
}
