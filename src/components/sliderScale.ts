import { clamp } from '@/config/clamp';

/** How a slider's travel, from 0 to 1, stands for its values. */
export interface SliderScale {
  min: number;
  max: number;
  /** Values are multiples of this. */
  step?: number;
  /** Equal travel multiplies the value equally, as the ear hears pitch. */
  log?: boolean;
  /** The cap rests only at this many evenly spaced places, which are marked. */
  stops?: number;
}

const PRESSES_ACROSS = 50;

export function travelOf(value: number, { min, max, log }: SliderScale): number {
  'worklet';
  if (max <= min) return 0;
  return clamp(log ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min), 0, 1);
}

export function valueAt(freeTravel: number, { min, max, log, step, stops }: SliderScale): number {
  const travel = stops ? Math.round(freeTravel * (stops - 1)) / (stops - 1) : freeTravel;
  const exact = log ? min * (max / min) ** travel : min + (max - min) * travel;
  const rounded = step ? Math.round(exact / step) * step : exact;
  // Dropping the dust of binary fractions keeps it from being saved and spoken.
  return clamp(Number(rounded.toPrecision(10)), min, max);
}

/** The value some presses of an arrow key away. */
export function stepped(value: number, presses: number, scale: SliderScale): number {
  const { min, max, step, stops } = scale;
  const pressesAcross = stops ? stops - 1 : step ? (max - min) / step : PRESSES_ACROSS;
  return valueAt(travelOf(value, scale) + presses / pressesAcross, scale);
}

/** The `format` of a slider that runs from 0 to 1. */
export function inPercent(share: number): string {
  'worklet';
  return `${Math.round(share * 100)}%`;
}
