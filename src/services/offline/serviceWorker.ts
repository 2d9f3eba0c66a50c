// Keeps the app itself, and the covers. The page keeps the loops, as it can tell a good one from a bad.
import { clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { SERVER_PATH_PREFIXES } from '../core/contract/paths';
import { PACK_CACHE, STATIC_HOST, TAKE_OVER } from './messages';

/** Filled in by the build: what every visit needs, and what is kept only once it has been used. */
declare const FIRST_FILES: PrecacheEntry[];
declare const LATER_FILES: PrecacheEntry[];
declare const self: {
  location: URL;
  onmessage(event: { data: unknown; waitUntil(work: Promise<unknown>): void }): void;
  onactivate(event: { waitUntil(work: Promise<unknown>): void }): void;
  clients: { matchAll(options: { includeUncontrolled: true }): Promise<{ url: string }[]> };
  skipWaiting(): Promise<void>;
};

const FILE_PATH = /^[^?]*\.\w+(\?|$)/;

const folder = new URL('.', self.location.href).href;
const laterCache = `later ${folder}`;
/** A file whose name stays the same from build to build is kept under its revision. */
const laterKeys = new Map(
  LATER_FILES.map(({ url, revision }) => [folder + url, `${folder}${url}?${revision}`]),
);
const byRevision = {
  cacheKeyWillBeUsed: async ({ request }: { request: Request }) => laterKeys.get(request.url) ?? request,
};

/** A maintenance page may come with any status, and must never be kept in a file's place. */
const onlyTheRealFile = {
  async cacheWillUpdate({ request, response }: { request: Request; response: Response }) {
    if (response.status !== 200) return null;
    if (!response.headers.get('Content-Type')?.startsWith('text/html')) return response;
    const isApp =
      request.url.includes('index.html') && (await response.clone().text()).includes('register.js');
    return isApp ? response : null;
  },
};

addPlugins([onlyTheRealFile]);
precacheAndRoute(FIRST_FILES, { ignoreURLParametersMatching: [/./] });
clientsClaim();

// On a static host the app is one page, and its neighbours are somebody's own.
if (self.location.search !== STATIC_HOST) {
  const serverPaths = SERVER_PATH_PREFIXES.map((prefix) => new RegExp(`^${prefix}`));
  registerRoute(
    new NavigationRoute(createHandlerBoundToURL('index.html'), { denylist: [...serverPaths, FILE_PATH] }),
  );
}

const keptIn = (cacheName: string) =>
  new CacheFirst({ cacheName, matchOptions: { ignoreVary: true }, plugins: [onlyTheRealFile, byRevision] });
registerRoute(({ url }) => laterKeys.has(url.href), keptIn(laterCache));
registerRoute(({ url }) => url.href.startsWith(`${folder}pack/covers/`), keptIn(PACK_CACHE));

async function forgetOtherBuilds(): Promise<void> {
  const cache = await caches.open(laterCache);
  const current = new Set(laterKeys.values());
  for (const request of await cache.keys()) if (!current.has(request.url)) await cache.delete(request);
}

async function takeOver(): Promise<void> {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.filter(({ url }) => url.startsWith(folder)).length <= 1) await self.skipWaiting();
}

self.onactivate = (event) => event.waitUntil(forgetOtherBuilds());
self.onmessage = (event) => event.data === TAKE_OVER && event.waitUntil(takeOver());
