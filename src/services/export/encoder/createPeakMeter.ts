const TAPS = 24;
/** Windowed sincs that give the wave at three places between two samples: four times oversampling. */
const PHASES = [0.25, 0.5, 0.75].map((between) =>
  Float32Array.from({ length: TAPS }, (_, tap) => {
    const angle = Math.PI * (tap - (TAPS / 2 - 1) - between);
    return (Math.sin(angle) / angle) * Math.cos(angle / (TAPS + 2)) ** 2;
  }),
);

/** Follows a stereo sound's true peak: the highest that its wave goes, between samples too. */
export function createPeakMeter() {
  const tails = [new Float32Array(TAPS - 1), new Float32Array(TAPS - 1)];
  let samples = new Float32Array();
  let highest = 0;

  function addSide(block: Float32Array, side: number): void {
    if (samples.length !== TAPS - 1 + block.length) samples = new Float32Array(TAPS - 1 + block.length);
    samples.set(tails[side]);
    samples.set(block, TAPS - 1);
    tails[side].set(samples.subarray(block.length));
    let peak = highest;
    for (let first = 0; first < block.length; first++) {
      const middle = first + TAPS / 2;
      const near = Math.max(Math.abs(samples[middle - 1]), Math.abs(samples[middle]));
      // Between two samples so low there is no new peak, and most are.
      if (near <= peak / 2) continue;
      peak = Math.max(peak, near);
      for (const phase of PHASES) {
        let sum = 0;
        for (let tap = 0; tap < TAPS; tap++) sum += phase[tap] * samples[first + tap];
        peak = Math.max(peak, Math.abs(sum));
      }
    }
    highest = peak;
  }

  return { add: (block: Float32Array[]) => block.forEach(addSide), db: () => 20 * Math.log10(highest) };
}
