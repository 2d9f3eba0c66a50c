import { useFocusEffect } from '@react-navigation/native';
import { padsOf } from '@/services/core/remix/pads';
import type { KeyPress } from '@/services/input/Input';
import { currentRemix } from '../remix/currentRemix';
import { services } from '../runtime/services';
import { pressPad } from './padActions';
import { layOutPads } from './padLayout';

/** A block of the keyboard that lies as the pads do. */
export const PAD_SHORTCUTS = [...'1234', ...'qwer', ...'asdf', ...'zxcv'];

function obey({ combo, repeated }: KeyPress): boolean {
  const cell = PAD_SHORTCUTS.indexOf(combo);
  if (cell < 0) return false;
  const { pad } = layOutPads(padsOf(currentRemix()))[cell];
  if (pad && !repeated) pressPad(pad.loopId);
  return true;
}

const listen = () => services().input.onKey(obey);

export const usePadShortcuts = (): void => useFocusEffect(listen);
