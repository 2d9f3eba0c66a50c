import type { Backend, RequestContext } from '../Backend';
import { clientNetwork } from '../http/network';
import { countAttempt, refundAttempt, tryAttempt, type Counter } from '../rateLimit';
import { RequestError } from '../RequestError';
import type { Letter } from './mail';

const unasked = (subject: string, text: string): Letter => ({
  subject,
  text: `${text}\n\nIf you did not ask for this, you can ignore it.`,
});

// No letter holds the name that was typed, or strangers could write to anyone through us.
export const LETTERS = {
  confirm: (link: string) =>
    unasked(
      'Confirm your email address',
      `Open this link to confirm your address, so that we can reach you if you win:\n\n${link}`,
    ),
  alreadyRegistered: (link: string) =>
    unasked(
      'You already have an account',
      `Someone tried to create an account with this address, which already has one. Sign in from the app, or choose a new password here:\n\n${link}`,
    ),
  password: (link: string) =>
    unasked('Choose a new password', `Open this link to choose a new password. It works once:\n\n${link}`),
  noAccount: () =>
    unasked(
      'There is no account at this address',
      'Someone asked for a new password, but this address has no account. Try the address that you signed up with, or create an account from the app.',
    ),
};

/** Each purpose has its own count, so that letters for one never block another. */
type Purpose = 'signUp' | 'password' | 'noAccount';

export const inboxCounter = (purpose: Purpose, email: string): Counter => [
  'mailByInbox',
  `${purpose} ${email}`,
];

/**
 * Sends a letter that a visitor asked for, and throws unless the mail server takes it. Gives false, having written
 * none, if the inbox has had its share: the links that it holds still work, so a stranger cannot shut its owner out.
 */
export async function mailVisitor(
  backend: Backend,
  c: RequestContext,
  { purpose, email }: { purpose: Purpose; email: string },
  write: () => Promise<Letter>,
): Promise<boolean> {
  const inbox = inboxCounter(purpose, email);
  if (!(await tryAttempt(backend, inbox))) return false;
  try {
    await countAttempt(backend, [['mailByNetwork', clientNetwork(backend, c)]]);
    if (await backend.mailer?.send(email, await write())) return true;
    throw new RequestError(
      'vendorUnreachable',
      'We could not send mail to this address. Check it, or try again in a few minutes.',
    );
  } catch (error) {
    await refundAttempt(backend, [inbox]);
    throw error;
  }
}

export const mailedNotice = (sent: boolean, email: string, next: string): string =>
  sent
    ? `We have sent an email to ${email}. ${next}`
    : `We have already sent several emails to ${email} this hour, and the latest still works. ${next}`;
