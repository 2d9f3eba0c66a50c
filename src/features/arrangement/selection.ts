import { useMemo } from 'react';
import type { Spot } from '@/services/core/remix/addLoop';
import { findClip, type PlacedClip } from '@/services/core/remix/clipRules';
import { isFree } from '@/services/core/remix/layout';
import { findMove } from '@/services/core/remix/moveRules';
import type { Move, Remix } from '@/services/core/remix/schema';
import { sectionAt, sectionBlocks, type SectionBlock } from '@/services/core/remix/sectionRules';
import { currentRemix, useRemix } from '../remix/currentRemix';
import { useStudio, type Selection } from './studio';

/** A selection as it stands in the remix. */
export type Selected =
  | ({ kind: 'clip'; bar?: number } & PlacedClip)
  | { kind: 'move'; move: Move }
  | { kind: 'section'; section: SectionBlock }
  | ({ kind: 'gap' } & Spot)
  | { kind: 'moveGap'; bar: number }
  | { kind: 'sectionGap'; bar: number };

/** Null also when what was selected has been deleted or undone, or a gap has been filled. */
function selectedIn(remix: Remix, selection: Selection | null): Selected | null {
  switch (selection?.kind) {
    case undefined:
      return null;
    case 'clip': {
      const placed = findClip(remix, selection.id);
      return placed && { kind: 'clip', bar: selection.bar, ...placed };
    }
    case 'move': {
      const move = findMove(remix, selection.id);
      return move ? { kind: 'move', move } : null;
    }
    case 'section': {
      const section = sectionBlocks(remix).find(({ id }) => id === selection.id);
      return section ? { kind: 'section', section } : null;
    }
    case 'gap':
      return isFree(remix.lanes[selection.laneIndex].clips, selection.bar, selection.bar + 1)
        ? selection
        : null;
    case 'moveGap':
      return isFree(remix.moves, selection.bar, selection.bar + 1)
        ? { kind: 'moveGap', bar: selection.bar }
        : null;
    case 'sectionGap':
      return sectionAt(remix, selection.bar) ? null : { kind: 'sectionGap', bar: selection.bar };
  }
}

export const selected = (): Selected | null => selectedIn(currentRemix(), useStudio.getState().selection);

export function useSelected(): Selected | null {
  const selection = useStudio((state) => state.selection);
  const remix = useRemix((open) => selection && open);
  return useMemo(() => remix && selectedIn(remix, selection), [remix, selection]);
}

const hasPanel = (it: Selected | null) => it !== null && it.kind !== 'gap' && it.kind !== 'sectionGap';

export const showsPanel = (): boolean => !useStudio.getState().panelWaits && hasPanel(selected());

/** Whether the deck should show `SelectionPanel`. */
export function useShowsPanel(): boolean {
  const selection = useStudio((state) =>
    state.panelWaits || state.sheet === 'mixer' ? null : state.selection,
  );
  return useRemix((remix) => hasPanel(selectedIn(remix, selection)));
}

export const select = (selection: Selection | null): void =>
  useStudio.setState({ selection, panelWaits: false });

/** Selects what a finger has taken hold of. `letGo` must follow. */
export const takeHold = (selection: Selection): void =>
  useStudio.setState({ selection, panelWaits: !showsPanel() });

export const letGo = (): void => useStudio.setState({ panelWaits: false });
