import { BLOCK_FRAMES, SILENCE, type Stereo } from './block';
import { LOW_HALF, RIGHT_BIAS, type Pcm } from './pcm';
import { Resampler } from './Resampler';
import { SteadyLoops } from './SteadyLoops';
import { createStrand, type Strand } from './Strand';

/** Sums strands into a buffer, each kind in the way that is cheapest for it. */
export class Mixer {
  private buffer = SILENCE;
  private readonly resampler: Resampler;
  private readonly steady = new SteadyLoops();
  private readonly wholeBlock = { ...createStrand(), to: BLOCK_FRAMES };
  private readonly silent = createStrand();

  constructor(frames = BLOCK_FRAMES) {
    this.resampler = new Resampler(frames);
  }

  /** A whole block at one gain, which does not reach the loop's end. These come before `begin`. */
  addSteady(pcm: Pcm, position: number, rate: number, gain: number): void {
    if (rate === 1) return this.steady.add(pcm, position | 0, gain);
    const { wholeBlock } = this;
    wholeBlock.position = position;
    wholeBlock.rate = rate;
    wholeBlock.gain = gain;
    this.resampler.add(pcm, wholeBlock);
  }

  /** Starts the sum in `buffer`, over whatever that held. */
  begin(buffer: Stereo): void {
    this.buffer = buffer;
    this.steady.write(buffer);
  }

  /** One strand, or the two of a crossfade, which share their frames and rate. Unshifted ones come after `begin`. */
  add(pcm: Pcm, strand: Strand, other = this.silent): void {
    if (strand.rate === 1) return this.addUnshifted(pcm, strand, other);
    this.resampler.add(pcm, strand);
    if (other !== this.silent) this.resampler.add(pcm, other);
  }

  finish(): void {
    this.resampler.drainInto(this.buffer);
  }

  private addUnshifted(pcm: Pcm, strandA: Strand, strandB: Strand): void {
    const { left, right } = this.buffer;
    const { from, to, gainStep: stepA } = strandA;
    const { gainStep: stepB } = strandB;
    const loopFrames = pcm.length;
    let gainA = strandA.gain;
    let gainB = strandB.gain;
    // Each turn plays up to where either reaches the loop's end.
    for (let i = from; i < to;) {
      const readA = ((strandA.position | 0) + i - from + loopFrames) % loopFrames;
      const readB = ((strandB.position | 0) + i - from + loopFrames) % loopFrames;
      const end = Math.min(to, i + loopFrames - Math.max(readA, readB));
      const leadA = readA - i;
      const leadB = readB - i;
      for (; i < end; i += 1) {
        const a = pcm[leadA + i];
        const b = pcm[leadB + i];
        left[i] += (a >> 16) * gainA + (b >> 16) * gainB;
        right[i] += ((a & LOW_HALF) - RIGHT_BIAS) * gainA + ((b & LOW_HALF) - RIGHT_BIAS) * gainB;
        gainA += stepA;
        gainB += stepB;
      }
    }
  }
}
