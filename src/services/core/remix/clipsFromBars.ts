import { v4 as uuid } from 'uuid';
import { clipEndBar } from './extent';
import type { Clip } from './schema';

/** One bar of a loop. `loopBar` counts from 0. */
export type LoopBar = Pick<Clip, 'loopId' | 'loopBars'> & { loopBar: number };

/** The clips of a lane that is given bar by bar. Bars in which a loop runs on become one clip. */
export function clipsFromBars(bars: readonly (LoopBar | null)[]): Clip[] {
  const clips: Clip[] = [];
  bars.forEach((played, bar) => {
    if (!played) return;
    const { loopId, loopBars, loopBar } = played;
    const last = clips.at(-1);
    const runsOn =
      last?.loopId === loopId &&
      clipEndBar(last) === bar &&
      (last.offsetBars + last.bars) % loopBars === loopBar;
    if (runsOn) last.bars += 1;
    else clips.push({ id: uuid(), loopId, startBar: bar, bars: 1, offsetBars: loopBar, loopBars });
  });
  return clips;
}
