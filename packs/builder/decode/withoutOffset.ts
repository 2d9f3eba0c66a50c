import { dot, median, range, sum } from '../statistics';

/** Long enough that the deepest note averages out. */
const BLOCK_FRAMES = 8192;
const BLOCKS = 48;
/** 60 dB under full scale: less than this costs no headroom. */
const LEAST_OFFSET = 0.001;

const WINDOW = Float32Array.from(range(BLOCK_FRAMES), (i) => Math.sin((Math.PI * i) / BLOCK_FRAMES) ** 2);
const WINDOW_WEIGHT = sum(WINDOW);

/** Takes away a constant offset. A lopsided kick is not constant, and a channel with none is given back as it is. */
export function withoutOffset(channel: Float32Array): Float32Array {
  if (channel.length < BLOCK_FRAMES) return channel;
  const averages = range(BLOCKS).map((block) => {
    const start = Math.floor((block * (channel.length - BLOCK_FRAMES)) / (BLOCKS - 1));
    return dot(WINDOW, channel.subarray(start)) / WINDOW_WEIGHT;
  });
  const offset = median(averages);
  const spread = median(averages.map((average) => Math.abs(average - offset)));
  return Math.abs(offset) > Math.max(LEAST_OFFSET, 4 * spread)
    ? channel.map((sample) => sample - offset)
    : channel;
}
