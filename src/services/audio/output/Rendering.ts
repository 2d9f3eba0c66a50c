import type { RenderProgress } from '../../core/engine/createTakeRenderer';
import type { Score } from '../../core/engine/protocol';
import type { Loop } from '../../core/pack/format';

export interface RenderJob {
  score: Score;
  /** Those that the score's clips use. */
  loops: Loop[];
  fileUri: string;
  signal: AbortSignal;
  onProgress(progress: RenderProgress): void;
}

/** A song on its way into a take's file, on a thread that is not the UI's. */
export interface Rendering {
  /** Makes one more piece and writes it. As nothing is made unasked, memory stays flat. */
  next(): Promise<RenderProgress>;
  close(): Promise<void>;
}

/** `makeRoom` is for an output that needs its own copies of the loops. It frees the engine's if both would not fit. */
export type OpenRendering = (job: RenderJob, makeRoom: () => void) => Promise<Rendering>;

export const loopNotLoaded = (loop: Loop, cause: Error) =>
  new Error(`“${loop.name}” could not be loaded. ${cause.message}`, { cause });
