/** X runs to the screen's right edge, Y to its top edge and Z out of the glass. */
export type Vector = readonly [x: number, y: number, z: number];

export const RADIANS_PER_DEGREE = Math.PI / 180;

type Reading = number | null | undefined;

const isAngle = (reading: Reading): reading is number => Number.isFinite(reading);

/**
 * The direction away from gravity, or null for a reading with a part missing. Pitch and roll both jump as
 * the device passes upright, but this vector does not. `screenTurn` is how far the page is rotated. All in radians.
 */
export function upward(pitch: Reading, roll: Reading, screenTurn = 0): Vector | null {
  if (!isAngle(pitch) || !isAngle(roll)) return null;
  const x = -Math.cos(pitch) * Math.sin(roll);
  const y = Math.sin(pitch);
  const [cos, sin] = [Math.cos(screenTurn), Math.sin(screenTurn)];
  return [x * cos - y * sin, x * sin + y * cos, Math.cos(pitch) * Math.cos(roll)];
}
