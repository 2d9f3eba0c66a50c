// Finds where a loop sounds most like itself, so that a splice between the two places is not heard.
import { clamp } from '@/config/clamp';
import type { Stereo } from '../dsp/block';

type Pcm = Stereo<Int16Array>;

export interface FrameRange {
  lowest: number;
  highest: number;
}

/** The coarse search looks at one mean value for this many frames, which leaves the bass and low mids. */
export const COARSE_FRAMES = 16;
const COARSE_STRIDE = 4;

/** Full-rate comparisons look at these places in their window. They are uneven, so no pitch can hide between them. */
const PROBES = Array.from({ length: 48 }, (_, i) => (i + ((i * i * 0.618034) % 1)) / 48);

/** Both channels as one, wrapping around the loop's ends. */
function monoAt({ left, right }: Pcm, frame: number): number {
  const index = (frame + left.length) % left.length;
  return left[index] + right[index];
}

function coarseOf({ left, right }: Pcm, from: number, count: number): Float64Array {
  const coarse = new Float64Array(count);
  for (let i = 0, frame = from; i < count; i += 1) {
    let sum = 0;
    for (const end = frame + COARSE_FRAMES; frame < end; frame += COARSE_STRIDE) {
      sum += left[frame] + right[frame];
    }
    coarse[i] = sum;
  }
  return coarse;
}

/** Least squared difference. A candidate is dropped once it is worse than the best, which saves most of the work. */
function coarseMatch(
  loop: Pcm,
  frame: number,
  { lowest, highest }: FrameRange,
  windowFrames: number,
): number {
  const length = Math.floor(windowFrames / COARSE_FRAMES);
  const candidates = Math.floor((highest - lowest) / COARSE_FRAMES) + 1;
  const wanted = coarseOf(loop, frame, length);
  const offered = coarseOf(loop, lowest, candidates - 1 + length);
  // Starting in the middle settles ties, as in silence, in favour of the place that was aimed at.
  const middle = candidates >> 1;
  let best = middle;
  let least = Infinity;
  for (let tried = 0; tried < candidates; tried += 1) {
    const candidate = (middle + tried) % candidates;
    let distance = 0;
    for (let i = 0; i < length && distance < least; i += 1) {
      const difference = wanted[i] - offered[candidate + i];
      distance += difference * difference;
    }
    if (distance < least) {
      least = distance;
      best = candidate;
    }
  }
  return lowest + best * COARSE_FRAMES;
}

function fineMatch(loop: Pcm, frame: number, { lowest, highest }: FrameRange, windowFrames: number): number {
  const { left, right } = loop;
  const count = highest - lowest + 1;
  const distances = new Float64Array(count);
  for (const probe of PROBES) {
    const at = Math.floor(probe * windowFrames);
    const wanted = left[frame + at] + right[frame + at];
    for (let i = 0, read = lowest + at; i < count; i += 1, read += 1) {
      const difference = wanted - left[read] - right[read];
      distances[i] += difference * difference;
    }
  }
  let best = count >> 1;
  for (let i = 0; i < count; i += 1) if (distances[i] < distances[best]) best = i;
  return lowest + best;
}

/**
 * The frame from `lowest` to `highest` whose window is most like the one at `frame`.
 * Every window must lie inside the loop.
 */
export function bestMatch(
  loop: Pcm,
  frame: number,
  { lowest, highest }: FrameRange,
  windowFrames: number,
): number {
  // The coarse search keeps clear of the range's ends, to leave the fine search room on both sides.
  const margin = Math.min(COARSE_FRAMES, (highest - lowest) >> 1);
  const near = coarseMatch(loop, frame, { lowest: lowest + margin, highest: highest - margin }, windowFrames);
  return fineMatch(loop, frame, { lowest: near - margin, highest: near + margin }, windowFrames);
}

/** The correlation of two windows, from -1 to 1. Two silences are alike. */
export function likeness(loop: Pcm, frame: number, other: number, windowFrames: number): number {
  let product = 1;
  let energy = 1;
  let otherEnergy = 1;
  for (const probe of PROBES) {
    const at = Math.floor(probe * windowFrames);
    const a = monoAt(loop, frame + at);
    const b = monoAt(loop, other + at);
    product += a * b;
    energy += a * a;
    otherEnergy += b * b;
  }
  return product / Math.sqrt(energy * otherEnergy);
}

/**
 * The fraction of a frame by which `match` should move to be in phase with `frame`. Half a frame is a large part
 * of a high note's cycle. The wanted window is fitted as a blend of the match and its slope, which for a sine are
 * its cosine and sine parts; so the answer is exact for a pure tone of any pitch.
 */
export function phaseCorrection(loop: Pcm, frame: number, match: number, windowFrames: number): number {
  let valueEnergy = 0;
  let slopeEnergy = 0;
  let valueBySlope = 0;
  let valueByNeighbours = 0;
  let wantedByValue = 0;
  let wantedBySlope = 0;
  for (const probe of PROBES) {
    const at = Math.floor(probe * windowFrames);
    const wanted = monoAt(loop, frame + at);
    const before = monoAt(loop, match + at - 1);
    const value = monoAt(loop, match + at);
    const after = monoAt(loop, match + at + 1);
    const slope = (after - before) / 2;
    valueEnergy += value * value;
    slopeEnergy += slope * slope;
    valueBySlope += value * slope;
    valueByNeighbours += (value * (after + before)) / 2;
    wantedByValue += wanted * value;
    wantedBySlope += wanted * slope;
  }
  const valueShare = wantedByValue * slopeEnergy - wantedBySlope * valueBySlope;
  const slopeShare = wantedBySlope * valueEnergy - wantedByValue * valueBySlope;
  if (valueShare <= 0) return 0;
  const radiansPerFrame = Math.acos(clamp(valueByNeighbours / valueEnergy, -0.999999, 0.999999));
  return clamp(Math.atan2(slopeShare * Math.sin(radiansPerFrame), valueShare) / radiansPerFrame, -1, 1);
}
