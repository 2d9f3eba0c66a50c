/** How a curve gets from one point to the next. Steps and switches hold until the next point. */
export type CurveShape = 'straight' | 'octaves' | 'steps' | 'switch';

/** All that a move can change, by the names that documents use. */
export const CURVE_SHAPES = {
  'looper.enabled': 'switch',
  'looper.engaged': 'switch',
  'looper.lengthBeats': 'steps',
  'highFilter.enabled': 'switch',
  'highFilter.cutoffHz': 'octaves',
  'highFilter.resonance': 'straight',
  'lowFilter.enabled': 'switch',
  'lowFilter.cutoffHz': 'octaves',
  'lowFilter.resonance': 'straight',
  'delay.enabled': 'switch',
  'delay.timeBeats': 'steps',
  'delay.feedback': 'straight',
  'delay.wet': 'straight',
  volume: 'straight',
} as const satisfies Record<string, CurveShape>;

export type CurveTarget = keyof typeof CURVE_SHAPES;

export const CURVE_TARGETS = Object.keys(CURVE_SHAPES) as CurveTarget[];

export const isStepped = (shape: CurveShape): boolean => shape === 'steps' || shape === 'switch';

/** A curve holds its first value before its first point, and its last after its last. */
export function valueAt(points: readonly (readonly number[])[], shape: CurveShape, place: number): number {
  let low = 0;
  for (let high = points.length; high - low > 1;) {
    const middle = (low + high) >> 1;
    if (points[middle][0] <= place) low = middle;
    else high = middle;
  }
  const from = points[low];
  if (shape === 'steps' || shape === 'switch' || place <= from[0] || low === points.length - 1)
    return from[1];
  const to = points[low + 1];
  const share = (place - from[0]) / (to[0] - from[0]);
  return shape === 'octaves' ? from[1] * (to[1] / from[1]) ** share : from[1] + (to[1] - from[1]) * share;
}
