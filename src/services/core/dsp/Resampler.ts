import { rounderFor, type Stereo } from './block';
import { RIGHT_BIAS, type Pcm } from './pcm';
import { KERNEL_GAIN, KERNELS, PHASES, TAPS } from './sincKernels';
import type { Strand } from './Strand';

/** A left sample counts this many times a right one, so that a filtered right sample is under half of its step. */
const LEFT_STEP = 2 ** 17 * KERNEL_GAIN;
/** What a frame's word lacks of that. */
const LEFT_BOOST = LEFT_STEP - 2 ** 16;
/** In frames. It keeps rounding from deciding between two kernels, when a pass begins exactly on a frame. */
const NUDGE = 1e-8;
const STEP_ROUNDER = rounderFor(LEFT_STEP);
/** Left samples are summed in steps so large that all the lanes' right samples are under half of one. */
const SUM_ROUNDER = rounderFor(2 ** 22);

/**
 * Shifts pitch by reading loops faster or slower, and sums them.
 *
 * Both sides go through the filter as one number, which halves the arithmetic: a double has room for the right
 * sample below the left one's last digit. The left part stays a whole number of steps, so rounding parts them again.
 * The noise that this adds is under a 16-bit step.
 */
export class Resampler {
  private readonly pairs: Float64Array;
  private isEmpty = true;

  constructor(private readonly frames: number) {
    this.pairs = new Float64Array(frames + 1);
  }

  /** The shift must be less than an octave down. */
  add(pcm: Pcm, strand: Strand): void {
    const { pairs } = this;
    // A plus tells Hermes that a value is a number, which spares it a check at each use.
    const from = +strand.from;
    const to = +strand.to;
    const gainStep = strand.gainStep / KERNEL_GAIN;
    const kernels = KERNELS;
    const leftBoost = +LEFT_BOOST;
    const stepRounder = +STEP_ROUNDER;
    const sumRounder = +SUM_ROUNDER;
    const loopFrames = +pcm.length;
    const phaseStep = strand.rate * PHASES;
    const framesPerRead = 1 / strand.rate;
    const wholePosition = Math.floor(strand.position);
    const gainAtZero = strand.gain / KERNEL_GAIN - from * gainStep;
    // When the window's later middle frame is heard. Starting a window behind fills it before the first frame is made.
    let middle = from + (wholePosition - strand.position - TAPS + 2 - NUDGE) * framesPerRead;
    let read = ((wholePosition | 0) - (TAPS / 2 - 1) + loopFrames) % loopFrames;
    let i = from;
    // prettier-ignore
    let x0 = 0, x1 = 0, x2 = 0, x3 = 0, x4 = 0, x5 = 0, x6 = 0;
    // The last turn may make one frame too many. Taking that back costs less than looking out for it.
    const afterLast = pairs[to];
    this.isEmpty = false;

    // Each turn takes in one frame of the loop, and makes every frame that falls in the middle of the window.
    while (i < to) {
      const word = pcm[read];
      const x7 = word - RIGHT_BIAS + (word >> 16) * leftBoost;
      while (i < middle) {
        const { k0, k1, k2, k3, k4, k5, k6, k7 } = kernels[((middle - i) * phaseStep) | 0];
        const pair = k0 * x0 + k1 * x1 + (k2 * x2 + k3 * x3) + (k4 * x4 + k5 * x5 + (k6 * x6 + k7 * x7));
        const leftPart = pair + stepRounder - stepRounder;
        const gain = gainAtZero + i * gainStep;
        pairs[i] += gain * leftPart + sumRounder - sumRounder + gain * (pair - leftPart);
        i += 1;
      }
      middle += framesPerRead;
      read += 1;
      if (read === loopFrames) read = 0;
      // prettier-ignore
      { x0 = x1; x1 = x2; x2 = x3; x3 = x4; x4 = x5; x5 = x6; x6 = x7; }
    }
    pairs[to] = afterLast;
  }

  /** Adds the sum to `buffer`, and starts again. */
  drainInto({ left, right }: Stereo): void {
    if (this.isEmpty) return;
    const { pairs, frames } = this;
    const rounder = SUM_ROUNDER;
    const leftGain = 1 / LEFT_STEP;
    for (let i = 0; i < frames; i += 1) {
      const pair = pairs[i];
      const leftPart = pair + rounder - rounder;
      left[i] += leftPart * leftGain;
      right[i] += pair - leftPart;
    }
    pairs.fill(0);
    this.isEmpty = true;
  }
}
