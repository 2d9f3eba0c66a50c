import type { Stereo } from '../dsp/block';
import { Mixer } from '../dsp/Mixer';
import { Tails } from './Tails';

/** Where lanes are summed, with the fades of the voices that they have let go. */
export class Bus {
  readonly mixer = new Mixer();
  readonly tails = new Tails();

  /** All that was added since `mixer.begin`. It is good until the next block. */
  finish(): Stereo {
    const block = this.mixer.finish();
    this.tails.mixInto(block);
    return block;
  }
}
