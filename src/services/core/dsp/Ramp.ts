import { BLOCK_FRAMES, FADE_FRAMES, type Stereo } from './block';

/** A control that reaches each new value in a straight line, over one fade. */
export class Ramp {
  /** The values at the start and the end of the current block. */
  from = 0;
  to = 0;
  private target = 0;
  private blocksLeft = 0;

  moveTo(target: number): void {
    if (target === this.target) return;
    this.target = target;
    this.blocksLeft = FADE_FRAMES / BLOCK_FRAMES;
  }

  jumpTo(value: number): void {
    this.from = this.to = this.target = value;
  }

  /** Skips what is left of the way. Only for use in silence. */
  settle(): void {
    this.jumpTo(this.target);
  }

  /** Call once before each block. False if it was at rest already. */
  advance(): boolean {
    if (this.from === this.target && this.to === this.target) return false;
    this.from = this.to;
    if (this.blocksLeft > 1) this.to += (this.target - this.to) / this.blocksLeft--;
    else this.to = this.target;
    return true;
  }

  stepPerFrame(): number {
    return (this.to - this.from) / BLOCK_FRAMES;
  }

  restsAt(value: number): boolean {
    return this.from === value && this.to === value;
  }

  /** Leaves in `wet` a blend of the two: all `dry` where the ramp is 0, all `wet` where it is 1. */
  blend(dry: Stereo, wet: Stereo): void {
    const { left: dryLeft, right: dryRight } = dry;
    const { left, right } = wet;
    const step = this.stepPerFrame();
    for (let i = 0, share = this.from; i < BLOCK_FRAMES; i++, share += step) {
      left[i] = dryLeft[i] + (left[i] - dryLeft[i]) * share;
      right[i] = dryRight[i] + (right[i] - dryRight[i]) * share;
    }
  }
}
