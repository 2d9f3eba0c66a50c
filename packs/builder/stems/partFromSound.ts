import { PART_TYPES, type PartType } from '@/services/core/pack/format';
import type { Timbre } from './timbre';

/** 0 up to `from`, 1 from `to`, and a straight line between. */
const ramp = (value: number, from: number, to: number) =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));

/** From 0 to 1, how well a sound fits each part. */
function fitOf({ low, pitched, steady, punch, swell }: Timbre): Record<PartType, number> {
  const deep = ramp(low, 0.5, 0.85);
  const tonal = ramp(pitched, 0.06, 0.18);
  const held = ramp(steady, 0.4, 0.7);
  // A riser may be made of hits, but a beat keeps its level.
  const struck = ramp(punch - swell / 3, 0.1, 0.35);
  return {
    beat: struck * (1 - 0.7 * tonal * Math.max(held, 1 - deep)),
    bass: deep * ramp(pitched, 0.15, 0.35),
    lead: (1 - deep) * tonal * Math.max(0.5, held),
    vocal: (1 - deep) * tonal * (1 - held) * (1 - ramp(punch, 0.6, 0.85)),
    fx: (1 - struck) * Math.max(1 - tonal, 0.8 * ramp(swell, 0.3, 0.7)),
  };
}

/** What a name usually means stands unless the sound clearly says otherwise. */
const USUAL_MEANING_LEAD = 0.3;

/** The part that the sound fits best, among those that the stem's name allows (the likeliest first). */
export function partFromSound(timbre: Timbre, allowed?: readonly PartType[]): PartType {
  const fit = fitOf(timbre);
  if (allowed) fit[allowed[0]] += USUAL_MEANING_LEAD;
  return (allowed ?? PART_TYPES).reduce((best, part) => (fit[part] > fit[best] ? part : best));
}
