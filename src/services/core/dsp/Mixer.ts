import { BLOCK_FRAMES, createStereo, silence, type Stereo } from './block';
import { addResampledStrand } from './resampler';
import type { Strand } from './Strand';

type Pcm = Stereo<Int16Array>;

const NO_LOOP: Pcm = { left: new Int16Array(), right: new Int16Array() };
const BATCH_SIZE = 4;

/**
 * Sums strands into a buffer. Most fill a whole block at a steady gain, and those are added four at a time:
 * reading and writing the buffer costs as much as reading a loop, so this halves the work.
 */
export class Mixer {
  private readonly buffer: Stereo;
  private readonly batch = Array.from({ length: BATCH_SIZE }, () => ({
    loop: NO_LOOP,
    position: 0,
    gain: 0,
  }));
  private batched = 0;

  constructor(frames = BLOCK_FRAMES) {
    this.buffer = createStereo(frames);
  }

  begin(): void {
    silence(this.buffer);
  }

  add(loop: Pcm, strand: Strand): void {
    if (strand.rate !== 1) return addResampledStrand(loop, strand, this.buffer);

    const { from, to, gain, gainStep } = strand;
    const loopFrames = loop.left.length;
    const position = ((strand.position | 0) + loopFrames) % loopFrames;
    const wrapsAt = from + loopFrames - position;
    if (wrapsAt < to) {
      this.addOne(loop, position, from, wrapsAt, gain, gainStep);
      this.addOne(loop, 0, wrapsAt, to, gain + (wrapsAt - from) * gainStep, gainStep);
    } else if (gainStep !== 0 || from !== 0 || to !== BLOCK_FRAMES) {
      this.addOne(loop, position, from, to, gain, gainStep);
    } else {
      const slot = this.batch[this.batched++];
      slot.loop = loop;
      slot.position = position;
      slot.gain = gain;
      if (this.batched === BATCH_SIZE) this.addBatch();
    }
  }

  /** The sum of all that was added since `begin`. */
  finish(): Stereo {
    const { batch } = this;
    for (let i = 0; i < BATCH_SIZE; i++) {
      const { loop, position, gain } = batch[i];
      if (i < this.batched) this.addOne(loop, position, 0, BLOCK_FRAMES, gain, 0);
      batch[i].loop = NO_LOOP;
    }
    this.batched = 0;
    return this.buffer;
  }

  private addOne(
    loop: Pcm,
    position: number,
    from: number,
    to: number,
    firstGain: number,
    gainStep: number,
  ): void {
    const { left: loopLeft, right: loopRight } = loop;
    const { left, right } = this.buffer;
    for (let i = from, read = position, gain = firstGain; i < to; i += 1, read += 1, gain += gainStep) {
      left[i] += loopLeft[read] * gain;
      right[i] += loopRight[read] * gain;
    }
  }

  private addBatch(): void {
    const { batch } = this;
    const { left, right } = this.buffer;
    const { loop: loopA, position: startA, gain: gainA } = batch[0];
    const { left: leftA, right: rightA } = loopA;
    const { loop: loopB, position: startB, gain: gainB } = batch[1];
    const { left: leftB, right: rightB } = loopB;
    const { loop: loopC, position: startC, gain: gainC } = batch[2];
    const { left: leftC, right: rightC } = loopC;
    const { loop: loopD, position: startD, gain: gainD } = batch[3];
    const { left: leftD, right: rightD } = loopD;
    for (let i = 0; i < BLOCK_FRAMES; i += 1) {
      const a = startA + i;
      const b = startB + i;
      const c = startC + i;
      const d = startD + i;
      left[i] += leftA[a] * gainA + leftB[b] * gainB + leftC[c] * gainC + leftD[d] * gainD;
      right[i] += rightA[a] * gainA + rightB[b] * gainB + rightC[c] * gainC + rightD[d] * gainD;
    }
    this.batched = 0;
  }
}
