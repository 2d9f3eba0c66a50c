// What a host says to the engine, and what it hears back. All of it is plain data that can cross threads.
import { LANE_COUNT } from '@/config/limits';
import type { DelayParams } from '../dsp/Delay';
import type { FilterParams } from '../dsp/Filter';
import type { LooperParams } from '../dsp/Looper';
import type { StretchPlan, StretchSource } from '../stretch/plan';
import type { CurveTarget } from './curves';

/** The one copy of a loop. A mono loop has the same array on both sides. */
export interface LoopAudio extends StretchSource {
  id: string;
}

export type LoopShape = Omit<LoopAudio, 'left' | 'right'>;

export interface ScoreClip {
  loopId: string;
  startBar: number;
  /** The loop repeats to fill this many bars. */
  bars: number;
  /** The loop's bar on which the clip begins. */
  offsetBars: number;
  semitones: number;
}

export interface BarRange {
  startBar: number;
  /** Exclusive. */
  endBar: number;
}

/** Bars that play `plays` times before the song goes on. */
export interface ScoreRepeat extends BarRange {
  plays: number;
}

/** A place from 0 to 1 through a move, and the value there. A switch is 0 or 1. */
export type CurvePoint = readonly [place: number, value: number];

export interface ScoreCurve {
  target: CurveTarget;
  points: readonly CurvePoint[];
}

export interface ScoreMove extends BarRange {
  curves: ScoreCurve[];
}

/** A remix with nothing left to decide: mute and solo are gains, and key matching is semitones. */
export interface Score {
  bpm: number;
  /** A dry lane passes by the effects. */
  lanes: { gain: number; dry: boolean; clips: ScoreClip[] }[];
  repeats: ScoreRepeat[];
  moves: ScoreMove[];
  /** The stored settings, which moves and the live layers lie over. */
  effects: EffectParams;
  /** With none, play stops after the last clip's tail. */
  loopRegion: BarRange | null;
}

export interface EffectParams {
  looper: LooperParams;
  highFilter: FilterParams;
  lowFilter: FilterParams;
  delay: DelayParams;
}

/** Values that lie over the stored settings without changing them. */
export type EffectLayer = { [Type in keyof EffectParams]?: Partial<EffectParams[Type]> };

/** What is being played on the effects at this moment. */
export interface LiveLayers {
  tilt: EffectLayer;
  finger: EffectLayer;
}

/** Names one run of the song, from Play to silence. Events carry it, so that a host can tell late ones. */
export type RunId = number;

export type Command =
  | { type: 'loadLoop'; loop: LoopAudio }
  | { type: 'unloadLoop'; loopId: string }
  | { type: 'setScore'; score: Score }
  | { type: 'setLiveLayers'; layers: LiveLayers }
  /** Starts from the bar last sought, or from the region's start if that bar is outside it. */
  | { type: 'play'; run: RunId }
  /** Ends the song and any take at once, with a short fade. */
  | { type: 'stop' }
  | { type: 'seek'; bar: number }
  /** Joins in time and shifted while the song plays; otherwise plays as it is. Repeats until stopped. */
  | { type: 'startPreview'; loopId: string; semitones: number }
  | { type: 'stopPreview' }
  /** While stopped, also starts the song from the region's start. The take stops the song at its longest. */
  | { type: 'startTake'; run: RunId }
  /** Ends the song on the next bar, and the take when the echoes have died. */
  | { type: 'finishTake' };

/** One tempo and key of a loop. */
export interface Rendition {
  loopId: string;
  bpm: number;
  semitones: number;
}

/** From the planner to the engine: how to play a rendition, or with no plan, to forget it. */
export interface SpliceMessage extends Rendition {
  type: 'splices';
  plan: StretchPlan | null;
}

export type EngineEvent =
  /** Answers every `play` and `startTake`, after all events of the run before. */
  | { type: 'started'; run: RunId }
  /** The ring and `Status.takeFrames` now belong to the new take. */
  | { type: 'takeStarted'; run: RunId }
  /** The song has stopped, whether it was told to or ran out. */
  | { type: 'stopped'; run: RunId }
  /** The take's last frame is in the ring. */
  | { type: 'takeEnded'; run: RunId; frames: number }
  /** Nothing sounds any more, so the host may stop rendering. */
  | { type: 'idle'; run: RunId };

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

export interface Engine {
  /** Acts on the first block boundary at or after `atFrame`, or with none, on the next. */
  send(message: Command | SpliceMessage, atFrame?: number): void;
  /** Fills buffers of any length. Every sample is a 16-bit value divided by 32768. */
  render(left: Float32Array, right: Float32Array): void;
}

export interface Planner {
  send(command: Command): void;
  /** Plans for a few milliseconds. False when there is nothing left to do until the next command. */
  work(): boolean;
}
