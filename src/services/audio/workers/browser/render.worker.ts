// Renders one song into a take's files, as fast as it can.
import { expose } from 'comlink';
import type {} from '../../../core/engine/bundle';
import type { RenderedPiece, RenderProgress } from '../../../core/engine/createTakeRenderer';
import type { LoopAudio, Score } from '../../../core/engine/protocol';
import { browserDisk } from '../../../files/browser/browserDisk';
import { openGrowingTake, type GrowingTake } from './openGrowingTake';
import { importEngine } from './threads';

importEngine();

const loops: LoopAudio[] = [];
let files: GrowingTake | undefined;
let nextPiece: () => RenderedPiece;

const renderer = {
  async open(fileUri: string, score: Score): Promise<void> {
    const disk = await browserDisk();
    files = await openGrowingTake((path) => disk.openToAppend(path), fileUri);
    // It first looks at the loops when it is asked for a piece.
    nextPiece = RemixEngine.createTakeRenderer(score, loops);
  },
  addLoop: (loop: LoopAudio): void => void loops.push(loop),
  async next(): Promise<RenderProgress> {
    const { chunk, ...progress } = nextPiece();
    if (chunk.bytes.length > 0) await files?.append([chunk]);
    return progress;
  },
  close(): void {
    files?.close();
  },
};

export type RenderWorker = typeof renderer;

expose(renderer);
