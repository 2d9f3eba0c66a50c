import { SAMPLE_RATE } from '@/config/limits';
import type { LoopAudio } from '../../../core/engine/protocol';
import type { Loop } from '../../../core/pack/format';
import { shapeOf } from '../../../core/pack/loopDetails';
import { fetchPackFile } from '../../../packSource/packFiles.web';
import type { LoopMemory } from './loopMemory';

let decoder: OfflineAudioContext | undefined;

function toSharedIntegers(floats: Float32Array, memory: LoopMemory): Int16Array {
  const samples = memory.allocate(floats.length);
  for (let frame = 0; frame < floats.length; frame++) {
    // Chromium scales the two signs differently.
    samples[frame] = Math.round(floats[frame] * (floats[frame] > 0 ? 32767 : 32768));
  }
  return samples;
}

/** A loop's exact samples, in memory that the audio thread and the planner both read. */
export async function decodeLoop(loop: Loop, memory: LoopMemory): Promise<LoopAudio> {
  const file = await (await fetchPackFile(loop.audioAsset)).arrayBuffer();
  decoder ??= new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const decoded = await decoder.decodeAudioData(file).catch(() => null);
  if (decoded?.length !== loop.frames) throw new Error('Its file is damaged.');
  const left = toSharedIntegers(decoded.getChannelData(0), memory);
  const right = decoded.numberOfChannels > 1 ? toSharedIntegers(decoded.getChannelData(1), memory) : left;
  return { ...shapeOf(loop), left, right };
}
