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
      this.addSteady(loop, position, gain);
    }
  }

  /** A whole block at one gain, which does not reach the loop's end. */
  addSteady(loop: Pcm, position: number, gain: number): void {
    const slot = this.batch[this.batched++];
    slot.loop = loop;
    slot.position = position;
    slot.gain = gain;
    if (this.batched === BATCH_SIZE) this.addBatch();
  }

  /** The sum of all that was added since `begin`. */
  finish(): Stereo {
    const { batch } = this;
    for (let i = 0; i < BATCH_SIZE; i++) {
      const slot = batch[i];
      if (i < this.batched) this.addOne(slot.loop, slot.position, 0, BLOCK_FRAMES, slot.gain, 0);
      slot.loop = NO_LOOP;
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
    let i = 0;
    // Lanes are mostly at one volume, and can then be summed as whole numbers.
    if (gainA === gainB && gainA === gainC && gainA === gainD) {
      do {
        // prettier-ignore
        const a = startA + i, b = startB + i, c = startC + i, d = startD + i;
        left[i] += (leftA[a] + leftB[b] + leftC[c] + leftD[d]) * gainA;
        right[i] += (rightA[a] + rightB[b] + rightC[c] + rightD[d]) * gainA;
      } while (++i < BLOCK_FRAMES);
    } else {
      do {
        // prettier-ignore
        const a = startA + i, b = startB + i, c = startC + i, d = startD + i;
        left[i] += leftA[a] * gainA + leftB[b] * gainB + leftC[c] * gainC + leftD[d] * gainD;
        right[i] += rightA[a] * gainA + rightB[b] * gainB + rightC[c] * gainC + rightD[d] * gainD;
      } while (++i < BLOCK_FRAMES);
    }
    this.batched = 0;
  }
}
