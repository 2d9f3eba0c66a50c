import { BLOCK_FRAMES, MAX_FRAME_BYTES } from '../../core/flac/format';
import { encodeFrame } from '../../core/flac/frame';
import { flacHeader } from '../../core/flac/header';
import { frameCountOf, type Excerpt } from '../excerpt';
import { PIECE_BYTES, type Port } from '../job';
import { FULL_SCALE, readExcerpt } from './readExcerpt';

/** Writes from first byte to last. Outside its fades, the sound keeps every bit. */
export async function writeFlac(excerpt: Excerpt, tags: Record<string, string>, port: Port): Promise<void> {
  const totalFrames = frameCountOf(excerpt);
  const piece = new Uint8Array(PIECE_BYTES);
  let [written, filled, blockNumber] = [0, 0, 0];
  function add(bytes: Uint8Array): void {
    piece.set(bytes, filled);
    filled += bytes.length;
  }
  async function flush(): Promise<void> {
    await port.write(written, piece.slice(0, filled));
    [written, filled] = [written + filled, 0];
    await port.progress(Math.min(1, (blockNumber * BLOCK_FRAMES) / totalFrames));
  }

  add(flacHeader({ channels: 2, totalFrames, tags }));
  for await (const [left, right] of readExcerpt(port, excerpt, BLOCK_FRAMES)) {
    if (filled + MAX_FRAME_BYTES > PIECE_BYTES) await flush();
    const samples = new Int16Array(2 * left.length);
    for (let frame = 0; frame < left.length; frame++) {
      samples[2 * frame] = Math.round(left[frame] * FULL_SCALE);
      samples[2 * frame + 1] = Math.round(right[frame] * FULL_SCALE);
    }
    add(encodeFrame(samples, 2, blockNumber++));
  }
  await flush();
}
