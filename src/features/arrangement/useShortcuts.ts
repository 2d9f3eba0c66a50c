import { useFocusEffect } from '@react-navigation/native';
import type { KeyPress } from '@/services/input/Input';
import { services } from '../runtime/services';
import { CLIP_ACTIONS } from './clipActions';
import { stepPlayhead } from './grid/ruler/rulerActions';
import { viewport } from './grid/viewport/viewport';
import { select, selectedClip } from './studio';

const SHORTCUTS: Record<string, (() => void) | undefined> = {
  '+': () => viewport().zoomIn(),
  '=': () => viewport().zoomIn(),
  '-': () => viewport().zoomOut(),
  Escape: () => select(null),
  ArrowLeft: () => stepPlayhead(-1),
  ArrowRight: () => stepPlayhead(1),
};

/** One object for as long as a key is held, so that holding it is one undo step. */
let gesture = {};

function obey({ combo, repeated }: KeyPress): boolean {
  if (!repeated) gesture = {};
  const selected = selectedClip();
  const action = Object.values(CLIP_ACTIONS).find(({ keys }) => keys.includes(combo));
  if (selected && action) {
    action.run(selected.clip, gesture);
    return true;
  }
  const shortcut = SHORTCUTS[combo];
  shortcut?.();
  return shortcut !== undefined;
}

const listen = () => services().input.onKey(obey);

/** The keyboard edits the grid while it is in view. */
export const useShortcuts = (): void => useFocusEffect(listen);
