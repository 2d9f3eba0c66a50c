import { BitWriter } from './BitWriter';
import { crc16, crc8 } from './crc';
import { BITS_PER_SAMPLE, BLOCK_FRAMES, FrameCode, MAX_FRAME_BYTES } from './format';
import { writeSubframe } from './subframe';

/** Judging the stereo image from one sample in this many is enough, and nearly free. */
const PROBE_STRIDE = 31;

const writer = new BitWriter(MAX_FRAME_BYTES);
const side = new Int32Array(BLOCK_FRAMES);

/** In a mix that sits near the centre, left minus right is cheaper to store than right. */
function isCentred(left: Int32Array, right: Int32Array, frames: number): boolean {
  let saving = 0;
  for (let index = 2; index < frames; index += PROBE_STRIDE) {
    const leftError = left[index] - 2 * left[index - 1] + left[index - 2];
    const rightError = right[index] - 2 * right[index - 1] + right[index - 2];
    saving += Math.abs(rightError) - Math.abs(leftError - rightError);
  }
  return saving > 0;
}

/** FLAC counts frames in the variable-length form that UTF-8 uses for characters. */
function writeBlockNumber(blockNumber: number): void {
  if (blockNumber < 0x80) return writer.write(blockNumber, 8);
  let following = 1;
  while (blockNumber >= 2 ** (5 * following + 6)) following++;
  writer.write((0xff80 >> following) | (blockNumber >> (6 * following)), 8);
  while (following-- > 0) writer.write(0x80 | ((blockNumber >> (6 * following)) & 0x3f), 8);
}

function writeHeader(blockNumber: number, frames: number, channelCode: number): void {
  const full = frames === BLOCK_FRAMES;
  writer.write(FrameCode.sync, 16);
  writer.write(full ? FrameCode.fullBlock : FrameCode.shortBlock, 4);
  writer.write(FrameCode.rate48kHz, 4);
  writer.write(channelCode, 4);
  writer.write(FrameCode.depth16 << 1, 4);
  writeBlockNumber(blockNumber);
  if (!full) writer.write(frames - 1, 16);
  writer.write(crc8(writer.bytes, 0, writer.length), 8);
}

/** Encodes the first `frames` of one or two channels. Only a file's last block may be short. */
export function encodeFrame(
  channels: readonly Int32Array[],
  frames: number,
  blockNumber: number,
): Uint8Array<ArrayBuffer> {
  const [left, right] = channels;
  const stereo = channels.length === 2;
  const centred = stereo && isCentred(left, right, frames);

  writer.length = 0;
  writeHeader(
    blockNumber,
    frames,
    centred ? FrameCode.leftSide : stereo ? FrameCode.leftRight : FrameCode.mono,
  );
  writeSubframe(writer, left, frames, BITS_PER_SAMPLE);
  if (centred) {
    const difference = side;
    for (let index = 0; index < frames; index++) difference[index] = left[index] - right[index];
    writeSubframe(writer, difference, frames, BITS_PER_SAMPLE + 1);
  } else if (stereo) {
    writeSubframe(writer, right, frames, BITS_PER_SAMPLE);
  }
  writer.padToByte();
  writer.write(crc16(writer.bytes, 0, writer.length), 16);
  return writer.bytes.slice(0, writer.length);
}
