// A whole arrangement at any tempo and in any metre, for tests of what is found by listening.
import { range } from '../statistics';
import { hat, hiss, kick, sine, type Voice } from './signals';

export interface Playing {
  bpm?: number;
  beatsPerBar?: number;
  bars?: number;
  /** Seconds before bar 1. */
  leadIn?: number;
  /** Up from A minor. */
  semitones?: number;
  /** Each hit is early or late by up to this many seconds. */
  looseness?: number;
  rate?: number;
}

const snare: Voice = (t) => (0.3 * hiss(t) + sine(190, 0.2)(t)) * Math.exp(-25 * t);
/** Am, F, C and G, in semitones from A. */
const CHORDS = [
  [0, 3, 7],
  [-4, 0, 3],
  [3, 7, 10],
  [-2, 2, 5],
];

/** Kick, snare, hats and bass come in one after another, under a pad that has no pulse. */
export function band({
  bpm = 120,
  beatsPerBar = 4,
  bars = 16,
  leadIn = 0,
  semitones = 0,
  looseness = 0,
  rate = 24_000,
}: Playing = {}) {
  const beatSeconds = 60 / bpm;
  const barSeconds = beatsPerBar * beatSeconds;
  const hzOf = (octave: number, step: number) => 55 * 2 ** (octave + (step + semitones) / 12);

  function stem(fromBar: number, beats: number[], seconds: number, voiceIn: (chord: number[]) => Voice) {
    const samples = new Float32Array(Math.round((leadIn + bars * barSeconds) * rate));
    const notes = CHORDS.map(voiceIn).map((voice) =>
      range(Math.floor(seconds * rate)).map((frame) => voice(frame / rate)),
    );
    for (const bar of range(bars - fromBar, fromBar)) {
      for (const beat of beats) {
        const time = leadIn + bar * barSeconds + beat * beatSeconds;
        const start = Math.round((time + looseness * hiss(time + seconds)) * rate);
        notes[bar % CHORDS.length].forEach((sample, frame) => (samples[start + frame] += sample));
      }
    }
    return samples;
  }

  const beats = range(beatsPerBar);
  return {
    Kick: stem(0, beatsPerBar === 4 ? [0, 2] : [0], 0.3, () => kick),
    Snare: stem(4, beatsPerBar === 4 ? [1, 3] : beats.slice(1), 0.2, () => snare),
    Hats: stem(
      8,
      range(2 * beatsPerBar).map((eighth) => eighth / 2),
      0.1,
      () => hat,
    ),
    Bass: stem(
      4,
      beats,
      beatSeconds,
      ([root]) =>
        (t) =>
          sine(hzOf(0, root), 0.3)(t) * Math.min(1, 200 * t) * (1 - t / beatSeconds),
    ),
    Pad: stem(
      0,
      [0],
      barSeconds,
      (chord) => (t) =>
        chord.reduce((total, step) => total + sine(hzOf(2, step), 0.08)(t), 0) *
        Math.sin((Math.PI * t) / barSeconds) ** 2,
    ),
  };
}
