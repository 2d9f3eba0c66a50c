import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import type { Track } from '@/services/core/pack/format';

export const factsOf = (track: Track): string => `${Math.round(track.bpm)} BPM · ${track.key}`;

export function TrackFacts({ track }: { track: Track }) {
  return (
    <Text variant="readout" color={colors.readout} style={{ fontSize: 14 }}>
      {factsOf(track)}
    </Text>
  );
}
