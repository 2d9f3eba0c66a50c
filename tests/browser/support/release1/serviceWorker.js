// What matters of release 1.0.0's service worker, which browsers still run on the day of an upgrade. Never change it.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

precacheAndRoute(['index.html', 'register.js', 'workers/engine.js'].map((url) => ({ url, revision: '1' })));
clientsClaim();
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^[^?]*\.\w+(\?|$)/] }),
);

const WORK = {
  async keepPack() {
    const index = await fetch('/pack/pack.json', { cache: 'no-cache' });
    const { tracks } = await index.clone().json();
    const cache = await caches.open('pack');
    if (await cache.match('/pack/pack.json')) return;
    for (const { coverAsset, loops } of tracks) {
      await cache.addAll(
        [coverAsset, ...loops.map((loop) => loop.audioAsset)].map((asset) => `/pack/${asset}`),
      );
    }
    await cache.put('/pack/pack.json', index);
  },
  async takeOver() {
    const tabs = await self.clients.matchAll({ includeUncontrolled: true });
    if (tabs.length <= 1) await self.skipWaiting();
  },
};
self.onmessage = (event) => event.waitUntil(WORK[event.data]());
