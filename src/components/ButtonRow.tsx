import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/config/theme';
import { Button } from './Button';

/** Buttons that share a line, and take more lines when their words need them. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

export const RowButton = (props: Omit<ComponentProps<typeof Button>, 'style'>) => (
  <Button {...props} style={props.iconOnly ? undefined : styles.button} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.xs, gap: space.xs + 1 },
});
