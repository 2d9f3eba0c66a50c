import { bestMatch, likeness, phaseCorrection, type FrameRange } from './matching';
import { EQUAL_GAIN, EQUAL_POWER, type Splice, type StretchSource } from './plan';
import type { Segment } from './segments';

/** Lengths in frames. Each shrinks to fit a short segment. */
export interface Grains {
  /** The start of a hit, which is played once and whole. */
  attack: number;
  /** The size of jump to aim at. */
  jump: number;
  /** How far to either side of that the search goes. */
  reach: number;
  /** How much further a jump may go, if the near ones all fit badly and a far one fits much better. */
  farReach: number;
  /** How much sound the search compares. */
  window: number;
  fade: number;
  /** The fade onto the next hit. */
  closingFade: number;
  /** What is kept whole between that fade and the hit, such as a gate's silence or a soft start. */
  leadIn: number;
}

/** Of a note at 29 Hz. A search that goes this far to either side finds any higher note in phase. */
export const LONGEST_HALF_CYCLE_FRAMES = 816;

const DRUMS: Grains = {
  attack: 2400,
  jump: 1024,
  reach: 448,
  farReach: 0,
  window: 512,
  fade: 384,
  closingFade: 256,
  leadIn: 480,
};
const PITCHED: Grains = {
  attack: 1440,
  jump: 1280,
  reach: LONGEST_HALF_CYCLE_FRAMES,
  farReach: 2704,
  window: 1024,
  fade: 640,
  closingFade: 512,
  leadIn: 0,
};

export const grainsFor = (loop: StretchSource): Grains => (loop.percussive ? DRUMS : PITCHED);

/** The most of a segment that counts as its attack. */
const ATTACK_SHARE = 0.4;
/** The most of the rest that one grain may play when sound is repeated, so that it has room to jump back. */
const GRAIN_SHARE = 0.55;
const ALIKE = 0.5;
/** A near match with less unlikeness than this is not worth bettering. */
const FLAWLESS = 0.005;
/** A far match must leave at most this share of the near one's unlikeness. */
const MUCH_BETTER = 0.7;

/** The crossfade that keeps the level from `previous` into a grain at `offset`. */
export function spliceInto(
  loop: StretchSource,
  rate: number,
  previous: Splice,
  { start, offset, fadeFrames }: Omit<Splice, 'midGain'>,
): Splice {
  const leaving = Math.round(previous.offset + start * rate);
  const entering = leaving + Math.round(offset - previous.offset);
  const alike = likeness(loop.pcm, leaving, entering, fadeFrames * rate) > ALIKE;
  return { start, offset, fadeFrames, midGain: alike ? EQUAL_GAIN : EQUAL_POWER };
}

/** Spreads the jumps that a segment needs evenly over what follows its attack. */
function layOut(segment: Segment, rate: number, grains: Grains) {
  const sourceFrames = segment.sourceEnd - segment.sourceStart;
  const playedFrames = (segment.end - segment.start) * rate;
  const attack = Math.min(grains.attack, Math.min(sourceFrames, playedFrames) * ATTACK_SHARE);
  const surplus = sourceFrames - playedFrames;

  let jumps: number;
  let jumpFrames: number;
  if (surplus > -1) {
    // Sound is skipped. The splice onto the next hit takes a share, as it may cut a tail short.
    jumps = Math.floor(Math.max(0, surplus) / grains.jump);
    jumpFrames = surplus / (jumps + 1);
  } else {
    // Sound is repeated, and all of it before the last grain, which must not run into the next hit.
    const fewestGrains = Math.ceil((playedFrames - attack) / ((sourceFrames - attack) * GRAIN_SHARE));
    jumps = Math.max(Math.ceil(-surplus / grains.jump), fewestGrains - 1);
    jumpFrames = surplus / jumps;
  }
  const bodyStart = segment.start + attack / rate;
  const grainFrames = (segment.end - bodyStart) / (jumps + 1);
  return {
    jumps,
    jumpFrames,
    bodyStart,
    grainFrames,
    earliestSource: Math.ceil(segment.sourceStart + attack),
  };
}

/** The notes of a chord come back into phase together only now and then, so they may need the far range. */
function chooseLanding(
  loop: StretchSource,
  leaving: number,
  near: FrameRange,
  far: FrameRange,
  windowFrames: number,
) {
  const nearMatch = bestMatch(loop.pcm, leaving, near, windowFrames);
  if (far.lowest >= far.highest) return nearMatch;
  const nearFlaw = 1 - likeness(loop.pcm, leaving, nearMatch, windowFrames);
  if (nearFlaw < FLAWLESS) return nearMatch;
  const farMatch = bestMatch(loop.pcm, leaving, far, windowFrames);
  return 1 - likeness(loop.pcm, leaving, farMatch, windowFrames) < nearFlaw * MUCH_BETTER
    ? farMatch
    : nearMatch;
}

/**
 * Waveform-similarity overlap-add between two hits: each jump lands where the sound is most like what it
 * replaces. No grain replays the first hit's attack or reaches the second. Appends to `splices`, ending with the
 * splice onto the second hit, and yields after each search.
 */
export function* spliceSegment(
  loop: StretchSource,
  segment: Segment,
  rate: number,
  splices: Splice[],
): Generator<void, void> {
  const grains = grainsFor(loop);
  const { jumps, jumpFrames, bodyStart, grainFrames, earliestSource } = layOut(segment, rate, grains);
  const { reach, farReach } = grains;
  const backward = jumpFrames < 0;
  const fitted = (frames: number) => Math.min(frames, Math.floor(grainFrames / 2));
  const fadeFrames = fitted(grains.fade);
  let previous = splices[splices.length - 1];
  const firstOffset = previous.offset;

  for (let jump = 1; jump <= jumps; jump++) {
    const start = Math.floor(bodyStart + jump * grainFrames);
    const playedFrames = (grainFrames + 1 + (jump < jumps ? fadeFrames : 0)) * rate;
    const latestSource = Math.floor(segment.sourceEnd - playedFrames);
    const aim = Math.round(firstOffset + jump * jumpFrames + start * rate);
    const highest = Math.min(latestSource, Math.max(aim + reach, earliestSource + 2 * reach));
    const lowest = Math.min(highest, Math.max(earliestSource, highest - 2 * reach));

    // After a long jump, the grain that is playing may be near enough to its place already.
    const leaving = Math.round(previous.offset + start * rate);
    if (backward ? leaving <= highest : leaving >= lowest && leaving <= latestSource) continue;

    const far = backward
      ? { lowest: Math.max(earliestSource, lowest - farReach), highest: lowest }
      : { lowest: highest, highest: Math.min(latestSource, highest + farReach) };
    const windowFrames = Math.min(grains.window, segment.sourceEnd - Math.max(leaving, highest, far.highest));
    const match = chooseLanding(loop, leaving, { lowest, highest }, far, windowFrames);
    const fraction = rate === 1 ? 0 : phaseCorrection(loop.pcm, leaving, match, windowFrames);
    const offset = previous.offset + match - leaving + fraction;
    previous = spliceInto(loop, rate, previous, { start, offset, fadeFrames });
    splices.push(previous);
    yield;
  }

  splices.push(
    spliceInto(loop, rate, previous, {
      start: Math.floor(segment.end) - fitted(grains.closingFade + grains.leadIn),
      offset: segment.sourceEnd - segment.end * rate,
      fadeFrames: fitted(grains.closingFade),
    }),
  );
}
