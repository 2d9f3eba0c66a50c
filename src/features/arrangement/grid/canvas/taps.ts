// What a tap does, and what stands in for it under a keyboard or a screen reader.
import { showNotice } from '@/components/notices';
import { SONG_BARS } from '@/config/limits';
import { TOUCH_TARGET } from '@/config/theme';
import { clipEndBar } from '@/services/core/remix/extent';
import { nextFreeBar } from '@/services/core/remix/layout';
import { REFUSAL_MESSAGES } from '@/services/core/remix/refusal';
import { currentRemix } from '../../../remix/currentRemix';
import { select, selected } from '../../selection';
import { openSheet, type Selection } from '../../studio';
import { blockAt, MOVES_ROW, type Held } from '../clips/grip';
import { NARROWEST_TARGET } from '../GridItem';
import { currentBar } from '../ruler/rulerActions';
import { viewport } from '../viewport/viewport';

const rowOf = (laneIndex: number): Held[] =>
  laneIndex === MOVES_ROW ? currentRemix().moves : currentRemix().lanes[laneIndex].clips;

const gapAt = (laneIndex: number, bar: number): Selection =>
  laneIndex === MOVES_ROW ? { kind: 'moveGap', bar } : { kind: 'gap', laneIndex, bar };

/** Whether a tap at `bar` is on the "+" that stands on `plusBar`. */
export const isOnPlus = (bar: number, plusBar: number): boolean =>
  Math.floor(bar) === plusBar ||
  Math.abs(bar - plusBar - 0.5) * viewport().barWidth.get() <= TOUCH_TARGET / 2;

export function tapAt(laneIndex: number, bar: number): void {
  const it = selected();
  if (it?.kind === 'gap' && it.laneIndex === laneIndex && isOnPlus(bar, it.bar)) return openSheet('place');
  const row = rowOf(laneIndex);
  const reachBars = NARROWEST_TARGET / 2 / viewport().barWidth.get();
  const block =
    blockAt(row, bar) ??
    row.find((near) => Math.abs(bar - (near.startBar + clipEndBar(near)) / 2) < reachBars);
  if (block) select({ kind: laneIndex === MOVES_ROW ? 'move' : 'clip', id: block.id, bar: Math.floor(bar) });
  else select(bar < SONG_BARS ? gapAt(laneIndex, Math.floor(bar)) : null);
}

/** Offers what can go on the first free bar from the playhead on. */
export function addAtPlayhead(laneIndex: number): void {
  const bar = nextFreeBar(rowOf(laneIndex), currentBar(), 1);
  if (bar === null) return showNotice(REFUSAL_MESSAGES.noRoom);
  select(gapAt(laneIndex, bar));
  openSheet(laneIndex === MOVES_ROW ? 'edit' : 'place');
}
