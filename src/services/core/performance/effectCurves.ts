import { CURVE_TARGETS, type CurveTarget } from '../engine/curves';
import type { EffectType, Move } from '../remix/schema';

export type Curves = Move['curves'];

/** The curve that says whether each effect is heard. The Looper is, only while it is held. */
export const EFFECT_SWITCHES = {
  looper: 'looper.engaged',
  highFilter: 'highFilter.enabled',
  lowFilter: 'lowFilter.enabled',
  delay: 'delay.enabled',
} as const satisfies Record<EffectType, CurveTarget>;

export const EFFECT_TYPES = Object.keys(EFFECT_SWITCHES) as EffectType[];

/** Null for the volume. */
export const effectOf = (target: CurveTarget): EffectType | null =>
  EFFECT_TYPES.find((effect) => target.startsWith(`${effect}.`)) ?? null;

export const targetsOf = (effect: EffectType): CurveTarget[] =>
  CURVE_TARGETS.filter((target) => effectOf(target) === effect);

/** Such as `cutoffHz`. */
export const settingOf = (target: CurveTarget): string => target.split('.')[1];
