import { z } from 'zod';
import type { Backend, RequestContext } from '../Backend';
import { clientAddress } from '../http/guards';
import { countAttempt, forgetAttempts } from '../rateLimit';
import { RequestError } from '../RequestError';
import { FieldError } from '../site/forms';
import { emailField, passwordField } from './fields';
import { authRefusal } from './users';

export const credentialsSchema = z.object({ email: emailField, password: passwordField });

/** Gives the new session's Set-Cookie headers, or null if the password is right but the address unconfirmed. */
export async function checkPassword(
  backend: Backend,
  c: RequestContext,
  credentials: z.output<typeof credentialsSchema>,
): Promise<string[] | null> {
  const address = clientAddress(backend, c);
  // Guessing from one place locks out only that place, long before it can lock out the owner.
  const guesser = `${credentials.email} ${address}`;
  await countAttempt(backend, 'passwordFormByAddress', address);
  await countAttempt(backend, 'signInByEmailAndAddress', guesser);
  await countAttempt(backend, 'signInByEmail', credentials.email);

  const cookies = await backend.auth.api.signInEmail({ body: credentials, returnHeaders: true }).then(
    ({ headers }) => headers.getSetCookie(),
    (error) => {
      if (authRefusal(error) === 'EMAIL_NOT_VERIFIED') return null;
      throw new FieldError('password', 'That email and password do not match an account.');
    },
  );
  await forgetAttempts(backend, 'signInByEmailAndAddress', guesser);
  return cookies;
}

/** Comes before anything that sends a letter. better-auth only logs a failure to send, and the user would wait in vain. */
export async function prepareToMail(backend: Backend, c: RequestContext, email: string): Promise<void> {
  await countAttempt(backend, 'mailByAddress', clientAddress(backend, c));
  await countAttempt(backend, 'mailByEmail', email);
  if (backend.mailer && !(await backend.mailer.check())) {
    throw new RequestError('vendorUnreachable', 'We cannot send mail just now. Try again in a few minutes.');
  }
}
