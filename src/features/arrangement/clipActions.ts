import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { AccessibilityInfo } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { Icon } from '@/components/Icon';
import { dismissNotice, showNotice, useNotice } from '@/components/notices';
import { deleteClip, duplicateClip, findClip, resizeClip, stepClip } from '@/services/core/remix/clipRules';
import { repeatsOf } from '@/services/core/remix/extent';
import type { Rule } from '@/services/core/remix/refusal';
import type { Clip } from '@/services/core/remix/schema';
import { setRegion } from '@/services/core/remix/settingRules';
import { editRemix, undo, useOpenRemix } from '../remix/openRemix';
import { viewport } from './grid/viewport/viewport';
import { currentRemix, select, useStudio } from './studio';
import { clipName, describeClip, rangeOf } from './words';

interface ClipAction {
  label: string;
  icon: Icon;
  keys: string[];
  /** Runs that pass the same `gesture` are one undo step. */
  run: (clip: Clip, gesture?: object) => void;
}

/** Selects a clip, brings it into view and tells a screen reader where it is. */
function showClip(clipId: string, edge: 'start' | 'end' = 'start'): void {
  const { revealClip } = viewport();
  const placed = findClip(currentRemix(), clipId);
  if (!placed) return;
  select(clipId);
  revealClip(placed, edge);
  AccessibilityInfo.announceForAccessibility(describeClip(placed));
}

const editing =
  (ruleFor: (clip: Clip) => Rule, edge?: 'end'): ClipAction['run'] =>
  (clip, gesture) => {
    if (editRemix(ruleFor(clip), gesture)) showClip(clip.id, edge);
  };

function duplicate(clip: Clip, gesture?: object): void {
  const copyId = uuid();
  if (editRemix(duplicateClip(clip.id, copyId), gesture)) showClip(copyId);
}

function remove(clip: Clip): void {
  editRemix(deleteClip(clip.id));
  useStudio.setState({ selectedId: null, sheet: null });
  showNotice(`Deleted ${clipName(clip)}.`, { label: 'Undo', onPress: undo });
  // After any other change, that Undo would take back the wrong thing.
  const { notice } = useNotice.getState();
  const stopWatching = useOpenRemix.subscribe(() => {
    stopWatching();
    if (useNotice.getState().notice === notice) dismissNotice();
  });
}

/** All that can be done to a clip without dragging it. Keys, screen readers and the clip's sheet share these. */
export const CLIP_ACTIONS = {
  earlier: {
    label: 'Move earlier',
    icon: ArrowLeft,
    keys: ['ArrowLeft'],
    run: editing(({ id }) => stepClip(id, { bars: -1 })),
  },
  later: {
    label: 'Move later',
    icon: ArrowRight,
    keys: ['ArrowRight'],
    run: editing(({ id }) => stepClip(id, { bars: 1 })),
  },
  up: {
    label: 'Move up',
    icon: ArrowUp,
    keys: ['ArrowUp'],
    run: editing(({ id }) => stepClip(id, { lanes: -1 })),
  },
  down: {
    label: 'Move down',
    icon: ArrowDown,
    keys: ['ArrowDown'],
    run: editing(({ id }) => stepClip(id, { lanes: 1 })),
  },
  shorten: {
    label: 'Shorten',
    icon: Minus,
    keys: ['Shift+ArrowLeft'],
    run: editing((clip) => resizeClip(clip.id, repeatsOf(clip) - 1), 'end'),
  },
  lengthen: {
    label: 'Lengthen',
    icon: Plus,
    keys: ['Shift+ArrowRight'],
    run: editing((clip) => resizeClip(clip.id, repeatsOf(clip) + 1), 'end'),
  },
  duplicate: { label: 'Duplicate', icon: CopyPlus, keys: ['Mod+d'], run: duplicate },
  loop: {
    label: 'Loop these bars',
    icon: Repeat,
    keys: ['l'],
    run: editing((clip) => setRegion(rangeOf(clip))),
  },
  delete: { label: 'Delete', icon: Trash, keys: ['Delete', 'Backspace'], run: remove },
} satisfies Record<string, ClipAction>;

export type ClipActionName = keyof typeof CLIP_ACTIONS;
