import Headphones from 'lucide-react-native/icons/headphones';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import type { Icon } from '@/components/Icon';
import type { Lane } from '@/services/core/remix/schema';
import { setLane } from '@/services/core/remix/settingRules';
import { editRemix } from '../remix/openRemix';

export interface LaneSwitch {
  label: string;
  icon: Icon;
  lit: boolean;
  onPress: () => void;
}

/** A lane's two switches, for its header and for the mixer. */
export const laneSwitches = (
  { solo, muted }: Lane,
  laneIndex: number,
): Record<'solo' | 'mute', LaneSwitch> => ({
  solo: {
    label: `Solo lane ${laneIndex + 1}`,
    icon: Headphones,
    lit: solo,
    onPress: () => editRemix(setLane(laneIndex, { solo: !solo })),
  },
  mute: {
    label: `Mute lane ${laneIndex + 1}`,
    icon: muted ? VolumeOff : Volume,
    lit: muted,
    onPress: () => editRemix(setLane(laneIndex, { muted: !muted })),
  },
});
