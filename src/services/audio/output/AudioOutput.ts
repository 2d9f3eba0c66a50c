import type { Command, EngineEvent } from '../../core/engine/protocol';
import type { Loop } from '../../core/pack/format';
import type { OpenRendering } from './Rendering';

export type OutputEvent =
  | EngineEvent
  /** The system took the sound away: a call, an alarm, a lost output, or leaving the app. */
  | { type: 'interrupted' }
  /** The take's file can take no more bytes. What was written is kept. */
  | { type: 'takeFailed'; message: string }
  /** A new, empty engine runs, and the session must tell it everything again. */
  | { type: 'newEngine' };

/** An output whose loops are all at hand may ignore it. */
export interface LoadWatch {
  /** Aborted when the loop is no longer wanted. */
  signal?: AbortSignal;
  /** Called as a download begins, and whenever more of it has come. */
  onBytes?(bytes: number): void;
  /** Called when the file is at hand, and only decoding is left. */
  onArrived?(): void;
}

/** A platform's sound card, with the engine, the splice planner and the take encoder on their threads. */
export interface AudioOutput {
  /** The engine's live status; see `Status`. */
  readonly status: Float64Array;
  /** How far the status runs ahead of what is heard. */
  readonly latencyMs: number;
  /** True when the engine could not get a thread of its own. */
  readonly sharesMainThread: boolean;
  /** Makes an engine ahead of `resume`, where that is slow. A failure is left for `resume` to meet. */
  warmUp?(): void;
  /** Starts rendering. Browsers allow it only soon after a tap. */
  resume(): Promise<void>;
  /** Stops rendering, once what is on its way out has been heard. */
  suspend(): void;
  setBufferMs(bufferMs: number): void;
  /** Hands the loop to the engine and the planner, decoding it if need be. Rejects when the file is damaged. */
  loadLoop(loop: Loop, watch?: LoadWatch): Promise<void>;
  unloadLoop(loopId: string): void;
  /** Bytes of decoded audio really held. */
  heldBytes(): number;
  /** Commands arrive in order, also while suspended. With no engine they are dropped. */
  send(command: Exclude<Command, { type: 'loadLoop' | 'unloadLoop' }>): void;
  /** Creates the take's file and readies the encoder. Call it before sending `startTake`. */
  openTake(fileUri: string): Promise<void>;
  /** Writes the rest of the take's `frames` and closes the file, which is then ready to be sealed. */
  closeTake(frames: number): Promise<void>;
  openRendering: OpenRendering;
}

export type CreateOutput = (onEvent: (event: OutputEvent) => void) => AudioOutput;
