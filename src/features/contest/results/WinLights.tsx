import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { colors } from '@/config/theme';

const BARS = Array.from({ length: 9 }, (_, index) => index);
const HEIGHT = 72;
const BEATS = 8;
const BEAT_MS = 470;

function Bar({ distance, beat }: { distance: number; beat: SharedValue<number> }) {
  const rest = 0.9 - distance * 0.09;
  const style = useAnimatedStyle(() => {
    // Each beat spreads outwards from the trophy, and the last ones settle.
    const swing = Math.min(1, (BEATS - beat.get()) / 2);
    const dip = (1 - Math.cos(2 * Math.PI * (beat.get() - distance / BARS.length))) / 2;
    return { transform: [{ scaleY: rest * (1 - 0.8 * swing * dip) }] };
  });
  return <Animated.View style={[styles.bar, { opacity: 1 - distance * 0.07 }, style]} />;
}

/** Level bars that dance for two bars of music and come to rest. With reduced motion they are at rest at once. */
export function WinLights({ side }: { side: 'left' | 'right' }) {
  const beat = useSharedValue(0);
  useEffect(() => beat.set(withTiming(BEATS, { duration: BEATS * BEAT_MS, easing: Easing.linear })), [beat]);
  return (
    <View aria-hidden style={[styles.bars, side === 'left' && styles.mirrored]}>
      {BARS.map((distance) => (
        <Bar key={distance} distance={distance} beat={beat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, maxWidth: 140, flexDirection: 'row', justifyContent: 'space-between' },
  mirrored: { flexDirection: 'row-reverse' },
  bar: { width: 5, height: HEIGHT, backgroundColor: colors.readout },
});
