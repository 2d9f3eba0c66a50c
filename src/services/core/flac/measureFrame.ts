import { crc16, crc8 } from './crc';
import { BITS_PER_SAMPLE, BLOCK_FRAMES, FrameCode, RICE_PARAMETER_BITS, SubframeCode } from './format';

/** Reads bits, the most significant first. Past the end it reads zeros. */
class BitReader {
  constructor(
    private readonly bytes: Uint8Array,
    public position: number,
  ) {}

  get ended(): boolean {
    return this.position >= this.bytes.length * 8;
  }

  read(bits: number): number {
    let value = 0;
    for (const end = this.position + bits; this.position < end; this.position++) {
      value = value * 2 + ((this.bytes[this.position >> 3] >> (7 - (this.position & 7))) & 1);
    }
    return value;
  }

  skipUnary(): void {
    while (!this.ended && this.read(1) === 0);
  }
}

function readBlockNumber(reader: BitReader): number {
  let leadingOnes = 0;
  while (leadingOnes < 6 && reader.read(1) === 1) leadingOnes++;
  let blockNumber = reader.read(7 - leadingOnes);
  for (let byte = 1; byte < leadingOnes; byte++) blockNumber = blockNumber * 64 + (reader.read(8) & 0x3f);
  return blockNumber;
}

function skipSubframe(reader: BitReader, frames: number, depth: number): void {
  const code = reader.read(8) >> 1;
  const order = code - SubframeCode.fixed;
  const plainSamples = code === SubframeCode.constant ? 1 : code === SubframeCode.verbatim ? frames : order;
  reader.position += plainSamples * depth;
  if (order < 0) return;

  const partitionFrames = frames >> (reader.read(6) & 0xf);
  let parameter = 0;
  for (let frame = order; frame < frames; frame++) {
    if (frame === order || frame % partitionFrames === 0) parameter = reader.read(RICE_PARAMETER_BITS);
    reader.skipUnary();
    reader.position += parameter;
  }
}

export interface FrameEnd {
  /** Where the frame's bytes end. */
  byteLength: number;
  /** Frames of sound in the file up to there. */
  totalFrames: number;
}

/**
 * Null unless a whole frame of ours begins at `start`. A frame does not state its length, and a 16-bit
 * checksum matches by chance somewhere in one cut frame in six, so its bits have to be walked.
 */
export function measureFrame(bytes: Uint8Array, start: number): FrameEnd | null {
  if (((bytes[start] << 8) | bytes[start + 1]) !== FrameCode.sync) return null;
  const reader = new BitReader(bytes, (start + 2) * 8);
  const [sizeCode, rateCode, channelCode, depthCode] = [4, 4, 4, 4].map((bits) => reader.read(bits));
  if (rateCode !== FrameCode.rate48kHz || depthCode !== FrameCode.depth16 << 1) return null;
  const blockNumber = readBlockNumber(reader);
  const frames = sizeCode === FrameCode.fullBlock ? BLOCK_FRAMES : reader.read(16) + 1;
  if (reader.read(8) !== crc8(bytes, start, reader.position / 8 - 1)) return null;

  skipSubframe(reader, frames, BITS_PER_SAMPLE);
  if (channelCode !== FrameCode.mono) {
    skipSubframe(reader, frames, BITS_PER_SAMPLE + (channelCode === FrameCode.leftSide ? 1 : 0));
  }
  const byteLength = Math.ceil(reader.position / 8) + 2;
  if (byteLength > bytes.length || crc16(bytes, start, byteLength) !== 0) return null;
  return { byteLength, totalFrames: blockNumber * BLOCK_FRAMES + frames };
}
