import type { TakeChunk } from '../../../core/engine/takeEncoder';
import { flacHeader } from '../../../core/flac/header';
import type { GrowingFile } from '../../../files/browser/Disk';
import { peaksUri } from '../../../files/takePaths';

export interface GrowingTake {
  append(chunks: TakeChunk[]): Promise<void>;
  close(): void;
}

/** A new take's sound and waveform, which grow together. If it cannot be begun, nothing is left open. */
export async function openGrowingTake(
  createFile: (path: string) => Promise<GrowingFile>,
  fileUri: string,
): Promise<GrowingTake> {
  const files: GrowingFile[] = [];
  const close = () => files.forEach((file) => file.close());
  try {
    for (const path of [fileUri, peaksUri(fileUri)]) files.push(await createFile(path));
    await files[0].append([flacHeader({ channels: 2, totalFrames: 0 })]);
  } catch (error) {
    close();
    throw error;
  }

  const [sound, waveform] = files;
  return {
    async append(chunks) {
      await sound.append(chunks.map(({ bytes }) => bytes));
      await waveform.append(chunks.map(({ peaks }) => peaks));
    },
    close,
  };
}
