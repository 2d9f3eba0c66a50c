import { serve as listen } from '@hono/node-server';
import { appFiles } from '../../server/site/appFiles';
import { DEMO_PACK_DIR, WEB_APP_DIR } from '../packagePaths';

export async function serve(options: { pack?: string; phone?: boolean }): Promise<void> {
  const app = appFiles({ webDir: WEB_APP_DIR, packDir: options.pack ?? DEMO_PACK_DIR });
  listen({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(process.env.PORT ?? 8787) }, ({ port }) =>
    console.log(`Music Remix is at http://127.0.0.1:${port}`),
  );
}
