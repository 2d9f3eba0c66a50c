import type { RenderedPiece } from '../../../core/engine/createTakeRenderer';
import type { SharedLoop } from '../../workers/phone/sharedMemory';
import { loopNotLoaded, type OpenRendering } from '../Rendering';
import type { HeldLoops } from './holdLoops';
import { openTakeFile, type TakeFile } from './openTakeFile';
import type { Threads } from './startThreads';

/** Renders on the helper's runtime, from the very loops that the engine plays. */
export function createRenderer(runningThreads: () => Threads, held: HeldLoops) {
  const pieces: RenderedPiece[] = [];

  const open: OpenRendering = async ({ score, loops, fileUri, signal }) => {
    const threads = runningThreads();
    const borrowed: SharedLoop[] = [];
    let failure: string | undefined;
    let file: TakeFile;
    try {
      for (const loop of loops) {
        if (signal.aborted) break;
        borrowed.push(await held.borrow(loop).catch((error) => Promise.reject(loopNotLoaded(loop, error))));
      }
      file = openTakeFile(fileUri, (message) => (failure = message));
    } catch (error) {
      borrowed.forEach(held.giveBack);
      throw error;
    }
    threads.tell('helper', { type: 'openRendering', scoreJson: JSON.stringify(score), loops: borrowed });

    let written = Promise.resolve();
    return {
      async next() {
        // Each piece is written while the next is made.
        await Promise.all([threads.ask('helper', { type: 'renderPiece' }), written]);
        const piece = pieces.pop();
        if (!piece || failure) throw new Error(failure ?? 'The sound engine stopped.');
        written = file.append(piece.chunk);
        return piece;
      },
      async close() {
        await threads.ask('helper', { type: 'closeRendering' });
        borrowed.forEach(held.giveBack);
        await file.close();
      },
    };
  };

  return { open, onPiece: (piece: RenderedPiece): void => void pieces.push(piece) };
}
