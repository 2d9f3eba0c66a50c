import { BPM } from '@/config/limits';
import { beatsToFrames } from '../time/musicalTime';
import { BLOCK_FRAMES, createStereo, FADE_FRAMES, silence, type Stereo } from './block';

/** A beat at the slowest tempo, with room for a fade on either side. */
const RING_BLOCKS = Math.ceil((beatsToFrames(1, BPM.min) + 4 * FADE_FRAMES) / BLOCK_FRAMES);
export const RING_FRAMES = RING_BLOCKS * BLOCK_FRAMES;

/** Where a ring keeps an engine frame. A read may reach back before frame 0. */
export const ringIndexOf = (frame: number): number => ((frame + RING_FRAMES) % RING_FRAMES) | 0;

/** Recent sound. It is a whole number of blocks, so writing one never wraps. */
export class Ring {
  readonly whole = createStereo(RING_FRAMES + BLOCK_FRAMES);
  /** A view of each block, and of one past the ring's end, which holds what was last read. */
  private readonly blocks = Array.from({ length: RING_BLOCKS + 1 }, (_, block): Stereo => {
    const from = block * BLOCK_FRAMES;
    return {
      left: this.whole.left.subarray(from, from + BLOCK_FRAMES),
      right: this.whole.right.subarray(from, from + BLOCK_FRAMES),
    };
  });

  /** Memory is mapped when it is first written, which is slow, and should not fall in an audio callback. */
  constructor() {
    silence(this.whole);
  }

  /** The ring's own memory for the engine's block that begins on `frame`. */
  blockAt(frame: number): Stereo {
    return this.blocks[ringIndexOf(frame) / BLOCK_FRAMES];
  }

  /** A copy of a block's worth from any frame, good until the next call. Copying within an array creates no view. */
  read(frame: number): Stereo {
    const { left, right } = this.whole;
    const from = ringIndexOf(frame);
    const beforeEnd = from > RING_FRAMES - BLOCK_FRAMES ? RING_FRAMES - from : BLOCK_FRAMES;
    left.copyWithin(RING_FRAMES, from, from + beforeEnd);
    right.copyWithin(RING_FRAMES, from, from + beforeEnd);
    if (beforeEnd < BLOCK_FRAMES) {
      left.copyWithin(RING_FRAMES + beforeEnd, 0, BLOCK_FRAMES - beforeEnd);
      right.copyWithin(RING_FRAMES + beforeEnd, 0, BLOCK_FRAMES - beforeEnd);
    }
    return this.blocks[RING_BLOCKS];
  }
}
