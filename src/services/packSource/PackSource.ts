import type { Pack } from '../core/pack/format';

/** Where the app finds its pack: inside the app on phones, on the server in browsers. */
export interface PackSource {
  readPack(): Promise<Pack>;
  /** An image source for a track's `coverAsset`. */
  coverSource(coverAsset: string): number | { uri: string };
}
