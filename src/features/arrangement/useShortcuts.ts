import { useFocusEffect } from '@react-navigation/native';
import type { KeyPress } from '@/services/input/Input';
import { services } from '../runtime/services';
import type { Action } from './actions/action';
import { CLIP_ACTIONS } from './actions/clipActions';
import { MOVE_ACTIONS } from './actions/moveActions';
import { SECTION_ACTIONS } from './actions/sectionActions';
import { stepPlayhead } from './grid/ruler/rulerActions';
import { viewport } from './grid/viewport/viewport';
import { select, selected } from './selection';
import { useStudio } from './studio';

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

function runOn<Item>(item: Item, actions: Record<string, Action<Item>>, combo: string): boolean {
  const action = Object.values(actions).find(({ keys }) => keys.includes(combo));
  action?.run(item, gesture);
  return action !== undefined;
}

function obey({ combo, repeated }: KeyPress): boolean {
  if (!repeated) gesture = {};
  // The Mixer hides the grid.
  if (useStudio.getState().sheet) return false;
  const it = selected();
  if (it?.kind === 'clip' && runOn(it.clip, CLIP_ACTIONS, combo)) return true;
  if (it?.kind === 'move' && runOn(it.move, MOVE_ACTIONS, combo)) return true;
  if (it?.kind === 'section' && runOn(it.section, SECTION_ACTIONS, combo)) return true;
  const shortcut = SHORTCUTS[combo];
  shortcut?.();
  return shortcut !== undefined;
}

const listen = () => services().input.onKey(obey);

/** The keyboard edits the grid while it is in view. */
export const useShortcuts = (): void => useFocusEffect(listen);
