import { CURVE_SHAPES, valueAt, type CurveShape } from './curves';
import { NO_LAYER } from './effectLayers';
import type { CurvePoint, EffectLayer, ScoreMove } from './protocol';

type Settings = Record<string, number | boolean>;

/** A curve, and the setting that it writes. */
interface Wire {
  points: readonly CurvePoint[];
  shape: CurveShape;
  settings: Settings;
  name: string;
}

/** Works out the moves' values at a musical position. It keeps no clock, so seeks, loops and tempos need no care. */
export class MoveReader {
  layer = NO_LAYER;
  private readonly master = { volume: 1 };
  private move: ScoreMove | null = null;
  private wires: Wire[] = [];

  volume(): number {
    return this.master.volume;
  }

  /** False when there is no move at `bar`, and was none before. */
  read(moves: readonly ScoreMove[], bar: number): boolean {
    let move: ScoreMove | null = null;
    for (let i = 0; i < moves.length && !move; i++) {
      if (moves[i].startBar <= bar && bar < moves[i].endBar) move = moves[i];
    }
    if (!move && !this.move) return false;
    if (move !== this.move) this.connect(move);
    if (!move) return true;

    const place = (bar - move.startBar) / (move.endBar - move.startBar);
    for (let i = 0; i < this.wires.length; i++) {
      const { points, shape, settings, name } = this.wires[i];
      const value = valueAt(points, shape, place);
      settings[name] = shape === 'switch' ? value === 1 : value;
    }
    return true;
  }

  private connect(move: ScoreMove | null): void {
    const layer: Record<string, Settings> = {};
    // An effect is on for the move, unless a curve switches it.
    const settingsOf = (effect: string) =>
      (layer[effect] ??= effect === 'looper' ? { enabled: true, engaged: true } : { enabled: true });
    this.wires = (move?.curves ?? []).map(({ target, points }) => {
      const [effect, name] = target.split('.');
      const wire = { points, shape: CURVE_SHAPES[target] };
      return name
        ? { ...wire, settings: settingsOf(effect), name }
        : { ...wire, settings: this.master, name: target };
    });
    this.move = move;
    this.layer = layer as EffectLayer;
    this.master.volume = 1;
  }
}
