export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += values[i];
  return total;
}

/** 0 for no values. */
export const mean = (values: readonly number[]): number => sum(values) / (values.length || 1);

export const range = (count: number, first = 0): number[] =>
  Array.from({ length: count }, (_, i) => first + i);

export function dot(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += a[i] * b[i];
  return total;
}
