import type { EffectType } from '@/services/core/remix/schema';

export const EFFECTS: Record<EffectType, { name: string; shortName: string }> = {
  delay: { name: 'Delay', shortName: 'Delay' },
  lowFilter: { name: 'Low filter', shortName: 'Low' },
  highFilter: { name: 'High filter', shortName: 'High' },
  looper: { name: 'Looper', shortName: 'Looper' },
};

/** In the dock's order, from the Looper's Hold button outward. */
export const EFFECT_TYPES: readonly EffectType[] = ['looper', 'lowFilter', 'highFilter', 'delay'];
