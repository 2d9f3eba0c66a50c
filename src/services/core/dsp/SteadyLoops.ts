import { LANE_COUNT } from '@/config/limits';
import { BLOCK_FRAMES, silence, type Stereo } from './block';
import { LOW_HALF, pcmOf, RIGHT_BIAS, type Pcm } from './pcm';

interface Slot {
  pcm: Pcm;
  start: number;
  gain: number;
}

const SILENCE = pcmOf(new Int16Array(BLOCK_FRAMES));

/**
 * The loops that fill a block at a steady gain, as most do. They are added several at a time, because reading and
 * writing the buffer costs four times as much as reading a loop.
 */
export class SteadyLoops {
  private readonly slots = Array.from({ length: LANE_COUNT }, (): Slot => ({
    pcm: SILENCE,
    start: 0,
    gain: 0,
  }));
  private count = 0;
  private shareGain = true;

  /** Once for each lane at most. */
  add(pcm: Pcm, start: number, gain: number): void {
    const { slots } = this;
    const slot = slots[this.count++];
    slot.pcm = pcm;
    slot.start = start;
    slot.gain = gain;
    if (gain !== slots[0].gain) this.shareGain = false;
  }

  write(buffer: Stereo): void {
    const { slots, count } = this;
    if (count > 0 && this.shareGain) {
      if (count > 4) writeEightAlike(slots, buffer);
      else writeFourAlike(slots, buffer);
    } else {
      silence(buffer);
      for (let first = 0; first < count; first += 4) addFour(slots, first, buffer);
    }

    // Spare slots are silent, and hold on to no loop.
    for (let i = 0; i < count; i++) {
      const slot = slots[i];
      slot.pcm = SILENCE;
      slot.start = slot.gain = 0;
    }
    this.count = 0;
    this.shareGain = true;
  }
}

function addFour(slots: Slot[], first: number, { left, right }: Stereo): void {
  const { pcm: pcmA, start: startA, gain: gainA } = slots[first];
  const { pcm: pcmB, start: startB, gain: gainB } = slots[first + 1];
  const { pcm: pcmC, start: startC, gain: gainC } = slots[first + 2];
  const { pcm: pcmD, start: startD, gain: gainD } = slots[first + 3];
  const bias = RIGHT_BIAS * (gainA + gainB + gainC + gainD);
  for (let i = 0; i < BLOCK_FRAMES; i += 1) {
    // prettier-ignore
    const a = pcmA[startA + i], b = pcmB[startB + i], c = pcmC[startC + i], d = pcmD[startD + i];
    left[i] += (a >> 16) * gainA + (b >> 16) * gainB + (c >> 16) * gainC + (d >> 16) * gainD;
    right[i] +=
      (a & LOW_HALF) * gainA +
      (b & LOW_HALF) * gainB +
      (c & LOW_HALF) * gainC +
      (d & LOW_HALF) * gainD -
      bias;
  }
}

/** Lanes are mostly at one volume, and can then be summed as whole numbers. */
function writeFourAlike(slots: Slot[], { left, right }: Stereo): void {
  const { pcm: pcmA, start: startA, gain } = slots[0];
  const { pcm: pcmB, start: startB } = slots[1];
  const { pcm: pcmC, start: startC } = slots[2];
  const { pcm: pcmD, start: startD } = slots[3];
  for (let i = 0; i < BLOCK_FRAMES; i += 1) {
    // prettier-ignore
    const a = pcmA[startA + i], b = pcmB[startB + i], c = pcmC[startC + i], d = pcmD[startD + i];
    const lefts = (a >> 16) + (b >> 16) + (c >> 16) + (d >> 16);
    left[i] = lefts * gain;
    right[i] = ((a + b + c + d - (lefts << 16) - 4 * RIGHT_BIAS) | 0) * gain;
  }
}

function writeEightAlike(slots: Slot[], { left, right }: Stereo): void {
  const { pcm: pcmA, start: startA, gain } = slots[0];
  const { pcm: pcmB, start: startB } = slots[1];
  const { pcm: pcmC, start: startC } = slots[2];
  const { pcm: pcmD, start: startD } = slots[3];
  const { pcm: pcmE, start: startE } = slots[4];
  const { pcm: pcmF, start: startF } = slots[5];
  const { pcm: pcmG, start: startG } = slots[6];
  const { pcm: pcmH, start: startH } = slots[7];
  for (let i = 0; i < BLOCK_FRAMES; i += 1) {
    // prettier-ignore
    const a = pcmA[startA + i], b = pcmB[startB + i], c = pcmC[startC + i], d = pcmD[startD + i];
    // prettier-ignore
    const e = pcmE[startE + i], f = pcmF[startF + i], g = pcmG[startG + i], h = pcmH[startH + i];
    const lefts =
      (a >> 16) + (b >> 16) + (c >> 16) + (d >> 16) + (e >> 16) + (f >> 16) + (g >> 16) + (h >> 16);
    left[i] = lefts * gain;
    right[i] = ((a + b + c + d + e + f + g + h - (lefts << 16) - 8 * RIGHT_BIAS) | 0) * gain;
  }
}
