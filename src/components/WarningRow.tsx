import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/config/theme';
import { Text } from './Text';

/** A trouble that lasts, and so stands in the page instead of passing as a notice. */
export function WarningRow({ message, children }: { message: string; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <TriangleAlert size={20} color={colors.record} aria-hidden />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.lg,
    backgroundColor: colors.well,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.line,
  },
  message: { flex: 1 },
});
