// What a host says to the engine, and what it hears back. All of it is plain data that can cross threads.
import { LANE_COUNT } from '@/config/limits';
import type { DelayParams } from '../dsp/Delay';
import type { FilterParams } from '../dsp/Filter';
import type { LooperParams } from '../dsp/Looper';
import type { StretchPlan, StretchSource } from '../stretch/plan';
import { CURVE_TARGETS, type CurveTarget } from './curves';

/** The one copy of a loop. */
export interface LoopAudio extends StretchSource {
  id: string;
}

export type LoopShape = Omit<LoopAudio, 'pcm'>;

export interface ScoreClip {
  loopId: string;
  startBar: number;
  /** The loop repeats to fill this many bars. */
  bars: number;
  /** The loop's bar on which the clip begins. */
  offsetBars: number;
  semitones: number;
}

export interface ScorePad {
  loopId: string;
  lane: number;
  loopBars: number;
  semitones: number;
  /** It plays once, from its start. Any other joins in phrase, and repeats. */
  once: boolean;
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
  /** With pads and no clips, play goes on until it is stopped. */
  pads: ScorePad[];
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

/** A command that acts on the next bar line, or at once if it is only a little late for the last one as heard. */
export interface Timed {
  /** How far the engine runs ahead of what is heard. */
  latencyMs?: number;
}

export type Command =
  | { type: 'loadLoop'; loop: LoopAudio }
  | { type: 'unloadLoop'; loopId: string }
  | { type: 'setScore'; score: Score }
  | { type: 'setLiveLayers'; layers: LiveLayers }
  /** Starts from the bar last sought, or from the region's start if that bar is outside it. */
  | { type: 'play'; run: RunId; padLoopIds?: string[] }
  /** Ends the song and any take at once, with a short fade. */
  | { type: 'stop' }
  | { type: 'seek'; bar: number }
  /** Queues the pad's loop, or its stop if it sounds, or cancels what was queued. */
  | ({ type: 'tapPad'; loopId: string } & Timed)
  /** Hands every lane back to its clips. */
  | ({ type: 'backToSong' } & Timed)
  /** Queues a jump, or cancels it if it is the one queued. */
  | ({ type: 'jump'; bar: number } & Timed)
  /** Joins in time and shifted while the song plays; otherwise plays as it is. Repeats until stopped. */
  | { type: 'startPreview'; loopId: string; semitones: number }
  | { type: 'stopPreview' }
  /** While stopped, also starts the song as `play` does. The take stops the song at its longest. */
  | { type: 'startTake'; run: RunId; padLoopIds?: string[] }
  /** Ends the song on the next bar, and the take when the echoes have died. If late, ends both on the last. */
  | ({ type: 'finishTake' } & Timed);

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

/** What a lane played in one bar. */
export interface PlayedLoop {
  loopId: string;
  loopBars: number;
  /** Which of the loop's bars it was. */
  loopBar: number;
  semitones: number;
  gain: number;
  dry: boolean;
}

/** A place from 0 to 1 through the bar, and then each of `CURVE_TARGETS`. */
export const EFFECT_ROW_LENGTH = 1 + CURVE_TARGETS.length;

/** A bar as it was heard, reported when it is over. */
export interface BarReport {
  /** From the take's first frame, or with no take from the run's. A take that begins in mid-bar makes it negative. */
  startFrame: number;
  /** Less than a whole bar when a seek or Stop cut it short. */
  frames: number;
  bpm: number;
  /** Null for a lane that was silent or muted. */
  lanes: (PlayedLoop | null)[];
  /** Rows of `EFFECT_ROW_LENGTH` numbers. The effects ran straight from each to the next. */
  effectRows: number[];
}

export type EngineEvent =
  /** Answers every `play` and `startTake`, after all events of the run before. */
  | { type: 'started'; run: RunId }
  /** The ring and `Status.takeFrames` now belong to the new take. */
  | { type: 'takeStarted'; run: RunId }
  /** The song has stopped, whether it was told to or ran out. */
  | { type: 'stopped'; run: RunId }
  | { type: 'barPlayed'; run: RunId; bar: BarReport }
  /** The take's last frame is in the ring. */
  | { type: 'takeEnded'; run: RunId; frames: number }
  /** Nothing sounds any more, so the host may stop rendering. */
  | { type: 'idle'; run: RunId };

/** Slots of the status array, which the engine rewrites after every `render`. */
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
  // The rest is read through `liveStatus.ts`. Pads and bars count from 1 here, so that 0 means none.
  firstLanePad: 7 + LANE_COUNT,
  firstLaneQueue: 7 + 2 * LANE_COUNT,
  firstLaneProgress: 7 + 3 * LANE_COUNT,
  firstLaneTakenOver: 7 + 4 * LANE_COUNT,
  queuedJump: 7 + 5 * LANE_COUNT,
} as const;
export const STATUS_LENGTH = Status.queuedJump + 1;

/** What a lane's queue slot holds when it is not a pad. */
export const QUEUED = { stop: -1, song: -2 } as const;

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
