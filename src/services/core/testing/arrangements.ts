// Songs that use all that a score can hold, for Node and for Hermes.
import type { CurveTarget } from '../engine/curves';
import type { CurvePoint, Score, ScoreMove } from '../engine/protocol';
import { clipOf, effectsWith, scoreWith } from './scores';
import { drums, loopOf, sine, sum } from './sounds';

export const moveOf = (
  startBar: number,
  endBar: number,
  curves: { [Target in CurveTarget]?: CurvePoint[] },
): ScoreMove => ({
  startBar,
  endBar,
  curves: Object.entries(curves).map(([target, points]) => ({ target: target as CurveTarget, points })),
});

export const beat = loopOf(drums(120), { id: 'beat', bars: 2, percussive: true, right: drums(120, 5) });
export const chord = loopOf(sum(sine(220.25, 5000, 1), sine(277.25, 4000)), { id: 'chord', bars: 2 });

function withDrop(starts: number[], changes: Partial<Score>): Score {
  const endBar = starts[starts.length - 1] + 1;
  const score = scoreWith(
    [
      [
        clipOf(beat, { bars: 1 }),
        ...starts.map((startBar) => clipOf(beat, { startBar, bars: 1, offsetBars: 1 })),
      ],
      [...starts, endBar].map((startBar) =>
        clipOf(chord, { startBar, bars: 1, offsetBars: 1, semitones: 2 }),
      ),
    ],
    {
      bpm: 173,
      effects: effectsWith(),
      moves: starts.map((startBar) =>
        moveOf(startBar, startBar + 1, {
          'highFilter.cutoffHz': [
            [0, 20],
            [1, 6000],
          ],
          'delay.wet': [
            [0.5, 0],
            [1, 0.6],
          ],
          'looper.engaged': [
            [0, 0],
            [0.75, 1],
          ],
          volume: [
            [0, 0.5],
            [1, 1],
          ],
        }),
      ),
      ...changes,
    },
  );
  score.lanes[1].dry = true;
  return score;
}

/** Cut clips, a dry lane and a move, in a section that plays three times, and the same with its bars written out. */
export const repeated = withDrop([1], { repeats: [{ startBar: 1, endBar: 2, plays: 3 }] });
export const writtenOut = withDrop([1, 2, 3], {});
