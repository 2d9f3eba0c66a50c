import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { inPercent, type SliderScale } from '@/components/sliderScale';
import {
  CUTOFF_HZ,
  DELAY_TIMES_BEATS,
  LOOPER_LENGTHS_BEATS,
  MAX_DELAY_FEEDBACK,
  RESONANCE,
} from '@/config/limits';
import type { EffectParams } from '@/services/core/engine/protocol';
import type { EffectType } from '@/services/core/remix/schema';
import { EFFECTS } from './effectNames';

/** One number of one effect, and how its slider shows it. */
export interface Dial {
  effect: EffectType;
  param: string;
  legend: string;
  label: string;
  scale: SliderScale;
  format: (value: number) => string;
  read: (effects: EffectParams) => number;
  /** The value being heard, whether it comes from the remix, a finger or tilt. */
  heard: SharedValue<number>;
}

function dial<Type extends EffectType>(
  effect: Type,
  param: keyof EffectParams[Type] & string,
  legend: string,
  scale: SliderScale,
  format: Dial['format'],
): Dial {
  const label = `${EFFECTS[effect].name} ${legend.toLowerCase()}`;
  const read = (effects: EffectParams) => Number(effects[effect][param]);
  return { effect, param, legend, label, scale, format, read, heard: makeMutable(scale.min) };
}

function hertz(hz: number): string {
  'worklet';
  return Math.round(hz) < 1000 ? `${Math.round(hz)} Hz` : `${(hz / 1000).toFixed(1)} kHz`;
}

function oneDecimal(value: number): string {
  'worklet';
  return value.toFixed(1);
}

function beats(length: number): string {
  'worklet';
  return `${length === 1 ? '1' : length === 0.75 ? '3/4' : `1/${1 / length}`} beat`;
}

const stopsOf = (values: readonly number[]) => ({
  min: Math.min(...values),
  max: Math.max(...values),
  stops: values.length,
});

const filterDials = (filter: 'lowFilter' | 'highFilter') => ({
  cutoff: dial(filter, 'cutoffHz', 'Cutoff', { ...CUTOFF_HZ, log: true }, hertz),
  resonance: dial(filter, 'resonance', 'Resonance', { ...RESONANCE, log: true }, oneDecimal),
});

/** Each effect's dials, the one most worth playing first. */
export const DIALS = {
  delay: {
    wet: dial('delay', 'wet', 'Wet', { min: 0, max: 1 }, inPercent),
    time: dial('delay', 'timeBeats', 'Time', stopsOf(DELAY_TIMES_BEATS), beats),
    feedback: dial('delay', 'feedback', 'Feedback', { min: 0, max: MAX_DELAY_FEEDBACK }, inPercent),
  },
  lowFilter: filterDials('lowFilter'),
  highFilter: filterDials('highFilter'),
  looper: {
    length: dial('looper', 'lengthBeats', 'Length', { ...stopsOf(LOOPER_LENGTHS_BEATS), log: true }, beats),
  },
};

export const ALL_DIALS: Dial[] = Object.values(DIALS).flatMap((dials) => Object.values(dials));
