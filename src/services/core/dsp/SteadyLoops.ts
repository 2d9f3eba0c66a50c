import { LANE_COUNT } from '@/config/limits';
import { BLOCK_FRAMES, type Stereo } from './block';

interface Slot extends Stereo<Int16Array> {
  start: number;
  gain: number;
}

const SILENCE = new Int16Array(BLOCK_FRAMES);

/**
 * The loops that fill a block at a steady gain, as most do. They are added several at a time, because reading and
 * writing the buffer costs twice as much as reading a loop.
 */
export class SteadyLoops {
  private readonly slots = Array.from({ length: LANE_COUNT }, (): Slot => ({
    left: SILENCE,
    right: SILENCE,
    start: 0,
    gain: 0,
  }));
  private count = 0;
  private shareGain = true;

  /** Once for each lane at most. */
  add({ left, right }: Stereo<Int16Array>, start: number, gain: number): void {
    const { slots } = this;
    const slot = slots[this.count++];
    slot.left = left;
    slot.right = right;
    slot.start = start;
    slot.gain = gain;
    if (gain !== slots[0].gain) this.shareGain = false;
  }

  drainInto(buffer: Stereo): void {
    const { slots, count } = this;
    if (count > 4 && this.shareGain) addEightAlike(slots, buffer);
    else for (let first = 0; first < count; first += 4) addFour(slots, first, buffer);

    // Spare slots are silent, and hold on to no loop.
    for (let i = 0; i < count; i++) {
      const slot = slots[i];
      slot.left = slot.right = SILENCE;
      slot.start = 0;
    }
    this.count = 0;
    this.shareGain = true;
  }
}

function addFour(slots: Slot[], first: number, { left, right }: Stereo): void {
  const { left: leftA, right: rightA, start: startA, gain: gainA } = slots[first];
  const { left: leftB, right: rightB, start: startB, gain: gainB } = slots[first + 1];
  const { left: leftC, right: rightC, start: startC, gain: gainC } = slots[first + 2];
  const { left: leftD, right: rightD, start: startD, gain: gainD } = slots[first + 3];
  let i = 0;
  do {
    // prettier-ignore
    const a = startA + i, b = startB + i, c = startC + i, d = startD + i;
    left[i] += leftA[a] * gainA + leftB[b] * gainB + leftC[c] * gainC + leftD[d] * gainD;
    right[i] += rightA[a] * gainA + rightB[b] * gainB + rightC[c] * gainC + rightD[d] * gainD;
  } while (++i < BLOCK_FRAMES);
}

/** Lanes are mostly at one volume, and can then be summed as whole numbers. */
function addEightAlike(slots: Slot[], { left, right }: Stereo): void {
  const { gain } = slots[0];
  const { left: leftA, right: rightA, start: startA } = slots[0];
  const { left: leftB, right: rightB, start: startB } = slots[1];
  const { left: leftC, right: rightC, start: startC } = slots[2];
  const { left: leftD, right: rightD, start: startD } = slots[3];
  const { left: leftE, right: rightE, start: startE } = slots[4];
  const { left: leftF, right: rightF, start: startF } = slots[5];
  const { left: leftG, right: rightG, start: startG } = slots[6];
  const { left: leftH, right: rightH, start: startH } = slots[7];
  let i = 0;
  do {
    // prettier-ignore
    const a = startA + i, b = startB + i, c = startC + i, d = startD + i;
    // prettier-ignore
    const e = startE + i, f = startF + i, g = startG + i, h = startH + i;
    left[i] += (leftA[a] + leftB[b] + leftC[c] + leftD[d] + leftE[e] + leftF[f] + leftG[g] + leftH[h]) * gain;
    right[i] +=
      (rightA[a] + rightB[b] + rightC[c] + rightD[d] + rightE[e] + rightF[f] + rightG[g] + rightH[h]) * gain;
  } while (++i < BLOCK_FRAMES);
}
