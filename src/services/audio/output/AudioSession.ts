import type { Loop } from '../../pack/format';
import type { EffectParams, Score } from '../engine/protocol';

/** Why a take ended. */
export type TakeEnd = 'asked' | 'longest' | 'interrupted' | 'memory' | 'storage';

export interface SessionState {
  /** `starting` lasts while the device opens and loops are decoded. */
  transport: 'stopped' | 'starting' | 'playing';
  take: 'none' | 'recording' | 'finishing';
  /** Where Play begins and Stop returns to: the last seek, kept inside the loop region. */
  cueBar: number;
  previewLoopId: string | null;
  loadedLoops: number;
  loadedBytes: number;
  sharesMainThread: boolean;
}

export type SessionEvent =
  | { type: 'state'; state: SessionState }
  /** Something could not be played, in words fit to show. */
  | { type: 'problem'; message: string }
  | { type: 'interrupted' };

/** The app's one handle on sound. It loads what is needed, frees what is not, and rests the device in silence. */
export interface AudioSession {
  readonly state: SessionState;
  /** The engine's live status; see `Status`. */
  readonly status: Float64Array;
  readonly latencyMs: number;
  subscribe(listener: (event: SessionEvent) => void): () => void;
  /** `loops` are those that the score uses. */
  setScore(score: Score, loops: Loop[]): void;
  setEffects(effects: EffectParams): void;
  setBufferMs(bufferMs: number): void;
  play(): Promise<void>;
  /** Ends the song and any take at once. */
  stop(): void;
  seek(bar: number): void;
  startPreview(loop: Loop, semitones: number): Promise<void>;
  stopPreview(): void;
  /** Records into a new file, starting the song if need be. Resolves when the take has ended and its file is closed. */
  record(fileUri: string): Promise<TakeEnd>;
  /** Ends the song on the next bar, and the take when the echoes have died. */
  finishTake(): void;
  /** Stops everything and frees every loop. The next Play loads them again. */
  freeMemory(): void;
}
