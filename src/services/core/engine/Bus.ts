import type { Stereo } from '../dsp/block';
import { Mixer } from '../dsp/Mixer';
import { Tails } from './Tails';

/** Where lanes are summed, with the fades of the voices that they have let go. */
export class Bus {
  readonly mixer = new Mixer();
  readonly tails = new Tails();

  /** Completes the block that the mixer began. */
  finish(block: Stereo): void {
    this.mixer.finish();
    this.tails.mixInto(block);
  }
}
