import { clamp } from '@/config/clamp';
import { MAX_CURVE_POINTS } from '@/config/limits';
import { CURVE_SHAPES, CURVE_TARGETS, valueAt } from '../engine/curves';
import { phraseAround } from './addLoop';
import { byStartBar, clipEndBar } from './extent';
import { gapAround, hopBar, isFree, landingBar, mostBars, nextFreeBar } from './layout';
import { MOVE_PRESETS, presetMove, type MoveName } from './movePresets';
import type { Refusal, Rule } from './refusal';
import type { Move, Remix } from './schema';

export const findMove = ({ moves }: Remix, moveId: string): Move | undefined =>
  moves.find(({ id }) => id === moveId);

export const pointsIn = (moves: Move[]): number =>
  moves.flatMap(({ curves }) => Object.values(curves).flat()).length;

export function withMoves(remix: Remix, moves: Move[]): ReturnType<Rule> {
  return pointsIn(moves) > MAX_CURVE_POINTS
    ? 'tooManyPoints'
    : { ...remix, moves: [...moves].sort(byStartBar) };
}

/** As with clips, a move that has been undone away is left alone. */
const moveRule =
  (moveId: string, edit: (move: Move, others: Move[]) => Move[] | Refusal | null): Rule =>
  (remix) => {
    const move = findMove(remix, moveId);
    const others = remix.moves.filter((other) => other !== move);
    const outcome = move && edit(move, others);
    if (!outcome) return remix;
    return typeof outcome === 'string' ? outcome : withMoves(remix, [...others, ...outcome]);
  };

/** A move that is placed this near to the end of a section at which it belongs goes right there. */
const EDGE_PULL_BARS = 4;

export const addMove =
  (name: MoveName, bar: number, id: string): Rule =>
  (remix) => {
    if (!isFree(remix.moves, bar, bar + 1)) return 'moveTaken';
    const preset = MOVE_PRESETS[name];
    const gap = gapAround(remix.moves, bar);
    const phrase = phraseAround(remix, bar);
    const [first, last] = [Math.max(gap.startBar, phrase.startBar), Math.min(gap.endBar, phrase.endBar)];
    const pull = Math.max(EDGE_PULL_BARS, preset.bars);
    let startBar = bar;
    if (preset.edge === 'start' && bar - first < pull) startBar = first;
    if (preset.edge === 'end' && last - bar <= pull) startBar = Math.max(first, last - preset.bars);
    const move = presetMove(name, startBar, Math.min(preset.bars, last - startBar));
    return withMoves(remix, [...remix.moves, { ...move, id }]);
  };

export const swapMove = (moveId: string, name: MoveName): Rule =>
  moveRule(moveId, (move) => {
    const { curves } = MOVE_PRESETS[name];
    return move.name === name && move.curves === curves ? null : [{ ...move, name, curves }];
  });

export const dropMove = (moveId: string, wantedBar: number): Rule =>
  moveRule(moveId, (move, others) => {
    const startBar = landingBar(others, wantedBar, move.bars);
    if (startBar === null) return 'moveTaken';
    return startBar === move.startBar ? null : [{ ...move, startBar }];
  });

export const stepMove = (moveId: string, step: -1 | 1): Rule =>
  moveRule(moveId, (move, others) => {
    const startBar = hopBar(others, move, step);
    return startBar === null ? 'blocked' : [{ ...move, startBar }];
  });

/** Its curves stretch with it. */
export const resizeMove = (moveId: string, wantedBars: number): Rule =>
  moveRule(moveId, (move, others) => {
    const bars = clamp(wantedBars, 1, mostBars(others, move));
    if (bars !== move.bars) return [{ ...move, bars }];
    return wantedBars === bars ? null : wantedBars > bars ? 'cannotGrow' : 'cannotShrink';
  });

export const duplicateMove = (moveId: string, copyId: string): Rule =>
  moveRule(moveId, (move, others) => {
    const startBar = nextFreeBar([...others, move], clipEndBar(move), move.bars);
    return startBar === null ? 'noRoom' : [move, { ...move, id: copyId, startBar }];
  });

export const deleteMove = (moveId: string): Rule => moveRule(moveId, () => []);

/** The part of a move that lies in these bars, which sounds there as it did. */
export function cutMove(move: Move, startBar: number, endBar: number): Move {
  if (endBar - startBar === move.bars) return move;
  const [from, to] = [startBar, endBar].map((bar) => (bar - move.startBar) / move.bars);
  const curves: Move['curves'] = {};
  for (const target of CURVE_TARGETS) {
    const points = move.curves[target];
    if (!points) continue;
    const shape = CURVE_SHAPES[target];
    // A jump on the cut belongs to what follows it.
    const last = points.find(([place]) => place === to)?.[1] ?? valueAt(points, shape, to);
    curves[target] = [
      [0, valueAt(points, shape, from)],
      ...points
        .filter(([place]) => place > from && place < to)
        .map(([place, value]): [number, number] => [(place - from) / (to - from), value]),
      [1, last],
    ];
  }
  return { ...move, startBar, bars: endBar - startBar, curves };
}
