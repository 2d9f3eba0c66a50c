// Renders one song into a take's files, as fast as it can.
import { expose } from 'comlink';
import type {} from '../../../core/engine/bundle';
import type { RenderedPiece, RenderProgress } from '../../../core/engine/createTakeRenderer';
import type { LoopAudio, Score } from '../../../core/engine/protocol';
import { flacHeader } from '../../../core/flac/header';
import { browserDisk } from '../../../files/browser/browserDisk';
import type { GrowingFile } from '../../../files/browser/Disk';
import { importEngine } from './threads';

importEngine();

const loops: LoopAudio[] = [];
let sound: GrowingFile | undefined;
let waveform: GrowingFile | undefined;
let nextPiece: () => RenderedPiece;

const renderer = {
  async open(fileUri: string, score: Score): Promise<void> {
    const disk = await browserDisk();
    sound = await disk.openToAppend(fileUri);
    waveform = await disk.openToAppend(`${fileUri}.peaks`);
    await sound.append([flacHeader({ channels: 2, totalFrames: 0 })]);
    // It first looks at the loops when it is asked for a piece.
    nextPiece = RemixEngine.createTakeRenderer(score, loops);
  },
  addLoop: (loop: LoopAudio): void => void loops.push(loop),
  async next(): Promise<RenderProgress> {
    const { chunk, ...progress } = nextPiece();
    if (chunk.bytes.length > 0)
      await Promise.all([sound?.append([chunk.bytes]), waveform?.append([chunk.peaks])]);
    return progress;
  },
  close(): void {
    sound?.close();
    waveform?.close();
  },
};

export type RenderWorker = typeof renderer;

expose(renderer);
