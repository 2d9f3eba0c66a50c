import { PACK_INDEX_FILE, packSchema, type Pack } from '../core/pack/format';
import { assetsOf } from '../core/pack/packFiles';
import { createOfflinePack } from '../offline/createOfflinePack';
import { forgetFile, keepFile, keptAssets, keptFile } from '../offline/packCache';
import { downloadPackFile, packFileUrl } from './packFiles.web';
import type { PackSource } from './PackSource';

/** On a network that is slow to answer, the app starts with the kept index after this long. */
const INDEX_PATIENCE_MS = 3000;

async function parse(index: Blob): Promise<Pack> {
  try {
    return packSchema.parse(JSON.parse(await index.text()));
  } catch (cause) {
    throw new Error('The list of loops is damaged, or made for another version of the app.', { cause });
  }
}

async function forgetAllBut(pack: Pack): Promise<void> {
  const used = new Set([PACK_INDEX_FILE, ...assetsOf(pack)]);
  for (const asset of await keptAssets()) if (!used.has(asset)) await forgetFile(asset);
}

/** Only an index that is whole and valid takes the place of the kept one. */
async function fetchPack(): Promise<Pack> {
  const index = await downloadPackFile(PACK_INDEX_FILE);
  const pack = await parse(index);
  void keepFile(PACK_INDEX_FILE, index);
  return pack;
}

async function readPack(): Promise<Pack> {
  const fresh = fetchPack();
  const inTime = Promise.race([
    fresh.catch(() => null),
    new Promise<null>((resolve) => setTimeout(resolve, INDEX_PATIENCE_MS, null)),
  ]);
  const pack =
    (await inTime) ??
    (await keptFile(PACK_INDEX_FILE).then((kept) => kept && parse(kept).catch(() => null))) ??
    (await fresh);
  void forgetAllBut(pack);
  return pack;
}

export const createPackSource = (): PackSource => ({
  readPack,
  coverSource: (coverAsset) => ({ uri: packFileUrl(coverAsset) }),
  offline: createOfflinePack(),
});
