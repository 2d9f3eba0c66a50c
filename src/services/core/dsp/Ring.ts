import { BLOCK_FRAMES, type Stereo } from './block';

/** Holds a beat at the slowest tempo. It is a whole number of blocks, so writing a block never wraps. */
export const RING_FRAMES = 2 ** 16;
export const RING_MASK = RING_FRAMES - 1;

/** Recent sound, with engine frame `n` at `n & RING_MASK`. */
export class Ring {
  readonly left = new Float64Array(RING_FRAMES + BLOCK_FRAMES);
  readonly right = new Float64Array(RING_FRAMES + BLOCK_FRAMES);
  /** The block past the ring's end. Copying within an array is far cheaper than a loop, and creates no view. */
  private readonly excerpt: Stereo = {
    left: this.left.subarray(RING_FRAMES),
    right: this.right.subarray(RING_FRAMES),
  };

  /** The block that begins on `frame`. It is good until the next call. */
  read(frame: number): Stereo {
    const { left, right } = this;
    const from = frame & RING_MASK;
    const beforeEnd = from > RING_FRAMES - BLOCK_FRAMES ? RING_FRAMES - from : BLOCK_FRAMES;
    left.copyWithin(RING_FRAMES, from, from + beforeEnd);
    right.copyWithin(RING_FRAMES, from, from + beforeEnd);
    if (beforeEnd < BLOCK_FRAMES) {
      left.copyWithin(RING_FRAMES + beforeEnd, 0, BLOCK_FRAMES - beforeEnd);
      right.copyWithin(RING_FRAMES + beforeEnd, 0, BLOCK_FRAMES - beforeEnd);
    }
    return this.excerpt;
  }
}
