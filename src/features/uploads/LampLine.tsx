import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/config/theme';

/** Lamps under a recording's title, which say where it has been sent. */
export const LampLine = ({ children }: { children: ReactNode }) => (
  <View style={styles.line}>{children}</View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    // In line with the title, past the Play button.
    paddingLeft: space.lg + TOUCH_TARGET + space.md,
    marginTop: -space.xs,
    paddingBottom: space.sm,
  },
});
