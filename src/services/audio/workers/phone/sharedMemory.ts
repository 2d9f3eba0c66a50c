// Typed arrays are copied between runtimes, and Hermes has no SharedArrayBuffer. But the audio library's buffers
// live in C++, and give any runtime a view of the same bytes. So all shared memory is such a buffer.
import {
  STATUS_LENGTH,
  TAKE_RING_FRAMES,
  type EngineMemory,
  type LoopAudio,
  type LoopShape,
} from '../../../core/engine/protocol';

export interface SharedSamples {
  /** The library's buffer. `getChannelData` points into it and does not keep it alive; a view keeps itself. */
  buffer: object;
  getChannelData(channel: number): Float32Array;
}

export interface SharedLoop {
  shapeJson: string;
  frames: number;
  channels: number;
  /** 16-bit samples, two to a float. */
  pcm: SharedSamples;
}

export type SharedEngineMemory = Record<keyof EngineMemory, SharedSamples>;

export const viewEngineMemory = ({ status, takeRing }: SharedEngineMemory): EngineMemory => ({
  status: new Float64Array(status.getChannelData(0).buffer, 0, STATUS_LENGTH),
  takeRing: new Int16Array(takeRing.getChannelData(0).buffer, 0, TAKE_RING_FRAMES * 2),
});

export const viewChannel = ({ pcm, frames }: SharedLoop, channel: number): Int16Array =>
  new Int16Array(pcm.getChannelData(channel).buffer, 0, frames);

export function viewLoop(loop: SharedLoop): LoopAudio {
  const shape: LoopShape = JSON.parse(loop.shapeJson);
  const left = viewChannel(loop, 0);
  return { ...shape, left, right: loop.channels === 1 ? left : viewChannel(loop, 1) };
}

/** A runtime that only renders allocates too little to collect by itself. Hermes has `gc`; Node may not. */
export const collectGarbage = (): void => (globalThis as { gc?: () => void }).gc?.();
