import type { Command, EffectParams, LoopAudio, Score, ScoreClip, ScorePad } from '../engine/protocol';
import { EMPTY_SCORE } from '../engine/score';

export const clipOf = (loop: LoopAudio, changes: Partial<ScoreClip> = {}): ScoreClip => ({
  loopId: loop.id,
  startBar: 0,
  bars: loop.bars,
  offsetBars: 0,
  semitones: 0,
  ...changes,
});

export const padOf = (loop: LoopAudio, lane: number, changes: Partial<ScorePad> = {}): ScorePad => ({
  loopId: loop.id,
  lane,
  loopBars: loop.bars,
  semitones: 0,
  once: false,
  ...changes,
});

/** A score at 120 BPM with a lane for each clip or list of clips. */
export const scoreWith = (lanes: (ScoreClip | ScoreClip[])[], changes: Partial<Score> = {}): Score => ({
  ...EMPTY_SCORE,
  bpm: 120,
  lanes: lanes.map((clips) => ({ gain: 1, dry: false, clips: Array.isArray(clips) ? clips : [clips] })),
  ...changes,
});

export const withGains = (score: Score, ...gains: number[]): Score => ({
  ...score,
  lanes: score.lanes.map((lane, index) => ({ ...lane, gain: gains[index % gains.length] })),
});

export type EffectChanges = { [Name in keyof EffectParams]?: Partial<EffectParams[Name]> };

/** The effects that are named are switched on. */
export const effectsWith = (changes: EffectChanges = {}): EffectParams => ({
  looper: { enabled: !!changes.looper, lengthBeats: 0.5, engaged: true, ...changes.looper },
  highFilter: { enabled: !!changes.highFilter, cutoffHz: 20, resonance: 0.7, ...changes.highFilter },
  lowFilter: { enabled: !!changes.lowFilter, cutoffHz: 20_000, resonance: 0.7, ...changes.lowFilter },
  delay: { enabled: !!changes.delay, timeBeats: 0.5, feedback: 0.4, wet: 0.5, ...changes.delay },
});

/** The command of a finger that sets every effect. */
export const playing = (finger: EffectParams): Command => ({
  type: 'setLiveLayers',
  layers: { tilt: {}, finger },
});

/** All four effects, somewhere in a performance that never holds still. */
export const movingEffects = (seconds: number): EffectParams =>
  effectsWith({
    looper: { lengthBeats: 0.25, engaged: seconds % 4 >= 2 },
    highFilter: { cutoffHz: 200 + 170 * Math.sin(seconds * 2), resonance: 2 },
    lowFilter: { cutoffHz: 6000 + 5000 * Math.sin(seconds * 3), resonance: 2 },
    delay: { timeBeats: 0.75, feedback: 0.6, wet: 0.4 + 0.3 * Math.sin(seconds) },
  });

/** The score with a move over every four bars, which sweeps both filters, the echo and the volume. */
export const withMoves = (score: Score): Score => ({
  ...score,
  moves: Array.from({ length: 16 }, (_, index) => ({
    startBar: 4 * index,
    endBar: 4 * index + 4,
    curves: [
      {
        target: 'highFilter.cutoffHz',
        points: [
          [0, 20],
          [1, 400],
        ],
      },
      {
        target: 'lowFilter.cutoffHz',
        points: [
          [0, 12_000],
          [1, 1000],
        ],
      },
      {
        target: 'delay.wet',
        points: [
          [0, 0.1],
          [1, 0.7],
        ],
      },
      {
        target: 'volume',
        points: [
          [0, 0.8],
          [1, 1],
        ],
      },
    ],
  })),
});
