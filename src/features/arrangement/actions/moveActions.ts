import AudioLines from 'lucide-react-native/icons/audio-lines';
import Barcode from 'lucide-react-native/icons/barcode';
import Spline from 'lucide-react-native/icons/spline';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import VolumeLow from 'lucide-react-native/icons/volume';
import Volume from 'lucide-react-native/icons/volume-2';
import type { Icon } from '@/components/Icon';
import type { MoveName } from '@/services/core/remix/movePresets';
import { deleteMove, duplicateMove, resizeMove, stepMove } from '@/services/core/remix/moveRules';
import type { Move } from '@/services/core/remix/schema';
import { setRegion } from '@/services/core/remix/settingRules';
import { moveName, rangeOf } from '../words';
import { runsFor, type Action } from './action';
import { BLOCK_ACTIONS } from './clipActions';

const { editing, adding, removing } = runsFor<Move>('move');

export const MOVE_ACTIONS = {
  earlier: { ...BLOCK_ACTIONS.earlier, run: editing(({ id }) => stepMove(id, -1)) },
  later: { ...BLOCK_ACTIONS.later, run: editing(({ id }) => stepMove(id, 1)) },
  shorten: { ...BLOCK_ACTIONS.shorten, run: editing(({ id, bars }) => resizeMove(id, bars - 1), 'end') },
  lengthen: { ...BLOCK_ACTIONS.lengthen, run: editing(({ id, bars }) => resizeMove(id, bars + 1), 'end') },
  duplicate: { ...BLOCK_ACTIONS.duplicate, run: adding(duplicateMove) },
  loop: { ...BLOCK_ACTIONS.loop, run: editing((move) => setRegion(rangeOf(move))) },
  delete: { ...BLOCK_ACTIONS.delete, run: removing(deleteMove, (move) => `Deleted ${moveName(move)}.`) },
} satisfies Record<string, Action<Move>>;

const MOVE_ICONS: Record<MoveName, Icon> = {
  'Sweep up': TrendingUp,
  Muffle: Sunset,
  'Open up': Sunrise,
  'Echo out': AudioLines,
  Stutter: Barcode,
  'Fade in': Volume,
  'Fade out': VolumeLow,
};

/** A move that was played or written, and so is no preset, shows as a curve. */
export const moveIcon = (name: string): Icon =>
  Object.hasOwn(MOVE_ICONS, name) ? MOVE_ICONS[name as MoveName] : Spline;
