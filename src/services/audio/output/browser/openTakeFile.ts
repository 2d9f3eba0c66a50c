import { transfer, wrap } from 'comlink';
import { appUrl } from '../../../address/appUrl.web';
import type { TakeWriter } from '../../workers/browser/createTakeWriter';
import { NOT_LOADED } from '../../workers/browser/threads';

export interface TakeFile {
  /** Gives the port that the engine sends the take to. */
  connect(onFailure: (error: Error) => void): MessagePort;
  close(frames: number): Promise<void>;
}

/** Each take has a worker of its own, which ends with it. */
export async function openTakeFile(fileUri: string): Promise<TakeFile> {
  const worker = new Worker(appUrl('workers/take.js'));
  const writer = wrap<TakeWriter>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error(NOT_LOADED));
      writer.open(fileUri).then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    connect(onFailure) {
      const { port1, port2 } = new MessageChannel();
      writer.follow(transfer(port1, [port1])).catch(onFailure);
      return port2;
    },
    close: (frames) => writer.close(frames).finally(() => worker.terminate()),
  };
}
