// A sound held across the seam has no hit to hide the last splice, which cannot be chosen freely either.
// So what comes before that splice is eased into phase with it.
import { bestMatch, COARSE_FRAMES, likeness, phaseCorrection } from './matching';
import type { Splice, StretchSource } from './plan';
import { grainsFor, LONGEST_HALF_CYCLE_FRAMES, spliceInto } from './spliceSegment';

/** 4 cents. */
const MAX_DETUNING = 0.0023;
const MAX_SLIP_PER_SPLICE_FRAMES = 2;
/** The likeness that ends the search, and the least that is worth a slip. */
const IN_PHASE = 0.95;
const WORTHWHILE = 0.7;

interface Slip {
  frames: number;
  /** False if it is only the best within reach. */
  inPhase: boolean;
}

const NO_SLIP: Slip = { frames: 0, inPhase: false };

/** How far the grain before the last should move, by at most `limit`, to be in phase with the last. */
function slipToSeam(loop: StretchSource, splices: Splice[], rate: number, limit: number): Slip {
  const [previous, last] = splices.slice(-2);
  const { window } = grainsFor(loop);
  const reach = Math.floor(Math.min(limit, LONGEST_HALF_CYCLE_FRAMES));
  const gap = previous.offset - last.offset;
  // The comparison is made a little early, where every window is inside the loop.
  const wanted = Math.floor(loop.pcm.length - window - reach - Math.max(0, gap));
  const centre = wanted + Math.round(gap);
  if (Math.min(wanted, centre - reach) < 0) return NO_SLIP;
  // A tone is in phase once in every cycle, and the nearest of those places disturbs least.
  let match = centre;
  let inPhase = false;
  for (const share of [1 / 16, 1 / 4, 1]) {
    const frames = Math.ceil(reach * share);
    match = bestMatch(loop.pcm, wanted, { lowest: centre - frames, highest: centre + frames }, window);
    // A match at the edge of less than a whole cycle may be on its way to a better one.
    const cutShort = frames < LONGEST_HALF_CYCLE_FRAMES && Math.abs(match - centre) >= frames - COARSE_FRAMES;
    inPhase = !cutShort && likeness(loop.pcm, wanted, match, window) > IN_PHASE;
    if (inPhase) break;
  }
  if (likeness(loop.pcm, wanted, match, window) < WORTHWHILE) return NO_SLIP;
  if (rate === 1) return { frames: match - centre, inPhase };
  return { frames: match + phaseCorrection(loop.pcm, wanted, match, window) - wanted - gap, inPhase };
}

/**
 * Moves the splices from `firstFree` on, or detunes the whole pass by a hair. Gives the rate to play at, or null
 * when the pass is too short to hide the slip that so low a note needs.
 */
export function closeSeam(
  loop: StretchSource,
  splices: Splice[],
  firstFree: number,
  rate: number,
): number | null {
  const last = splices[splices.length - 1];
  const free = splices.slice(firstFree, -1);
  const slipWithin = (limit: number) => slipToSeam(loop, splices, rate, limit);
  const fallsShort = (slip: Slip) => !slip.inPhase && slipWithin(Infinity).inPhase;
  const nudge = slipWithin(free.length * MAX_SLIP_PER_SPLICE_FRAMES);

  let tunedRate = rate;
  // Detuning leaves every other splice as it was. But it would move hits off the grid, and it needs the resampler.
  if (loop.onsets.length === 0 && (rate !== 1 || fallsShort(nudge))) {
    const playedFrames = loop.pcm.length - last.offset;
    const slip = slipWithin(playedFrames * MAX_DETUNING);
    if (fallsShort(slip)) return null;
    tunedRate += (rate * slip.frames) / playedFrames;
    last.offset -= slip.frames;
  } else {
    free.forEach(
      (splice, index) => (splice.offset += Math.round((nudge.frames * (index + 1)) / free.length)),
    );
  }
  last.midGain = spliceInto(loop, tunedRate, splices[splices.length - 2], last).midGain;
  return tunedRate;
}
