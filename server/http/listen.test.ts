import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { expect, it, onTestFinished } from 'vitest';
import { listen } from './listen';

it('takes all of a body that it refused unread, so that a browser hears why and can use the connection again', async () => {
  const listener = await listen({ host: '127.0.0.1', port: 0 });
  listener.serve(new Hono().use(bodyLimit({ maxSize: 1000 })).all('/', (context) => context.text('Fine')));
  onTestFinished(listener.close);

  // More than the system's buffers hold.
  const body = Buffer.alloc(32_000_000);
  const browser = connect(listener.port, '127.0.0.1');
  await once(browser, 'connect');
  browser.write(`POST / HTTP/1.1\r\nHost: app\r\nContent-Length: ${body.length}\r\n\r\n`);
  await new Promise((resolve) => browser.write(body, resolve));
  browser.write('GET / HTTP/1.1\r\nHost: app\r\nConnection: close\r\n\r\n');
  expect((await text(browser)).match(/HTTP\/1\.1 \d+/g)).toEqual(['HTTP/1.1 413', 'HTTP/1.1 200']);
});
