import { clamp } from '@/config/clamp';
import { CUTOFF_HZ, RESONANCE, SAMPLE_RATE } from '@/config/limits';
import { BLOCK_FRAMES } from './block';
import { Ramp } from './Ramp';

export interface FilterParams {
  enabled: boolean;
  cutoffHz: number;
  resonance: number;
}

/** Coefficients are renewed this often in a sweep, which is too fine to hear as steps. */
export const STRIDE_FRAMES = 32;
const STRIDES = BLOCK_FRAMES / STRIDE_FRAMES;
/** The share of the way to a new setting that each block covers: a time constant of 10 ms. */
const GLIDE = 0.2275;
/** A curve that moves further than this in a block, about a semitone, has jumped, and is glided to. */
const FASTEST_SWEEP_LOG_HZ = 0.06;

/** Such state is dropped, before it decays into denormal numbers, which are slow. */
const hasDied = (level: number, slope: number) => level * level + slope * slope < 1e-18;

/**
 * The controls, coefficients and state of one 12 dB an octave state-variable filter with trapezoidal integrators.
 * Its response is a biquad's, but its state means the same at every cutoff, so it stays stable however fast it is
 * swept. `Filters` runs it. As it is made, it passes sound unchanged.
 */
export class Filter {
  /** From off at 0 to on at 1. */
  readonly mix = new Ramp();
  feedback = 0;
  scale = 1;
  drive = 0;
  /** Where the low-pass output would have gone, a frame ago, with no more input. So no frame waits for the last's. */
  levelLeft = 0;
  levelRight = 0;
  /** How far the level moves in a frame. It is the band-pass integrator's state times twice `gain`. */
  slopeLeft = 0;
  slopeRight = 0;
  /** Each integrator's gain, from the cutoff. */
  private gain = 1;
  /** 1 / Q. */
  private damping = 1;
  /** How far each stride of this block carries those two. */
  private gainStep = 0;
  private dampingStep = 0;
  private targetLogHz = 0;
  private targetDamping = 1;
  /** The cutoff at the end of the block. */
  private logHz = 0;

  constructor(private readonly passes: 'low' | 'high') {}

  /** A cutoff that is `onCurve` comes anew for each block, so it is followed with none of the glide's lag. */
  set({ enabled, cutoffHz, resonance }: FilterParams, onCurve = false): void {
    this.mix.moveTo(enabled ? 1 : 0);
    const targetLogHz = Math.log(clamp(cutoffHz, CUTOFF_HZ.min, CUTOFF_HZ.max));
    const step = targetLogHz - this.targetLogHz;
    if (onCurve && Math.abs(step) < FASTEST_SWEEP_LOG_HZ) this.logHz += step;
    this.targetLogHz = targetLogHz;
    this.targetDamping = 1 / clamp(resonance, RESONANCE.min, RESONANCE.max);
  }

  reset(): void {
    this.mix.settle();
    this.empty();
  }

  /** Call once before each block. False if the filter is off for all of it. */
  advance(): boolean {
    const { mix } = this;
    mix.advance();
    if (mix.from === 0 && mix.to === 0) return false;
    if (mix.from === 0) this.empty();
    if (hasDied(this.levelLeft, this.slopeLeft)) this.levelLeft = this.slopeLeft = 0;
    if (hasDied(this.levelRight, this.slopeRight)) this.levelRight = this.slopeRight = 0;
    this.logHz += (this.targetLogHz - this.logHz) * GLIDE;
    this.gainStep = (gainAt(this.logHz) - this.gain) / STRIDES;
    this.dampingStep = ((this.targetDamping - this.damping) * GLIDE) / STRIDES;
    return true;
  }

  /** Works out the coefficients for the block's next stride. */
  tune(): void {
    // The integrators keep their state, so the slope grows with the gain, and the level gives back half of that.
    const growth = this.gainStep / this.gain;
    const addedLeft = this.slopeLeft * growth;
    const addedRight = this.slopeRight * growth;
    this.slopeLeft += addedLeft;
    this.slopeRight += addedRight;
    this.levelLeft -= addedLeft / 2;
    this.levelRight -= addedRight / 2;
    const gain = (this.gain += this.gainStep);
    const damping = (this.damping += this.dampingStep);

    // The two integrators feed back with no delay. This solves that loop for the high-pass output.
    const scale = 1 / (1 + gain * (gain + damping));
    this.feedback = 1 + damping / (2 * gain);
    this.scale = this.passes === 'low' ? scale * gain * gain : scale;
    this.drive = 4 * scale * gain * gain;
  }

  private empty(): void {
    this.logHz = this.targetLogHz;
    this.gain = gainAt(this.logHz);
    this.damping = this.targetDamping;
    this.levelLeft = this.levelRight = this.slopeLeft = this.slopeRight = 0;
  }
}

const gainAt = (logHz: number) => Math.tan((Math.PI * Math.exp(logHz)) / SAMPLE_RATE);
