import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
import { DIALS } from '../dials';

const HEIGHT = TOUCH_TARGET - space.md;
const BEATS_SHOWN = 4;
const BAR_WIDTH = 3;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A sound and its echoes along one bar. Wet scales them all alike, so moving it draws nothing anew. */
export function DelayScope({ width, color }: { width: number; color: string }) {
  const wet = DIALS.delay.wet.heard;
  const timeBeats = DIALS.delay.time.heard;
  const feedback = DIALS.delay.feedback.heard;
  const beatWidth = (width - 2 * space.sm - BAR_WIDTH) / BEATS_SHOWN;

  const echoes = useAnimatedProps(() => {
    let d = '';
    for (let echo = 1; echo * timeBeats.get() <= BEATS_SHOWN; echo++) {
      const height = HEIGHT * feedback.get() ** (echo - 1);
      const x = space.sm + echo * timeBeats.get() * beatWidth;
      d += `M${x.toFixed(1)} ${((HEIGHT - height) / 2).toFixed(1)}h${BAR_WIDTH}v${height.toFixed(1)}h-${BAR_WIDTH}z`;
    }
    return { d };
  });
  const level = useAnimatedStyle(() => ({ transform: [{ scaleY: wet.get() }] }));

  return (
    <>
      <View style={styles.axis} />
      <View style={styles.dry} />
      <Animated.View style={[styles.echoes, level]}>
        <Svg width={width} height={HEIGHT}>
          <AnimatedPath animatedProps={echoes} fill={color} />
        </Svg>
      </Animated.View>
    </>
  );
}

const TOP = (TOUCH_TARGET - HEIGHT) / 2;

const styles = StyleSheet.create({
  axis: {
    position: 'absolute',
    top: TOUCH_TARGET / 2,
    left: space.sm,
    right: space.sm,
    height: 1,
    backgroundColor: colors.line,
  },
  dry: {
    position: 'absolute',
    top: TOP,
    left: space.sm,
    width: BAR_WIDTH,
    height: HEIGHT,
    backgroundColor: colors.text,
  },
  echoes: { position: 'absolute', top: TOP },
});
