import { BPM } from '@/config/limits';
import type { BarRange, Score, ScoreClip } from './protocol';

export const EMPTY_SCORE: Score = { bpm: BPM.default, lanes: [], loopRegion: null };

// The audio thread calls these, so they use plain loops: a callback would allocate.

export function clipAt({ lanes }: Score, lane: number, bar: number): ScoreClip | null {
  if (lane >= lanes.length) return null;
  const { clips } = lanes[lane];
  for (let i = 0; i < clips.length; i++) {
    if (clips[i].startBar <= bar && bar < clips[i].startBar + clips[i].bars) return clips[i];
  }
  return null;
}

export function endBarOf({ lanes }: Score): number {
  let endBar = 0;
  for (let lane = 0; lane < lanes.length; lane++) {
    const { clips } = lanes[lane];
    for (let i = 0; i < clips.length; i++) endBar = Math.max(endBar, clips[i].startBar + clips[i].bars);
  }
  return endBar;
}

export const barInRegion = (bar: number, region: BarRange | null): number =>
  region && (bar < region.startBar || bar >= region.endBar) ? region.startBar : bar;

/** Where play begins when it is cued at `bar`: there, unless that is outside what would be played. */
export function startBarOf(score: Score, bar: number): number {
  if (score.loopRegion) return barInRegion(bar, score.loopRegion);
  return bar < endBarOf(score) ? bar : 0;
}
