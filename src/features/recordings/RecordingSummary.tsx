import { StyleSheet, View } from 'react-native';
import { formatMoment } from '@/components/formatMoment';
import { RowSummary } from '@/components/RowSummary';
import { formatDuration } from '@/config/formatDuration';
import { space, TOUCH_TARGET } from '@/config/theme';
import { PlayButton } from './PlayButton';
import type { Recording } from './recordings';
import { RecordingPicture } from './shape/RecordingPicture';
import { trimmedMs } from './trimmedSound';

/** A recording's Play button, picture, title, date and length. */
export function RecordingSummary({ recording, onPlay }: { recording: Recording; onPlay?: () => void }) {
  return (
    <RowSummary
      lead={
        <View style={styles.lead}>
          <PlayButton recording={recording} onPlay={onPlay} />
          <RecordingPicture recording={recording} size={TOUCH_TARGET} />
        </View>
      }
      title={recording.title}
      facts={[formatMoment(recording.createdAt), formatDuration(trimmedMs(recording))]}
    />
  );
}

const styles = StyleSheet.create({ lead: { flexDirection: 'row', gap: space.sm } });
