// What a jam and a starter both need to know of a track.
import { BPM } from '@/config/limits';
import type { Loop, Track } from '../pack/format';

/** A track's loops stand best first, and twelve leave a remix room for four from other tracks. */
export const bestLoopsOf = (track: Track): Loop[] => track.loops.slice(0, 12);

/** Half or double time keeps the feel of a track whose tempo a remix cannot have. */
export function playableBpm(bpm: number): number {
  if (bpm < BPM.min) return playableBpm(bpm * 2);
  return bpm > BPM.max ? playableBpm(bpm / 2) : Math.round(bpm);
}
