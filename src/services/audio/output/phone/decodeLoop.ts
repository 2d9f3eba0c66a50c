import { assets } from '#phone/pack';
import { Asset } from 'expo-asset';
import { decodeAudioData } from 'react-native-audio-api';
import { SAMPLE_RATE } from '@/config/limits';
import { PCM_FRAME_BYTES } from '../../../core/dsp/pcm';
import type { Loop } from '../../../core/pack/format';
import { shapeOf } from '../../../core/pack/loopDetails';
import type { SharedLoop, SharedSamples } from '../../workers/phone/sharedMemory';
import { allocate, release, share } from './allocate';

const DAMAGED = 'Its file is missing or damaged.';

/** A loop's floats, decoded on the library's own thread, and the memory that will hold it as 16-bit samples. */
export async function decodeLoop(loop: Loop): Promise<{ decoded: SharedSamples; loop: SharedLoop }> {
  // Given the asset itself, the library would read it through Base64 on Android, on this thread.
  const { localUri } = await Asset.fromModule(assets[loop.audioAsset]).downloadAsync();
  const decoded = await decodeAudioData(localUri!, SAMPLE_RATE).catch((cause) => {
    throw new Error(DAMAGED, { cause });
  });
  const { frames, channels } = loop;
  if (decoded.length !== frames || decoded.numberOfChannels !== channels) {
    release(share(decoded));
    throw new Error(DAMAGED);
  }
  const pcm = allocate(1, frames * PCM_FRAME_BYTES);
  return {
    decoded: share(decoded),
    loop: { shapeJson: JSON.stringify(shapeOf(loop)), frames, pcm },
  };
}
