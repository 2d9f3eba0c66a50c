import { expect, it, onTestFinished, vi } from 'vitest';
import { startMailbox } from '../testing/mailbox';
import { createMailer } from './mail';

// The mailbox is on loopback, and stands in for one that is not.
vi.mock('../settings', () => ({ isLoopback: () => false }));

it('sends nothing to a mail server elsewhere that has no TLS', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const { sendLink } = createMailer({ SMTP_URL: mailbox.url, MAIL_FROM: 'contest@remix.example' }, console);
  await expect(sendLink('password', 'fan@example.com', 'https://remix.example')).rejects.toThrow('STARTTLS');
  expect(mailbox.lettersTo('fan@example.com')).toEqual([]);
});
