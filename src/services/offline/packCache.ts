// The pack's files that the browser keeps. An asset's name changes with its content, so one that is kept is right.
import { MIN_FREE_BYTES } from '@/config/limits';
import { freeBytes } from '../files/browser/storageManager';
import { packFileUrl } from '../packSource/packFiles.web';
import { PACK_CACHE } from './messages';

/** Loops can be fetched again, and recordings cannot, so the pack leaves room to record. */
const SPARED_BYTES = 2 * MIN_FREE_BYTES;

/** Some private windows have no cache. The app plays from the network there. */
async function inCache<Result>(work: (cache: Cache) => Promise<Result>, otherwise: Result): Promise<Result> {
  try {
    return await work(await caches.open(PACK_CACHE));
  } catch {
    return otherwise;
  }
}

export const keptFile = (asset: string): Promise<Blob | undefined> =>
  inCache(async (cache) => (await cache.match(packFileUrl(asset), { ignoreVary: true }))?.blob(), undefined);

export const keepFile = (asset: string, file: Blob): Promise<boolean> =>
  inCache((cache) => cache.put(packFileUrl(asset), new Response(file)).then(() => true), false);

export const keepIfRoom = async (asset: string, file: Blob): Promise<boolean> =>
  (await freeBytes().catch(() => 0)) > SPARED_BYTES && keepFile(asset, file);

export const forgetFile = (asset: string): Promise<boolean> =>
  inCache((cache) => cache.delete(packFileUrl(asset), { ignoreVary: true }), false);

/** Another copy of the app on the same host has the same cache, so only this folder's files count. */
export const keptAssets = (): Promise<Set<string>> =>
  inCache(async (cache) => {
    const folder = packFileUrl('');
    const urls = (await cache.keys()).map(({ url }) => url).filter((url) => url.startsWith(folder));
    return new Set(urls.map((url) => url.slice(folder.length)));
  }, new Set<string>());
