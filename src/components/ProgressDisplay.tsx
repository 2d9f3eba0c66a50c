import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/config/theme';
import { SegmentMeter } from './SegmentMeter';
import { Text } from './Text';

interface Props {
  /** Names the meter for screen readers. */
  label: string;
  /** What is happening now. Screen readers announce each change. */
  stage: string;
  /** How far it has come, in figures. */
  figure: string;
  /** For a short figure, such as a percentage. */
  large?: boolean;
  /** From 0 to 1. */
  fraction: number;
}

/** A recess that shows how a long job is going. */
export function ProgressDisplay({ label, stage, figure, large, fraction }: Props) {
  return (
    <View style={styles.display}>
      <View style={styles.line}>
        <Text variant="legend" color={colors.muted} aria-live="polite">
          {stage}
        </Text>
        <Text variant="readout" color={colors.readout} aria-hidden style={large && styles.large}>
          {figure}
        </Text>
      </View>
      <SegmentMeter label={label} fraction={fraction} height={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { padding: space.lg, gap: space.sm, borderRadius: radius.panel, backgroundColor: colors.well },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.sm },
  large: { fontSize: 32, lineHeight: 36 },
});
