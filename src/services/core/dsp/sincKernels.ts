// An 8-tap windowed sinc. Cubic interpolation costs half as much, but leaves false tones that are plain to hear on
// bright sound.

export const TAPS = 8;
/** Kernels are kept for this many positions between two frames. */
export const PHASES = 1024;
/** A kernel's taps are whole numbers, which add up to about this. */
export const KERNEL_GAIN = 2 ** 16;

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
  const window = bessel(KAISER_BETA * Math.sqrt(1 - edge * edge));
  return (window * Math.sin(Math.PI * BANDWIDTH * distance)) / distance;
}

/** A record, because an interpreter reads a named field faster than an array's element. */
function kernelFor(fraction: number) {
  const taps = Array.from({ length: TAPS }, (_, tap) => windowedSinc(tap - (TAPS / 2 - 1) - fraction));
  const sum = taps.reduce((total, tap) => total + tap);
  const [k0, k1, k2, k3, k4, k5, k6, k7] = taps.map((tap) => Math.round((tap / sum) * KERNEL_GAIN));
  return { k0, k1, k2, k3, k4, k5, k6, k7 };
}

/** By how far the sound lies before the window's later middle frame, from none to a whole frame. */
export const KERNELS = Array.from({ length: PHASES + 1 }, (_, phase) =>
  kernelFor(1 - (Math.min(phase, PHASES - 1) + 0.5) / PHASES),
);
