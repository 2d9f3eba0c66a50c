import { CURVE_SHAPES, CURVE_TARGETS, isStepped, valueAt, type CurveShape } from './curves';
import { NO_LAYER } from './effectLayers';
import type { CurvePoint, EffectLayer, ScoreMove } from './protocol';

type Settings = Record<string, number | boolean>;

/** A curve of the move under way, and the setting that it writes. */
export interface Wire {
  points: readonly CurvePoint[];
  shape: CurveShape;
  /** Null for the volume. */
  effect: keyof EffectLayer | null;
  name: string;
  /** Its place among `CURVE_TARGETS`. */
  index: number;
  value: number;
  /** Tilt or a finger sets this too, so the curve is not heard. */
  covered: boolean;
}

/** Works out the moves' values at a musical position. It keeps no clock, so seeks, loops and tempos need no care. */
export class MoveReader {
  /** The curves that slide, and do not step. */
  slides: Wire[] = [];
  /** All that the move sets here. A setting that slides is NaN in it, and so is known wherever no layer covers it. */
  layer = NO_LAYER;
  private steps: Wire[] = [];
  private moves: readonly ScoreMove[] = [];
  private move: ScoreMove | null = null;
  private place = 0;

  /** Goes to `bar`. True if a move begins or ends there, or a switch or a stepped setting changes. */
  goTo(moves: readonly ScoreMove[], bar: number): boolean {
    const last = this.move;
    const stays = last !== null && moves === this.moves && last.startBar <= bar && bar < last.endBar;
    const move = stays ? last : moveAt(moves, bar);
    let stepped = move !== last;
    this.moves = moves;
    if (stepped) this.connect(move);
    if (!move) return stepped;

    this.place = (bar - move.startBar) / (move.endBar - move.startBar);
    for (let i = 0; i < this.steps.length; i++) {
      if (!this.read(this.steps[i])) continue;
      this.write(this.steps[i]);
      stepped = true;
    }
    return stepped;
  }

  /** Brings a wire's value up to date. False if it is as it was. */
  read(wire: Wire): boolean {
    const value = valueAt(wire.points, wire.shape, this.place);
    if (value === wire.value) return false;
    wire.value = value;
    return true;
  }

  private write({ effect, name, shape, value }: Wire): void {
    if (effect) (this.layer[effect] as Settings)[name] = shape === 'switch' ? value === 1 : value;
  }

  private connect(move: ScoreMove | null): void {
    const values: EffectLayer = {};
    const wires = (move?.curves ?? []).map(({ target, points }): Wire => {
      const [first, name] = target.split('.');
      const effect = name ? (first as keyof EffectLayer) : null;
      // An effect is on for the move, unless a curve switches it.
      if (effect) values[effect] = effect === 'looper' ? { enabled: true, engaged: true } : { enabled: true };
      const index = CURVE_TARGETS.indexOf(target);
      return {
        points,
        shape: CURVE_SHAPES[target],
        effect,
        name: name ?? target,
        index,
        value: NaN,
        covered: false,
      };
    });
    this.move = move;
    this.layer = values;
    this.steps = wires.filter(({ shape }) => isStepped(shape));
    this.slides = wires.filter(({ shape }) => !isStepped(shape));
    this.slides.forEach((wire) => this.write(wire));
  }
}

function moveAt(moves: readonly ScoreMove[], bar: number): ScoreMove | null {
  for (let i = 0; i < moves.length; i++) {
    if (moves[i].startBar <= bar && bar < moves[i].endBar) return moves[i];
  }
  return null;
}
