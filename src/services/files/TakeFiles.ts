import { BLOCK_FRAMES } from '../core/flac/format';
import { flacHeader, HEADER_BYTES } from '../core/flac/header';
import { findWholeEnd } from '../core/flac/wholeFrames';
import { framesToMs, msToFrames } from '../core/time/musicalTime';
import { fileNameFor } from './fileName';
import type { FileBody, Folder } from './Folder';
import { peaksUri, performanceUri, TAKES_FOLDER } from './takePaths';

/** Written into the file, so that it travels with every copy. */
export interface TakeCredit {
  artist: string;
  line: string;
}

/** Everything that is done with a take once the output has stopped writing it. */
export interface TakeFiles extends Pick<Folder, 'size' | 'hasRoom' | 'isTemporary'> {
  /** Of every take that has a file. */
  takeIds(): Promise<string[]>;
  /** For streaming uploads. */
  body(fileUri: string): Promise<FileBody>;
  /** Cuts the file to its last whole frame and writes the total, which lets it seek. Gives its length in ms. */
  seal(fileUri: string, credit: TakeCredit): Promise<number>;
  /** Levels from 0 to 1, evenly spread over the take. */
  peaks(fileUri: string, durationMs: number): Promise<number[]>;
  /** The text of the take's performance, which is empty if it has none. */
  readPerformance(fileUri: string): Promise<string>;
  appendPerformance(fileUri: string, text: string): Promise<void>;
  /** Gives the user a tagged copy, through the share sheet or as a download. */
  handOver(fileUri: string, title: string, credit: TakeCredit): Promise<void>;
  remove(fileUri: string): Promise<void>;
}

const headerFor = (totalFrames: number, { artist, line }: TakeCredit, title?: string) =>
  flacHeader({
    channels: 2,
    totalFrames,
    tags: { ...(title && { TITLE: title }), ARTIST: artist, COMMENT: line },
  });

export function takeFilesIn(folder: Folder): TakeFiles {
  const wholeEnd = async (fileUri: string) =>
    findWholeEnd(await folder.size(fileUri), (offset, length) =>
      folder.read(fileUri, offset, offset + length),
    );

  /** Gives the take's frames. A phone that was too full to cut a torn end at sealing cuts it now. */
  async function readyToSend(fileUri: string): Promise<number> {
    const { byteLength, totalFrames } = await wholeEnd(fileUri);
    if (byteLength < (await folder.size(fileUri))) await folder.patch(fileUri, new Uint8Array(), byteLength);
    return totalFrames;
  }

  return {
    takeIds: async () =>
      (await folder.names(TAKES_FOLDER)).flatMap((name) => /^([\w-]+)\.flac$/.exec(name)?.[1] ?? []),
    size: folder.size,
    body: (fileUri) => readyToSend(fileUri).then(() => folder.body(fileUri)),
    hasRoom: folder.hasRoom,
    isTemporary: folder.isTemporary,

    // The title is left out, so that a rename never changes a file that is being played or uploaded.
    async seal(fileUri, credit) {
      const { byteLength, totalFrames } = await wholeEnd(fileUri);
      if (byteLength > HEADER_BYTES) await folder.patch(fileUri, headerFor(totalFrames, credit), byteLength);
      return framesToMs(totalFrames);
    },

    async peaks(fileUri, durationMs) {
      const size = await folder.size(peaksUri(fileUri));
      const levels = size > 0 ? await folder.read(peaksUri(fileUri), 0, size) : [];
      // After a crash the two files may end at different blocks. The sound decides.
      const blocks = Math.ceil(Math.round(msToFrames(durationMs)) / BLOCK_FRAMES);
      return Array.from({ length: blocks }, (_, block) => (levels[block] ?? 0) / 255);
    },

    async readPerformance(fileUri) {
      const size = await folder.size(performanceUri(fileUri));
      return size > 0 ? new TextDecoder().decode(await folder.read(performanceUri(fileUri), 0, size)) : '';
    },
    appendPerformance: (fileUri, text) =>
      folder.append(performanceUri(fileUri), new TextEncoder().encode(text)),

    async handOver(fileUri, title, credit) {
      const totalFrames = await readyToSend(fileUri);
      const copy = { name: `${fileNameFor(title)}.flac`, type: 'audio/flac' };
      await folder.handOver(fileUri, headerFor(totalFrames, credit, title), copy);
    },

    async remove(fileUri) {
      await Promise.all(
        [fileUri, peaksUri(fileUri), performanceUri(fileUri)].map((path) => folder.remove(path)),
      );
    },
  };
}
