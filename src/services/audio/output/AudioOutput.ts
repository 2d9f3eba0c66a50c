import type { Loop } from '../../pack/format';
import type { Command, EngineEvent } from '../engine/protocol';

export type OutputEvent =
  | EngineEvent
  /** The system took the sound away: a call, an alarm, a lost output, or leaving the app. */
  | { type: 'interrupted' }
  /** The take's file can take no more bytes. What was written is kept. */
  | { type: 'takeFailed'; message: string }
  /** The engine was lost and a new, empty one runs. The session tells it everything again. */
  | { type: 'restarted' };

/** A platform's sound card, with the engine, the splice planner and the take encoder on their threads. */
export interface AudioOutput {
  /** The engine's live status; see `Status`. */
  readonly status: Float64Array;
  /** How far the status runs ahead of what is heard. */
  readonly latencyMs: number;
  /** True when the engine could not get a thread of its own. */
  readonly sharesMainThread: boolean;
  /** Starts rendering. Browsers allow it only soon after a tap. */
  resume(): Promise<void>;
  suspend(): Promise<void>;
  setBufferMs(bufferMs: number): void;
  /** Decodes the loop and hands it to the engine and the planner. Rejects when the file is damaged. */
  loadLoop(loop: Loop): Promise<void>;
  unloadLoop(loopId: string): void;
  /** Bytes of decoded audio really held. */
  heldBytes(): number;
  /** Commands arrive in order, also while suspended. */
  send(command: Exclude<Command, { type: 'loadLoop' | 'unloadLoop' }>): void;
  /** Creates the take's file and readies the encoder. Call it before sending `startTake`. */
  openTake(fileUri: string): Promise<void>;
  /** Writes the rest of the take's `frames` and closes the file, which is then ready to be sealed. */
  closeTake(frames: number): Promise<void>;
}

export type CreateOutput = (onEvent: (event: OutputEvent) => void) => AudioOutput;
