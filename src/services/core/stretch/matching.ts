// Finds where a loop sounds most like itself, so that a splice between the two places is not heard.
import { clamp } from '@/config/clamp';
import { LOW_HALF, RIGHT_BIAS, type Pcm } from '../dsp/pcm';

export interface FrameRange {
  lowest: number;
  highest: number;
}

/** The coarse search looks at one mean value for this many frames, which leaves the bass and low mids. */
export const COARSE_FRAMES = 16;
const PROBE_COUNT = 48;

/** Full-rate comparisons look at these places in their window. They are uneven, so no pitch can hide between them. */
const PROBES = Array.from({ length: PROBE_COUNT }, (_, i) => (i + ((i * i * 0.618034) % 1)) / PROBE_COUNT);

let probedFrames = NaN;
const probeFrames = new Int32Array(PROBE_COUNT);

/** The frames of a window that are looked at. Good until the next call. */
function probesIn(windowFrames: number): Int32Array {
  if (windowFrames !== probedFrames) {
    for (let i = 0; i < PROBE_COUNT; i += 1) probeFrames[i] = PROBES[i] * windowFrames;
    probedFrames = windowFrames;
  }
  return probeFrames;
}

/** Both sides, summed. The searches' inner loops write this out. */
const monoOf = (word: number) => (word >> 16) + (word & LOW_HALF) - RIGHT_BIAS;

/** Every fourth frame of each run is summed. Spare zeros follow, for a search that overshoots. */
function coarseOf(pcm: Pcm, from: number, count: number): Float64Array {
  const coarse = new Float64Array(count + 4);
  for (let i = 0; i < count; i += 1) {
    // prettier-ignore
    const at = from + i * COARSE_FRAMES, a = pcm[at], b = pcm[at + 4], c = pcm[at + 8], d = pcm[at + 12];
    const lefts = (a >> 16) + (b >> 16) + (c >> 16) + (d >> 16);
    coarse[i] = a + b + c + d - lefts * LOW_HALF - 4 * RIGHT_BIAS;
  }
  return coarse;
}

/** Least squared difference. Candidates are dropped once they are worse than the best, which saves much of the work. */
function coarseMatch(pcm: Pcm, frame: number, { lowest, highest }: FrameRange, windowFrames: number): number {
  const length = Math.floor(windowFrames / COARSE_FRAMES);
  const candidates = Math.floor((highest - lowest) / COARSE_FRAMES) + 1;
  const wanted = coarseOf(pcm, frame, length);
  const offered = coarseOf(pcm, lowest, candidates - 1 + length);
  const middle = candidates >> 1;
  let best = middle;
  let least = Infinity;
  // Ties, as in silence, go to the place that was aimed at, or the first after it.
  const consider = (candidate: number, distance: number) => {
    const winsTie = distance === least && best < middle && candidate >= middle;
    if (candidate >= candidates || !(distance < least || winsTie)) return;
    least = distance;
    best = candidate;
  };

  // Four neighbours at a time, which read the same values one step apart.
  for (let first = 0; length > 0 && first < candidates; first += 4) {
    const limit = least;
    // prettier-ignore
    let a = offered[first], b = offered[first + 1], c = offered[first + 2], sumA = 0, sumB = 0, sumC = 0, sumD = 0;
    for (let i = 0, read = first + 3; ; read += 1) {
      const value = wanted[i];
      const d = offered[read];
      // prettier-ignore
      const missA = value - a, missB = value - b, missC = value - c, missD = value - d;
      sumA += missA * missA;
      sumB += missB * missB;
      sumC += missC * missC;
      sumD += missD * missD;
      if (sumA > limit && sumB > limit && sumC > limit && sumD > limit) break;
      i += 1;
      if (i >= length) {
        consider(first, sumA);
        consider(first + 1, sumB);
        consider(first + 2, sumC);
        consider(first + 3, sumD);
        break;
      }
      // prettier-ignore
      { a = b; b = c; c = d; }
    }
  }
  return lowest + best * COARSE_FRAMES;
}

function fineMatch(pcm: Pcm, frame: number, { lowest, highest }: FrameRange, windowFrames: number): number {
  const count = highest - lowest + 1;
  const distances = new Float64Array(count);
  const probes = probesIn(windowFrames);
  // Four probes at a time, as adding to the array costs as much as a probe.
  for (let probe = 0; probe < PROBE_COUNT; probe += 4) {
    // prettier-ignore
    const atA = probes[probe], atB = probes[probe + 1], atC = probes[probe + 2], atD = probes[probe + 3];
    const wantedA = monoOf(pcm[frame + atA]) + RIGHT_BIAS;
    const wantedB = monoOf(pcm[frame + atB]) + RIGHT_BIAS;
    const wantedC = monoOf(pcm[frame + atC]) + RIGHT_BIAS;
    const wantedD = monoOf(pcm[frame + atD]) + RIGHT_BIAS;
    for (let i = 0; i < count; i += 1) {
      // prettier-ignore
      const start = lowest + i, a = pcm[start + atA], b = pcm[start + atB], c = pcm[start + atC], d = pcm[start + atD];
      const missA = wantedA - (a >> 16) - (a & LOW_HALF);
      const missB = wantedB - (b >> 16) - (b & LOW_HALF);
      const missC = wantedC - (c >> 16) - (c & LOW_HALF);
      const missD = wantedD - (d >> 16) - (d & LOW_HALF);
      distances[i] += missA * missA + missB * missB + missC * missC + missD * missD;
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
  pcm: Pcm,
  frame: number,
  { lowest, highest }: FrameRange,
  windowFrames: number,
): number {
  // The coarse search keeps clear of the range's ends, to leave the fine search room on both sides.
  const margin = Math.min(COARSE_FRAMES, (highest - lowest) >> 1);
  const near = coarseMatch(pcm, frame, { lowest: lowest + margin, highest: highest - margin }, windowFrames);
  return fineMatch(pcm, frame, { lowest: near - margin, highest: near + margin }, windowFrames);
}

/** The correlation of two windows, from -1 to 1. They wrap around the loop's ends. Two silences are alike. */
export function likeness(pcm: Pcm, frame: number, other: number, windowFrames: number): number {
  const frames = pcm.length;
  const probes = probesIn(windowFrames);
  let product = 1;
  let energy = 1;
  let otherEnergy = 1;
  for (let probe = 0; probe < PROBE_COUNT; probe += 1) {
    const at = probes[probe] + frames;
    const first = (frame + at) % frames;
    const second = (other + at) % frames;
    const a = monoOf(pcm[first]);
    const b = monoOf(pcm[second]);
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
export function phaseCorrection(pcm: Pcm, frame: number, match: number, windowFrames: number): number {
  const frames = pcm.length;
  const probes = probesIn(windowFrames);
  let valueEnergy = 0;
  let slopeEnergy = 0;
  let valueBySlope = 0;
  let valueByNeighbours = 0;
  let wantedByValue = 0;
  let wantedBySlope = 0;
  for (let probe = 0; probe < PROBE_COUNT; probe += 1) {
    const at = probes[probe] + frames;
    const wantedAt = (frame + at) % frames;
    const valueAt = (match + at) % frames;
    const beforeAt = valueAt === 0 ? frames - 1 : valueAt - 1;
    const afterAt = valueAt === frames - 1 ? 0 : valueAt + 1;
    const wanted = monoOf(pcm[wantedAt]);
    const before = monoOf(pcm[beforeAt]);
    const value = monoOf(pcm[valueAt]);
    const after = monoOf(pcm[afterAt]);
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
