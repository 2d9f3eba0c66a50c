import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';

/** For a name that can be pressed, with a small icon after it and a line of figures under it. */
export const captionStyles = StyleSheet.create({
  caption: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.button,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.buttonPressed },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
  glyph: { flexShrink: 0 },
});
