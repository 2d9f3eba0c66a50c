import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AnyFingerPressable } from '@/components/AnyFingerPressable';
import type { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, radius, TOUCH_TARGET } from '@/config/theme';

export const TOGGLE_WIDTH = 56;

interface Props {
  label: string;
  icon: Icon;
  on: boolean;
  /** Orange is for what changes the sound. */
  litColor?: string;
  onChange: (on: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A narrow switch beside the XY pad, with its legend under its icon. */
export function DockToggle({ label, icon: Glyph, on, litColor = colors.accent, onChange, style }: Props) {
  const ink = on ? colors.ink : colors.text;
  return (
    <AnyFingerPressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={({ pressed }) => [
        styles.toggle,
        on && { backgroundColor: litColor },
        pressed ? styles.sunk : styles.raised,
        style,
      ]}
    >
      <Glyph size={18} color={ink} aria-hidden />
      <Text variant="legend" color={ink} maxFontSizeMultiplier={1.1} style={styles.legend}>
        {label}
      </Text>
    </AnyFingerPressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: TOGGLE_WIDTH,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.button,
    borderColor: colors.lip,
    backgroundColor: colors.button,
    userSelect: 'none',
  },
  raised: { borderBottomWidth: 3 },
  sunk: { borderTopWidth: 3 },
  legend: { fontSize: 11, lineHeight: 13, letterSpacing: 0.4 },
});
