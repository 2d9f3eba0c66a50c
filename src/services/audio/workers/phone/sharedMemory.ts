// Typed arrays are copied between runtimes, and Hermes has no SharedArrayBuffer. But the audio library's buffers
// live in C++, and give any runtime a view of the same bytes. So all shared memory is such a buffer.
import type { Pcm } from '../../../core/dsp/pcm';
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
  /** A word in each float's place. */
  pcm: SharedSamples;
}

export type SharedEngineMemory = Record<keyof EngineMemory, SharedSamples>;

export const viewEngineMemory = ({ status, takeRing }: SharedEngineMemory): EngineMemory => ({
  status: new Float64Array(status.getChannelData(0).buffer, 0, STATUS_LENGTH),
  takeRing: new Int16Array(takeRing.getChannelData(0).buffer, 0, TAKE_RING_FRAMES * 2),
});

export const viewPcm = ({ pcm, frames }: SharedLoop): Pcm =>
  new Int32Array(pcm.getChannelData(0).buffer, 0, frames);

export function viewLoop(loop: SharedLoop): LoopAudio {
  const shape: LoopShape = JSON.parse(loop.shapeJson);
  return { ...shape, pcm: viewPcm(loop) };
}

/** A runtime that only renders allocates too little to collect by itself. Hermes has `gc`; Node may not. */
export const collectGarbage = (): void => (globalThis as { gc?: () => void }).gc?.();
