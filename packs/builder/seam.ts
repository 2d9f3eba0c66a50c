import { framesOf, type Sound } from './sound';

/** 8 ms. */
export const BLEND_FRAMES = 384;
const SLOPE_FRAMES = 16;

const rise = (frame: number) => Math.sin((Math.PI / 2) * ((frame + 1) / BLEND_FRAMES)) ** 2;

/** Nothing leads up to a file's first sample, so that sample is held, and bent at the last moment to meet its slope. */
function sampleAt(channel: Float32Array, frame: number): number {
  if (frame >= 0) return channel[frame];
  return channel[0] + (channel[0] - channel[-frame]) * Math.exp(-((frame / SLOPE_FRAMES) ** 2));
}

/**
 * Copies a passage so that it repeats without a click. Its last few milliseconds blend into the sound
 * that led up to its start, so the seam is as the artist played it and the first hit is untouched.
 * If the source ends early, it fades into silence.
 */
export function cutLoop(source: Sound, start: number, frames: number): Sound {
  const available = framesOf(source) - start;
  return source.map((channel) => {
    const loop = new Float32Array(frames);
    loop.set(channel.subarray(start, start + frames));
    for (let i = 0; i < BLEND_FRAMES && available < frames; i++) {
      loop[available - BLEND_FRAMES + i] *= 1 - rise(i);
    }
    for (let i = 0; i < BLEND_FRAMES; i++) {
      const at = frames - BLEND_FRAMES + i;
      loop[at] += (sampleAt(channel, start - BLEND_FRAMES + i) - loop[at]) * rise(i);
    }
    return loop;
  });
}

export const AUDIBLE_CLICK = 2;
const NEARBY_FRAMES = 480;
/** Four steps of 16 bits. */
const INAUDIBLE_KINK = 4 / 32768;

/**
 * How sharply the wave bends at the seam, over the sharpest bend within 10 ms on either side.
 * Around 1 or less, the seam is like the sound about it, even where a drum hits there. From 2, it clicks.
 */
export function seamClick(loop: Sound): number {
  const frames = framesOf(loop);
  let [atSeam, nearby] = [0, INAUDIBLE_KINK];
  for (const channel of loop) {
    const sample = (offset: number) => channel[(offset + frames) % frames];
    for (let offset = -NEARBY_FRAMES; offset < NEARBY_FRAMES; offset++) {
      const kink = Math.abs(sample(offset + 1) - 2 * sample(offset) + sample(offset - 1));
      if (offset === -1 || offset === 0) atSeam = Math.max(atSeam, kink);
      else nearby = Math.max(nearby, kink);
    }
  }
  return atSeam / nearby;
}
