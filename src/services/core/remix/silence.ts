import { loopRegionOf, songBars } from './extent';
import { isFree } from './layout';
import type { Lane, Remix } from './schema';
import { isAudible } from './score';

export type Silence = 'emptyRegion' | 'solo' | 'muted';

/** Why Play would give nothing to hear, though the grid has clips. */
export function silenceOf(remix: Remix): Silence | null {
  if (songBars(remix) === 0) return null;
  const { startBar, endBar } = loopRegionOf(remix) ?? { startBar: 0, endBar: songBars(remix) };
  const playing = remix.lanes.filter(({ clips }) => !isFree(clips, startBar, endBar));
  const isUp = (lane: Lane) => !lane.muted && lane.volume > 0;
  if (playing.length === 0) return 'emptyRegion';
  if (!playing.some(isUp)) return 'muted';
  return playing.some((lane) => isUp(lane) && isAudible(lane, remix)) ? null : 'solo';
}
