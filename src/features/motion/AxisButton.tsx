import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import type { EffectType } from '@/services/core/remix/schema';
import { EFFECTS } from '../effects/effectNames';
import { useOpenRemix } from '../remix/openRemix';
import { assignAxis, type Axis } from './motion';

const AXES: Record<Axis, { shown: string; spoken: string; icon?: Icon; next: Axis }> = {
  none: { shown: '--', spoken: 'none', next: 'x' },
  x: { shown: 'X', spoken: 'X, sideways', icon: MoveHorizontal, next: 'y' },
  y: { shown: 'Y', spoken: 'Y, forward', icon: MoveVertical, next: 'none' },
};

/** Shows which way of tilting plays an effect. Each press moves on to the next. */
export function AxisButton({ type }: { type: EffectType }) {
  const axis = useOpenRemix((state) => state.remix?.effects[type].motionAxis ?? 'none');
  const { shown, spoken, icon: Arrow, next } = AXES[axis];
  return (
    <Pressable
      role="button"
      aria-label={`${EFFECTS[type].name} axis: ${spoken}`}
      aria-live="polite"
      onPress={() => assignAxis(type, next)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        variant="legend"
        color={colors.muted}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.name}
      >
        {EFFECTS[type].shortName}
      </Text>
      <View style={styles.axis}>
        {Arrow && <Arrow size={16} color={colors.readout} aria-hidden />}
        <Text variant="readout" color={Arrow ? colors.readout : colors.muted}>
          {shown}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.button },
  name: { fontSize: 11, lineHeight: 13 },
  axis: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
