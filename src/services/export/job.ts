// What passes between the app and the encoder, which runs in a worker in browsers and in a web view on phones.
import type { PartType } from '../core/pack/format';
import type { Excerpt, Span } from './excerpt';

/** A file of the app or its pack, as the bundler or the pack names it. */
export type AssetSource = number | string | { uri: string };

export const VIDEO_SIZE = { width: 720, height: 1280 } as const;
export const FRAMES_PER_SECOND = 30;

/** The message of a job that failed for want of an H.264 encoder. */
export const NO_VIDEO = 'This device cannot make videos.';

export interface Label {
  title: string;
  artist: string;
  credit: string;
  /** One at least. The first is the recording's own. */
  covers: AssetSource[];
}

export interface ShownPad {
  name: string;
  part: PartType;
  /** Its place in the label's covers. */
  cover: number;
  /** The loop's waveform. */
  levels: number[];
}

/** A pad sounds for this span of the file, and gets from one place in its loop to another, each from 0 to 1. */
export interface Cue extends Span {
  pad: number;
  from: number;
  to: number;
}

export const SHOWN_EFFECTS = ['muffle', 'thin', 'echo', 'stutter'] as const;
export type ShownEffect = (typeof SHOWN_EFFECTS)[number];

/** What a video shows of the playing. It is empty for a recording with no performance. */
export interface Show {
  pads: ShownPad[];
  cues: Cue[];
  /** For each effect that was used, how strongly from 0 to 1 in each of the video's frames. */
  effects: Partial<Record<ShownEffect, number[]>>;
}

export interface VideoJob {
  format: 'mp4';
  excerpt: Excerpt;
  label: Label;
  show: Show;
  /** For the last two seconds. */
  app: { name: string; icon: AssetSource; address: string | null };
  /** By family. */
  fonts: Record<string, AssetSource>;
}

/** Plain JSON, since nothing else crosses a web view's bridge. */
export type Job =
  | { format: 'flac'; excerpt: Excerpt; tags: Record<string, string> }
  | { format: 'm4a'; excerpt: Excerpt; label: Label }
  | VideoJob;

/** The most that one call reads or writes. */
export const PIECE_BYTES = 2 ** 18;

/** The encoder's only way to the device. */
export interface Port {
  soundBytes(): Promise<number>;
  /** The bytes are the caller's alone, to free. */
  readSound(start: number, end: number): Promise<Uint8Array>;
  readAsset(source: AssetSource): Promise<Uint8Array<ArrayBuffer>>;
  write(position: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Drops all that was written. */
  erase(): Promise<void>;
  /** From 0 to 1. */
  progress(share: number): Promise<void>;
}
