// Encodes one take and writes it as it plays. Only a sync access handle keeps every byte when the browser is killed.
import { expose } from 'comlink';
import { handleAt } from '../../../files/opfs';
import type {} from '../../../core/engine/bundle';
import { Status, type EngineMemory } from '../../../core/engine/protocol';
import type { TakeChunk, TakeEncoder } from '../../../core/engine/takeEncoder';
import { flacHeader } from '../../../core/flac/header';
import { importEngine } from './threads';

importEngine();

const WRITE_EVERY_MS = 250;

type SyncFile = FileSystemSyncAccessHandle;

const createFile = async (path: string) => (await handleAt(path, { create: true })).createSyncAccessHandle();

function append(file: SyncFile, bytes: Uint8Array): void {
  if (file.write(bytes) !== bytes.length) throw new Error('The storage is full.');
}

let take: {
  sound: SyncFile;
  waveform: SyncFile;
  encoder: TakeEncoder;
  status: Float64Array;
  failed: boolean;
};
let timer: ReturnType<typeof setInterval> | undefined;

function writeChunks(next: () => TakeChunk | null): void {
  for (let chunk = next(); chunk; chunk = next()) {
    append(take.sound, chunk.bytes);
    append(take.waveform, chunk.peaks);
  }
  take.sound.flush();
}

const takeWriter = {
  async open(fileUri: string, { status, takeRing }: EngineMemory): Promise<void> {
    const [sound, waveform] = await Promise.all([createFile(fileUri), createFile(`${fileUri}.peaks`)]);
    take = { sound, waveform, status, encoder: RemixEngine.createTakeEncoder(takeRing), failed: false };
    try {
      append(sound, flacHeader({ channels: 2, totalFrames: 0 }));
    } catch (error) {
      takeWriter.close(0);
      throw error;
    }
  },

  /** Writes until closed, and rejects if a write fails. */
  follow: (): Promise<void> =>
    new Promise((_resolve, reject) => {
      timer = setInterval(() => {
        try {
          writeChunks(() => take.encoder.drain(take.status[Status.takeFrames]));
        } catch (error) {
          take.failed = true;
          clearInterval(timer);
          reject(error);
        }
      }, WRITE_EVERY_MS);
    }),

  close(frames: number): void {
    clearInterval(timer);
    try {
      if (!take.failed) writeChunks(() => take.encoder.finish(frames));
    } finally {
      take.sound.close();
      take.waveform.close();
    }
  },
};

export type TakeWriter = typeof takeWriter;

expose(takeWriter);
