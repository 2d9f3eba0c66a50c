import { SONG_BARS } from '@/config/limits';
import { barsUntil } from '../../core/engine/needs';
import type { Score } from '../../core/engine/protocol';
import type { Loop } from '../../core/pack/format';
import { fileBytesOf } from '../../core/pack/packFiles';

/** Play waits for the loops of this many bars. The others have that long to arrive. */
const FIRST_BARS = 2;
/** After the clips that play will reach, and before those that it will not. */
const ON_REQUEST_BARS = SONG_BARS;

interface Playing {
  score: Score;
  bar: number;
  tappedLoopIds: ReadonlySet<string>;
}

function barsUntilHeard(loopId: string, { score, bar, tappedLoopIds }: Playing): number {
  if (tappedLoopIds.has(loopId)) return 0;
  const waits = score.lanes.flatMap(({ gain, clips }) =>
    clips
      .filter((clip) => clip.loopId === loopId)
      .map((clip) => barsUntil(clip, bar, score) + (gain > 0 ? 0 : ON_REQUEST_BARS)),
  );
  return waits.length > 0 ? Math.min(...waits) : ON_REQUEST_BARS;
}

/** All loops with the soonest first, and those that play should wait for. Of two that enter together, the smaller sounds sooner. */
export function loadingOrder(loops: Loop[], playing: Playing): { all: Loop[]; first: Loop[] } {
  const timed = loops
    .map((loop) => ({ loop, bars: barsUntilHeard(loop.id, playing) }))
    .sort((a, b) => a.bars - b.bars || fileBytesOf(a.loop) - fileBytesOf(b.loop));
  return {
    all: timed.map(({ loop }) => loop),
    first: timed.filter(({ bars }, place) => place === 0 || bars < FIRST_BARS).map(({ loop }) => loop),
  };
}
