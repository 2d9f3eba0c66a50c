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

export const median = (values: readonly number[]): number =>
  values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];

export function highest(values: ArrayLike<number>): number {
  let most = 0;
  for (let i = 0; i < values.length; i++) most = Math.max(most, values[i]);
  return most;
}

/** From -1 to 1, over the length that both have. 0 if either never changes. */
export function correlation(a: ArrayLike<number>, b: ArrayLike<number>): number {
  const count = Math.min(a.length, b.length);
  let [sumA, sumB, squaresA, squaresB, products] = [0, 0, 0, 0, 0];
  for (let i = 0; i < count; i++) {
    sumA += a[i];
    sumB += b[i];
    squaresA += a[i] ** 2;
    squaresB += b[i] ** 2;
    products += a[i] * b[i];
  }
  const spread = Math.sqrt((count * squaresA - sumA ** 2) * (count * squaresB - sumB ** 2));
  return spread > 0 ? (count * products - sumA * sumB) / spread : 0;
}

/** The remainder that is never negative. */
export const wrapped = (value: number, period: number): number => ((value % period) + period) % period;
