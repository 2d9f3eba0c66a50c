/**
 * All sound is made in blocks of this length, whatever a host asks for, and controls move only between
 * blocks. That is why the output does not depend on the host's buffer size.
 */
export const BLOCK_FRAMES = 128;

/** Every switch takes this long: 5 ms, too short to hear as a fade and too long to click. */
export const FADE_FRAMES = 256;

/** Samples are counted in 16-bit steps until they leave the engine, so a loop needs no scaling. */
export const FULL_SCALE = 32768;

/**
 * A double so large that it has no digits finer than `step`, a power of two. Adding it and taking it away rounds to
 * that step, which on Hermes is several times faster than Math.round.
 */
export const rounderFor = (step: number): number => 1.5 * 2 ** 52 * step;

export interface Stereo<Samples = Float64Array> {
  left: Samples;
  right: Samples;
}

export const createStereo = (frames = BLOCK_FRAMES): Stereo => ({
  left: new Float64Array(frames),
  right: new Float64Array(frames),
});

/** Never written to. */
export const SILENCE = createStereo();

export function silence(sound: Stereo<Float64Array | Float32Array>): void {
  sound.left.fill(0);
  sound.right.fill(0);
}

export function copy(from: Stereo, to: Stereo): void {
  to.left.set(from.left);
  to.right.set(from.right);
}

export function addBlock(from: Stereo, to: Stereo): void {
  const { left: fromLeft, right: fromRight } = from;
  const { left, right } = to;
  for (let i = 0; i < BLOCK_FRAMES; i++) {
    left[i] += fromLeft[i];
    right[i] += fromRight[i];
  }
}
