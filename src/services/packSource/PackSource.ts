import type { Pack } from '../core/pack/format';
import type { OfflinePack } from '../offline/OfflinePack';

/** Where the app finds its pack: inside the app on phones, on the server in browsers. */
export interface PackSource {
  readPack(): Promise<Pack>;
  /** An image source for a track's `coverAsset`. */
  coverSource(coverAsset: string): number | { uri: string };
  /** Null where the whole pack is inside the app. */
  offline: OfflinePack | null;
}
