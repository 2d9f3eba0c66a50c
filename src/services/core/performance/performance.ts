import { z } from 'zod';
import { BPM, LANE_COUNT } from '@/config/limits';
import { CURVE_SHAPES, CURVE_TARGETS, valueAt, type CurveTarget } from '../engine/curves';
import { EFFECT_ROW_LENGTH, type BarReport } from '../engine/protocol';
import { LOOP_BARS } from '../pack/format';
import { curvesSchema } from '../remix/effectsSchema';
import { share, wholeWithin } from '../remix/fields';
import { barsToMs, framesToMs } from '../time/musicalTime';
import { EFFECT_SWITCHES, effectOf, type Curves } from './effectCurves';
import { simplify, type Point } from './simplify';

const playedLoopSchema = z
  .object({
    loopId: z.string().min(1),
    loopBars: z.literal(LOOP_BARS),
    /** Which of the loop's bars it was, from 0. */
    loopBar: z.int().nonnegative(),
    semitones: z.int(),
    gain: share,
    dry: z.boolean(),
  })
  .refine(({ loopBar, loopBars }) => loopBar < loopBars);

export const performedBarSchema = z.object({
  /** Into the recording. Negative for a first bar that was under way when recording began. */
  startMs: z.number(),
  /** Less than a whole bar when a seek or Stop cut it short. */
  durationMs: z.number().nonnegative(),
  bpm: wholeWithin(BPM),
  /** Null for a lane that was silent or muted. */
  lanes: z.array(playedLoopSchema.nullable()).length(LANE_COUNT),
  /** As a move of one bar has them, each effect with its switch. An effect that was off throughout has none. */
  curves: curvesSchema,
});

export type PerformedBar = z.output<typeof performedBarSchema>;

/** What every lane played in each bar, and how the effects moved. */
export interface Performance {
  bars: PerformedBar[];
}

/** Finer than a remix will be, so that simplifying twice loses little. */
const KEPT_COARSENESS = 0.3;

const fourPlaces = (value: number) => Math.ceil(value * 1e4) / 1e4;

function curvesOf(effectRows: number[]): Curves {
  const rows = Array.from({ length: effectRows.length / EFFECT_ROW_LENGTH }, (_, row) =>
    effectRows.slice(row * EFFECT_ROW_LENGTH, (row + 1) * EFFECT_ROW_LENGTH),
  );
  const cell = (row: number[], target: CurveTarget) => row[1 + CURVE_TARGETS.indexOf(target)];
  const curves: Curves = {};
  for (const target of CURVE_TARGETS) {
    const effect = effectOf(target);
    const onSwitch = effect && EFFECT_SWITCHES[effect];
    // What an effect is set to while it is off cannot be heard.
    const heard = rows.filter((row) => !onSwitch || cell(row, onSwitch) === 1);
    const isIdle = onSwitch ? heard.length === 0 : rows.every((row) => cell(row, target) === 1);
    if (isIdle || target === 'looper.enabled') continue;
    const points = (target === onSwitch ? rows : heard).map((row): Point => [row[0], cell(row, target)]);
    const kept = simplify(points, target, KEPT_COARSENESS);
    curves[target] = kept.map(([place, value]) => [
      fourPlaces(place),
      kept.length > 1 ? Number(value.toPrecision(4)) : value,
    ]);
  }
  return curves;
}

export const performedBarOf = ({ startFrame, frames, bpm, lanes, effectRows }: BarReport): PerformedBar => ({
  startMs: Math.round(framesToMs(startFrame)),
  durationMs: Math.round(framesToMs(startFrame + frames)) - Math.round(framesToMs(startFrame)),
  bpm,
  lanes: lanes as PerformedBar['lanes'],
  curves: curvesOf(effectRows),
});

export const performanceOf = (reports: readonly BarReport[]): Performance => ({
  bars: reports.map(performedBarOf),
});

export interface Moment {
  bar: PerformedBar;
  /** From 0 to 1 through that bar. */
  place: number;
}

/** Null before the first bar, and in the echoes after the last. */
export function momentAt({ bars }: Performance, timeMs: number): Moment | null {
  const bar = bars.find(({ startMs, durationMs }) => startMs <= timeMs && timeMs < startMs + durationMs);
  return bar ? { bar, place: Math.min(1, (timeMs - bar.startMs) / barsToMs(1, bar.bpm)) } : null;
}

/** Null while its effect is off. */
export function settingAt({ bar, place }: Moment, target: CurveTarget): number | null {
  const read = (name: CurveTarget) => {
    const points = bar.curves[name];
    return points ? valueAt(points, CURVE_SHAPES[name], place) : null;
  };
  const effect = effectOf(target);
  if (!effect) return read(target) ?? 1;
  return read(EFFECT_SWITCHES[effect]) === 1 ? read(target) : null;
}
