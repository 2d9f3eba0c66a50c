import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst } from 'workbox-strategies';
import { SERVER_PATH_PREFIXES } from '../core/contract/paths';
import { PACK_INDEX_FILE } from '../core/pack/format';
import { packFileUrl } from '../packSource/packFiles.web';
import { keepPack, PACK_CACHE } from './keepPack';
import type { OfflineRequest } from './messages';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare const self: {
  onmessage(event: { data: OfflineRequest; waitUntil(work: Promise<unknown>): void }): void;
  clients: { matchAll(options: { includeUncontrolled: true }): Promise<unknown[]> };
  skipWaiting(): Promise<void>;
};

/** On a network that never answers, the app starts with the stored pack after this long. */
const INDEX_TIMEOUT_S = 3;
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;

precacheAndRoute(APP_FILES);
clientsClaim();

const serverPaths = SERVER_PATH_PREFIXES.map((prefix) => new RegExp(`^${prefix}`));
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [...serverPaths, FILE_PATH] }),
);

// Only keepPack stores the pack's files.
const readOnly = { cacheWillUpdate: async () => null };
const failOnError = {
  async fetchDidSucceed({ response }: { response: Response }) {
    if (!response.ok) throw new Error(`The server answered ${response.status}.`);
    return response;
  },
};
registerRoute(
  packFileUrl(PACK_INDEX_FILE),
  new NetworkFirst({
    cacheName: PACK_CACHE,
    networkTimeoutSeconds: INDEX_TIMEOUT_S,
    plugins: [readOnly, failOnError],
  }),
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith(packFileUrl('')),
  new CacheFirst({ cacheName: PACK_CACHE, plugins: [readOnly] }),
);

const WORK: Record<OfflineRequest, () => Promise<void>> = {
  // With no network this fails, and the next visit asks again.
  keepPack: () => navigator.locks.request(PACK_CACHE, keepPack).catch(() => {}),
  async takeOver() {
    const tabs = await self.clients.matchAll({ includeUncontrolled: true });
    if (tabs.length <= 1) await self.skipWaiting();
  },
};
self.onmessage = (event) => event.waitUntil(WORK[event.data]());
