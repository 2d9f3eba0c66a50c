// The two headers of any FLAC file (RFC 9639, sections 8.2 and 9.1), not only of those that the app writes.
import { crc8 } from '@/services/audio/flac/crc';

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

/** The frames of sound in the block whose header is at `start`, or 0 if no block of this stream begins there. */
export function readBlockFrames(bytes: Buffer, start: number, stream: StreamInfo): number {
  if (bytes[start] !== 0xff || (bytes[start + 1] & 0xfe) !== 0xf8) return 0;
  const [sizeCode, rateCode] = [bytes[start + 2] >> 4, bytes[start + 2] & 0xf];
  const channelCode = bytes[start + 3] >> 4;
  const channels = channelCode < 8 ? channelCode + 1 : 2;

  // The block's number is coded like UTF-8: its leading ones count its bytes.
  const sizeAt = start + 4 + Math.max(1, Math.clz32(~bytes[start + 4] << 24));
  const sizeBytes = sizeCode === 6 ? 1 : sizeCode === 7 ? 2 : 0;
  const [rateBytes, rateUnitHz] = WRITTEN_RATES[rateCode] ?? [0, 0];
  const end = sizeAt + sizeBytes + rateBytes + 1;
  if (sizeCode === 0 || end > bytes.length || crc8(bytes, start, end) !== 0) return 0;

  const sampleRate = rateBytes
    ? bytes.readUIntBE(sizeAt + sizeBytes, rateBytes) * rateUnitHz
    : Math.round(SAMPLE_RATES_KHZ[rateCode] * 1000);
  if (sampleRate !== stream.sampleRate || channels !== stream.channels) return 0;

  if (sizeBytes) return bytes.readUIntBE(sizeAt, sizeBytes) + 1;
  if (sizeCode === 1) return 192;
  return sizeCode < 6 ? 144 << sizeCode : 1 << sizeCode;
}
