import { SAMPLE_RATE } from '@/config/limits';
import { TAKE_RING_FRAMES } from '../../../core/engine/protocol';
import type { TakeChunk } from '../../../core/engine/takeEncoder';
import type { GrowingFile } from '../../../files/browser/Disk';
import { openGrowingTake, type GrowingTake } from './openGrowingTake';
import type { TakePiece } from './threads';

const WRITE_EVERY_FRAMES = SAMPLE_RATE / 4;
/** The last pieces may still be on their way when the page asks to close, or lost with a dead engine. */
const LAST_PIECE_WAIT_MS = 2000;

/** Follows one take, whose sound comes straight from the audio thread. */
export function createTakeWriter(createFile: (path: string) => Promise<GrowingFile>) {
  const ring = new Int16Array(TAKE_RING_FRAMES * 2);
  const encoder = RemixEngine.createTakeEncoder(ring);
  let files: GrowingTake;
  let engine: MessagePort | undefined;
  let [heardFrames, drainedFrames] = [0, 0];
  let onPiece = () => {};
  /** Once a write has failed, so do all after it, which keeps the file free of holes. */
  let writing = Promise.resolve();

  function write(next: () => TakeChunk | null): Promise<void> {
    const chunks: TakeChunk[] = [];
    for (let chunk = next(); chunk; chunk = next()) chunks.push(chunk);
    return (writing = writing.then(() => files.append(chunks)));
  }

  const untilHeard = (frames: number) =>
    new Promise<void>((resolve) => {
      let patience: ReturnType<typeof setTimeout> | undefined;
      onPiece = () => {
        clearTimeout(patience);
        if (heardFrames >= frames) resolve();
        else patience = setTimeout(resolve, LAST_PIECE_WAIT_MS);
      };
      onPiece();
    });

  return {
    async open(fileUri: string): Promise<void> {
      files = await openGrowingTake(createFile, fileUri);
    },

    /** Writes until closed, and rejects if a write fails. */
    follow: (port: MessagePort): Promise<void> =>
      new Promise((_resolve, reject) => {
        engine = port;
        port.onmessage = ({ data: { frames, samples } }: MessageEvent<TakePiece>) => {
          for (let i = 0; i < frames * 2; i++) ring[(heardFrames * 2 + i) % ring.length] = samples[i];
          heardFrames += frames;
          onPiece();
          if (heardFrames - drainedFrames < WRITE_EVERY_FRAMES) return;
          drainedFrames = heardFrames;
          write(() => encoder.drain(drainedFrames)).catch(reject);
        };
      }),

    async close(frames: number): Promise<void> {
      await untilHeard(frames);
      engine?.close();
      // A busy page that cuts a take off may count fewer frames than are written. It must still fade out.
      const lastFrame = Math.max(drainedFrames, Math.min(frames, heardFrames));
      await write(() => encoder.finish(lastFrame)).finally(() => files.close());
    },
  };
}

export type TakeWriter = ReturnType<typeof createTakeWriter>;
