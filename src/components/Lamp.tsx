import { StyleSheet, View } from 'react-native';
import { space } from '@/config/theme';
import { Text } from './Text';

/** A small light with its legend, which says the same in words. */
export function Lamp({ color, label }: { color: string; label: string }) {
  return (
    <View style={styles.lamp}>
      <View style={[styles.light, { backgroundColor: color }]} />
      <Text variant="legend" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lamp: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  light: { width: 8, height: 8, borderRadius: 2 },
  label: { flexShrink: 1 },
});
