// Integrated loudness as ITU-R BS.1770-4 defines it.
import { SAMPLE_RATE } from '@/config/limits';

/** The standard's K-weighting at 48 kHz, as biquads (b0, b1, b2, a1, a2): a shelf for the head, then a low cut. */
const K_WEIGHTING = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];
const STEP_FRAMES = SAMPLE_RATE / 10;
const STEPS_PER_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
/** Far below hearing. Without it, silence decays into denormal numbers, which are many times slower. */
const FLOOR = 1e-20;

const toLufs = (power: number) => -0.691 + 10 * Math.log10(power);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

/** Takes a sound in pieces of any length. Mono is measured as the engine plays it: on both sides. */
export class LoudnessMeter {
  /** Two numbers for each biquad of each side. */
  private readonly states = [0, 1].map(() => K_WEIGHTING.map(() => [0, 0]));
  private readonly stepPowers: number[] = [];
  private frames = 0;

  add(channels: readonly Float32Array[]): void {
    channels.forEach((channel, side) => {
      const samples = this.weighted(channel, side);
      for (let at = 0; at < samples.length;) {
        const step = Math.floor((this.frames + at) / STEP_FRAMES);
        const end = Math.min(samples.length, (step + 1) * STEP_FRAMES - this.frames);
        let energy = 0;
        for (; at < end; at++) energy += samples[at] * samples[at];
        this.stepPowers[step] = (this.stepPowers[step] ?? 0) + (energy / STEP_FRAMES) * (2 / channels.length);
      }
    });
    this.frames += channels[0].length;
  }

  /** -Infinity for silence. */
  get lufs(): number {
    const steps = this.stepPowers.slice(0, Math.floor(this.frames / STEP_FRAMES));
    const blocks = steps
      .slice(STEPS_PER_BLOCK - 1)
      .map((_, first) => mean(steps.slice(first, first + STEPS_PER_BLOCK)));
    const loudnessAbove = (gateLufs: number) =>
      toLufs(mean(blocks.filter((power) => toLufs(power) > Math.max(gateLufs, ABSOLUTE_GATE_LUFS))));
    return loudnessAbove(loudnessAbove(ABSOLUTE_GATE_LUFS) + RELATIVE_GATE_LU);
  }

  private weighted(channel: Float32Array, side: number): Float32Array {
    const samples = channel.slice();
    K_WEIGHTING.forEach(([b0, b1, b2, a1, a2], stage) => {
      let [state1, state2] = this.states[side][stage];
      for (let at = 0; at < samples.length; at++) {
        const output = b0 * samples[at] + state1 + FLOOR;
        state1 = b1 * samples[at] - a1 * output + state2;
        state2 = b2 * samples[at] - a2 * output;
        samples[at] = output;
      }
      this.states[side][stage] = [state1, state2];
    });
    return samples;
  }
}
