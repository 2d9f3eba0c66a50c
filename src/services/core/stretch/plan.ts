import type { Pcm } from '../dsp/pcm';
import { barsToFrames } from '../time/musicalTime';

export interface StretchSource {
  pcm: Pcm;
  bars: number;
  /** Drums are stretched with short grains, pitched parts with long ones. */
  percussive: boolean;
  /** Frames where hits begin, ascending. */
  onsets: readonly number[];
}

/**
 * How to play one pass of a loop at another tempo or key, as a run of grains. Grain `i` fades in from frame
 * `starts[i]` of the pass, and at frame `t` plays the loop's frame `offsets[i] + t * rate`. The last grain is
 * instead lined up with the pass's end, which rounding can move by a frame.
 */
export interface StretchPlan {
  /** The length of a pass: the loop's own, or for a short, low drone, that of several repeats. */
  bars: number;
  rate: number;
  starts: number[];
  offsets: number[];
  fadeFrames: number[];
  /** The gain of both grains halfway through the fade. */
  midGains: number[];
}

/** The start of a grain, while a plan is being made. */
export interface Splice {
  start: number;
  offset: number;
  fadeFrames: number;
  midGain: number;
}

/** Like sounds add up as amplitudes, and unlike ones as powers. Each needs its own crossfade to hold its level. */
export const EQUAL_GAIN = 0.5;
export const EQUAL_POWER = Math.SQRT1_2;

export const FIRST_GRAIN: Readonly<Splice> = { start: 0, offset: 0, fadeFrames: 0, midGain: EQUAL_GAIN };

export const planOf = (splices: readonly Splice[], rate: number, bars: number): StretchPlan => ({
  bars,
  rate,
  starts: splices.map((splice) => splice.start),
  offsets: splices.map((splice) => splice.offset),
  fadeFrames: splices.map((splice) => splice.fadeFrames),
  midGains: splices.map((splice) => splice.midGain),
});

export const fitsUntouched = (bars: number, frames: number, bpm: number, semitones: number): boolean =>
  semitones === 0 && Math.abs(barsToFrames(bars, bpm) - frames) < 1;

export const playsUntouched = (loop: StretchSource, bpm: number, semitones: number): boolean =>
  fitsUntouched(loop.bars, loop.pcm.length, bpm, semitones);

/** One grain plays it all. When rounding makes a pass a frame longer, the second repeats the last frame. */
export const untouchedPlan = (loop: StretchSource): StretchPlan =>
  planOf([FIRST_GRAIN, { ...FIRST_GRAIN, start: loop.pcm.length }], 1, loop.bars);
