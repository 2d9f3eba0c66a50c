import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/config/theme';
import type { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Icon;
  label: string;
  children: string;
}

/** A legend with its answer beneath it. */
export function Fact({ icon: Glyph, label, children }: Props) {
  return (
    <View style={styles.fact}>
      <Glyph size={20} color={colors.muted} aria-hidden style={styles.icon} />
      <View style={styles.words}>
        <Text variant="legend" color={colors.muted}>
          {label}
        </Text>
        <Text>{children}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.md },
  icon: { marginTop: space.sm },
  words: { flex: 1 },
});
