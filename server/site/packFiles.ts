import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { MiddlewareHandler } from 'hono';
import { PACK_INDEX_FILE, packSchema, type Pack } from '@/services/core/pack/format';

export type ReadPack = () => Promise<Pack>;

/** The pack as it is now, since it may be rebuilt under a running server. Midway, the last whole one stands. */
export async function followPack(packDir: string): Promise<ReadPack> {
  const file = join(packDir, PACK_INDEX_FILE);
  const readStamp = () =>
    stat(file).then(
      ({ ino, ctimeMs, size }) => [ino, ctimeMs, size].join(),
      () => '',
    );
  const read = async () => packSchema.parse(JSON.parse(await readFile(file, 'utf8')));

  let stamp = await readStamp();
  let pack = Promise.resolve(await read());
  return async () => {
    const [latest, earlier] = [await readStamp(), pack];
    if (latest !== stamp) [stamp, pack] = [latest, read().catch(() => earlier)];
    return pack;
  };
}

/** A pack's folder may also hold settings or unreleased stems. Only what its index names is given out. */
export const listedFilesOnly =
  (readPack: ReadPack): MiddlewareHandler =>
  async (c, next) => {
    const path = c.req.path.slice('/pack/'.length);
    const listed =
      path === PACK_INDEX_FILE ||
      (await readPack()).tracks.some(
        ({ coverAsset, loops }) => coverAsset === path || loops.some(({ audioAsset }) => audioAsset === path),
      );
    return listed ? next() : c.notFound();
  };
