// What the page, the audio thread and the two workers say to each other. They share no memory.
import type { Pcm } from '../../../core/dsp/pcm';
import type { LoopOutline } from '../../../core/engine/createPlanner';
import type { EngineEvent } from '../../../core/engine/protocol';

export const PROCESSOR_NAME = 'remix-engine';

export type ToPage =
  /** With an event, the status is as it was at that moment. */
  | { status: Float64Array; event?: EngineEvent }
  /** The audio thread never collects garbage, so the page does it. */
  | { freed: ArrayBufferLike };

/** A stretch of a loop. The planner sends it empty, and gets it back filled. */
export interface LoopPiece {
  type: 'piece';
  loopId: string;
  fromFrame: number;
  pcm: Pcm;
}

export type ToPlanner =
  | { type: 'status'; status: Float64Array }
  | { type: 'offerLoop'; loop: LoopOutline }
  | { type: 'unloadLoop'; loopId: string }
  | LoopPiece;

/** The next `frames` of a take, as interleaved stereo. */
export interface TakePiece {
  frames: number;
  samples: Int16Array;
}

declare function importScripts(url: string): void;

/** Sets `RemixEngine` in a worker. The build puts the engine's bundle beside each `<name>.worker.ts`. */
export const importEngine = (): void => importScripts('engine.js');
