import type { Stereo } from './block';

/** A run of a loop's samples on its way into a buffer, under a gain that moves in a straight line. */
export interface Strand {
  /** The frames of the buffer to add to; `to` is exclusive. */
  from: number;
  to: number;
  /** The loop's frame that is heard at `from`. */
  position: number;
  /** Frames of the loop for each frame heard. */
  rate: number;
  gain: number;
  gainStep: number;
}

/** Adds a strand whose rate is 1 and whose position is whole. It wraps around the loop's ends. */
export function addStrand(loop: Stereo<Int16Array>, strand: Strand, buffer: Stereo): void {
  const { left: loopLeft, right: loopRight } = loop;
  const { left, right } = buffer;
  const { gainStep } = strand;
  const loopFrames = loopLeft.length;
  let { from: i, gain } = strand;
  for (let read = (strand.position + loopFrames) % loopFrames; i < strand.to; read = 0) {
    const to = Math.min(strand.to, i + loopFrames - read);
    for (; i < to; i += 1, read += 1, gain += gainStep) {
      left[i] += loopLeft[read] * gain;
      right[i] += loopRight[read] * gain;
    }
  }
}
