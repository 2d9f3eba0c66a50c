import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/config/theme';

/** Every panel of the dock is three rows of one height, so changing tabs moves nothing else. */
export const dockStyles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 3 * TOUCH_TARGET + 2 * space.xs,
    gap: space.xs,
    justifyContent: 'space-between',
  },
  row: { flexDirection: 'row', gap: space.xs },
  key: { paddingHorizontal: space.sm, gap: space.xs },
});
