import { transfer } from 'comlink';
import { remoteWorker } from '../../../device/remoteWorker.web';
import type { TakeWriter } from '../../workers/browser/createTakeWriter';

export interface TakeFile {
  /** Gives the port that the engine sends the take to. */
  connect(onFailure: (error: Error) => void): MessagePort;
  close(frames: number): Promise<void>;
}

/** Each take has a worker of its own, which ends with it. */
export async function openTakeFile(fileUri: string): Promise<TakeFile> {
  const { remote: writer, unlessLost, stop } = remoteWorker<TakeWriter>('take');
  try {
    await unlessLost(writer.open(fileUri));
  } catch (error) {
    stop();
    throw error;
  }
  return {
    connect(onFailure) {
      const { port1, port2 } = new MessageChannel();
      writer.follow(transfer(port1, [port1])).catch(onFailure);
      return port2;
    },
    close: (frames) => writer.close(frames).finally(stop),
  };
}
