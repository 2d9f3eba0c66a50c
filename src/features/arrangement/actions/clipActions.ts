import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Dices from 'lucide-react-native/icons/dices';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import {
  deleteClip,
  duplicateClip,
  findClip,
  stepClip,
  stepClipLength,
} from '@/services/core/remix/clipRules';
import type { Clip } from '@/services/core/remix/schema';
import { setRegion } from '@/services/core/remix/settingRules';
import { shuffle } from '@/services/core/remix/shuffle';
import { catalogue } from '../../catalogue/catalogue';
import { currentRemix } from '../../remix/currentRemix';
import { clipName, rangeOf } from '../words';
import { runsFor, type Action } from './action';

const { editing, adding, removing } = runsFor<Clip>('clip');

/** What clips and moves have in common, so that they are handled alike. */
export const BLOCK_ACTIONS = {
  earlier: { label: 'Move earlier', icon: ArrowLeft, keys: ['ArrowLeft'] },
  later: { label: 'Move later', icon: ArrowRight, keys: ['ArrowRight'] },
  shorten: { label: 'Shorten', icon: Minus, keys: ['Shift+ArrowLeft'] },
  lengthen: { label: 'Lengthen', icon: Plus, keys: ['Shift+ArrowRight'] },
  duplicate: { label: 'Duplicate', icon: CopyPlus, keys: ['Mod+d'] },
  loop: { label: 'Loop these bars', icon: Repeat, keys: ['l'] },
  delete: { label: 'Delete', icon: Trash, keys: ['Delete', 'Backspace'] },
};

export const CLIP_ACTIONS = {
  earlier: { ...BLOCK_ACTIONS.earlier, run: editing(({ id }) => stepClip(id, { bars: -1 })) },
  later: { ...BLOCK_ACTIONS.later, run: editing(({ id }) => stepClip(id, { bars: 1 })) },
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
  shorten: { ...BLOCK_ACTIONS.shorten, run: editing(({ id }) => stepClipLength(id, -1), 'end') },
  lengthen: { ...BLOCK_ACTIONS.lengthen, run: editing(({ id }) => stepClipLength(id, 1), 'end') },
  duplicate: { ...BLOCK_ACTIONS.duplicate, run: adding(duplicateClip) },
  shuffleLane: {
    label: 'Shuffle lane',
    icon: Dices,
    keys: ['s'],
    run: editing(({ id }) => shuffle(findClip(currentRemix(), id)!.laneIndex, catalogue(), Math.random)),
  },
  shuffleAll: {
    label: 'Shuffle all',
    icon: Dices,
    keys: ['Shift+s'],
    run: editing(() => shuffle(null, catalogue(), Math.random)),
  },
  loop: { ...BLOCK_ACTIONS.loop, run: editing((clip) => setRegion(rangeOf(clip))) },
  delete: { ...BLOCK_ACTIONS.delete, run: removing(deleteClip, (clip) => `Deleted ${clipName(clip)}.`) },
} satisfies Record<string, Action<Clip>>;
