import Gift from 'lucide-react-native/icons/gift';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';

export function Prize({ prize }: { prize: string }) {
  return (
    <View style={styles.prize}>
      <Gift size={28} color={colors.readout} aria-hidden />
      <View style={styles.words}>
        <Text variant="legend" color={colors.muted}>
          The prize
        </Text>
        <Text variant="item">{prize}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prize: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  words: { flex: 1, gap: 2 },
});
