import { AccessibilityInfo } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { v4 as uuid } from 'uuid';
import type { Icon } from '@/components/Icon';
import type { Rule } from '@/services/core/remix/refusal';
import { editAndOfferUndo, editRemix } from '../../remix/openRemix';
import { viewport } from '../grid/viewport/viewport';
import { select, selected } from '../selection';
import { useStudio } from '../studio';
import { describeClip, describeMove, describeSection, rangeOf } from '../words';

/** Something that is done without dragging. Keyboards, screen readers, the panel and the sheet share it. */
export interface Action<Item> {
  label: string;
  icon: Icon;
  keys: string[];
  /** Runs that pass the same `gesture` are one undo step. */
  run: (item: Item, gesture?: object) => void;
}

type Kind = 'clip' | 'move' | 'section';
type Edge = 'start' | 'end';

/** Selects something, brings it into view and tells a screen reader where it is. */
export function show(kind: Kind, id: string, edge: Edge = 'start'): void {
  const { revealRange, revealLane } = viewport();
  select({ kind, id });
  const it = selected();
  if (it?.kind === 'clip') {
    revealRange(rangeOf(it.clip), edge);
    scheduleOnUI(revealLane, it.laneIndex);
    AccessibilityInfo.announceForAccessibility(describeClip(it));
  } else if (it?.kind === 'move') {
    revealRange(rangeOf(it.move), edge);
    AccessibilityInfo.announceForAccessibility(describeMove(it.move));
  } else if (it?.kind === 'section') {
    revealRange(it.section, edge);
    AccessibilityInfo.announceForAccessibility(describeSection(it.section));
  }
}

/** Ways to make an action's `run` for one kind of thing. */
export const runsFor = <Item extends { id: string }>(kind: Kind) => ({
  editing:
    (ruleFor: (item: Item) => Rule, edge?: Edge): Action<Item>['run'] =>
    (item, gesture) => {
      if (editRemix(ruleFor(item), gesture)) show(kind, item.id, edge);
    },
  /** The new one is selected. */
  adding:
    (ruleFor: (id: string, newId: string) => Rule): Action<Item>['run'] =>
    (item, gesture) => {
      const newId = uuid();
      if (editRemix(ruleFor(item.id, newId), gesture)) show(kind, newId);
    },
  removing:
    (ruleFor: (id: string) => Rule, did: (item: Item) => string): Action<Item>['run'] =>
    (item) => {
      useStudio.setState({ selection: null, sheet: null });
      editAndOfferUndo(ruleFor(item.id), did(item));
    },
});
