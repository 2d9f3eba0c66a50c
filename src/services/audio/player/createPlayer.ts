import { AudioContext, AudioScheduledSourceNode } from 'react-native-audio-api';
import { SAMPLE_RATE } from '@/config/limits';
import { fileAt } from '../../files/createFolder';
import { claimSound } from '../output/phone/claimSound';
import { playerFrom, type Player, type Stream } from './Player';

/** The library's own <Audio> is built on this node, which streams and seeks. It wants a path, not a URI. */
function openSource(context: AudioContext, fileUri: string) {
  const path = decodeURIComponent(fileAt(fileUri).uri.replace('file://', ''));
  const source = context.context.createFileSource({ source: path });
  if (!source || !(source.duration > 0)) throw new Error(`${fileUri} cannot be read.`);
  return source;
}

export function createPlayer(): Player {
  // Made at the first play and kept, as each context brings a JavaScript runtime of its own.
  let context: AudioContext | undefined;

  const stream: Stream = async (fileUri, fromMs, end) => {
    const release = await claimSound(() => end('interrupted'));
    try {
      const running = (context ??= new AudioContext({ sampleRate: SAMPLE_RATE }));
      const source = openSource(running, fileUri);
      await running.resume();
      const node = new AudioScheduledSourceNode(running, source);
      node.onEnded = () => end('finished');
      source.seekToTime(fromMs / 1000);
      node.connect(running.destination);
      node.start();
      return {
        // The node reports 0 until its decoder has reached the place.
        positionMs: () => Math.max(fromMs, source.currentTime * 1000),
        setVolume: (volume) => void (source.volume = volume),
        async close() {
          release();
          node.onEnded = null;
          source.pause();
          node.disconnect();
          await running.suspend();
        },
      };
    } catch (error) {
      release();
      throw error;
    }
  };

  return playerFrom(stream);
}
