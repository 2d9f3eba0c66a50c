import { Image } from 'react-native';
import { colors, radius } from '@/config/theme';
import type { Track } from '@/services/core/pack/format';
import { services } from '../runtime/services';

export function Cover({ track, size }: { track: Track; size: number }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={services().packSource.coverSource(track.coverAsset)}
      style={{ width: size, height: size, borderRadius: radius.button, backgroundColor: colors.panel }}
    />
  );
}
