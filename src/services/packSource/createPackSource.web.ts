import { PACK_INDEX_FILE, packSchema } from '../core/pack/format';
import { fetchPackFile, packFileUrl } from './packFiles.web';
import type { PackSource } from './PackSource';

export const createPackSource = (): PackSource => ({
  async readPack() {
    const response = await fetchPackFile(PACK_INDEX_FILE);
    const pack = packSchema.safeParse(await response.json().catch(() => null));
    if (!pack.success)
      throw new Error('The list of loops is damaged, or made for another version of the app.');
    return pack.data;
  },
  coverSource: (coverAsset) => ({ uri: packFileUrl(coverAsset) }),
});
