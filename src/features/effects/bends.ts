import { CUTOFF_HZ } from '@/config/limits';
import type { EffectLayer } from '@/services/core/engine/protocol';

// A full bend stops short of the filters' ends, so that it never silences the song.
const LOW_FILTER_CLOSED_HZ = 150;
const HIGH_FILTER_CLOSED_HZ = 6000;

/** A hand is never quite still. Up to here it leaves the stored settings and any move alone. */
export const AT_REST = 0.05;

const sweep = (openHz: number, closedHz: number, amount: number) => openHz * (closedHz / openHz) ** amount;

const bend =
  <Params>(paramsAt: (amount: number) => Params) =>
  (amount: number) =>
    amount > AT_REST ? { enabled: true, ...paramsAt(amount) } : undefined;

/** What an amount from 0 to 1, of tilt or of the XY pad, does to each effect. */
export const BENDS = {
  lowFilter: bend((amount) => ({ cutoffHz: sweep(CUTOFF_HZ.max, LOW_FILTER_CLOSED_HZ, amount) })),
  highFilter: bend((amount) => ({ cutoffHz: sweep(CUTOFF_HZ.min, HIGH_FILTER_CLOSED_HZ, amount) })),
  delay: bend((wet) => ({ wet })),
};

/** A place on the XY pad: `x` from -1 at the left to 1 at the right, and `y` from 0 at rest to 1 at the top. */
export interface Bend {
  x: number;
  y: number;
}

export const NO_BEND: Bend = { x: 0, y: 0 };

export const xyLayer = ({ x, y }: Bend): EffectLayer => ({
  lowFilter: BENDS.lowFilter(-x),
  highFilter: BENDS.highFilter(x),
  delay: BENDS.delay(y),
});
