// The two headers of any FLAC file (RFC 9639, sections 8.2 and 9.1), not only of those that the app writes.
import { crc16, crc8 } from '@/services/core/flac/crc';

/** "fLaC", a metadata block's header, and the stream info that must come first. */
export const STREAM_START_BYTES = 42;
export const MAX_FRAME_HEADER_BYTES = 16;
/** The total is the low 36 bits of the five bytes from here. */
export const TOTAL_OFFSET = 21;

export interface StreamInfo {
  sampleRate: number;
  channels: number;
  /** The header's word, which may be false, or 0 for unknown. */
  claimedFrames: number;
  /** The five bytes at TOTAL_OFFSET as they are for another total. */
  totalBytes(totalFrames: number): Buffer;
}

export function readStreamInfo(bytes: Buffer): StreamInfo | null {
  const startsWithStreamInfo = (bytes.readUInt32BE(4) & 0x7fffffff) === 34;
  if (bytes.toString('latin1', 0, 4) !== 'fLaC' || !startsWithStreamInfo) return null;
  const totalField = bytes.readUIntBE(TOTAL_OFFSET, 5);
  const claimedFrames = totalField % 2 ** 36;
  return {
    sampleRate: bytes.readUIntBE(18, 3) >> 4,
    channels: ((bytes[20] >> 1) & 0b111) + 1,
    claimedFrames,
    totalBytes(totalFrames) {
      const field = Buffer.alloc(5);
      field.writeUIntBE(totalField - claimedFrames + totalFrames, 0, 5);
      return field;
    },
  };
}

const SAMPLE_RATES_KHZ = [0, 88.2, 176.4, 192, 8, 16, 22.05, 24, 32, 44.1, 48, 96];
/** For the codes whose rate is written out: its width in bytes, and its unit in Hz. */
const WRITTEN_RATES: Record<number, [number, number]> = { 12: [1, 1000], 13: [2, 1], 14: [2, 10] };

const NUMBER_OFFSET = 4;

export interface BlockHeader {
  frames: number;
  /** Its place in the file: counted in frames where blocks vary in size, and otherwise in blocks. */
  number: number;
  nextNumber: number;
  numberBytes: number;
  headerBytes: number;
}

export interface Block extends BlockHeader {
  bytes: Buffer;
}

function blockFrames(sizeCode: number): number {
  if (sizeCode === 1) return 192;
  return sizeCode < 6 ? 144 << sizeCode : 1 << sizeCode;
}

/** Null unless a block of this stream begins at the start of `bytes`. */
export function readBlockHeader(bytes: Buffer, stream: StreamInfo): BlockHeader | null {
  if (bytes[0] !== 0xff || (bytes[1] & 0xfe) !== 0xf8) return null;
  const [sizeCode, rateCode, channelCode] = [bytes[2] >> 4, bytes[2] & 0xf, bytes[3] >> 4];

  // The number is coded like UTF-8: its leading ones count its bytes.
  const leadingOnes = Math.clz32(~bytes[NUMBER_OFFSET] << 24);
  const numberBytes = Math.max(1, leadingOnes);
  const sizeAt = NUMBER_OFFSET + numberBytes;
  const sizeBytes = sizeCode === 6 ? 1 : sizeCode === 7 ? 2 : 0;
  const [rateBytes, rateUnitHz] = WRITTEN_RATES[rateCode] ?? [0, 0];
  const headerBytes = sizeAt + sizeBytes + rateBytes + 1;
  if (sizeCode === 0 || headerBytes > bytes.length || crc8(bytes, 0, headerBytes) !== 0) return null;

  const sampleRate = rateBytes
    ? bytes.readUIntBE(sizeAt + sizeBytes, rateBytes) * rateUnitHz
    : Math.round(SAMPLE_RATES_KHZ[rateCode] * 1000);
  const channels = channelCode < 8 ? channelCode + 1 : 2;
  if (sampleRate !== stream.sampleRate || channels !== stream.channels) return null;

  const frames = sizeBytes ? bytes.readUIntBE(sizeAt, sizeBytes) + 1 : blockFrames(sizeCode);
  const number = bytes
    .subarray(NUMBER_OFFSET + 1, sizeAt)
    .reduce((sum, byte) => sum * 64 + (byte & 0x3f), bytes[NUMBER_OFFSET] & (0x7f >> leadingOnes));
  const sizesVary = (bytes[1] & 1) === 1;
  return { frames, number, nextNumber: number + (sizesVary ? frames : 1), numberBytes, headerBytes };
}

/** The block numbered 0, so that it can be decoded alone: libFLAC takes any gap in the numbers for damage. */
export function asFirstBlock({ bytes, numberBytes, headerBytes }: Block): Buffer {
  const first = Buffer.concat([
    bytes.subarray(0, NUMBER_OFFSET),
    Buffer.of(0),
    bytes.subarray(NUMBER_OFFSET + numberBytes),
  ]);
  const headerChecksumAt = headerBytes - numberBytes;
  first[headerChecksumAt] = crc8(first, 0, headerChecksumAt);
  first.writeUInt16BE(crc16(first, 0, first.length - 2), first.length - 2);
  return first;
}
