import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { space } from '@/config/theme';
import { DIALS } from '../dials';
import { looperSounding } from '../liveEffects';

const BEATS_SHOWN = 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The slice and its repeats, each drawn as a fading hit. They light up while they sound. */
export function LooperScope({ color }: { color: string }) {
  const lengthBeats = DIALS.looper.length.heard;
  const repeats = useAnimatedProps(() => {
    const length = lengthBeats.get();
    let d = '';
    for (let beat = 0; beat < BEATS_SHOWN; beat += length)
      d += `M${beat} 0l${length * 0.9} .5l${-length * 0.9} .5z`;
    return { d };
  });
  const glow = useAnimatedStyle(() => ({ opacity: looperSounding.get() ? 1 : 0.5 }));
  return (
    <Animated.View style={[styles.picture, glow]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BEATS_SHOWN} 1`} preserveAspectRatio="none">
        <AnimatedPath animatedProps={repeats} fill={color} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', inset: space.sm } });
