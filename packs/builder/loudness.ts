// Integrated loudness as ITU-R BS.1770-4 defines it.
import { SAMPLE_RATE } from '@/config/limits';
import { framesOf, type Sound } from './sound';
import { mean } from './statistics';

/** The standard's K-weighting at 48 kHz, as biquads (b0, b1, b2, a1, a2): a keyValues for the head, then a low cut. */
const K_WEIGHTING = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];
const STEP_FRAMES = SAMPLE_RATE / 10;
const STEPS_PER_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

const toLufs = (power: number) => -0.691 + 10 * Math.log10(power);

function kWeighted(channel: Float32Array): Float32Array {
  const samples = channel.slice();
  for (const [b0, b1, b2, a1, a2] of K_WEIGHTING) {
    let state1 = 0;
    let state2 = 0;
    for (let i = 0; i < samples.length; i++) {
      const output = b0 * samples[i] + state1;
      state1 = b1 * samples[i] - a1 * output + state2;
      state2 = b2 * samples[i] - a2 * output;
      samples[i] = output;
    }
  }
  return samples;
}

/** In LUFS, and -Infinity for silence. Mono is measured as the engine plays it: on both sides. */
export function loudnessOf(sound: Sound): number {
  const steps = new Array<number>(Math.floor(framesOf(sound) / STEP_FRAMES)).fill(0);
  for (const channel of sound.map(kWeighted)) {
    for (let step = 0; step < steps.length; step++) {
      let energy = 0;
      for (let i = step * STEP_FRAMES; i < (step + 1) * STEP_FRAMES; i++) energy += channel[i] * channel[i];
      steps[step] += (energy / STEP_FRAMES) * (2 / sound.length);
    }
  }
  const blocks = steps
    .slice(STEPS_PER_BLOCK - 1)
    .map((_, first) => mean(steps.slice(first, first + STEPS_PER_BLOCK)));
  const loudnessAbove = (gateLufs: number) => {
    const passed = blocks.filter((power) => toLufs(power) > Math.max(gateLufs, ABSOLUTE_GATE_LUFS));
    return toLufs(mean(passed));
  };
  return loudnessAbove(loudnessAbove(ABSOLUTE_GATE_LUFS) + RELATIVE_GATE_LU);
}
