import { BLOCK_FRAMES, FULL_SCALE, rounderFor, SILENCE, type Stereo } from './block';
import type { Ramp } from './Ramp';

/** Just under -1 dBFS, in 16-bit steps. */
export const CEILING = 29200;

/** The limiter hears this far ahead, and so delays the sound by as much. */
export const LOOK_AHEAD_FRAMES = BLOCK_FRAMES;

/** 32 ms: longer than half a cycle of the deepest bass, so the gain does not ride on its wave. */
const HOLD_BLOCKS = 12;
/** The share of the way back that each block covers: a time constant of 130 ms. */
const RELEASE = 0.02;
/** Nearer than this the gain snaps back, so that quiet sound passes bit for bit. */
const RELEASED = 1e-4;

const ROUNDER = rounderFor(1 / FULL_SCALE);

function peakOf({ left, right }: Stereo): number {
  let highestSquare = 0;
  for (let i = 0; i < BLOCK_FRAMES; i += 1) {
    const leftSample = left[i];
    const rightSample = right[i];
    if (leftSample * leftSample > highestSquare) highestSquare = leftSample * leftSample;
    if (rightSample * rightSample > highestSquare) highestSquare = rightSample * rightSample;
  }
  return Math.sqrt(highestSquare);
}

/**
 * A look-ahead peak limiter, which also rounds the mix to 16 bits. The gain runs in a straight line across each
 * block, between two values that are both low enough for that block's peak, so nothing can overshoot.
 */
export class Limiter {
  /** The input's peak over the time that the gain is held. */
  recentPeak = 0;
  private waiting = SILENCE;
  private readonly recentPeaks = new Float64Array(HOLD_BLOCKS);
  private newest = 0;
  private gain = 1;
  /** The volume at both ends of the block that is waiting. */
  private fromVolume = 1;
  private toVolume = 1;

  reset(): void {
    this.waiting = SILENCE;
    this.recentPeaks.fill(0);
    this.recentPeak = 0;
    this.gain = 1;
  }

  /**
   * Takes `block` in, which must stay as it is through the next call, and writes the block before it to `output`, where
   * full scale is 1. `volume` acts after the limiting.
   */
  process(block: Stereo, volume: Ramp, output: Stereo<Float32Array>): void {
    this.hold(peakOf(block));
    const allowed = this.recentPeak > CEILING ? CEILING / this.recentPeak : 1;
    const room = allowed - this.gain;
    const nextGain = room < RELEASED ? allowed : this.gain + room * RELEASE;

    const { left, right } = this.waiting;
    const { left: outputLeft, right: outputRight } = output;
    const rounder = +ROUNDER;
    const firstGain = this.gain * this.fromVolume;
    const step = (nextGain * this.toVolume - firstGain) / BLOCK_FRAMES / FULL_SCALE;
    for (let i = 0, gain = firstGain / FULL_SCALE; i < BLOCK_FRAMES; i += 1, gain += step) {
      outputLeft[i] = left[i] * gain + rounder - rounder;
      outputRight[i] = right[i] * gain + rounder - rounder;
    }
    this.gain = nextGain;
    this.fromVolume = volume.from;
    this.toVolume = volume.to;
    this.waiting = block;
  }

  private hold(peak: number): void {
    const { recentPeaks } = this;
    this.newest = (this.newest + 1) % HOLD_BLOCKS;
    const dropped = recentPeaks[this.newest];
    recentPeaks[this.newest] = peak;
    if (dropped < this.recentPeak && peak <= this.recentPeak) return;
    let loudest = 0;
    for (let i = 0; i < HOLD_BLOCKS; i++) if (recentPeaks[i] > loudest) loudest = recentPeaks[i];
    this.recentPeak = loudest;
  }
}
