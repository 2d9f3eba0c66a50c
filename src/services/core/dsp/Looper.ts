import type { BarGrid } from '../time/BarGrid';
import { BLOCK_FRAMES, copy, createStereo, FADE_FRAMES, silence, type Stereo } from './block';
import { Ramp } from './Ramp';
import { Ring, RING_FRAMES } from './Ring';

export interface LooperParams {
  enabled: boolean;
  lengthBeats: number;
  engaged: boolean;
}

/**
 * A beat repeater. Engaging it freezes the sound from the last grid line on, and a read head returns there at
 * each later line. Each return is crossfaded just before the line, so the slice's attack repeats whole.
 */
export class Looper {
  private readonly history = new Ring();
  private readonly slice = new Ring();
  private readonly repeated = createStereo();
  private readonly mix = new Ramp();
  private held = false;
  private interrupted = false;
  private lengthBeats = 1;
  private sliceFrame = 0;
  /** How far the read head is behind the live sound. */
  private lagFrames = 0;
  /** The grid line on which the head next returns to the slice's start. */
  private returnFrame = 0;

  set({ enabled, engaged, lengthBeats }: LooperParams): void {
    this.held = enabled && engaged;
    this.lengthBeats = lengthBeats;
  }

  reset(): void {
    this.mix.jumpTo(0);
    this.interrupted = false;
    silence(this.history.whole);
  }

  /** Lets go of the slice. If the looper is still held, it then catches a new one. */
  interrupt(): void {
    this.interrupted = true;
  }

  /** Where the block that begins on `frame` is to be mixed. So keeping the history costs no copy. */
  inputAt(frame: number): Stereo {
    return this.history.blockAt(frame);
  }

  /** What is heard of that block. It is good until the next call, and must be left as it is. */
  process(frame: number, grid: BarGrid): Stereo {
    const { mix } = this;
    const live = this.inputAt(frame);
    mix.moveTo(this.held && !this.interrupted ? 1 : 0);
    mix.advance();
    if (mix.to === 0) this.interrupted = false;
    if (mix.restsAt(0)) return live;

    if (mix.from === 0) this.catchSlice(frame, grid);
    // The slice goes on filling until its ring is full, so a longer length can be chosen while it repeats.
    if (frame + BLOCK_FRAMES <= this.sliceFrame - FADE_FRAMES + RING_FRAMES)
      copy(live, this.slice.blockAt(frame));
    const repeated = this.repeat(frame, grid);
    if (!mix.restsAt(1)) mix.blend(live, repeated);
    return repeated;
  }

  private catchSlice(frame: number, grid: BarGrid): void {
    // A line that is too near to fade towards counts as passed.
    this.sliceFrame = grid.lineBefore(frame + FADE_FRAMES, this.lengthBeats);
    this.returnFrame = this.sliceFrame;
    this.lagFrames = 0;
    for (let end = frame; end > this.sliceFrame - FADE_FRAMES; end -= BLOCK_FRAMES) {
      copy(this.history.blockAt(end - BLOCK_FRAMES), this.slice.blockAt(end - BLOCK_FRAMES));
    }
  }

  private repeat(frame: number, grid: BarGrid): Stereo {
    const returning = frame > this.returnFrame - FADE_FRAMES && frame < this.returnFrame;
    if (!returning) this.returnFrame = grid.lineBefore(frame + FADE_FRAMES, this.lengthBeats, 1);
    const onward = this.slice.read(frame - this.lagFrames);
    const fadeStart = this.returnFrame - FADE_FRAMES;
    if (frame + BLOCK_FRAMES <= fadeStart) return onward;

    copy(onward, this.repeated);
    const { left, right } = this.repeated;
    const nextLagFrames = this.returnFrame - this.sliceFrame;
    const { left: returnedLeft, right: returnedRight } = this.slice.read(frame - nextLagFrames);
    for (let i = 0; i < BLOCK_FRAMES; i++) {
      const progress = (frame + i - fadeStart) / FADE_FRAMES;
      const share = progress < 0 ? 0 : progress > 1 ? 1 : progress;
      left[i] += (returnedLeft[i] - left[i]) * share;
      right[i] += (returnedRight[i] - right[i]) * share;
    }
    if (frame + BLOCK_FRAMES >= this.returnFrame) this.lagFrames = nextLagFrames;
    return this.repeated;
  }
}
