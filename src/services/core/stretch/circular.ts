// A loop is a circle: its end is the lead-in to its start.

export const around = <Value>(values: ArrayLike<Value>, index: number): Value =>
  values[((index % values.length) + values.length) % values.length];

/** `to` is exclusive. */
export function largest(values: Float64Array, from: number, to: number): number {
  let most = 0;
  for (let i = from; i < to; i++) most = Math.max(most, around(values, i));
  return most;
}

/** Whether no value within `reach` is higher. Of equal ones, the last counts. */
export const isPeak = (values: Float64Array, index: number, reach: number): boolean =>
  values[index] >= largest(values, index - reach, index) &&
  values[index] > largest(values, index + 1, index + 1 + reach);
