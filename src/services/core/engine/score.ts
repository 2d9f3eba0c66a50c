import { BPM } from '@/config/limits';
import { createEffectsOff } from './effectLayers';
import type { BarRange, Score, ScoreClip, ScoreRepeat } from './protocol';

export const EMPTY_SCORE: Score = {
  bpm: BPM.default,
  lanes: [],
  pads: [],
  repeats: [],
  moves: [],
  effects: createEffectsOff(),
  loopRegion: null,
};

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

export function padIndexOf({ pads }: Score, loopId: string | null): number {
  for (let i = 0; i < pads.length; i++) if (pads[i].loopId === loopId) return i;
  return -1;
}

/** Pads on an empty grid have no song to end with. */
export const isEndless = (score: Score): boolean => score.pads.length > 0 && endBarOf(score) === 0;

/** The repeat that `bar` is in. One that reaches out of the loop region plays once, as the region comes first. */
export function repeatAt({ repeats, loopRegion }: Score, bar: number): ScoreRepeat | null {
  for (let i = 0; i < repeats.length; i++) {
    const { startBar, endBar } = repeats[i];
    if (bar < startBar || bar >= endBar) continue;
    return !loopRegion || (startBar >= loopRegion.startBar && endBar <= loopRegion.endBar)
      ? repeats[i]
      : null;
  }
  return null;
}

/** The song's length as it is heard, with its repeats. */
export const playedBars = (endBar: number, repeats: readonly ScoreRepeat[]): number =>
  repeats.reduce((bars, repeat) => bars + (repeat.plays - 1) * (repeat.endBar - repeat.startBar), endBar);

export const barInRegion = (bar: number, region: BarRange | null): number =>
  region && (bar < region.startBar || bar >= region.endBar) ? region.startBar : bar;

/** Where play begins when it is cued at `bar`: there, unless that is outside what would be played. */
export function startBarOf(score: Score, bar: number): number {
  if (score.loopRegion) return barInRegion(bar, score.loopRegion);
  return bar < endBarOf(score) ? bar : 0;
}
