import type { Remote } from 'comlink';
import { remoteWorker } from '../../device/remoteWorker.web';
import type { FolderWorker } from './folder.worker';

type Call<Result> = (worker: Remote<FolderWorker>) => Promise<Result>;

const start = () => remoteWorker<FolderWorker>('folder', 'The app’s files could not be opened.');

/** Starts the folder's worker now, so that Record need not wait for it. One that fails to load is replaced. */
export function connectWorker() {
  let running = start();
  return <Result>(call: Call<Result>): Promise<Result> => {
    const used = running;
    void used.lost.then(() => {
      if (running === used) running = start();
    });
    return used.unlessLost(call(used.remote));
  };
}
