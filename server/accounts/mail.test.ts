import { expect, it, onTestFinished, vi } from 'vitest';
import { startMailbox } from '../testing/mailbox';
import { createMailer } from './mail';

// The mailbox is on loopback, and stands in for one that is not.
vi.mock('../settings', () => ({ isLoopback: () => false }));

it('sends nothing to a mail server elsewhere that has no TLS', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const log = { error: vi.fn() };
  const { send } = createMailer({ SMTP_URL: mailbox.url, MAIL_FROM: 'contest@remix.example' }, log);
  expect(await send('fan@example.com', { subject: 'Hello', text: 'A secret link.' })).toBe(false);
  expect(log.error.mock.calls[0][0].reason).toContain('STARTTLS');
  expect(mailbox.lettersTo('fan@example.com')).toEqual([]);
});
