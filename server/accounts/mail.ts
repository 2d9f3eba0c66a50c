import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { publisher } from '@/config/publisher';
import { isLoopback, type Settings } from '../settings';

const IGNORE = 'If you did not ask for this, you can ignore it.';

// No letter holds the name that was typed, or strangers could write to anyone through us.
const LETTERS = {
  verify: {
    subject: 'Confirm your email address',
    text: (link: string) =>
      `Open this link to confirm your address, so that we can reach you if you win:\n\n${link}`,
  },
  alreadyRegistered: {
    subject: 'You already have an account',
    text: (link: string) =>
      `Someone tried to create an account with this address, which already has one. Sign in from the app, or choose a new password here:\n\n${link}`,
  },
  password: {
    subject: 'Choose a new password',
    text: (link: string) => `Open this link to choose a new password. It works once:\n\n${link}`,
  },
};

export type SendLink = (letter: keyof typeof LETTERS, to: string, link: string) => Promise<void>;

export interface Mailer {
  sendLink: SendLink;
  /** Whether the mail server lets us in. If not, the reason is logged. */
  check(): Promise<boolean>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, log: Logger): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback(new URL(SMTP_URL).hostname),
    connectionTimeout: 10_000,
    socketTimeout: 20_000,
  });
  const sendLink: SendLink = async (letter, to, link) => {
    const { subject, text } = LETTERS[letter];
    await transport.sendMail({
      from: MAIL_FROM,
      to,
      subject: `${subject} · ${publisher.appName}`,
      text: `${text(link)}\n\n${IGNORE}\n`,
    });
  };
  const check = () =>
    transport.verify().catch((err) => {
      log.error({ err }, 'mail cannot be sent, so nobody can sign up: check SMTP_URL');
      return false;
    });
  return { sendLink, check };
}
