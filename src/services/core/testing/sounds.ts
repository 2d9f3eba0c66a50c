// Loops made by code, for tests and benchmarks. Levels are in 16-bit steps.
import { SAMPLE_RATE } from '@/config/limits';
import type { Stereo } from '../dsp/block';
import { pcmOf } from '../dsp/pcm';
import type { LoopAudio } from '../engine/protocol';
import { findOnsets } from '../stretch/findOnsets';
import { barsToFrames, beatsToFrames } from '../time/musicalTime';

export type Signal = (frame: number) => number;

export const sine =
  (hz: number, level = 12_000, phase = 0): Signal =>
  (frame) =>
    level * Math.sin((2 * Math.PI * hz * frame) / SAMPLE_RATE + phase);

export const sum =
  (...signals: Signal[]): Signal =>
  (frame) =>
    signals.reduce((total, signal) => total + signal(frame), 0);

export function noise(level = 12_000, seed = 1): Signal {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return level * (state / 2 ** 30 - 1);
  };
}

/** `signal`, struck every `periodFrames` and dying away in between. */
export const struck =
  (signal: Signal, periodFrames: number, decayFrames: number): Signal =>
  (frame) =>
    signal(frame % periodFrames) * Math.exp(-(frame % periodFrames) / decayFrames);

/** A kick on each beat, a snare on every other, and a hat on each sixteenth. */
export function drums(bpm: number, seed = 1): Signal {
  const beat = beatsToFrames(1, bpm);
  const snare = struck(noise(7000, seed), 2 * beat, 3000);
  return sum(
    struck(sine(55, 12_000), beat, 4000),
    (frame) => snare(frame + beat),
    struck(noise(4000, seed + 1), beat / 4, 600),
  );
}

/** With its sides apart too, to compare with what is heard. */
export type TestLoop = LoopAudio & Stereo<Int16Array>;

export interface LoopOptions {
  id?: string;
  bars?: number;
  bpm?: number;
  percussive?: boolean;
  /** Without it, both sides are the same. */
  right?: Signal;
}

export function loopOf(signal: Signal, options: LoopOptions = {}): TestLoop {
  const { id = 'loop', bars = 1, bpm = 120, percussive = false } = options;
  const frames = Math.round(barsToFrames(bars, bpm));
  function sample(side: Signal) {
    const samples = new Int16Array(frames);
    for (let frame = 0; frame < frames; frame++) samples[frame] = Math.round(side(frame));
    return samples;
  }
  const left = sample(signal);
  const right = options.right ? sample(options.right) : left;
  return {
    id,
    bars,
    percussive,
    pcm: pcmOf(left, right),
    left,
    right,
    onsets: findOnsets(left, right, percussive),
  };
}
