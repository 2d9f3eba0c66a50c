import { useState } from 'react';
import { StyleSheet, View, type KeyDownEvent } from 'react-native';
import { GestureDetector, PointerType, useTapGesture } from 'react-native-gesture-handler';
import { colors, TOUCH_TARGET } from '@/config/theme';
import type { LaneSwitch } from '../../laneSwitches';
import { activatedBy, preventClick } from '../clicks';
import { SLOP } from '../viewport/finger';

const ACTIONS = [{ name: 'activate' }];
/** A player may rest on the key and lift on the beat. */
const LONGEST_PRESS_MS = 60_000;

interface Props extends LaneSwitch {
  /** Leaves room above for the lane's name. */
  low: boolean;
  onFocus: () => void;
}

/** Solo or mute. Unlike a press, its gesture is seen while the other thumb is on Hold or a slider. */
export function LaneButton({ label, icon: Glyph, lit, low, onPress, onFocus }: Props) {
  const [pressed, setPressed] = useState(false);
  const tap = useTapGesture({
    testID: label,
    disableReanimated: true,
    maxDistance: 2 * SLOP,
    maxDuration: LONGEST_PRESS_MS,
    onBegin: () => setPressed(true),
    onActivate: ({ pointerType }) => {
      if (pointerType !== PointerType.KEY) onPress();
    },
    onFinalize: () => setPressed(false),
  });

  function onKeyDown({ nativeEvent: { key, repeat } }: KeyDownEvent) {
    if (key === 'Enter' && !repeat) onPress();
  }

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="switch"
        tabIndex={0}
        aria-label={label}
        aria-checked={lit}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onPress}
        {...activatedBy(onPress)}
        onTouchEnd={preventClick}
        onKeyDown={onKeyDown}
        onFocus={onFocus}
        style={styles.button}
      >
        <View style={[styles.cap, low && styles.low, pressed && styles.pressed, lit && styles.lit]}>
          <Glyph size={low ? 14 : 16} color={lit ? colors.ink : colors.muted} aria-hidden />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    marginBottom: -1,
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
    cursor: 'pointer',
  },
  cap: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: colors.button,
  },
  low: { height: 20, marginTop: 16 },
  pressed: { backgroundColor: colors.buttonPressed },
  lit: { backgroundColor: colors.accent },
});
