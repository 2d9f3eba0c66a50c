/** How a slider's travel, from 0 to 1, stands for its values. */
export interface SliderScale {
  min: number;
  max: number;
  /** Values are multiples of this. */
  step?: number;
  /** Equal travel multiplies the value equally, as the ear hears pitch. */
  log?: boolean;
}

const KEY_STEPS = 50;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function travelOf(value: number, { min, max, log }: SliderScale): number {
  'worklet';
  if (max <= min) return 0;
  return clamp(log ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min), 0, 1);
}

export function valueAt(travel: number, { min, max, log, step }: SliderScale): number {
  const exact = log ? min * (max / min) ** travel : min + (max - min) * travel;
  const rounded = step ? Math.round(exact / step) * step : exact;
  // Six digits drop the dust of binary fractions, which would otherwise be saved and spoken.
  return clamp(Number(rounded.toPrecision(6)), min, max);
}

/** The value some presses of an arrow key away. */
export function stepped(value: number, presses: number, scale: SliderScale): number {
  const travelPerPress = scale.step ? scale.step / (scale.max - scale.min) : 1 / KEY_STEPS;
  return valueAt(travelOf(value, scale) + presses * travelPerPress, scale);
}
