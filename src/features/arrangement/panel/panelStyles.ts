import { StyleSheet } from 'react-native';
import { space } from '@/config/theme';

export const panelStyles = StyleSheet.create({
  rows: { flexGrow: 1, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  /** Takes what height the deck has to spare. */
  tall: { flexGrow: 1, alignItems: 'stretch' },
  fill: { flex: 1 },
  /** A button that shares its row, with its icon over its word. */
  stacked: { flex: 1, flexDirection: 'column', gap: 0, paddingHorizontal: 0 },
  snug: { paddingHorizontal: space.sm, gap: space.xs },
});
