import { LoudnessMeter } from '@/services/core/dsp/LoudnessMeter';
import type { Sound } from './sound';

/** In LUFS, and -Infinity for silence. */
export function loudnessOf(sound: Sound): number {
  const meter = new LoudnessMeter();
  meter.add(sound);
  return meter.lufs;
}
