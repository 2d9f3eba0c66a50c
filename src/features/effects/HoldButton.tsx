import IterationCw from 'lucide-react-native/icons/iteration-cw';
import { useEffect } from 'react';
import { StyleSheet, View, type KeyDownEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { holdLooper, looperSounding } from './liveEffects';

const ACTIONS = [{ name: 'activate' }];

const press = () => holdLooper(true);
const release = () => holdLooper(false);

const onKey = (action: () => void) => (event: KeyDownEvent) => {
  if (event.nativeEvent.key !== ' ' && event.nativeEvent.key !== 'Enter') return;
  event.preventDefault();
  event.stopPropagation();
  action();
};

/** Loops for as long as it is down. It has a gesture of its own, which leaves the other thumb free. */
export function HoldButton() {
  // A pan, because unlike a press it lasts however far the thumb wanders.
  const hold = usePanGesture({
    testID: 'Hold to loop',
    disableReanimated: true,
    minDistance: 0,
    onBegin: press,
    onFinalize: release,
  });
  const light = useAnimatedStyle(() => ({ opacity: looperSounding.get() ? 1 : 0 }));
  useEffect(() => release, []);

  return (
    <View style={styles.button}>
      <View aria-hidden style={[styles.face, styles.raised]}>
        <Legend ink={colors.text} />
      </View>
      <Animated.View aria-hidden style={[styles.face, styles.sunk, light]}>
        <Legend ink={colors.ink} />
      </Animated.View>
      <GestureDetector gesture={hold}>
        <View
          accessible
          role="button"
          tabIndex={0}
          aria-label="Hold to loop"
          // A screen reader's double tap cannot be held, so one starts the loop and the next ends it.
          accessibilityHint="Activate once to start looping, and again to stop."
          accessibilityActions={ACTIONS}
          onAccessibilityAction={() => holdLooper(!looperSounding.get())}
          onKeyDown={onKey(press)}
          onKeyUp={onKey(release)}
          onBlur={release}
          style={styles.face}
        />
      </GestureDetector>
    </View>
  );
}

const Legend = ({ ink }: { ink: string }) => (
  <>
    <IterationCw size={22} color={ink} />
    <Text variant="legend" color={ink} maxFontSizeMultiplier={1.1} style={styles.legend}>
      {'Hold\nto loop'}
    </Text>
  </>
);

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_TARGET, userSelect: 'none' },
  face: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.button,
    cursor: 'pointer',
  },
  legend: { fontSize: 12, lineHeight: 14, textAlign: 'center' },
  raised: { backgroundColor: colors.button, borderBottomWidth: 3, borderBottomColor: colors.lip },
  sunk: { backgroundColor: colors.accent, borderTopWidth: 3, borderTopColor: colors.lip },
});
