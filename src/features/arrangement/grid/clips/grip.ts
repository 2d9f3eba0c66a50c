import { TOUCH_TARGET } from '@/config/theme';
import { findClip, moveClip, resizeClip } from '@/services/core/remix/clipRules';
import { trimClip } from '@/services/core/remix/cutRules';
import { clipEndBar, type Block } from '@/services/core/remix/extent';
import { dropMove, resizeMove } from '@/services/core/remix/moveRules';
import type { Rule } from '@/services/core/remix/refusal';

/** The row of moves, where a lane's index would stand. */
export const MOVES_ROW = -1;

export type Held = Block & { id: string };

/** A clip or a move as a finger holds it. */
export interface Grip {
  block: Held;
  laneIndex: number;
  by: 'body' | 'start' | 'end';
  /** Where the finger came down, with its fraction. */
  bar: number;
}

/** Where a drag points, before the rules have their say. */
export interface Aim {
  laneIndex: number;
  movedBars: number;
}

/** How far a handle reaches into its block, in points, and once that is selected into free bars beside it. */
const HANDLE_REACH = { mouse: 10, finger: TOUCH_TARGET / 2 };

export function blockAt<Item extends Block>(row: readonly Item[], bar: number): Item | undefined {
  'worklet';
  return row.find((block) => bar >= block.startBar && bar < clipEndBar(block));
}

interface Touch {
  laneIndex: number;
  bar: number;
  barWidth: number;
  pointer: keyof typeof HANDLE_REACH;
  selectedId: string | null;
}

export function gripAt(
  row: readonly Held[],
  { laneIndex, bar, barWidth, pointer, selectedId }: Touch,
): Grip | null {
  'worklet';
  const reachBars = HANDLE_REACH[pointer] / barWidth;
  // What is under the finger comes first, so that no handle reaches over a neighbour.
  const block =
    blockAt(row, bar) ??
    row.find(
      (near) =>
        near.id === selectedId && bar >= near.startBar - reachBars && bar < clipEndBar(near) + reachBars,
    );
  if (!block) return null;
  // However narrow a block is, most of it moves it.
  const innerBars = Math.min(reachBars, block.bars / 4);
  const trims = block.id === selectedId && laneIndex !== MOVES_ROW && bar < block.startBar + innerBars;
  return {
    block,
    laneIndex,
    bar,
    by: bar >= clipEndBar(block) - innerBars ? 'end' : trims ? 'start' : 'body',
  };
}

export function aimOf(grip: Grip, laneIndex: number, bar: number): Aim {
  'worklet';
  const changesLane = grip.by === 'body' && grip.laneIndex !== MOVES_ROW;
  return { laneIndex: changesLane ? laneIndex : grip.laneIndex, movedBars: Math.round(bar - grip.bar) };
}

export const ruleFor =
  ({ block: { id, startBar, bars }, by }: Grip, { laneIndex, movedBars }: Aim): Rule =>
  (remix) => {
    if (laneIndex === MOVES_ROW) {
      return (by === 'end' ? resizeMove(id, bars + movedBars) : dropMove(id, startBar + movedBars))(remix);
    }
    if (by === 'body') return moveClip(id, laneIndex, startBar + movedBars)(remix);
    if (by === 'start') return trimClip(id, startBar + movedBars)(remix);
    const clip = findClip(remix, id)?.clip;
    if (!clip || movedBars === 0) return remix;
    const repeats = Math.round((clip.offsetBars + bars + movedBars) / clip.loopBars);
    const resized = resizeClip(id, repeats)(remix);
    return resized === remix && repeats * clip.loopBars > clip.offsetBars + bars && movedBars > 0
      ? 'cannotGrow'
      : resized;
  };
