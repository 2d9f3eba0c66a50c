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
  // Inset, so that a cap at the end of its travel is clear of the system's edge swipe.
  sliders: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
    minHeight: TOUCH_TARGET,
  },
  button: { paddingHorizontal: space.sm, gap: space.xs },
});
