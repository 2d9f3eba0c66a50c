import { SAMPLE_RATE } from '@/config/limits';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM = 1;
const SAMPLE_BYTES = 2;

/** A whole 16-bit WAV file. */
export function encodeWav(channels: readonly Int16Array[]): Uint8Array {
  const frameBytes = channels.length * SAMPLE_BYTES;
  const dataBytes = channels[0].length * frameBytes;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);

  let at = file.write('RIFF');
  at = file.writeUInt32LE(file.length - 8, at);
  at += file.write('WAVEfmt ', at);
  at = file.writeUInt32LE(FORMAT_CHUNK_BYTES, at);
  at = file.writeUInt16LE(PCM, at);
  at = file.writeUInt16LE(channels.length, at);
  at = file.writeUInt32LE(SAMPLE_RATE, at);
  at = file.writeUInt32LE(SAMPLE_RATE * frameBytes, at);
  at = file.writeUInt16LE(frameBytes, at);
  at = file.writeUInt16LE(SAMPLE_BYTES * 8, at);
  at += file.write('data', at);
  at = file.writeUInt32LE(dataBytes, at);

  for (let frame = 0; frame < channels[0].length; frame++) {
    for (const samples of channels) at = file.writeInt16LE(samples[frame], at);
  }
  return file;
}
