import { BLOCK_FRAMES, createStereo, type Stereo } from './block';

/** Holds a beat at the slowest tempo. It is a whole number of blocks, so writing a block never wraps. */
export const RING_FRAMES = 2 ** 16;
export const RING_MASK = RING_FRAMES - 1;

/** Recent sound, with engine frame `n` at `n & RING_MASK`. */
export const createRing = (): Stereo => createStereo(RING_FRAMES);

/** Fills `block` with what the ring holds from `frame` on. */
export function readRing(ring: Stereo, frame: number, block: Stereo): void {
  const { left: ringLeft, right: ringRight } = ring;
  const { left, right } = block;
  for (let i = 0, at = frame & RING_MASK; i < BLOCK_FRAMES; i++, at = (at + 1) & RING_MASK) {
    left[i] = ringLeft[at];
    right[i] = ringRight[at];
  }
}
