import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { space } from '@/config/theme';
import { DIALS } from '../dials';
import { looperSounding } from '../liveEffects';

const BARS_PER_BEAT = 24;
const LAST_BAR_HEIGHT = 0.15;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** One beat of repeats, each drawn as a fading hit. They light up while they sound. */
export function LooperScope({ color }: { color: string }) {
  const lengthBeats = DIALS.looper.length.heard;
  const repeats = useAnimatedProps(() => {
    const barsPerSlice = lengthBeats.get() * BARS_PER_BEAT;
    let d = '';
    for (let bar = 0; bar < BARS_PER_BEAT; bar++) {
      const height = LAST_BAR_HEIGHT ** ((bar % barsPerSlice) / (barsPerSlice - 1));
      d += `M${bar + 0.2} ${(1 - height) / 2}h.6v${height}h-.6z`;
    }
    return { d };
  });
  const glow = useAnimatedStyle(() => ({ opacity: looperSounding.get() ? 1 : 0.65 }));
  return (
    <Animated.View style={[styles.picture, glow]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BARS_PER_BEAT} 1`} preserveAspectRatio="none">
        <AnimatedPath animatedProps={repeats} fill={color} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', inset: space.sm } });
