import { FLACDecoder } from '@wasm-audio-decoders/flac';

/** Decodes with libFLAC, which is not ours, and refuses a file in which it finds any error. */
export async function decodeFlac(file: Uint8Array): Promise<Int16Array[]> {
  const decoder = new FLACDecoder();
  await decoder.ready;
  // The library drops a last frame of only a few bytes unless something follows it.
  const { channelData, errors } = await decoder.decodeFile(Buffer.concat([file, Buffer.alloc(16)]));
  decoder.free();
  if (errors.length > 0) throw new Error(errors[0].message);
  return channelData.map((samples) => Int16Array.from(samples, (sample) => Math.round(sample * 32767)));
}
