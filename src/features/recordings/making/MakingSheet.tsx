import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SegmentMeter } from '@/components/SegmentMeter';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { colors, radius, space } from '@/config/theme';
import { useMaking } from './makeRecording';

/** Shows for as long as a recording is being made. */
export function MakingSheet() {
  const making = useMaking((state) => state.making);
  if (!making) return null;
  const { songMs, cancel } = making;
  // Echoes ring on after the song.
  const doneMs = Math.min(making.doneMs, songMs);
  return (
    <Sheet title="Making your recording" onClose={cancel}>
      <View style={styles.display}>
        <View style={styles.line}>
          <Text variant="legend" color={colors.muted} aria-live="polite">
            {doneMs === 0 ? 'Getting the loops ready' : 'Mixing'}
          </Text>
          <Text variant="readout" color={colors.readout} aria-hidden>
            {`${formatDuration(doneMs)} / ${formatDuration(songMs)}`}
          </Text>
        </View>
        <SegmentMeter label="Recording made" fraction={doneMs / songMs} height={28} />
      </View>
      <Text variant="small" color={colors.muted}>
        The whole song, with its moves and without muted lanes. Keep the app open until it is done.
      </Text>
      <Button label="Cancel" onPress={cancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  display: { padding: space.lg, gap: space.sm, borderRadius: radius.panel, backgroundColor: colors.well },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.sm },
});
