import { FLACDecoder } from '@wasm-audio-decoders/flac';

export async function decodeFlac(bytes: Uint8Array) {
  const decoder = new FLACDecoder();
  await decoder.ready;
  try {
    // Without bytes after it, the decoder drops a very short last frame, such as a silent tail makes.
    return await decoder.decodeFile(Buffer.concat([bytes, new Uint8Array(16)]));
  } finally {
    decoder.free();
  }
}
