import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Lamp } from '@/components/Lamp';
import type { Section } from '@/components/Sections';
import { colors, space } from '@/config/theme';
import { RecordingRow, type RowRoutes } from './RecordingRow';
import { useRecordings } from './recordings';
import { useTakeUnderWay } from './take';

interface Options extends RowRoutes {
  renderStatus: (recordingId: string) => ReactNode;
  renderButtons: (recordingId: string) => ReactNode;
}

export function useRecordingsSection({ renderStatus, renderButtons, ...routes }: Options): Section {
  const recordings = useRecordings();
  const recordingNow = useTakeUnderWay();
  // The newest lies open, ready to be shared, until the user opens another.
  const newestId = recordings.at(0)?.id;
  const [choice, setChoice] = useState<{ id?: string; whileNewest?: string }>({});
  const unfoldedId = choice.whileNewest === newestId ? choice.id : newestId;
  return {
    title: 'Recordings',
    count: recordings.length,
    action: recordingNow && (
      <View style={styles.lamp}>
        <Lamp color={colors.record} label="Recording now" />
      </View>
    ),
    emptyMessage: recordingNow
      ? 'Your recording will be here once you finish it in the Studio.'
      : 'To share a video or enter the contest, make a recording: press Rec in the Studio.',
    data: recordings.map((recording) => ({
      id: recording.id,
      render: () => (
        <RecordingRow
          {...routes}
          recording={recording}
          unfolded={recording.id === unfoldedId}
          onToggle={() =>
            setChoice({ id: recording.id === unfoldedId ? undefined : recording.id, whileNewest: newestId })
          }
          status={renderStatus(recording.id)}
        >
          {renderButtons(recording.id)}
        </RecordingRow>
      ),
    })),
  };
}

const styles = StyleSheet.create({ lamp: { paddingRight: space.lg } });
