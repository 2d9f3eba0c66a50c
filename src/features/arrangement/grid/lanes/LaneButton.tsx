import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type KeyDownEvent } from 'react-native';
import {
  GestureDetector,
  PointerType,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { LONGEST_PRESS_MS } from '@/components/AnyFingerPressable';
import { colors, TOUCH_TARGET } from '@/config/theme';
import type { LaneSwitch } from '../../laneSwitches';
import { activatedBy, preventClick } from '../clicks';
import { SLOP } from '../viewport/finger';

const HOLD_MS = 450;

interface Props extends Omit<LaneSwitch, 'icon'> {
  /** What holding it does. So do the S key and a screen reader's action. */
  held?: LaneSwitch;
  onFocus: () => void;
  children: ReactNode;
}

/** Solo or mute. Unlike a press, its gesture is seen while the other thumb is on Hold or a slider. */
export function LaneButton({ label, lit, onPress, held, onFocus, children }: Props) {
  const [pressed, setPressed] = useState(false);
  const tap = useTapGesture({
    testID: label,
    disableReanimated: true,
    maxDistance: 2 * SLOP,
    maxDuration: held ? HOLD_MS : LONGEST_PRESS_MS,
    onBegin: () => setPressed(true),
    onActivate: ({ pointerType }) => {
      if (pointerType !== PointerType.KEY) onPress();
    },
    onFinalize: () => setPressed(false),
  });
  const hold = useLongPressGesture({
    disableReanimated: true,
    enabled: held !== undefined,
    maxDistance: SLOP,
    minDuration: HOLD_MS,
    onActivate: ({ pointerType }) => {
      if (pointerType !== PointerType.KEY) held?.onPress();
    },
  });

  const gesture = useCompetingGestures(tap, hold);

  function onKeyDown(event: KeyDownEvent) {
    const { key, repeat } = event.nativeEvent;
    if (key === 'Enter' && !repeat) onPress();
    if (key !== 's' || !held) return;
    event.preventDefault();
    if (!repeat) held.onPress();
  }

  const onAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    nativeEvent.actionName === 'held' ? held?.onPress() : onPress();

  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View
        accessible
        role="switch"
        tabIndex={0}
        aria-label={label}
        aria-checked={lit}
        accessibilityActions={[{ name: 'activate' }, ...(held ? [{ name: 'held', label: held.label }] : [])]}
        onAccessibilityAction={onAccessibilityAction}
        {...activatedBy(onPress)}
        onTouchEnd={preventClick}
        onKeyDown={onKeyDown}
        onFocus={onFocus}
        style={styles.button}
      >
        <View aria-hidden style={[styles.cap, pressed && styles.pressed, lit && styles.lit]}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, justifyContent: 'center', padding: 2, outlineOffset: -2, cursor: 'pointer' },
  cap: { flex: 1, maxHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 1, borderRadius: 4 },
  pressed: { backgroundColor: colors.buttonPressed },
  lit: { backgroundColor: colors.accent },
});
