import type { LiveLane } from '../transport/liveLanes';

/** `queued` and `stopping` both wait for the next bar. */
export type PadState = 'idle' | 'queued' | 'playing' | 'stopping';

/** The state of each loop that is not idle. One that sounds in two lanes plays until both let it go. */
export function padStatesOf(lanes: LiveLane[]): Record<string, PadState> {
  const states: Record<string, PadState> = {};
  for (const { queued } of lanes) if (queued && typeof queued === 'object') states[queued.loopId] = 'queued';
  for (const { loopId, queued } of lanes) {
    if (loopId === null || states[loopId] === 'playing') continue;
    states[loopId] = queued === 'stop' || queued === 'song' ? 'stopping' : 'playing';
  }
  return states;
}
