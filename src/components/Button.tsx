import { useEffect, useRef, type ComponentRef } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { AnyFingerPressable } from './AnyFingerPressable';
import type { Icon } from './Icon';
import { guardPlaceOf, useUnguarded } from './overlays/secondTaps';
import { Text } from './Text';

const KINDS = {
  plain: { face: colors.button, ink: colors.text },
  primary: { face: colors.accent, ink: colors.ink },
  danger: { face: colors.record, ink: colors.ink },
  flat: { face: 'transparent', ink: colors.text },
} as const;

interface Props extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  /** Shown on the button, and read by screen readers unless `aria-label` says more. */
  label: string;
  icon?: Icon;
  iconOnly?: boolean;
  /** Fills the icon, as on Play and Stop. */
  solidIcon?: boolean;
  kind?: keyof typeof KINDS;
  /** Makes it a toggle, which lights up while true. */
  lit?: boolean;
  litColor?: string;
  busy?: boolean;
  /** Ignores presses for a moment after it appears. A red button always does. */
  destructive?: boolean;
  /** A double tap is one press, even if the first puts something else under the finger. */
  once?: boolean;
  /** Answers even as a sheet opens or closes, as Stop must. */
  unguarded?: boolean;
  /** Answers while another finger plays a pad or a slider. */
  anyFinger?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A button of the instrument: it has a lip, and sinks when pressed. */
export function Button({
  label,
  icon: Glyph,
  iconOnly,
  solidIcon,
  kind = 'plain',
  lit,
  litColor,
  busy,
  destructive,
  once,
  unguarded = false,
  anyFinger,
  onPress,
  disabled,
  style,
  ...props
}: Props) {
  const { face, ink } = lit ? { face: litColor ?? colors.accent, ink: colors.ink } : KINDS[kind];
  const raised = face !== 'transparent';
  const Surface = anyFinger ? AnyFingerPressable : Pressable;
  const view = useRef<ComponentRef<typeof View>>(null);

  const guardsItsPlace = destructive ?? kind === 'danger';

  useUnguarded(view, unguarded);
  useEffect(() => {
    if (guardsItsPlace) guardPlaceOf(view);
  }, [guardsItsPlace]);

  function press() {
    if (once) guardPlaceOf(view);
    onPress?.();
  }

  return (
    <Surface
      ref={view}
      onPress={press}
      role={lit === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={lit}
      aria-busy={busy}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed && ink === colors.text ? colors.buttonPressed : face },
        iconOnly && styles.square,
        raised && (pressed ? styles.sunk : styles.raised),
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        Glyph && <Glyph size={20} color={ink} fill={solidIcon ? ink : 'none'} aria-hidden />
      )}
      {!iconOnly && (
        <Text variant="legend" color={ink} style={styles.label}>
          {label}
        </Text>
      )}
    </Surface>
  );
}

const LIP = 3;

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    userSelect: 'none',
  },
  square: { paddingHorizontal: 0 },
  raised: { borderBottomWidth: LIP, borderBottomColor: colors.lip },
  sunk: { borderTopWidth: LIP, borderTopColor: colors.lip },
  disabled: { opacity: 0.4 },
  label: { fontSize: 14, flexShrink: 1, textAlign: 'center' },
});
