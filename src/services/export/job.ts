// What passes between the app and the encoder, which runs in a worker in browsers and in a web view on phones.
import type { Excerpt } from './excerpt';

/** A file of the app or its pack, as the bundler or the pack names it. */
export type AssetSource = number | string | { uri: string };

/** Plain JSON, since nothing else crosses a web view's bridge. */
export type Job = { format: 'flac'; excerpt: Excerpt; tags: Record<string, string> };

/** The most that one call reads or writes. */
export const PIECE_BYTES = 2 ** 18;

/** The encoder's only way to the device. */
export interface Port {
  soundBytes(): Promise<number>;
  readSound(start: number, end: number): Promise<Uint8Array>;
  readAsset(source: AssetSource): Promise<Uint8Array<ArrayBuffer>>;
  write(position: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** From 0 to 1. */
  progress(share: number): Promise<void>;
}
