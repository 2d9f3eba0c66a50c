import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const unquote = (quotedPrintable: string) =>
  quotedPrintable
    .replaceAll('=\r\n', '')
    .replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** A real SMTP server on loopback that keeps what it is sent. It has no TLS. */
export async function startMailbox({ refuses = false } = {}) {
  const letters: { to: string; body: string }[] = [];
  const refused = new Set<string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(refuses ? new Error('Closed for repairs') : undefined),
    onRcptTo: ({ address }, _session, done) =>
      done(refused.has(address) ? new Error(`<${address}> is full`) : undefined),
    async onData(stream, session, done) {
      // A sender that is killed in mid-letter has sent nothing.
      const message = await text(stream).catch(() => null);
      if (message === null) return;
      const body = message.slice(message.indexOf('\r\n\r\n'));
      letters.push({
        to: session.envelope.rcptTo[0].address,
        body: message.includes('Encoding: quoted-printable') ? unquote(body) : body,
      });
      done();
    },
  });
  // Such a sender may also reset its connection, which the library reports as the server's own error.
  server.on('error', (error) => {
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error;
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const lettersTo = (email: string) => letters.filter(({ to }) => to === email).map(({ body }) => body);

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    lettersTo,
    /** Addresses for which it takes no mail. */
    refused,
    lastLinkTo: (email: string) =>
      lettersTo(email)
        .at(-1)!
        .match(/https?:\S+/)![0],
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
