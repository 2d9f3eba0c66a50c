import { CUTOFF_HZ, RESONANCE, SAMPLE_RATE } from '@/config/limits';
import { BLOCK_FRAMES, clamp, copy, createStereo, type Stereo } from './block';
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
  /** 1 / Q. */
  private damping = 1;
  private bandLeft = 0;
  private bandRight = 0;
  private lowLeft = 0;
  private lowRight = 0;

  constructor(private readonly passes: 'low' | 'high') {}

  set({ enabled, cutoffHz, resonance }: FilterParams): void {
    this.mix.moveTo(enabled ? 1 : 0);
    this.targetLogHz = Math.log(clamp(cutoffHz, CUTOFF_HZ.min, CUTOFF_HZ.max));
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

    this.bandLeft = flushed(this.bandLeft);
    this.bandRight = flushed(this.bandRight);
    this.lowLeft = flushed(this.lowLeft);
    this.lowRight = flushed(this.lowRight);
  }

  private empty(): void {
    this.logHz = this.targetLogHz;
    this.damping = this.targetDamping;
    this.bandLeft = this.bandRight = this.lowLeft = this.lowRight = 0;
  }

  private filterStride({ left, right }: Stereo, from: number): void {
    this.logHz += (this.targetLogHz - this.logHz) * GLIDE;
    this.damping += (this.targetDamping - this.damping) * GLIDE;
    const gain = Math.tan((Math.PI * Math.exp(this.logHz)) / SAMPLE_RATE);
    const { damping } = this;
    // The two integrators feed each other with no delay. These solve that loop.
    const a1 = 1 / (1 + gain * (gain + damping));
    const a2 = gain * a1;
    const a3 = gain * a2;
    const passesLow = this.passes === 'low';

    let { bandLeft, bandRight, lowLeft, lowRight } = this;
    let i = from;
    const to = from + STRIDE_FRAMES;
    do {
      let input = left[i];
      let drive = input - lowLeft;
      let band = a1 * bandLeft + a2 * drive;
      let low = lowLeft + a2 * bandLeft + a3 * drive;
      bandLeft = band + band - bandLeft;
      lowLeft = low + low - lowLeft;
      left[i] = passesLow ? low : input - damping * band - low;

      input = right[i];
      drive = input - lowRight;
      band = a1 * bandRight + a2 * drive;
      low = lowRight + a2 * bandRight + a3 * drive;
      bandRight = band + band - bandRight;
      lowRight = low + low - lowRight;
      right[i] = passesLow ? low : input - damping * band - low;
    } while (++i < to);
    this.bandLeft = bandLeft;
    this.bandRight = bandRight;
    this.lowLeft = lowLeft;
    this.lowRight = lowRight;
  }
}
