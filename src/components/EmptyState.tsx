import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/config/theme';
import type { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Icon;
  title: string;
  /** What to do next. */
  message: string;
  /** Buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon: Glyph, title, message, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={styles.pad}>
        <Glyph size={32} color={colors.readout} aria-hidden />
      </View>
      <Text role="heading" aria-level={2} variant="title" style={styles.words}>
        {title}
      </Text>
      <Text color={colors.muted} style={styles.words}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, gap: space.sm },
  pad: {
    padding: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.well,
    borderWidth: 1,
    borderColor: colors.line,
  },
  words: { textAlign: 'center', maxWidth: 340 },
  actions: { marginTop: space.md, gap: space.sm, minWidth: 200 },
});
