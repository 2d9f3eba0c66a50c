import { MAX_LOOPS_PER_REMIX } from '@/config/limits';
import type { Pad } from '@/services/core/remix/schema';

export const PAD_COLUMNS = 4;

export interface PadCell {
  pad: Pad | null;
  /** The sides on which the next pad of its lane lies. */
  joins: Record<'left' | 'right' | 'top' | 'bottom', boolean>;
}

/** Every other row runs backwards. The same sum turns a place in the row order back again. */
function snaked(index: number): number {
  const [row, column] = [Math.floor(index / PAD_COLUMNS), index % PAD_COLUMNS];
  return row % 2 === 0 ? index : row * PAD_COLUMNS + PAD_COLUMNS - 1 - column;
}

/** The 16 cells, row by row. Pads come lane by lane and wind down the rows, so a lane that wraps still touches itself. */
export function layOutPads(pads: Pad[]): PadCell[] {
  return Array.from({ length: MAX_LOOPS_PER_REMIX }, (_, cell) => {
    const order = snaked(cell);
    const pad = pads.at(order) ?? null;
    const steps = [order - 1, order + 1]
      .filter((other) => pad && pads[other]?.lane === pad.lane)
      .map((other) => snaked(other) - cell);
    const joins = (step: number) => steps.includes(step);
    return {
      pad,
      joins: { left: joins(-1), right: joins(1), top: joins(-PAD_COLUMNS), bottom: joins(PAD_COLUMNS) },
    };
  });
}
