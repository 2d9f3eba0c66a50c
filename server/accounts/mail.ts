import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { publisher } from '@/config/publisher';
import { isLoopback, type Settings } from '../settings';

/** Mail servers turn away a sender who opens many connections, as a rush of sign-ups would. */
const MAX_CONNECTIONS = 10;

export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  /** Whether the mail server took it. If not, the reason is logged. */
  send(to: string, letter: Letter): Promise<boolean>;
  /** Logs why the mail server does not let us in, if it does not. */
  check(): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM, CONTACT_EMAIL }: Settings, log: Logger): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback(new URL(SMTP_URL).hostname),
    connectionTimeout: 10_000,
    socketTimeout: 20_000,
  });
  const inTurn = pLimit(MAX_CONNECTIONS);

  return {
    async send(address, { subject, text }) {
      try {
        await inTurn(() =>
          transport.sendMail({
            from: MAIL_FROM,
            replyTo: CONTACT_EMAIL,
            to: { name: '', address },
            subject: `${subject} · ${publisher.appName}`,
            text: `${text}\n`,
          }),
        );
        return true;
      } catch (error) {
        // A mail server's refusal quotes the address.
        const reason = (error as Error).message.replace(/\S+@\S+/g, '(address)');
        log.error({ reason }, 'a letter was not sent');
        return false;
      }
    },
    async check() {
      await transport
        .verify()
        .catch((err) => log.error({ err }, 'mail cannot be sent, so nobody can sign up: check SMTP_URL'));
    },
  };
}
