import { BitWriter } from './BitWriter';
import { crc8 } from './crc';
import { BLOCK_FRAMES, FrameCode, MAX_FRAME_BYTES } from './format';
import { typicalMiss, writeSubframe, type Channel } from './subframe';

const STEREO_PROBE_FRAMES = 101;

const writer = new BitWriter(MAX_FRAME_BYTES);

/** In a mix that sits near the centre, left minus right is cheaper to store than right. */
function cheaperSide(right: Channel): Channel {
  const side = { ...right, side: true };
  const cost = (channel: Channel) => typicalMiss(channel, 2, channel.frames, STEREO_PROBE_FRAMES);
  return cost(side) < cost(right) ? side : right;
}

/** FLAC counts frames in the variable-length form that UTF-8 uses for characters. */
function blockNumberBytes(blockNumber: number): number[] {
  if (blockNumber < 0x80) return [blockNumber];
  let following = 1;
  while (blockNumber >= 2 ** (5 * following + 6)) following++;
  const bytes = [(0xff80 >> following) | (blockNumber >> (6 * following))];
  while (following-- > 0) bytes.push(0x80 | ((blockNumber >> (6 * following)) & 0x3f));
  return bytes;
}

function writeHeader(blockNumber: number, frames: number, channelCode: number): void {
  const full = frames === BLOCK_FRAMES;
  const header = Uint8Array.of(
    FrameCode.sync >> 8,
    FrameCode.sync,
    ((full ? FrameCode.fullBlock : FrameCode.shortBlock) << 4) | FrameCode.rate48kHz,
    (channelCode << 4) | (FrameCode.depth16 << 1),
    ...blockNumberBytes(blockNumber),
    ...(full ? [] : [(frames - 1) >> 8, frames - 1]),
  );
  header.forEach((byte) => writer.write(byte, 8));
  writer.write(crc8(header, 0, header.length), 8);
}

/**
 * Encodes one block of one or two interleaved channels. Only a file's last block may be short. The bytes are good until
 * the next call, because a worker that leaves every frame as garbage collects it too seldom.
 */
export function encodeFrame(
  samples: Int16Array,
  channels: number,
  blockNumber: number,
): Uint8Array<ArrayBuffer> {
  const left = { samples, start: 0, stride: channels, frames: samples.length / channels, side: false };
  const right = channels === 2 ? cheaperSide({ ...left, start: 1 }) : null;

  writeHeader(
    blockNumber,
    left.frames,
    !right ? FrameCode.mono : right.side ? FrameCode.leftSide : FrameCode.leftRight,
  );
  writeSubframe(writer, left);
  if (right) writeSubframe(writer, right);
  writer.writeCrc16();
  return writer.take();
}
