// The part of FLAC (RFC 9639) that we write: 16 bits, one block size, fixed predictors and Rice codes.

export const BITS_PER_SAMPLE = 16;
export const BLOCK_FRAMES = 4096;

/** A stereo block stored verbatim, with its headers. No frame of ours is larger. */
export const MAX_FRAME_BYTES = Math.ceil((BLOCK_FRAMES * (2 * BITS_PER_SAMPLE + 1)) / 8) + 32;

export const FrameCode = {
  /** The sync pattern, and the flag for a fixed block size. */
  sync: 0xfff8,
  fullBlock: 0b1100,
  /** The block's length follows the frame's number. */
  shortBlock: 0b0111,
  rate48kHz: 0b1010,
  mono: 0b0000,
  leftRight: 0b0001,
  leftSide: 0b1000,
  depth16: 0b100,
} as const;

export const SubframeCode = {
  constant: 0b000000,
  verbatim: 0b000001,
  /** Plus the predictor's order. */
  fixed: 0b001000,
} as const;

export const RICE_PARAMETER_BITS = 4;
export const MAX_RICE_PARAMETER = 14;
