// What the page, the audio thread and the two workers say to each other. They share no memory.
import type { LoopOutline } from '../../../core/engine/createPlanner';
import type { EngineEvent } from '../../../core/engine/protocol';

export const PROCESSOR_NAME = 'remix-engine';

export type ToPage =
  /** With an event, the status is as it was at that moment. */
  | { status: Float64Array; event?: EngineEvent }
  /** The audio thread never collects garbage, so the page does it. */
  | { freed: ArrayBufferLike[] };

/** A stretch of one of a loop's channels. The planner sends it empty, and gets it back filled. */
export interface LoopPiece {
  type: 'piece';
  loopId: string;
  channel: 'left' | 'right';
  fromFrame: number;
  samples: Int16Array;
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

export const buffersOf = ({ left, right }: { left: Int16Array; right: Int16Array }): ArrayBufferLike[] => [
  ...new Set([left.buffer, right.buffer]),
];

declare function importScripts(url: string): void;

/** Sets `RemixEngine` in a worker. The build puts the engine's bundle beside each `<name>.worker.ts`. */
export const importEngine = (): void => importScripts('engine.js');
