import { MAX_FRAME_BYTES } from './format';
import { HEADER_BYTES } from './header';
import { measureFrame, type FrameEnd } from './measureFrame';

const WINDOW_BYTES = 4 * MAX_FRAME_BYTES;

/**
 * Where the last whole frame of one of our files ends, however the file was cut. It reads backward from
 * the end, and nearly always only once. A file with no whole frame has 0 `totalFrames`.
 */
export async function findWholeEnd(
  fileBytes: number,
  read: (offset: number, length: number) => Promise<Uint8Array> | Uint8Array,
): Promise<FrameEnd> {
  // Windows overlap by a frame, so that none is lost between two.
  for (let end = fileBytes; end > HEADER_BYTES; end -= WINDOW_BYTES - MAX_FRAME_BYTES) {
    const offset = Math.max(HEADER_BYTES, end - WINDOW_BYTES);
    const window = await read(offset, end - offset);
    for (let start = window.length - 2; start >= 0; start--) {
      const frame = measureFrame(window, start);
      if (frame) return { ...frame, byteLength: offset + frame.byteLength };
    }
  }
  return { byteLength: HEADER_BYTES, totalFrames: 0 };
}
