import { wrap } from 'comlink';
import type { EngineMemory } from '../../../core/engine/protocol';
import type { TakeWriter } from '../../workers/browser/take.worker';
import { NOT_LOADED, scriptUrl } from '../../workers/browser/threads';

export interface TakeFile {
  /** Writes the take as it plays, and rejects if a write fails. */
  follow(): Promise<void>;
  close(frames: number): Promise<void>;
}

/** Each take has a worker of its own, which ends with it. */
export async function openTakeFile(fileUri: string, memory: EngineMemory): Promise<TakeFile> {
  const worker = new Worker(scriptUrl('take'));
  const writer = wrap<TakeWriter>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error(NOT_LOADED));
      writer.open(fileUri, memory).then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    follow: () => writer.follow(),
    close: (frames) => writer.close(frames).finally(() => worker.terminate()),
  };
}
