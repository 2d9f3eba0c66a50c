import { transfer, wrap } from 'comlink';
import { appUrl } from '../../../address/appUrl.web';
import type { RenderWorker } from '../../workers/browser/render.worker';
import { buffersOf, NOT_LOADED } from '../../workers/browser/threads';
import { loopNotLoaded, type OpenRendering } from '../Rendering';
import { decodeLoop } from './decodeLoop';

/** Each rendering has a worker of its own, which ends with it and takes its loops along. */
export const openRendering: OpenRendering = async ({ score, loops, fileUri, signal }, makeRoom) => {
  const worker = new Worker(appUrl('workers/render.js'));
  const renderer = wrap<RenderWorker>(worker);
  const lost = new Promise<never>((_, reject) => (worker.onerror = () => reject(new Error(NOT_LOADED))));
  const unlessLost = <Result>(call: Promise<Result>) => Promise.race([call, lost]);
  const close = () => unlessLost(renderer.close()).finally(() => worker.terminate());

  try {
    await unlessLost(renderer.open(fileUri, score));
    makeRoom();
    for (const loop of loops) {
      if (signal.aborted) break;
      const audio = await decodeLoop(loop, { signal }).catch((error) =>
        Promise.reject(loopNotLoaded(loop, error)),
      );
      await unlessLost(renderer.addLoop(transfer(audio, buffersOf(audio))));
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { next: () => unlessLost(renderer.next()), close };
};
