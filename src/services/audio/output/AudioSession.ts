import type { Emitter } from 'mitt';
import type { StoreApi } from 'zustand/vanilla';
import type { LaneStatus } from '../../core/engine/liveStatus';
import type { BarReport, LiveLayers, RunId, Score } from '../../core/engine/protocol';
import type { Loop } from '../../core/pack/format';
import type { AudioOutput } from './AudioOutput';
import type { RenderJob } from './Rendering';

/** Why a take ended. */
export type TakeEnd = 'asked' | 'longest' | 'interrupted' | 'memory' | 'storage';

/** A run of the song. `starting` lasts while the device opens and loops are decoded. */
export type RunState =
  /** A take's file may still be closing after its run. */
  | { transport: 'stopped'; run: null; take: 'none' | 'finishing' }
  | { transport: 'starting' | 'playing'; run: RunId; take: 'none' | 'recording' | 'finishing' };

export interface LoadingProgress {
  doneLoops: number;
  totalLoops: number;
  /** Of their files' bytes, from 0 to 1. */
  fraction: number;
  /** Nothing is coming down the line. */
  stalled: boolean;
}

export type SessionState = RunState & {
  /** Where Play begins and Stop returns to: the last seek, kept inside the loop region. */
  cueBar: number;
  /** Pads were played in the last run, so `playedBars` is a jam worth keeping. */
  jammed: boolean;
  previewLoopId: string | null;
  /** Any loop is on its way, a preview's included. */
  isLoading: boolean;
  /** Null unless some of the score's loops are still to come. */
  loading: LoadingProgress | null;
  loadedLoops: number;
  loadedBytes: number;
  sharesMainThread: boolean;
};

export type SessionEvents = {
  /** Something could not be played, in words fit to show. */
  problem: string;
  interrupted: undefined;
  /** The song ended by itself, and with it the take. */
  takeRanOut: undefined;
};

/** What the session's parts share. */
export interface SessionContext {
  output: AudioOutput;
  store: StoreApi<SessionState>;
  events: Emitter<SessionEvents>;
}

/** The app's one handle on sound. It loads what is needed, frees what is not, and stops the audio device in silence. */
export interface AudioSession {
  readonly state: SessionState;
  /** The engine's live status; see `Status`. */
  readonly status: Float64Array;
  readonly latencyMs: number;
  /** Where Play and Record would begin now. */
  readonly startBar: number;
  /** How long the take is so far. It is 0 while the take waits for its file and its loops. */
  readonly takeFrames: number;
  /** The latest bars of this run or the last, oldest first. */
  readonly playedBars: readonly BarReport[];
  // These two are for reading once a screen frame. Like `status`, they run `latencyMs` ahead of what is heard.
  readLane(lane: number): LaneStatus;
  /** The bar to which a jump is queued. */
  readQueuedJump(): number | null;
  subscribe(listener: (state: SessionState, before: SessionState) => void): () => void;
  on<Name extends keyof SessionEvents>(
    name: Name,
    listener: (detail: SessionEvents[Name]) => void,
  ): () => void;
  /** `loops` are those that the score uses. */
  setScore(score: Score, loops: Loop[]): void;
  setLiveLayers(layers: LiveLayers): void;
  setBufferMs(bufferMs: number): void;
  /** Gets ready for a first sound, so that it comes sooner when it is asked for. */
  warmUp(): void;
  play(): Promise<void>;
  /** Ends the song and any take at once. */
  stop(): void;
  seek(bar: number): void;
  /** Queues a pad's loop for the next bar, or its stop, or cancels either. While stopped, it starts the music. */
  tapPad(loopId: string): void;
  /** Hands every lane back to its clips, on the next bar. */
  backToSong(): void;
  /** Queues a jump for the next bar, or cancels it. While stopped, it seeks. */
  jumpTo(bar: number): void;
  forgetJam(): void;
  startPreview(loop: Loop, semitones: number): Promise<void>;
  stopPreview(): void;
  /** Records into a new file, starting the song if need be. Resolves when the take has ended and its file is closed. */
  record(fileUri: string, onBar?: (bar: BarReport) => void): Promise<TakeEnd>;
  /** Ends the song on the next bar, and the take when the echoes have died. A late press ends both on the last. */
  finishTake(): void;
  /** Stops all sound, and renders a song into a new take's file without playing it. */
  render(job: RenderJob): Promise<void>;
  /** Stops everything and frees every loop. The next Play loads them again. */
  freeMemory(): void;
}
