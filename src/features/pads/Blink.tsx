import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { halfBeat } from './followPads';

/** Shows on each beat, for what waits for the bar line. With reduced motion it stays on. */
export function Blink({ style }: { style: StyleProp<ViewStyle> }) {
  const still = useReducedMotion();
  const blink = useAnimatedStyle(() => ({ opacity: still || halfBeat.get() % 2 !== 1 ? 1 : 0 }));
  return <Animated.View style={[{ position: 'absolute', inset: 0, pointerEvents: 'none' }, style, blink]} />;
}
