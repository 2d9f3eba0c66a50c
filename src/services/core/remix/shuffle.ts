import type { Catalogue } from '../pack/catalogue';
import { isPitched, type Loop } from '../pack/format';
import { clipsPlaying, loopIdsOf } from './extent';
import { likeOf } from './loopKinds';
import { isRefusal, type Refusal, type Rule } from './refusal';
import type { Clip, Remix } from './schema';
import { swapChoices, swapWhere } from './swap';

/** A pitched loop is drawn from this many of the best fits, so that a roll surprises and still agrees. */
const BEST_FITS = 4;

const narrowed = (loops: Loop[], wanted: (loop: Loop) => boolean) =>
  loops.some(wanted) ? loops.filter(wanted) : loops;

function drawFor(
  remix: Remix,
  clip: Clip,
  spent: ReadonlySet<string>,
  catalogue: Catalogue,
  random: () => number,
) {
  const own = catalogue.entries.get(clip.loopId);
  if (!own) return undefined;
  const fresh = swapChoices(remix, clip, catalogue).filter(({ id }) => !spent.has(id));
  const foreign = narrowed(fresh, (loop) => !own.track.loops.includes(loop));
  const pool = isPitched(own.loop.partType)
    ? foreign.slice(0, BEST_FITS)
    : narrowed(foreign, likeOf(own.loop));
  return pool.at(Math.floor(random() * pool.length));
}

/** Gives each loop of a lane, or with null of every lane, to a new one of its part. The song keeps its form and key. */
export const shuffle =
  (laneIndex: number | null, catalogue: Catalogue, random: () => number): Rule =>
  (start) => {
    const clips = start.lanes.flatMap((lane, index) =>
      laneIndex === null || index === laneIndex ? lane.clips : [],
    );
    const spent = new Set(loopIdsOf(start));
    let remix = start;
    let refusal: Refusal = 'nothingToShuffle';
    for (const loopId of new Set(clips.map((clip) => clip.loopId))) {
      const own = clips.filter((clip) => clip.loopId === loopId);
      const longest = own.reduce((a, b) => (b.bars > a.bars ? b : a));
      const loop = drawFor(remix, longest, spent, catalogue, random);
      if (!loop) continue;
      const leaves = own.length === clipsPlaying(remix, loopId).length;
      const outcome = swapWhere((clip) => own.includes(clip), leaves ? loopId : null, loop, catalogue)(remix);
      if (isRefusal(outcome)) refusal = outcome;
      else remix = outcome;
      spent.add(loop.id);
    }
    return remix === start ? refusal : remix;
  };
