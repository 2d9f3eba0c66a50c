// What a host says to the engine, and what it hears back. All of it is plain data that can cross threads.
import { LANE_COUNT } from '@/config/limits';

export interface LoopShape {
  id: string;
  bars: number;
  /** Drums are stretched with short grains, pitched parts with long ones. */
  percussive: boolean;
  /** Frames where hits begin, ascending. */
  onsets: readonly number[];
}

/** The one copy of a loop. A mono loop has the same array on both sides. */
export interface LoopAudio extends LoopShape {
  left: Int16Array;
  right: Int16Array;
}

export interface ScoreClip {
  loopId: string;
  startBar: number;
  /** The loop repeats to fill this many bars. */
  bars: number;
  semitones: number;
}

export interface BarRange {
  startBar: number;
  /** Exclusive. */
  endBar: number;
}

/** A remix with nothing left to decide: mute and solo are gains, and key matching is semitones. */
export interface Score {
  bpm: number;
  lanes: { gain: number; clips: ScoreClip[] }[];
  /** With none, play stops after the last clip's tail. */
  loopRegion: BarRange | null;
}

export interface FilterParams {
  enabled: boolean;
  cutoffHz: number;
  resonance: number;
}

export interface EffectParams {
  looper: { enabled: boolean; lengthBeats: number; engaged: boolean };
  highFilter: FilterParams;
  lowFilter: FilterParams;
  delay: { enabled: boolean; timeBeats: number; feedback: number; wet: number };
}

export type Command =
  | { type: 'loadLoop'; loop: LoopAudio }
  | { type: 'unloadLoop'; loopId: string }
  | { type: 'setScore'; score: Score }
  | { type: 'setEffects'; effects: EffectParams }
  | { type: 'play' }
  /** Ends the song and any take at once, with a short fade. */
  | { type: 'stop' }
  | { type: 'seek'; bar: number }
  /** Joins in time and shifted while the song plays; otherwise plays as it is. Repeats until stopped. */
  | { type: 'startPreview'; loopId: string; semitones: number }
  | { type: 'stopPreview' }
  /** While stopped, also starts the song from the region's start. The take stops the song at its longest. */
  | { type: 'startTake' }
  /** Ends the song on the next bar, and the take when the echoes have died. */
  | { type: 'finishTake' };

export type EngineEvent =
  /** The song has stopped, whether it was told to or ran out. */
  | { type: 'stopped' }
  /** The take's last frame is in the ring. */
  | { type: 'takeEnded'; frames: number }
  /** Nothing sounds any more, so the host may stop rendering. */
  | { type: 'idle' };

/** Slots of the status array, which the engine rewrites after every block. */
export const Status = {
  /** Frames rendered since the engine was made: the clock that commands are stamped with. */
  frame: 0,
  /** The song's position in bars, with its fraction. */
  bar: 1,
  /** 1 while the song's position moves. */
  playing: 2,
  /** The tempo being heard, which follows the score's at a bar line. */
  bpm: 3,
  /** Frames of the current or last take that are in the ring. */
  takeFrames: 4,
  /** From 0 to 1 through the previewed loop. */
  previewProgress: 5,
  /** Peak levels from 0 to 1, which fall slowly enough to be read once a screen frame. */
  masterLevel: 6,
  firstLaneLevel: 7,
} as const;
export const STATUS_LENGTH = Status.firstLaneLevel + LANE_COUNT;

/** About 11 s, so the take survives a stalled encoder. */
export const TAKE_RING_FRAMES = 2 ** 19;

/** Memory that the host allocates, so that its other threads can read it without messages. */
export interface EngineMemory {
  status: Float64Array;
  /** Interleaved stereo. Frame `n` of a take is at `(n % TAKE_RING_FRAMES) * 2`. */
  takeRing: Int16Array;
}
