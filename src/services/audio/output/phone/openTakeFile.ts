import { File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { TakeChunk } from '../../../core/engine/takeEncoder';
import { flacHeader } from '../../../core/flac/header';
import { peaksUri } from '../../../files/takePaths';

export type TakeFile = ReturnType<typeof openTakeFile>;

function createToAppend(fileUri: string): FileHandle {
  const file = new File(Paths.document, fileUri);
  file.create({ intermediates: true });
  return file.open(FileMode.Append);
}

/** A new take and its waveform. After one failed write no more are tried, so the file never has a hole. */
export function openTakeFile(fileUri: string, onFailure: (message: string) => void) {
  const sound = createToAppend(fileUri);
  const waveform = createToAppend(peaksUri(fileUri));
  sound.writeBytesSync(flacHeader({ channels: 2, totalFrames: 0 }));
  let writes = Promise.resolve();
  let failed = false;

  async function write({ bytes, peaks }: TakeChunk): Promise<void> {
    if (failed) return;
    try {
      await sound.writeBytes(bytes);
      await waveform.writeBytes(peaks);
    } catch (error) {
      failed = true;
      onFailure((error as Error).message);
    }
  }

  return {
    append: (chunk: TakeChunk): Promise<void> => (writes = writes.then(() => write(chunk))),
    async close(): Promise<void> {
      await writes;
      sound.close();
      waveform.close();
      if (failed) throw new Error('The recording could not be written to its end.');
    },
  };
}
