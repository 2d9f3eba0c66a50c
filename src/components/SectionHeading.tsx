import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
import { Text } from './Text';

interface Props {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionHeading({ title, count, action }: Props) {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="legend" color={colors.muted}>
        {title}
      </Text>
      <Text variant="readout" color={colors.readout} style={styles.count}>
        {count}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    backgroundColor: colors.ground,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.line,
  },
  count: { flex: 1, fontSize: 14 },
});
