import { once } from 'node:events';
import { connect } from 'node:net';
import { createTransport } from 'nodemailer';
import { expect, it } from 'vitest';
import { startMailbox } from './mailbox';

it.each(['destroy', 'resetAndDestroy'])(
  'keeps nothing of a letter cut off by %s, and takes the next',
  async (cut) => {
    const mailbox = await startMailbox();
    const sender = connect(Number(new URL(mailbox.url).port), '127.0.0.1');
    await once(sender, 'data');
    for (const line of ['HELO app', 'MAIL FROM:<app@example.com>', 'RCPT TO:<fan@example.com>', 'DATA']) {
      sender.write(`${line}\r\n`);
      await once(sender, 'data');
    }
    sender.write('Subject: Half');
    sender[cut]();

    await createTransport(mailbox.url).sendMail({
      from: 'app@example.com',
      to: 'fan@example.com',
      text: 'Whole',
    });
    await mailbox.stop();
    expect(mailbox.lettersTo('fan@example.com')).toEqual([expect.stringContaining('Whole')]);
  },
);
