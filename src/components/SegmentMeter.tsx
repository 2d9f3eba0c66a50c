import { StyleSheet, View } from 'react-native';
import { colors } from '@/config/theme';

const SEGMENTS = Array.from({ length: 32 }, (_, index) => index);

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height: number;
}

/** A progress bar as a row of lamps. */
export function SegmentMeter({ label, fraction, height }: Props) {
  const lit = Math.ceil(fraction * SEGMENTS.length);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={[styles.row, { height }]}
    >
      {SEGMENTS.map((index) => (
        <View key={index} style={[styles.segment, index < lit && styles.lit]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, borderRadius: 1, backgroundColor: colors.button },
  lit: { backgroundColor: colors.readout },
});
