import { Asset } from 'expo-asset';
import { decodeAudioData } from 'react-native-audio-api';
import { assets } from '#phone/pack';
import { SAMPLE_RATE } from '@/config/limits';
import type { Loop } from '../../../pack/format';
import { shapeOf } from '../../../pack/loopDetails';
import type { SharedLoop, SharedSamples } from '../../workers/phone/sharedMemory';
import { allocate, share } from './allocate';

/** A loop's floats, decoded on the library's own thread, and the memory that will hold it as 16-bit samples. */
export async function decodeLoop(loop: Loop): Promise<{ decoded: SharedSamples; loop: SharedLoop }> {
  // Given the asset itself, the library would read it through Base64 on Android, on this thread.
  const { localUri } = await Asset.fromModule(assets[loop.audioAsset]).downloadAsync();
  if (!localUri) throw new Error('The loop’s file is missing.');
  const decoded = await decodeAudioData(localUri, SAMPLE_RATE);
  const { frames, channels } = loop;
  if (decoded.length !== frames || decoded.numberOfChannels !== channels)
    throw new Error('The loop’s file is damaged.');
  const pcm = allocate(channels, frames * Int16Array.BYTES_PER_ELEMENT);
  return {
    decoded: share(decoded),
    loop: { shapeJson: JSON.stringify(shapeOf(loop)), frames, channels, pcm },
  };
}
