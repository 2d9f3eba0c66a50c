import { AudioBuffer } from 'react-native-audio-api';
import { SAMPLE_RATE } from '@/config/limits';
import { STATUS_LENGTH, TAKE_RING_FRAMES } from '../../../core/engine/protocol';
import type { SharedEngineMemory, SharedSamples } from '../../workers/phone/sharedMemory';

/** The library's class would arrive in another runtime as undefined; its C++ object and function arrive whole. */
export const share = ({ buffer }: AudioBuffer): SharedSamples => ({
  buffer,
  getChannelData: buffer.getChannelData,
});

export function allocate(channels: number, bytesEach: number): SharedSamples {
  const length = Math.ceil(bytesEach / Float32Array.BYTES_PER_ELEMENT);
  return share(new AudioBuffer({ numberOfChannels: channels, length, sampleRate: SAMPLE_RATE }));
}

export const allocateEngineMemory = (): SharedEngineMemory => ({
  status: allocate(1, STATUS_LENGTH * Float64Array.BYTES_PER_ELEMENT),
  takeRing: allocate(1, TAKE_RING_FRAMES * 2 * Int16Array.BYTES_PER_ELEMENT),
});

/**
 * Frees the samples now, through patch 004; a view that is still about reads silence. Left to the collectors, they
 * would stay until each runtime that saw them had collected in turn.
 */
export const release = ({ buffer }: SharedSamples): void => (buffer as { release(): void }).release();
