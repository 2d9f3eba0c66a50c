import { clamp } from '@/config/clamp';
import { RADIANS_PER_DEGREE, type Vector } from '@/services/sensors/upward';

/** X is roll and Y is pitch. The right edge down and the top edge away are positive. */
export interface Tilt {
  x: number;
  y: number;
}

export const LEVEL: Tilt = { x: 0, y: 0 };

const FULL_TILT_DEGREES = 45;
const SMOOTHING_MS = 100;
/** Nearer its target than anyone could hear or see. */
const ARRIVED = 0.001;

const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/**
 * Degrees from the calibration: the one angle between the two ways up, shared between the axes by its direction.
 * Unlike a difference of pitches and of rolls, this has no jump short of turning the device right over.
 */
export function degreesFrom(calibration: Vector, up: Vector): Tilt {
  const pitch = Math.atan2(calibration[1], calibration[2]);
  const forward: Vector = [0, -Math.cos(pitch), Math.sin(pitch)];
  const x = dot(up, cross(forward, calibration));
  const y = dot(up, forward);
  const aside = Math.hypot(x, y);
  if (aside === 0) return LEVEL;
  const degrees = Math.atan2(aside, dot(up, calibration)) / RADIANS_PER_DEGREE;
  return { x: (degrees * x) / aside, y: (degrees * y) / aside };
}

/** Each axis from -1 to 1. */
export function valuesOf(degrees: Tilt, sensitivity: number): Tilt {
  const value = (angle: number) => clamp((angle * sensitivity) / FULL_TILT_DEGREES, -1, 1);
  return { x: value(degrees.x), y: value(degrees.y) };
}

/** A one-pole low-pass that takes the same time at any frame rate. Gives `target` itself on arriving. */
export function smoothed(from: Tilt, target: Tilt, elapsedMs: number): Tilt {
  const kept = Math.exp(-elapsedMs / SMOOTHING_MS);
  const [dx, dy] = [(from.x - target.x) * kept, (from.y - target.y) * kept];
  return Math.hypot(dx, dy) < ARRIVED ? target : { x: target.x + dx, y: target.y + dy };
}
