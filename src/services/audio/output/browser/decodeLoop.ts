import { SAMPLE_RATE } from '@/config/limits';
import type { LoopAudio } from '../../../core/engine/protocol';
import type { Loop } from '../../../core/pack/format';
import { shapeOf } from '../../../core/pack/loopDetails';
import { fetchPackFile } from '../../../packSource/packFiles.web';

let decoder: OfflineAudioContext | undefined;

function toIntegers(floats: Float32Array): Int16Array {
  const samples = new Int16Array(floats.length);
  for (let frame = 0; frame < floats.length; frame++) {
    // Chromium scales the two signs differently.
    samples[frame] = Math.round(floats[frame] * (floats[frame] > 0 ? 32767 : 32768));
  }
  return samples;
}

/** A loop's exact samples. */
export async function decodeLoop(loop: Loop): Promise<LoopAudio> {
  const file = await (await fetchPackFile(loop.audioAsset)).arrayBuffer();
  decoder ??= new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const decoded = await decoder.decodeAudioData(file).catch(() => null);
  if (decoded?.length !== loop.frames) throw new Error('Its file is damaged.');
  const left = toIntegers(decoded.getChannelData(0));
  const right = decoded.numberOfChannels > 1 ? toIntegers(decoded.getChannelData(1)) : left;
  return { ...shapeOf(loop), left, right };
}
