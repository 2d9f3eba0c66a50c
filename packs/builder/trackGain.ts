import { loudnessOf } from './loudness';
import type { ManifestTrack } from './manifest/schema';
import { gainToDb, peakOf, type Sound } from './sound';
import { mean } from './statistics';

/** For a track's louder half of loops. Low enough that drums keep their peaks and eight lanes seldom reach the limiter. */
const TARGET_LUFS = -22;

/** The louder half sets the level, so that a track with many faint extras is not turned up for them. */
export function trackLoudness(loops: readonly Sound[]): number {
  const levels = loops.map(loudnessOf).sort((a, b) => b - a);
  return mean(levels.slice(0, Math.ceil(levels.length / 2)).filter(Number.isFinite));
}

/**
 * One gain for all of a track's loops, which keeps the artist's balance. Stems are brought to a common
 * loudness, and loops that the artist listed keep their level. Nothing is ever allowed to clip.
 */
export function trackGainDb({ gainDb, stems }: ManifestTrack, loops: readonly Sound[]): number {
  const wantedDb = gainDb ?? (stems ? Math.round(10 * (TARGET_LUFS - trackLoudness(loops))) / 10 : 0);
  const headroomDb = -gainToDb(Math.max(...loops.map((loop) => peakOf(loop))));
  return Math.min(wantedDb, Math.floor(10 * headroomDb) / 10);
}
