import { transfer } from 'comlink';
import { remoteWorker } from '../../../device/remoteWorker.web';
import type { RenderWorker } from '../../workers/browser/render.worker';
import { loopNotLoaded, type OpenRendering } from '../Rendering';
import { decodeLoop } from './decodeLoop';

/** Each rendering has a worker of its own, which ends with it and takes its loops along. */
export const openRendering: OpenRendering = async ({ score, loops, fileUri, signal }, makeRoom) => {
  const { remote: renderer, unlessLost, stop } = remoteWorker<RenderWorker>('render');
  const close = () => unlessLost(renderer.close()).finally(stop);

  try {
    await unlessLost(renderer.open(fileUri, score));
    makeRoom();
    for (const loop of loops) {
      if (signal.aborted) break;
      const audio = await decodeLoop(loop, { signal }).catch((error) =>
        Promise.reject(loopNotLoaded(loop, error)),
      );
      await unlessLost(renderer.addLoop(transfer(audio, [audio.pcm.buffer])));
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { next: () => unlessLost(renderer.next()), close };
};
