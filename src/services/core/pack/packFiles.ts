import type { Loop, Pack } from './format';

/** What FLAC leaves of most music. */
const USUAL_SHARE = 0.6;

/** What a loop costs to download. */
export const fileBytesOf = ({ fileBytes, sizeBytes }: Loop): number =>
  fileBytes ?? Math.round(sizeBytes * USUAL_SHARE);

/** Every file that the index names. */
export const assetsOf = ({ tracks }: Pack): string[] =>
  tracks.flatMap(({ coverAsset, loops }) => [coverAsset, ...loops.map((loop) => loop.audioAsset)]);
