import Check from 'lucide-react-native/icons/check';
import { Platform, Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { Text } from './Text';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props) {
  const toggle = () => onChange(!checked);
  // In browsers Pressable answers Space only for buttons, and Space is how a keyboard ticks a box.
  const onKeyDown: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    toggle();
  };
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      style={styles.row}
      onKeyDown={Platform.OS === 'web' ? onKeyDown : undefined}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.box, pressed && styles.pressed, checked && styles.checked]}>
            {checked && <Check size={18} strokeWidth={3} color={colors.ink} aria-hidden />}
          </View>
          <Text style={styles.label}>{label}</Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    userSelect: 'none',
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  pressed: { backgroundColor: colors.buttonPressed },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
});
