// What the main runtime and its two workers say to each other. docs/developers/phones.md draws the picture.
import type { RenderedPiece } from '../../../core/engine/createTakeRenderer';
import type { Command, EngineEvent } from '../../../core/engine/protocol';
import type { TakeChunk } from '../../../core/engine/takeEncoder';
import { viewLoop, type SharedLoop, type SharedSamples } from './sharedMemory';

/** The pump runs the engine, and must never wait. The helper does whatever takes long. */
export const ROLES = ['pump', 'helper'] as const;
export type Role = (typeof ROLES)[number];

/** The parts of the audio library that a second runtime may touch. */
export interface Feed {
  context: { readonly currentTime: number };
  /** Never used, but `enqueueBuffer` points into it and does not keep it alive. */
  queue: object;
  /** Copies the block, so that one serves for good. */
  enqueueBuffer(block: object): void;
  block: SharedSamples;
}

// Commands and splices travel as JSON: a string is one native call to copy, an object one for each field.
export type ToBoth =
  | { type: 'command'; json: string }
  | { type: 'loadLoop'; loop: SharedLoop }
  | { type: 'unloadLoop'; loopId: string };

export function commandOf(message: ToBoth): Command {
  if (message.type === 'command') return JSON.parse(message.json);
  return message.type === 'loadLoop' ? { type: 'loadLoop', loop: viewLoop(message.loop) } : message;
}

export type ToPump =
  | ToBoth
  | { type: 'splices'; json: string }
  | { type: 'feed'; feed: Feed }
  | { type: 'rest' }
  | { type: 'setDepth'; frames: number };

export type ToHelper =
  | ToBoth
  | { type: 'convert'; decoded: SharedSamples; channels: number; loop: SharedLoop }
  | { type: 'takeStarted' }
  /** The playhead has moved on, and the ring holds this much of the take. */
  | { type: 'progress'; takeFrames: number }
  | { type: 'closeTake'; frames: number }
  | { type: 'openRendering'; scoreJson: string; loops: SharedLoop[] }
  | { type: 'renderPiece' }
  | { type: 'closeRendering' };

type ToAny = { type: 'ping' } | { type: 'collect' } | { type: 'quit' };

export interface Inbox {
  pump: ToPump | ToAny;
  helper: ToHelper | ToAny;
}

export type ToWorker = ToPump | ToHelper | ToAny;

/** With an id, the worker answers `done` once it has acted. */
export type Letter = ToWorker & { id?: number };

export type Report =
  | { type: 'engineEvent'; event: EngineEvent }
  | { type: 'leastDepth'; frames: number }
  | { type: 'renderedPiece'; piece: RenderedPiece }
  | { type: 'takeChunk'; chunk: TakeChunk }
  | { type: 'takeFailed'; message: string };

export type ToMain = Report | { type: 'done'; id: number } | { type: 'failed'; role: Role; reason: string };

export interface Links {
  toMain(message: ToMain): void;
  toPeer(message: ToWorker): void;
}

export interface Job<Message> {
  receive(message: Message): void;
  /** Does a short piece of work. Gives the milliseconds until the next, or null to wait for a message. */
  work(): number | null;
}
