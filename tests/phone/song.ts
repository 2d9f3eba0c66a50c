// What the tests play: eight loops from all over the demo pack, stretched and shifted, through every effect.
import type { EffectParams, Score } from '@/services/core/engine/protocol';
import { EMPTY_SCORE } from '@/services/core/engine/score';

interface LoopLike {
  id: string;
  bars: number;
}

export const SONG_BARS = 8;

export const scoreFor = (loops: LoopLike[], bpm: number, semitonesOf: (lane: number) => number): Score => ({
  ...EMPTY_SCORE,
  bpm,
  loopRegion: { startBar: 0, endBar: SONG_BARS },
  lanes: loops.map(({ id }, lane) => ({
    gain: 0.6,
    dry: false,
    clips: [{ loopId: id, startBar: 0, bars: SONG_BARS, offsetBars: 0, semitones: semitonesOf(lane) }],
  })),
});

/** Every effect on, and all of them moving: `phase` runs from 0 to 1 and begins again. */
export const effectsAt = (phase: number): EffectParams => ({
  looper: { enabled: true, lengthBeats: 0.25, engaged: phase > 0.8 },
  highFilter: { enabled: true, cutoffHz: 20 + 400 * phase, resonance: 2 },
  lowFilter: { enabled: true, cutoffHz: 12_000 - 11_000 * phase, resonance: 4 },
  delay: { enabled: true, timeBeats: 0.75, feedback: 0.5, wet: 0.2 + phase / 2 },
});
