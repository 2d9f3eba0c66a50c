import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

export async function listen(app: Hono) {
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** A host that serves the files in `root`, with no header of ours and no stand-in for a missing page. */
export async function startStaticHost() {
  const root = await mkdtemp(join(tmpdir(), 'music-remix-host-'));
  const missed: string[] = [];
  const { url, close } = await listen(
    new Hono()
      .use(serveStatic({ root }))
      .notFound((c) => (missed.push(c.req.path), c.text('Not found', 404))),
  );
  return {
    root,
    url,
    missed,
    async stop() {
      close();
      await rm(root, { recursive: true, force: true });
    },
  };
}
