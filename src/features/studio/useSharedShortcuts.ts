import { useFocusEffect } from '@react-navigation/native';
import type { KeyPress } from '@/services/input/Input';
import { redo, undo } from '../remix/openRemix';
import { services } from '../runtime/services';
import { togglePlay } from '../transport/togglePlay';

const SHORTCUTS: Record<string, (() => void) | undefined> = {
  Space: togglePlay,
  'Mod+z': undo,
  'Mod+Shift+z': redo,
  'Mod+y': redo,
};

function obey({ combo, repeated }: KeyPress): boolean {
  const shortcut = SHORTCUTS[combo];
  if (!(repeated && combo === 'Space')) shortcut?.();
  return shortcut !== undefined;
}

const listen = () => services().input.onKey(obey);

/** The shortcuts that Pads and Arrange share, while the Studio is the page in view. */
export const useSharedShortcuts = (): void => useFocusEffect(listen);
