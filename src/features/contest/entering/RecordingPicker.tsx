import CircleDot from 'lucide-react-native/icons/circle-dot';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { MAX_ENTRY_MS } from '@/config/limits';
import { colors, space } from '@/config/theme';
import { useRecordings } from '../../recordings/recordings';
import { RecordingSummary } from '../../recordings/RecordingSummary';
import { trimmedMs } from '../../recordings/trimmedSound';
import { lengthRefusal } from '../rules';

interface Props {
  onPick: (recordingId: string) => void;
  onOpenStudio?: () => void;
}

export function RecordingPicker({ onPick, onOpenStudio }: Props) {
  const recordings = useRecordings();
  return (
    <FlatList
      data={recordings}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        recordings.length > 0 ? (
          <Text color={colors.muted} style={styles.hint}>
            {`Choose one recording, up to ${MAX_ENTRY_MS / 60_000} minutes long.`}
          </Text>
        ) : undefined
      }
      ListEmptyComponent={
        <EmptyState
          icon={CircleDot}
          title="No recordings yet"
          message="Play a remix in the Studio and press Rec."
        >
          {onOpenStudio && <Button kind="primary" label="Open Studio" onPress={onOpenStudio} />}
        </EmptyState>
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <View style={styles.summary}>
            <RecordingSummary recording={item} />
          </View>
          {lengthRefusal(trimmedMs(item)) ? (
            <Text variant="legend" color={colors.record}>
              Too long
            </Text>
          ) : (
            <Button once label="Choose" aria-label={`Choose ${item.title}`} onPress={() => onPick(item.id)} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.sm },
  hint: { paddingHorizontal: space.lg, paddingBottom: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  summary: { flex: 1 },
});
