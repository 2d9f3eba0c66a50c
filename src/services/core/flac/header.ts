import { SAMPLE_RATE } from '@/config/limits';
import { BitWriter } from './BitWriter';
import { BITS_PER_SAMPLE, BLOCK_FRAMES } from './format';

// Every runtime that writes tags has this; the audio threads, which do not, write none.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Every header is padded to this size, so that the total and the tags can be rewritten in place. */
export const HEADER_BYTES = 2048;

const MAGIC = [0x66, 0x4c, 0x61, 0x43];
const Block = { streamInfo: 0, comments: 4, lastPadding: 0x81 } as const;
const STREAM_INFO_BYTES = 34;
const BLOCK_HEADER_BYTES = 4;

export interface FlacInfo {
  channels: number;
  /** 0 while the length is unknown. Players cannot seek in such a file. */
  totalFrames: number;
  /** Vorbis comments, such as TITLE and ARTIST. */
  tags?: Record<string, string>;
}

const littleEndian = (value: number) => [value, value >> 8, value >> 16, value >> 24];

function commentBytes(tags: Record<string, string>): number[] {
  const comments = Object.entries(tags).map(([name, value]) =>
    Array.from(new TextEncoder().encode(`${name}=${value}`)),
  );
  const noVendor = littleEndian(0);
  return noVendor.concat(
    littleEndian(comments.length),
    ...comments.map((comment) => littleEndian(comment.length).concat(comment)),
  );
}

export function flacHeader({ channels, totalFrames, tags = {} }: FlacInfo): Uint8Array<ArrayBuffer> {
  const writer = new BitWriter(HEADER_BYTES);
  const writeBytes = (bytes: number[]) => bytes.forEach((byte) => writer.write(byte, 8));
  const beginBlock = (type: number, lengthBytes: number) => {
    writer.write(type, 8);
    writer.write(lengthBytes, 24);
  };

  writeBytes(MAGIC);
  beginBlock(Block.streamInfo, STREAM_INFO_BYTES);
  writer.write(BLOCK_FRAMES, 16);
  writer.write(BLOCK_FRAMES, 16);
  // Zeros say "unknown" for the smallest and largest frame, and below for the MD5 of the sound.
  writeBytes(new Array(6).fill(0));
  writer.write(SAMPLE_RATE, 20);
  writer.write(channels - 1, 3);
  writer.write(BITS_PER_SAMPLE - 1, 5);
  writer.write(Math.floor(totalFrames / 2 ** 18), 18);
  writer.write(totalFrames % 2 ** 18, 18);
  writeBytes(new Array(16).fill(0));

  const comments = commentBytes(tags);
  beginBlock(Block.comments, comments.length);
  writeBytes(comments);

  const paddingBytes = HEADER_BYTES - writer.bitCount / 8 - BLOCK_HEADER_BYTES;
  if (paddingBytes < 0) throw new Error('The tags are too long for the file’s header.');
  beginBlock(Block.lastPadding, paddingBytes);
  writeBytes(new Array(paddingBytes).fill(0));
  return writer.take();
}
