import { SAMPLE_RATE } from '@/config/limits';
import { encodeFrame } from '@/services/core/flac/frame';
import { flacHeader } from '@/services/core/flac/header';

/** A 16-bit stereo file that is written as its sound comes. The header has one size whatever the length. */
export interface SoundFormat {
  header(totalFrames: number): Uint8Array;
  encode(chunk: Int16Array, chunkNumber: number): Uint8Array;
}

const CHANNELS = 2;
const SAMPLE_BYTES = 2;
const FRAME_BYTES = CHANNELS * SAMPLE_BYTES;
const WAV = { headerBytes: 44, formatChunkBytes: 16, pcm: 1 };

function wavHeader(totalFrames: number): Uint8Array {
  const dataBytes = totalFrames * FRAME_BYTES;
  const header = Buffer.alloc(WAV.headerBytes);
  let at = header.write('RIFF');
  at = header.writeUInt32LE(WAV.headerBytes + dataBytes - 8, at);
  at += header.write('WAVEfmt ', at);
  at = header.writeUInt32LE(WAV.formatChunkBytes, at);
  at = header.writeUInt16LE(WAV.pcm, at);
  at = header.writeUInt16LE(CHANNELS, at);
  at = header.writeUInt32LE(SAMPLE_RATE, at);
  at = header.writeUInt32LE(SAMPLE_RATE * FRAME_BYTES, at);
  at = header.writeUInt16LE(FRAME_BYTES, at);
  at = header.writeUInt16LE(SAMPLE_BYTES * 8, at);
  at += header.write('data', at);
  header.writeUInt32LE(dataBytes, at);
  return header;
}

export const SOUND_FORMATS = new Map<string, SoundFormat>([
  [
    '.wav',
    {
      header: wavHeader,
      encode: (chunk) => new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.byteLength),
    },
  ],
  [
    '.flac',
    {
      header: (totalFrames) => flacHeader({ channels: CHANNELS, totalFrames }),
      encode: (chunk, chunkNumber) => encodeFrame(chunk, CHANNELS, chunkNumber),
    },
  ],
]);
