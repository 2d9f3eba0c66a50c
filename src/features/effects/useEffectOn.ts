import type { EffectType } from '@/services/remix/schema';
import { useOpenRemix } from '../remix/openRemix';

export const useEffectOn = (type: EffectType): boolean =>
  useOpenRemix((state) => state.remix?.effects[type].enabled ?? false);
