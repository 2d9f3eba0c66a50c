/** A run of a loop's samples on its way into a buffer, under a gain that moves in a straight line. */
export interface Strand {
  /** The frames of the buffer to add to; `to` is exclusive. */
  from: number;
  to: number;
  /** The loop's frame that is heard at `from`. It is whole when the rate is 1, and wraps around the loop's ends. */
  position: number;
  /** Frames of the loop for each frame heard. */
  rate: number;
  gain: number;
  gainStep: number;
}

export const createStrand = (): Strand => ({ from: 0, to: 0, position: 0, rate: 1, gain: 0, gainStep: 0 });
