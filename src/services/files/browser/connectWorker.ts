import { wrap, type Remote } from 'comlink';
import { appUrl } from '../../address/appUrl.web';
import type { FolderWorker } from './folder.worker';

type Call<Result> = (worker: Remote<FolderWorker>) => Promise<Result>;

function start() {
  const worker = new Worker(appUrl('workers/folder.js'));
  const lost = new Promise<void>((resolve) => (worker.onerror = () => resolve()));
  return { remote: wrap<FolderWorker>(worker), lost };
}

/** Starts the folder's worker now, so that Record need not wait for it. One that fails to load is replaced. */
export function connectWorker() {
  let running = start();
  return <Result>(call: Call<Result>): Promise<Result> => {
    const used = running;
    const failure = used.lost.then(() => {
      if (running === used) running = start();
      throw new Error('The app’s files could not be opened.');
    });
    return Promise.race([call(used.remote), failure]);
  };
}
