// Shifts pitch by reading a loop faster or slower, through an 8-tap windowed sinc. Cubic interpolation costs half
// as much, but leaves false tones that are plain to hear on bright sound.
import type { Stereo } from './block';
import type { Strand } from './Strand';

const TAPS = 8;
/** Kernels are kept for this many positions between two frames. */
const PHASES = 1024;
/** These keep false tones under -60 dB for sound up to 15 kHz, and cost under 1 dB of it there. */
const KAISER_BETA = 6.25;
const BANDWIDTH = 0.88;

/** The modified Bessel function I0, from its power series. */
function bessel(x: number): number {
  let sum = 1;
  for (let k = 1, term = 1; k < 20; k++) {
    term *= (x * x) / (4 * k * k);
    sum += term;
  }
  return sum;
}

function windowedSinc(distance: number): number {
  const edge = distance / (TAPS / 2);
  const window = bessel(KAISER_BETA * Math.sqrt(1 - edge * edge)) / bessel(KAISER_BETA);
  return (window * Math.sin(Math.PI * BANDWIDTH * distance)) / (Math.PI * distance);
}

// An interpreter reads a named field several times faster than an array's element, and a local faster still.
// So a kernel is a record, and the eight frames under it are held in locals.
function kernelFor(fraction: number) {
  const taps = Array.from({ length: TAPS }, (_, tap) => windowedSinc(tap - (TAPS / 2 - 1) - fraction));
  const sum = taps.reduce((total, tap) => total + tap);
  const [k0, k1, k2, k3, k4, k5, k6, k7] = taps.map((tap) => tap / sum);
  return { k0, k1, k2, k3, k4, k5, k6, k7 };
}

const KERNELS = Array.from({ length: PHASES }, (_, phase) => kernelFor((phase + 0.5) / PHASES));

export function addResampledStrand(loop: Stereo<Int16Array>, strand: Strand, buffer: Stereo): void {
  const { left: loopLeft, right: loopRight } = loop;
  const { left, right } = buffer;
  const { to, gainStep } = strand;
  const kernels = KERNELS;
  const loopFrames = loopLeft.length;
  const phaseStep = strand.rate * PHASES;
  const wholePosition = Math.floor(strand.position);

  // prettier-ignore
  let l0 = 0, l1 = 0, l2 = 0, l3 = 0, l4 = 0, l5 = 0, l6 = 0, l7 = 0;
  // prettier-ignore
  let r0 = 0, r1 = 0, r2 = 0, r3 = 0, r4 = 0, r5 = 0, r6 = 0, r7 = 0;
  // Starting a window behind fills it before the first frame is made.
  let phase = (strand.position - wholePosition + TAPS - 1) * PHASES;
  let read = ((wholePosition | 0) - (TAPS / 2 - 1) + loopFrames) % loopFrames;
  let { from: i, gain } = strand;

  // Each turn takes in one frame of the loop, and makes every frame that falls in the middle of the window.
  do {
    l7 = loopLeft[read];
    r7 = loopRight[read];
    for (; phase < PHASES && i < to; i += 1, gain += gainStep, phase += phaseStep) {
      const { k0, k1, k2, k3, k4, k5, k6, k7 } = kernels[phase | 0];
      left[i] += gain * (k0 * l0 + k1 * l1 + k2 * l2 + k3 * l3 + k4 * l4 + k5 * l5 + k6 * l6 + k7 * l7);
      right[i] += gain * (k0 * r0 + k1 * r1 + k2 * r2 + k3 * r3 + k4 * r4 + k5 * r5 + k6 * r6 + k7 * r7);
    }
    phase -= PHASES;
    read += 1;
    if (read === loopFrames) read = 0;
    // prettier-ignore
    {
      l0 = l1; l1 = l2; l2 = l3; l3 = l4; l4 = l5; l5 = l6; l6 = l7;
      r0 = r1; r1 = r2; r2 = r3; r3 = r4; r4 = r5; r5 = r6; r6 = r7;
    }
  } while (i < to);
}
