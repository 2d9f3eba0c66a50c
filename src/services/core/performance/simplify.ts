import { CURVE_SHAPES, type CurveTarget } from '../engine/curves';

export type Point = [place: number, value: number];

/** An error of about a decibel, in octaves for a cutoff and in its own unit for any other setting. */
function toleranceOf(target: CurveTarget): number {
  if (CURVE_SHAPES[target] === 'octaves') return 0.08;
  if (target === 'volume') return 0.01;
  return target.endsWith('.resonance') ? 0.08 : 0.04;
}

export const isStepped = (target: CurveTarget): boolean =>
  CURVE_SHAPES[target] === 'steps' || CURVE_SHAPES[target] === 'switch';

/** The fewest points that stay within `coarseness` tolerances of the curve, by Douglas and Peucker's method. */
export function simplify(points: Point[], target: CurveTarget, coarseness: number): Point[] {
  if (points.every(([, value]) => value === points[0][1])) return [[0, points[0][1]]];
  if (isStepped(target)) return points.filter(([, value], index) => value !== points[index - 1]?.[1]);

  const heights = points.map(([, value]) => (CURVE_SHAPES[target] === 'octaves' ? Math.log2(value) : value));
  const tolerance = coarseness * toleranceOf(target);
  function keptBetween(first: number, last: number): Point[] {
    const width = points[last][0] - points[first][0];
    let [worst, worstError] = [-1, tolerance];
    for (let index = first + 1; index < last && width > 0; index++) {
      const along = (points[index][0] - points[first][0]) / width;
      const error = Math.abs(heights[first] + along * (heights[last] - heights[first]) - heights[index]);
      if (error > worstError) [worst, worstError] = [index, error];
    }
    return worst < 0 ? [] : [...keptBetween(first, worst), points[worst], ...keptBetween(worst, last)];
  }
  const last = points.length - 1;
  return [points[0], ...keptBetween(0, last), points[last]];
}
