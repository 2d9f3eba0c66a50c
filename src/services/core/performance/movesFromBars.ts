import { v4 as uuid } from 'uuid';
import { clamp } from '@/config/clamp';
import { CUTOFF_HZ, MAX_CURVE_POINTS } from '@/config/limits';
import { CURVE_SHAPES, type CurveTarget } from '../engine/curves';
import { effectsSchema } from '../remix/effectsSchema';
import { pointsIn } from '../remix/moveRules';
import type { Effects, EffectType, Move } from '../remix/schema';
import { byCount } from './byCount';
import { EFFECT_SWITCHES, EFFECT_TYPES, settingOf, targetsOf, type Curves } from './effectCurves';
import { isStepped, simplify, type Point } from './simplify';

/** Short enough to be moved or deleted one gesture at a time. */
const LONGEST_MOVE_BARS = 4;
/** With a busy jam's clips, this many still make a link of under 8,000 characters. */
const WANTED_POINTS = 1000;
const COARSENESSES = [1, 1.25, 1.6, 2, 2.5, 3.2, 4, 6, 10, 20];
/** Beyond this, the difference can be heard. */
const FAITHFUL_COARSENESS = 4;

const MOVE_NAMES = { looper: 'Stutter', highFilter: 'Thin', lowFilter: 'Muffle', delay: 'Echo' };

const stateOf = (curves: Curves, effect: EffectType) =>
  JSON.stringify(targetsOf(effect).map((target) => curves[target]));

const isSteady = (points: Point[] | undefined, value?: unknown) =>
  points?.length === 1 && (value === undefined || points[0][1] === value);

/** An effect that was never off is stored as it mostly stood. Any other is left to the moves. */
function restingCurves(bars: Curves[], effect: EffectType): Curves {
  const targets = targetsOf(effect);
  if (effect === 'looper' || !bars.every((curves) => isSteady(curves[EFFECT_SWITCHES[effect]], 1))) return {};
  const steady = bars.filter((curves) => targets.every((target) => isSteady(curves[target])));
  const [state] = byCount(steady.map((curves) => stateOf(curves, effect)));
  const resting = steady.find((curves) => stateOf(curves, effect) === state);
  return resting ? Object.fromEntries(targets.map((target) => [target, resting[target]])) : {};
}

function storedEffects(resting: Curves): Effects {
  const settingsOf = (effect: EffectType) =>
    targetsOf(effect).flatMap((target) => {
      const value = resting[target]?.[0][1];
      return value === undefined ? [] : [[settingOf(target), CURVE_SHAPES[target] === 'switch' || value]];
    });
  return effectsSchema.parse(
    Object.fromEntries(EFFECT_TYPES.map((effect) => [effect, Object.fromEntries(settingsOf(effect))])),
  );
}

/** One curve across these bars. A bar without it has its effect off, or the volume full. */
function joined(bars: Curves[], target: CurveTarget): Point[] {
  const absent: Point[] = target === 'volume' ? [[0, 1]] : CURVE_SHAPES[target] === 'switch' ? [[0, 0]] : [];
  return bars.flatMap((curves, bar) => {
    const points = curves[target] ?? absent;
    if (points.length === 0) return [];
    const held: Point[] = [[0, points[0][1]], ...points, [1, points[points.length - 1][1]]];
    return held.map(([place, value]): Point => [(bar + place) / bars.length, value]);
  });
}

/** Few different numbers make a short link. Cutoffs go to the nearest semitone. */
function rounded([place, value]: Point, target: CurveTarget): Point {
  // Never early: a Looper that caught the slice before would repeat other sound.
  if (isStepped(target)) return [Math.ceil(place * 1e4) / 1e4, value];
  const nearPlace = Math.round(place * 1e3) / 1e3;
  if (CURVE_SHAPES[target] !== 'octaves') return [nearPlace, Math.round(value * 100) / 100];
  const semitones = Math.round(12 * Math.log2(value / CUTOFF_HZ.min));
  const hertz = Number((CUTOFF_HZ.min * 2 ** (semitones / 12)).toPrecision(3));
  return [nearPlace, clamp(Math.round(hertz), CUTOFF_HZ.min, CUTOFF_HZ.max)];
}

function moveOver(bars: Curves[], moving: EffectType[], stored: Effects, coarseness: number) {
  const curves: Curves = {};
  function add(target: CurveTarget, restingValue: unknown): void {
    const points = joined(bars, target);
    const kept = points.length > 0 ? simplify(points, target, coarseness) : [];
    if (kept.length > 1) curves[target] = kept.map((point) => rounded(point, target));
    else if (kept.length === 1 && kept[0][1] !== restingValue) curves[target] = kept;
  }
  add('volume', 1);
  for (const effect of moving) {
    const targets = targetsOf(effect).filter((target) => target !== 'looper.enabled');
    const settings: Record<string, unknown> = stored[effect];
    const onSwitch = EFFECT_SWITCHES[effect];
    for (const target of targets) add(target, target === onSwitch ? 1 : settings[settingOf(target)]);
    // Any curve switches its effect on for the move, but it needs one.
    if (!targets.some((target) => curves[target])) curves[onSwitch] = [[0, 1]];
  }
  const name = moving.length > 1 ? 'Effects' : moving.length === 1 ? MOVE_NAMES[moving[0]] : 'Fade';
  return { name, curves };
}

/** The stored settings and the moves that together do what the effects did in these bars. */
export function movesFromBars(bars: Curves[]): { effects: Effects; moves: Move[]; isFaithful: boolean } {
  const resting: Curves = Object.assign({}, ...EFFECT_TYPES.map((effect) => restingCurves(bars, effect)));
  const effects = storedEffects(resting);
  const movingIn = (some: Curves[]) =>
    EFFECT_TYPES.filter((effect) =>
      some.some((curves) => stateOf(curves, effect) !== stateOf(resting, effect)),
    );

  const spans: { startBar: number; bars: Curves[] }[] = [];
  bars.forEach((curves, bar) => {
    if (!curves.volume && movingIn([curves]).length === 0) return;
    const span = spans.at(-1);
    if (span && span.startBar + span.bars.length === bar && bar % LONGEST_MOVE_BARS !== 0)
      span.bars.push(curves);
    else spans.push({ startBar: bar, bars: [curves] });
  });

  let moves: Move[] = [];
  const coarseness = COARSENESSES.find((tried) => {
    moves = spans.map((span) => ({
      id: uuid(),
      startBar: span.startBar,
      bars: span.bars.length,
      ...moveOver(span.bars, movingIn(span.bars), effects, tried),
    }));
    return pointsIn(moves) <= WANTED_POINTS;
  });
  while (pointsIn(moves) > MAX_CURVE_POINTS) moves.pop();
  return { effects, moves, isFaithful: coarseness !== undefined && coarseness <= FAITHFUL_COARSENESS };
}
