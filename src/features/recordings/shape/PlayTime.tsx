import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { colors } from '@/config/theme';
import { lengthMs } from '@/services/export/excerpt';
import { usePlayback } from '../playback';
import type { Recording } from '../recordings';
import { excerptOf } from '../trimmedSound';

/** How far the trimmed recording has played, and its length. Screen readers have both from the scrubber. */
export function PlayTime({ recording }: { recording: Recording }) {
  const kept = excerptOf(recording);
  const elapsedS = usePlayback((state) => (state.recordingId === recording.id ? state.elapsedS : 0));
  return (
    <Text aria-hidden variant="readout" color={colors.muted}>
      <Text variant="readout" color={colors.readout}>
        {formatDuration(Math.max(0, elapsedS - Math.floor(kept.startMs / 1000)) * 1000)}
      </Text>
      {` / ${formatDuration(lengthMs(kept))}`}
    </Text>
  );
}
