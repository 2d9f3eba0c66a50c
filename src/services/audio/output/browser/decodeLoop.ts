import { SAMPLE_RATE } from '@/config/limits';
import type { Loop } from '../../../pack/format';
import { shapeOf } from '../../../pack/loopDetails';
import { fetchPackFile } from '../../../packSource/packFiles.web';
import type { LoopAudio } from '../../engine/protocol';

function toSharedIntegers(floats: Float32Array): Int16Array {
  const samples = new Int16Array(new SharedArrayBuffer(floats.length * Int16Array.BYTES_PER_ELEMENT));
  for (let frame = 0; frame < floats.length; frame++) {
    // Chromium scales the two signs differently.
    samples[frame] = Math.round(floats[frame] * (floats[frame] > 0 ? 32767 : 32768));
  }
  return samples;
}

/** A loop's exact samples, in memory that the audio thread and the planner both read. */
export async function decodeLoop(loop: Loop): Promise<LoopAudio> {
  const file = await (await fetchPackFile(loop.audioAsset)).arrayBuffer();
  const decoded = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(file).catch(() => null);
  if (decoded?.length !== loop.frames) throw new Error('Its file is damaged.');
  const left = toSharedIntegers(decoded.getChannelData(0));
  const right = decoded.numberOfChannels > 1 ? toSharedIntegers(decoded.getChannelData(1)) : left;
  return { ...shapeOf(loop), left, right };
}
