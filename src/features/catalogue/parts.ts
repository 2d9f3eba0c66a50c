import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Drum from 'lucide-react-native/icons/drum';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Piano from 'lucide-react-native/icons/piano';
import Zap from 'lucide-react-native/icons/zap';
import type { Icon } from '@/components/Icon';
import { partColors } from '@/config/theme';
import { PART_TYPES, type Loop, type PartType, type Track } from '@/services/core/pack/format';

/** How each part looks, everywhere. */
export const PARTS: Record<PartType, { label: string; color: string; icon: Icon }> = {
  beat: { label: 'Beat', color: partColors.beat, icon: Drum },
  bass: { label: 'Bass', color: partColors.bass, icon: AudioWaveform },
  lead: { label: 'Lead', color: partColors.lead, icon: Piano },
  vocal: { label: 'Vocal', color: partColors.vocal, icon: MicVocal },
  fx: { label: 'FX', color: partColors.fx, icon: Zap },
};

export const loopsInPartOrder = ({ loops }: Track): Loop[] =>
  PART_TYPES.flatMap((part) => loops.filter((loop) => loop.partType === part));
