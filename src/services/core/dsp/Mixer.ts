import { BLOCK_FRAMES, createStereo, silence, type Stereo } from './block';
import { Resampler } from './Resampler';
import { SteadyLoops } from './SteadyLoops';
import type { Strand } from './Strand';

type Pcm = Stereo<Int16Array>;

/** Sums strands into a buffer, each kind in the way that is cheapest for it. */
export class Mixer {
  private readonly buffer: Stereo;
  private readonly resampler: Resampler;
  private readonly steady = new SteadyLoops();
  private readonly wholeBlock: Strand = {
    from: 0,
    to: BLOCK_FRAMES,
    position: 0,
    rate: 1,
    gain: 0,
    gainStep: 0,
  };

  constructor(frames = BLOCK_FRAMES) {
    this.buffer = createStereo(frames);
    this.resampler = new Resampler(frames);
  }

  begin(): void {
    silence(this.buffer);
  }

  add(loop: Pcm, strand: Strand): void {
    if (strand.rate !== 1) return this.resampler.add(loop, strand);

    const { from, to, gain, gainStep } = strand;
    const loopFrames = loop.left.length;
    const position = ((strand.position | 0) + loopFrames) % loopFrames;
    const wrapsAt = from + loopFrames - position;
    if (wrapsAt < to) {
      this.addRun(loop, position, from, wrapsAt, gain, gainStep);
      this.addRun(loop, 0, wrapsAt, to, gain + (wrapsAt - from) * gainStep, gainStep);
    } else if (gainStep !== 0 || from !== 0 || to !== BLOCK_FRAMES) {
      this.addRun(loop, position, from, to, gain, gainStep);
    } else {
      this.addSteady(loop, position, 1, gain);
    }
  }

  /** A whole block at one gain, which does not reach the loop's end. */
  addSteady(loop: Pcm, position: number, rate: number, gain: number): void {
    if (rate === 1) return this.steady.add(loop, position | 0, gain);
    const { wholeBlock } = this;
    wholeBlock.position = position;
    wholeBlock.rate = rate;
    wholeBlock.gain = gain;
    this.resampler.add(loop, wholeBlock);
  }

  /** The sum of all that was added since `begin`. */
  finish(): Stereo {
    this.steady.drainInto(this.buffer);
    this.resampler.drainInto(this.buffer);
    return this.buffer;
  }

  private addRun(
    loop: Pcm,
    position: number,
    from: number,
    to: number,
    firstGain: number,
    gainStep: number,
  ): void {
    const { left: loopLeft, right: loopRight } = loop;
    const { left, right } = this.buffer;
    if (from >= to) return;
    let i = from;
    let read = position;
    let gain = firstGain;
    do {
      left[i] += loopLeft[read] * gain;
      right[i] += loopRight[read] * gain;
      read += 1;
      gain += gainStep;
    } while (++i < to);
  }
}
