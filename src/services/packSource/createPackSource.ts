import { assets, index } from '#phone/pack';
import type { PackSource } from './PackSource';

export const createPackSource = (): PackSource => ({
  readPack: async () => index,
  coverSource: (coverAsset) => assets[coverAsset],
  offline: null,
});
