import { BLOCK_FRAMES, FULL_SCALE, type Stereo } from '../dsp/block';
import { LOOK_AHEAD_FRAMES } from '../dsp/Limiter';
import { TAKE_RING_FRAMES } from './protocol';

/** Copies the master output into the take's ring. */
export class Recorder {
  recording = false;
  /** Frames that the take has taken in, of which the latest are still in the limiter. */
  heardFrames = 0;

  constructor(private readonly ring: Int16Array) {}

  start(): void {
    this.recording = true;
    this.heardFrames = 0;
  }

  framesInRing(): number {
    return Math.max(0, this.heardFrames - LOOK_AHEAD_FRAMES);
  }

  write({ left, right }: Stereo<Float32Array>): void {
    const { ring } = this;
    // What first leaves the limiter is from before the take, so a take's frame 0 is its downbeat.
    if (this.heardFrames >= LOOK_AHEAD_FRAMES) {
      let write = (this.framesInRing() % TAKE_RING_FRAMES) * 2;
      for (let i = 0; i < BLOCK_FRAMES; i += 1, write += 2) {
        ring[write] = left[i] * FULL_SCALE;
        ring[write + 1] = right[i] * FULL_SCALE;
      }
    }
    this.heardFrames += BLOCK_FRAMES;
  }
}
