/**
 * A loop's 16-bit sound, a frame to a word, because reading an array is most of what mixing costs. The left sample is
 * the high half. The right is the low half plus `RIGHT_BIAS`, so it never borrows from the left, and words can be added
 * as they are. Sample loops write these functions out, as Hermes inlines nothing.
 */
export type Pcm = Int32Array;

export const PCM_FRAME_BYTES = 4;
export const RIGHT_BIAS = 0x8000;
export const LOW_HALF = 0xffff;

export const pcmBytesOf = (loops: { frames: number }[]): number =>
  loops.reduce((bytes, { frames }) => bytes + frames * PCM_FRAME_BYTES, 0);

export const wordOf = (left: number, right: number): number => (left << 16) + (right | 0) + RIGHT_BIAS;
export const leftOf = (word: number): number => word >> 16;
export const rightOf = (word: number): number => (word & LOW_HALF) - RIGHT_BIAS;

export function pcmOf(left: Int16Array, right = left): Pcm {
  const pcm = new Int32Array(left.length);
  for (let frame = 0; frame < pcm.length; frame++) pcm[frame] = wordOf(left[frame], right[frame]);
  return pcm;
}
