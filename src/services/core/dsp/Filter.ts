import { clamp } from '@/config/clamp';
import { CUTOFF_HZ, RESONANCE, SAMPLE_RATE } from '@/config/limits';
import { BLOCK_FRAMES, copy, createStereo, type Stereo } from './block';
import { Ramp } from './Ramp';

export interface FilterParams {
  enabled: boolean;
  cutoffHz: number;
  resonance: number;
}

/** Coefficients are renewed this often in a sweep, which is too fine to hear as steps. */
const STRIDE_FRAMES = 32;
/** The share of the way to a new setting that each stride covers: a time constant of 10 ms. */
const GLIDE = 1 / 16;
const STRIDES = BLOCK_FRAMES / STRIDE_FRAMES;
/** A curve that moves further than this in a block, about a semitone, has jumped, and is glided to. */
const FASTEST_SWEEP_LOG_HZ = 0.06;
/** Smaller state is dropped, before it decays into denormal numbers, which are slow. */
const INAUDIBLE = 1e-9;

const flushed = (state: number) => (state > INAUDIBLE || state < -INAUDIBLE ? state : 0);

/**
 * A 12 dB an octave state-variable filter with trapezoidal integrators. Its response is a biquad's, but its
 * state means the same at every cutoff, so it stays stable however fast it is swept.
 */
export class Filter {
  private readonly mix = new Ramp();
  private readonly dry = createStereo();
  private targetLogHz = 0;
  private targetDamping = 1;
  private logHz = 0;
  /** How far a sweep carries the cutoff in each stride of this block. */
  private sweepLogHz = 0;
  /** 1 / Q. */
  private damping = 1;
  private bandLeft = 0;
  private bandRight = 0;
  private lowLeft = 0;
  private lowRight = 0;

  constructor(private readonly passes: 'low' | 'high') {}

  /** A cutoff that is `onCurve` comes anew for each block, so it is followed with none of the glide's lag. */
  set({ enabled, cutoffHz, resonance }: FilterParams, onCurve = false): void {
    this.mix.moveTo(enabled ? 1 : 0);
    const targetLogHz = Math.log(clamp(cutoffHz, CUTOFF_HZ.min, CUTOFF_HZ.max));
    const step = targetLogHz - this.targetLogHz;
    this.sweepLogHz = onCurve && Math.abs(step) < FASTEST_SWEEP_LOG_HZ ? step / STRIDES : 0;
    this.targetLogHz = targetLogHz;
    this.targetDamping = 1 / clamp(resonance, RESONANCE.min, RESONANCE.max);
  }

  reset(): void {
    this.mix.settle();
    this.empty();
  }

  process(block: Stereo): void {
    const { mix } = this;
    mix.advance();
    if (mix.restsAt(0)) return;
    if (mix.from === 0) this.empty();

    const switching = !mix.restsAt(1);
    if (switching) copy(block, this.dry);
    for (let from = 0; from < BLOCK_FRAMES; from += STRIDE_FRAMES) this.filterStride(block, from);
    if (switching) mix.blend(this.dry, block);
    this.sweepLogHz = 0;

    this.bandLeft = flushed(this.bandLeft);
    this.bandRight = flushed(this.bandRight);
    this.lowLeft = flushed(this.lowLeft);
    this.lowRight = flushed(this.lowRight);
  }

  private empty(): void {
    this.logHz = this.targetLogHz;
    this.sweepLogHz = 0;
    this.damping = this.targetDamping;
    this.bandLeft = this.bandRight = this.lowLeft = this.lowRight = 0;
  }

  private filterStride(block: Stereo, from: number): void {
    const { sweepLogHz } = this;
    const aimLogHz = this.targetLogHz - sweepLogHz * (STRIDES - from / STRIDE_FRAMES);
    this.logHz += (aimLogHz - this.logHz) * GLIDE + sweepLogHz;
    this.damping += (this.targetDamping - this.damping) * GLIDE;
    const gain = Math.tan((Math.PI * Math.exp(this.logHz)) / SAMPLE_RATE);
    // The two integrators feed back with no delay. These solve that loop for the high-pass output.
    const feedback = gain + this.damping;
    const scale = 1 / (1 + gain * feedback);

    // Within a stride the band's state is kept times the gain, which spares a multiplication a sample.
    this.bandLeft *= gain;
    this.bandRight *= gain;
    if (this.passes === 'low') this.passLow(block, from, feedback / gain, scale * gain * gain);
    else this.passHigh(block, from, feedback / gain, scale, 2 * gain * gain);
    this.bandLeft /= gain;
    this.bandRight /= gain;
  }

  private passLow({ left, right }: Stereo, from: number, feedback: number, scale: number): void {
    let { bandLeft, bandRight, lowLeft, lowRight } = this;
    let i = from;
    const to = from + STRIDE_FRAMES;
    do {
      let step = (left[i] - feedback * bandLeft - lowLeft) * scale;
      bandLeft += step;
      lowLeft += bandLeft;
      left[i] = lowLeft;
      lowLeft += bandLeft;
      bandLeft += step;

      step = (right[i] - feedback * bandRight - lowRight) * scale;
      bandRight += step;
      lowRight += bandRight;
      right[i] = lowRight;
      lowRight += bandRight;
      bandRight += step;
    } while (++i < to);
    this.keep(bandLeft, bandRight, lowLeft, lowRight);
  }

  private passHigh(
    { left, right }: Stereo,
    from: number,
    feedback: number,
    scale: number,
    gain: number,
  ): void {
    let { bandLeft, bandRight, lowLeft, lowRight } = this;
    let i = from;
    const to = from + STRIDE_FRAMES;
    do {
      let high = (left[i] - feedback * bandLeft - lowLeft) * scale;
      left[i] = high;
      lowLeft += bandLeft;
      bandLeft += gain * high;
      lowLeft += bandLeft;

      high = (right[i] - feedback * bandRight - lowRight) * scale;
      right[i] = high;
      lowRight += bandRight;
      bandRight += gain * high;
      lowRight += bandRight;
    } while (++i < to);
    this.keep(bandLeft, bandRight, lowLeft, lowRight);
  }

  private keep(bandLeft: number, bandRight: number, lowLeft: number, lowRight: number): void {
    this.bandLeft = bandLeft;
    this.bandRight = bandRight;
    this.lowLeft = lowLeft;
    this.lowRight = lowRight;
  }
}
