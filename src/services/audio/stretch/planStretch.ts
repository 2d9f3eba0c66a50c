import { barsToFrames } from '../time/musicalTime';
import { bestMatch, COARSE_FRAMES, likeness, phaseCorrection } from './matching';
import { FIRST_GRAIN, planOf, type Splice, type StretchPlan, type StretchSource } from './plan';
import { opensWithHit, segmentsOf } from './segments';
import { grainsFor, spliceInto, spliceSegment } from './spliceSegment';

/** Half a cycle at 40 Hz. */
const MAX_SLIP_FRAMES = 600;
/** 4 cents. */
const MAX_DETUNING = 0.0023;
const MAX_SLIP_PER_SPLICE_FRAMES = 2;
/** The likeness that ends the search, and the least that is worth a slip. */
const IN_PHASE = 0.95;
const WORTHWHILE = 0.7;

/** How far the grain before the last should move, by at most `reach`, to be in phase with the last. */
function slipToSeam(loop: StretchSource, splices: Splice[], rate: number, reach: number): number {
  const [previous, last] = splices.slice(-2);
  const { window } = grainsFor(loop);
  const gap = previous.offset - last.offset;
  // The comparison is made a little early, where every window is inside the loop.
  const wanted = Math.floor(loop.left.length - window - reach - Math.max(0, gap));
  const centre = wanted + Math.round(gap);
  if (Math.min(wanted, centre - reach) < 0) return 0;
  // A tone is in phase once in every cycle, and the nearest of those places disturbs least.
  let match = centre;
  for (const share of [1 / 16, 1 / 4, 1]) {
    const frames = Math.ceil(reach * share);
    match = bestMatch(loop, wanted, { lowest: centre - frames, highest: centre + frames }, window);
    const atEdge = Math.abs(match - centre) >= frames - COARSE_FRAMES;
    if (!atEdge && likeness(loop, wanted, match, window) > IN_PHASE) break;
  }
  if (likeness(loop, wanted, match, window) < WORTHWHILE) return 0;
  if (rate === 1) return match - centre;
  return match + phaseCorrection(loop, wanted, match, window) - wanted - gap;
}

/**
 * A sound held across the seam has no hit to hide the last splice, which cannot be chosen freely either. So the
 * grains before it are eased into phase with it. Gives the rate to play at.
 */
function closeSeam(loop: StretchSource, splices: Splice[], firstFree: number, rate: number): number {
  const last = splices[splices.length - 1];
  const free = splices.slice(firstFree, -1);
  let tunedRate = rate;
  if (rate !== 1 && firstFree === 1) {
    // One resampled segment: a hair of detuning does it, and leaves every other splice as it was.
    const passFrames = (loop.left.length - last.offset) / rate;
    const reach = Math.floor(Math.min(MAX_SLIP_FRAMES, passFrames * rate * MAX_DETUNING));
    const slip = slipToSeam(loop, splices, rate, reach);
    tunedRate += slip / passFrames;
    last.offset -= slip;
  } else if (free.length > 0) {
    const reach = Math.min(MAX_SLIP_FRAMES, free.length * MAX_SLIP_PER_SPLICE_FRAMES);
    const slip = slipToSeam(loop, splices, rate, reach);
    free.forEach((splice, index) => (splice.offset += Math.round((slip * (index + 1)) / free.length)));
  }
  last.midGain = spliceInto(loop, tunedRate, splices[splices.length - 2], last).midGain;
  return tunedRate;
}

/**
 * Plans one pass of a loop at this tempo and shift, with every hit on the new grid.
 * It yields after each search, so that the work can be done in slices.
 */
export function* planStretch(
  loop: StretchSource,
  bpm: number,
  semitones: number,
): Generator<void, StretchPlan> {
  const rate = 2 ** (semitones / 12);
  const splices = [{ ...FIRST_GRAIN }];
  let firstFree = 1;
  for (const segment of segmentsOf(loop, barsToFrames(loop.bars, bpm), rate)) {
    firstFree = splices.length;
    yield* spliceSegment(loop, segment, rate, splices);
  }
  return planOf(splices, opensWithHit(loop) ? rate : closeSeam(loop, splices, firstFree, rate));
}
