import { SAMPLE_RATE } from '@/config/limits';
import type { LoopAudio } from '../../../core/engine/protocol';
import type { Loop } from '../../../core/pack/format';
import { shapeOf } from '../../../core/pack/loopDetails';
import { forgetFile, keepIfRoom, keptFile } from '../../../offline/packCache';
import { downloadPackFile } from '../../../packSource/packFiles.web';
import type { LoadWatch } from '../AudioOutput';

let decoder: OfflineAudioContext | undefined;

function toIntegers(floats: Float32Array): Int16Array {
  const samples = new Int16Array(floats.length);
  for (let frame = 0; frame < floats.length; frame++) {
    // Chromium scales the two signs differently. Storing drops the fraction, so a half rounds.
    const sample = floats[frame];
    samples[frame] = sample > 0 ? sample * 32767 + 0.5 : sample * 32768 - 0.5;
  }
  return samples;
}

/** A loop's exact samples. A file that proves whole is kept, so that it plays offline from then on. */
export async function decodeLoop(loop: Loop, watch?: LoadWatch): Promise<LoopAudio> {
  const kept = await keptFile(loop.audioAsset);
  const file = kept ?? (await downloadPackFile(loop.audioAsset, watch));
  decoder ??= new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const decoded = await decoder.decodeAudioData(await file.arrayBuffer()).catch(() => null);
  if (decoded?.length !== loop.frames) {
    await forgetFile(loop.audioAsset);
    throw new Error('Its file is damaged.');
  }
  if (!kept) void keepIfRoom(loop.audioAsset, file);
  const left = toIntegers(decoded.getChannelData(0));
  const right = decoded.numberOfChannels > 1 ? toIntegers(decoded.getChannelData(1)) : left;
  return { ...shapeOf(loop), left, right };
}
