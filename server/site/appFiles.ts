import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { secureHeaders } from 'hono/secure-headers';
import { SERVER_PATH_PREFIXES } from '@/services/core/contract/paths';
import { PACK_INDEX_FILE } from '@/services/core/pack/format';

export interface AppFolders {
  webDir: string;
  packDir: string;
}

/** A name that changes with the file's content, such as `index-3fa9c1d2.js` or `icon.3fa9c1d2@2x.png`. */
const HASHED_NAME = /[./-][0-9a-f]{8,}(@\dx)?\.\w+$/;

/** What must be answered before these files, or the app's page would stand in for a missing one. */
export const SERVER_ROUTES = SERVER_PATH_PREFIXES.map((prefix) => prefix.replace(/\/?$/, '/*'));

export const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';

const appHeaders = secureHeaders({
  // An artist may frame the app on their own site. The server's pages, sign-in among them, refuse every frame.
  xFrameOptions: false,
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // The exporter's codecs are WebAssembly, and its AAC encoder starts a worker from a blob.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    // react-native-web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    mediaSrc: ["'self'", 'blob:'],
    // Users name their own Mastodon server.
    connectSrc: ["'self'", 'blob:', 'https:', 'http://127.0.0.1:*', 'http://localhost:*'],
    objectSrc: ["'none'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
  },
});

const caching: MiddlewareHandler = async (c, next) => {
  await next();
  const lasting = c.res.ok && HASHED_NAME.test(c.req.path);
  c.header('Cache-Control', lasting ? CACHE_FOR_GOOD : 'no-cache');
};

/** The browser app at `/`, and its pack at `/pack/`. */
export function appFiles({ webDir, packDir }: AppFolders) {
  const appShell = serveStatic({ root: webDir, path: 'index.html', precompressed: true });

  return new Hono()
    .use(appHeaders, caching)
    .use(`/pack/${PACK_INDEX_FILE}`, compress({ threshold: 0 }))
    .use((c, next) => (HASHED_NAME.test(c.req.path) ? next() : etag()(c, next)))
    .get(
      '/pack/*',
      serveStatic({
        root: packDir,
        rewriteRequestPath: (path) => path.slice('/pack'.length),
      }),
      (c) => c.notFound(),
    )
    .get('*', serveStatic({ root: webDir, precompressed: true }), async (c, next) =>
      // The app's own routes have no extension. A missing file must stay missing, or it would be cached as HTML.
      /\.\w+$/.test(c.req.path) ? c.notFound() : appShell(c, next),
    );
}
