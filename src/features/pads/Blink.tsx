import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { halfBeat } from '../transport/liveValues';

/** Shows on each beat, for what waits for the bar line. With reduced motion it stays on. */
export function Blink({ style }: { style: StyleProp<ViewStyle> }) {
  const still = useReducedMotion();
  const blink = useAnimatedStyle(() => ({ opacity: still || halfBeat.get() % 2 !== 1 ? 1 : 0 }));
  return <Animated.View testID="blink" style={[styles.cover, style, blink]} />;
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
