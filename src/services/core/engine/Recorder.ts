import { BLOCK_FRAMES, FULL_SCALE, type Stereo } from '../dsp/block';
import { LOOK_AHEAD_FRAMES } from '../dsp/Limiter';
import { TAKE_RING_FRAMES } from './protocol';

/** Copies the master output into the take's ring. */
export class Recorder {
  recording = false;
  /** Frames that the take has taken in, of which the latest are still in the limiter. */
  heardFrames = 0;

  /** A frame a word, so that one write stores both sides. Every machine that we run on is little-endian. */
  private readonly frames: Int32Array;

  constructor(ring: Int16Array) {
    this.frames = new Int32Array(ring.buffer, ring.byteOffset, TAKE_RING_FRAMES);
  }

  start(): void {
    this.recording = true;
    this.heardFrames = 0;
  }

  framesInRing(): number {
    return Math.max(0, this.heardFrames - LOOK_AHEAD_FRAMES);
  }

  write({ left, right }: Stereo<Float32Array>): void {
    const { frames } = this;
    // What first leaves the limiter is from before the take, so a take's frame 0 is its downbeat.
    if (this.heardFrames >= LOOK_AHEAD_FRAMES) {
      const start = this.framesInRing() % TAKE_RING_FRAMES;
      for (let i = 0; i < BLOCK_FRAMES; i += 1) {
        frames[start + i] = right[i] * (FULL_SCALE * 0x10000) + ((left[i] * FULL_SCALE) & 0xffff);
      }
    }
    this.heardFrames += BLOCK_FRAMES;
  }
}
