import { wrap } from 'comlink';
import { NOT_LOADED } from '@/config/notLoaded';
import { appUrl } from '../address/appUrl.web';

/** The build makes each `<name>.worker.ts` into such a script. */
export const workerUrl = (name: string): string => appUrl(`workers/${name}.js`);

/** Starts a worker that is called as if it were an object or a function here. */
export function remoteWorker<Exposed>(name: string, lostMessage = NOT_LOADED) {
  const worker = new Worker(workerUrl(name));
  const lost = new Promise<void>((resolve) => (worker.onerror = () => resolve()));
  return {
    remote: wrap<Exposed>(worker),
    /** Resolves if the worker fails to load, or crashes. */
    lost,
    /** A worker that is lost never answers, so this rejects for it. */
    unlessLost: <Result>(call: Promise<Result>): Promise<Result> =>
      Promise.race([call, lost.then(() => Promise.reject(new Error(lostMessage)))]),
    stop: (): void => worker.terminate(),
  };
}
