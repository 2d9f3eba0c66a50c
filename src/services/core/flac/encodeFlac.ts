import { BLOCK_FRAMES } from './format';
import { encodeFrame } from './frame';
import { flacHeader, type FlacInfo } from './header';
import { joinBytes } from './joinBytes';

/** A whole FLAC file from one or two channels. */
export function encodeFlac(
  channels: readonly Int16Array[],
  tags?: FlacInfo['tags'],
): Uint8Array<ArrayBuffer> {
  const totalFrames = channels[0].length;
  const parts = [flacHeader({ channels: channels.length, totalFrames, tags })];
  const count = channels.length;
  const block = new Int16Array(BLOCK_FRAMES * count);
  for (let start = 0; start < totalFrames; start += BLOCK_FRAMES) {
    const frames = Math.min(BLOCK_FRAMES, totalFrames - start);
    channels.forEach((samples, channel) => {
      for (let frame = 0; frame < frames; frame++) block[frame * count + channel] = samples[start + frame];
    });
    parts.push(encodeFrame(block.subarray(0, frames * count), count, start / BLOCK_FRAMES).slice());
  }

  return joinBytes(parts);
}
