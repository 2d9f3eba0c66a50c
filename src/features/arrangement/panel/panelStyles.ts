import { StyleSheet } from 'react-native';
import { space } from '@/config/theme';

export const panelStyles = StyleSheet.create({
  rows: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  /** A button that shares its row, with its icon over its word. */
  stacked: { flex: 1, flexDirection: 'column', gap: 0, paddingHorizontal: 0 },
  snug: { paddingHorizontal: space.sm, gap: space.xs },
});
