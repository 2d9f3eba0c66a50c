import { AudioContext, AudioScheduledSourceNode } from 'react-native-audio-api';
import { SAMPLE_RATE } from '@/config/limits';
import { fileAt } from '../../files/createFolder';
import { claimSound } from '../output/phone/claimSound';
import { keepOpen } from '../output/phone/keepOpen';
import { watchClock } from '../output/phone/watchdog';
import { collectGarbage } from '../workers/phone/sharedMemory';
import { playerFrom, type Player, type Stream } from './Player';

/** The library's own <Audio> is built on this node, which streams and seeks. It wants a path, not a URI. */
function openSource(context: AudioContext, fileUri: string) {
  const path = decodeURIComponent(fileAt(fileUri).uri.replace('file://', ''));
  const source = context.context.createFileSource({ source: path });
  if (!source || !(source.duration > 0)) throw new Error(`${fileUri} cannot be read.`);
  return source;
}

export function createPlayer(): Player {
  const contexts = keepOpen(() => new AudioContext({ sampleRate: SAMPLE_RATE }), collectGarbage);

  const stream: Stream = async (fileUri, fromMs, end) => {
    let wasLost = false;
    function onLost(): void {
      wasLost = true;
      end('interrupted');
    }
    const watchers = [await claimSound(onLost)];
    async function rest(): Promise<void> {
      watchers.forEach((stop) => stop());
      // A context that was interrupted may never play again.
      await (wasLost ? contexts.discard() : contexts.current()?.suspend());
    }

    try {
      const running = await contexts.start((context) => context.resume());
      watchers.push(watchClock(running.context, onLost));
      const source = openSource(running, fileUri);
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
          node.onEnded = null;
          source.pause();
          node.disconnect();
          await rest();
        },
      };
    } catch (error) {
      await rest();
      throw error;
    }
  };

  return playerFrom(stream);
}
