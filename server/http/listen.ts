import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { NodeEnv } from '../Backend';
import { HOUR_MS, MINUTE_MS } from '../time';

/** Room for the largest upload on a slow connection. */
export const MAX_REQUEST_MS = HOUR_MS;
export const MAX_SILENCE_MS = 2 * MINUTE_MS;
/** Longer than proxies keep an idle connection, so that none sends a request down one that is closing. */
const KEEP_ALIVE_MS = 75_000;
/** Under the 30 s that service managers commonly allow. */
const SHUTDOWN_GRACE_MS = 25_000;
const FLUSH_MS = 500;

interface Options {
  host: string;
  port: number;
  tls?: { key: string; cert: string };
}

export interface Listener {
  port: number;
  /** A step of its own, as the app's links depend on the port. Call it before awaiting anything. */
  serve(app: Pick<Hono<NodeEnv>, 'fetch'>): void;
  /** Takes no more connections, and lets the requests in hand finish. */
  close(): Promise<void>;
}

const REMEDIES: Record<string, (options: Options) => string> = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Stop what uses it, or set PORT to another.`,
  EACCES: ({ port }) => `This user may not open port ${port}. Set PORT to one above 1023.`,
};

export async function listen(options: Options): Promise<Listener> {
  const limits = { requestTimeout: MAX_REQUEST_MS, keepAliveTimeout: KEEP_ALIVE_MS };
  const server = options.tls ? createSecureServer({ ...limits, ...options.tls }) : createServer(limits);
  server.timeout = MAX_SILENCE_MS;
  await once(server.listen(options.port, options.host), 'listening').catch((error) => {
    throw new Error(REMEDIES[error.code]?.(options) ?? `Cannot listen on ${options.host}: ${error.message}`);
  });

  const inHand = new Set<Promise<Response>>();
  return {
    port: (server.address() as AddressInfo).port,
    serve(app) {
      const answer = getRequestListener(
        (request, bindings) => {
          const response = Promise.resolve(app.fetch(request, bindings)).finally(() =>
            inHand.delete(response),
          );
          inHand.add(response);
          return response;
        },
        // Browsers read no answer until they have sent everything. Were the rest of a refused upload cut off,
        // they would report a network error in place of the reason.
        { autoCleanupIncoming: false },
      );
      server.on('request', (incoming, outgoing) => {
        // A body that was looked at and left has a stream, which would pause it again as soon as that is full.
        outgoing.once('finish', () => incoming.removeAllListeners('data').resume());
        if (!server.listening) outgoing.setHeader('Connection', 'close');
        void answer(incoming, outgoing);
      });
    },
    async close() {
      const closed = once(server.close(), 'close');
      const finished = async () => {
        while (inHand.size > 0) await Promise.allSettled(inHand);
      };
      await Promise.race([finished(), setTimeout(SHUTDOWN_GRACE_MS, null, { ref: false })]);
      server.closeIdleConnections();
      await Promise.race([closed, setTimeout(FLUSH_MS, null, { ref: false })]);
      server.closeAllConnections();
      await finished();
    },
  };
}
