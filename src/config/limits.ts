const MB = 1_000_000;

export const SAMPLE_RATE = 48_000;

export const LANE_COUNT = 8;
export const SONG_BARS = 64;
export const BPM = { min: 70, max: 180, default: 128 } as const;

export const MAX_LOOPS_PER_REMIX = 16;
export const MAX_LOADED_BYTES = 120 * MB;

/** A browser fetches a larger pack for offline use only when asked. */
export const MAX_UNASKED_PACK_BYTES = 50 * MB;

/** Of a remix document, from a file or unpacked from a link. */
export const MAX_REMIX_BYTES = 2 * MB;

export const MAX_SECTION_PLAYS = 4;
/** In all of a remix's moves together. */
export const MAX_CURVE_POINTS = 8192;

export const MAX_TITLE_LENGTH = 60;
export const SENSITIVITY = { min: 0.5, max: 2, default: 1 } as const;

export const DELAY_TIMES_BEATS = [0.25, 0.5, 0.75, 1] as const;
export const MAX_DELAY_FEEDBACK = 0.9;
export const CUTOFF_HZ = { min: 20, max: 20_000 } as const;
export const RESONANCE = { min: 0.1, max: 10, default: 0.7 } as const;
export const LOOPER_LENGTHS_BEATS = [0.125, 0.25, 0.5, 1] as const;

export const BUFFER_SIZES_MS = [21, 43, 85, 171] as const;
export const DEFAULT_BUFFER_MS = 85;

export const MAX_TAKE_MS = 10 * 60_000;
export const MIN_FREE_BYTES = 50 * MB;

export const MAX_ENTRY_MS = 6 * 60_000;
export const MAX_UPLOAD_BYTES = 150 * MB;
export const STALL_TIMEOUT_MS = 30_000;
