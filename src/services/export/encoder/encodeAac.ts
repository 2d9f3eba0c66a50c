// Always this encoder, never the system's, so that every device makes the same sound.
import { EncodedPacket } from 'mediabunny';
import { SAMPLE_RATE } from '@/config/limits';
import type { Stereo } from './readExcerpt';

export const AAC_PACKET_FRAMES = 1024;
export const AAC_FORMAT = { codec: 'mp4a.40.2', numberOfChannels: 2, sampleRate: SAMPLE_RATE };

const BITS_PER_SECOND = 192_000;
const INPUT_BYTES = 2 * AAC_PACKET_FRAMES * Float32Array.BYTES_PER_ELEMENT;

export type Packet = [EncodedPacket, { decoderConfig: AudioDecoderConfig }];

/** The functions of the package's `bridge.c`. Encoders and buffers are addresses in the heap. */
interface Wasm {
  HEAPU8: Uint8Array<ArrayBuffer>;
  _init_encoder(channels: number, sampleRate: number, bitsPerSecond: number): number;
  _get_encoder_extradata(encoder: number): number;
  _get_encoder_extradata_size(encoder: number): number;
  _get_encode_input_ptr(encoder: number, bytes: number): number;
  _send_frame(encoder: number, firstFrame: bigint): number;
  _flush_encoder_start(encoder: number): void;
  _receive_packet(encoder: number): number;
  _get_encoded_data(encoder: number): number;
  _get_encoded_pts(encoder: number): bigint;
  _get_encoded_duration(encoder: number): number;
  _close_encoder(encoder: number): void;
}

/**
 * The package exports only a wrapper, which copies the sound four times on its way to a worker that seldom collects.
 * That costs a long recording 50 MB, so its WebAssembly is called directly, and its version is pinned.
 */
const loadWasm = (): Promise<Wasm> =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- bundlers disagree on this file's default import
  require('../../../../node_modules/@mediabunny/aac-encoder/dist/modules/build/aac.js').default();

/** Sound that came out too loud is encoded again, which should not take a second heap. */
let loading: Promise<Wasm> | undefined;

function checked(result: number, least: number): number {
  if (result < least) throw new Error(`The AAC encoder failed (${result}).`);
  return result;
}

/** Each block must be a packet long, but for the last. */
export async function* encodeAac(blocks: AsyncIterable<Stereo>): AsyncGenerator<Packet> {
  const wasm = await (loading ??= loadWasm());
  const encoder = checked(wasm._init_encoder(2, SAMPLE_RATE, BITS_PER_SECOND), 1);
  const input = checked(wasm._get_encode_input_ptr(encoder, INPUT_BYTES), 1);
  const copy = (address: number, size: number) => wasm.HEAPU8.slice(address, address + size);
  const description = copy(wasm._get_encoder_extradata(encoder), wasm._get_encoder_extradata_size(encoder));
  const meta = { decoderConfig: { ...AAC_FORMAT, description } };

  function* finished(): Generator<Packet> {
    for (let size; (size = checked(wasm._receive_packet(encoder), 0)) > 0;) {
      const data = copy(wasm._get_encoded_data(encoder), size);
      const timestamp = Number(wasm._get_encoded_pts(encoder)) / SAMPLE_RATE;
      yield [
        new EncodedPacket(data, 'key', timestamp, wasm._get_encoded_duration(encoder) / SAMPLE_RATE),
        meta,
      ];
    }
  }

  let firstFrame = 0;
  for await (const [left, right] of blocks) {
    const samples = new Float32Array(wasm.HEAPU8.buffer, input, 2 * AAC_PACKET_FRAMES).fill(0);
    for (let frame = 0; frame < left.length; frame++) {
      samples[2 * frame] = left[frame];
      samples[2 * frame + 1] = right[frame];
    }
    checked(wasm._send_frame(encoder, BigInt(firstFrame)), 0);
    firstFrame += AAC_PACKET_FRAMES;
    yield* finished();
  }
  wasm._flush_encoder_start(encoder);
  yield* finished();
  wasm._close_encoder(encoder);
}
