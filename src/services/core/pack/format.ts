import { z } from 'zod';
import { KEYS } from './keys';

export const PACK_VERSION = 1;
export const PACK_INDEX_FILE = 'pack.json';

export const PART_TYPES = ['beat', 'bass', 'lead', 'vocal', 'fx'] as const;
export type PartType = (typeof PART_TYPES)[number];

export const LOOP_BARS = [1, 2, 4, 8] as const;

/** What a pad has room for. */
export const MAX_LABEL_LENGTH = 12;

/** Only these parts set a remix's key and shift to it. */
export const isPitched = (part: PartType): boolean => part !== 'beat' && part !== 'fx';

/** A path inside the pack's folder. */
const assetSchema = z.string().regex(/^[\w-]+(\/[\w-]+)*\.\w+$/);

const loopSchema = z.object({
  id: z.string().min(1),
  trackId: z.string().min(1),
  partType: z.enum(PART_TYPES),
  name: z.string().min(1),
  /** The name, cut down to fit a pad. Absent where the name fits as it is. */
  label: z.string().min(1).optional(),
  bars: z.literal(LOOP_BARS),
  /** 16-bit FLAC at the engine's rate. The name changes with the content, so it can be cached for good. */
  audioAsset: assetSchema,
  /** The file's size. Packs of release 1 do not say. */
  fileBytes: z.int().positive().optional(),
  frames: z.int().positive(),
  channels: z.literal([1, 2]),
  /** The size of its 16-bit samples. */
  sizeBytes: z.int().positive(),
  // These are packed as text (see loopDetails.ts), so that an index of a thousand loops opens quickly.
  onsets: z.string(),
  waveform: z.string(),
  /** Absent from beats, fx and older packs. */
  notes: z.string().optional(),
});

const trackSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  bpm: z.number().positive(),
  key: z.enum(KEYS),
  genre: z.string().min(1).optional(),
  coverAsset: assetSchema,
  bundled: z.literal(true).default(true),
  /** The best stand first. */
  loops: z.array(loopSchema).min(1),
});

export const packSchema = z.object({
  version: z.literal(PACK_VERSION),
  artist: z.string().min(1),
  licence: z.string().min(1),
  /** Further lines for the credits in Settings, such as where samples came from. */
  credits: z.array(z.string()).default([]),
  tracks: z.array(trackSchema).min(1),
});

export type Pack = z.output<typeof packSchema>;
export type Track = z.output<typeof trackSchema>;
export type Loop = z.output<typeof loopSchema>;
