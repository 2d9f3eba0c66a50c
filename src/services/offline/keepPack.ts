import { MIN_FREE_BYTES } from '@/config/limits';
import { PACK_INDEX_FILE, type Pack } from '../core/pack/format';
import { packFileUrl } from '../packSource/packFiles.web';

export const PACK_CACHE = 'pack';

/** Loops can be fetched again, and takes cannot, so the pack leaves room to record. */
const SPARED_BYTES = 2 * MIN_FREE_BYTES;

const assetsOf = ({ tracks }: Pack) =>
  tracks.flatMap(({ coverAsset, loops }) => [coverAsset, ...loops.map((loop) => loop.audioAsset)]);

async function hasRoom(): Promise<boolean> {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage > SPARED_BYTES;
}

/**
 * Stores the server's pack. Its index goes in last, and only then does the old pack go,
 * so the stored pack is whole however a download ends. The next call carries on from there.
 */
export async function keepPack(): Promise<void> {
  const indexUrl = packFileUrl(PACK_INDEX_FILE);
  const index = await fetch(indexUrl, { cache: 'no-cache' });
  if (!index.ok) return;
  const wanted = new Set(assetsOf(await index.clone().json()).map(packFileUrl));

  const cache = await caches.open(PACK_CACHE);
  const held = new Set((await cache.keys()).map(({ url }) => new URL(url).pathname));
  // An asset's name changes with its content, so one that is held is right.
  for (const url of wanted) {
    if (held.has(url)) continue;
    if (!(await hasRoom())) return;
    await cache.add(url);
  }
  await cache.put(indexUrl, index);
  for (const url of held) if (url !== indexUrl && !wanted.has(url)) await cache.delete(url);
}
