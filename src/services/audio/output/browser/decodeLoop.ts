import { SAMPLE_RATE } from '@/config/limits';
import { wordOf, type Pcm } from '../../../core/dsp/pcm';
import type { LoopAudio } from '../../../core/engine/protocol';
import type { Loop } from '../../../core/pack/format';
import { shapeOf } from '../../../core/pack/loopDetails';
import { forgetFile, keepIfRoom, keptFile } from '../../../offline/packCache';
import { downloadPackFile } from '../../../packSource/packFiles.web';
import type { LoadWatch } from '../AudioOutput';

let decoder: OfflineAudioContext | undefined;

/**
 * Chromium divides by 32767 above zero and by 32768 below. A scale between the two leaves either sign up to half a step
 * high, so rounding down gives the sample. A test of its sign would take several times as long.
 */
const toSteps = (sample: number) => ((sample * 32767.5 + 32768.25) | 0) - 32768;

function toPcm(left: Float32Array, right: Float32Array): Pcm {
  const pcm = new Int32Array(left.length);
  for (let frame = 0; frame < pcm.length; frame++)
    pcm[frame] = wordOf(toSteps(left[frame]), toSteps(right[frame]));
  return pcm;
}

/** A loop's exact samples. A file that proves whole is kept, so that it plays offline from then on. */
export async function decodeLoop(loop: Loop, watch?: LoadWatch): Promise<LoopAudio> {
  const kept = await keptFile(loop.audioAsset);
  const file = kept ?? (await downloadPackFile(loop.audioAsset, watch));
  watch?.onArrived?.();
  decoder ??= new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const decoded = await decoder.decodeAudioData(await file.arrayBuffer()).catch(() => null);
  if (decoded?.length !== loop.frames) {
    await forgetFile(loop.audioAsset);
    throw new Error('Its file is damaged.');
  }
  if (!kept) void keepIfRoom(loop.audioAsset, file);
  const pcm = toPcm(decoded.getChannelData(0), decoded.getChannelData(decoded.numberOfChannels - 1));
  return { ...shapeOf(loop), pcm };
}
