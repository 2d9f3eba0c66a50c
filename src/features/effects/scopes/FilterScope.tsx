import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { travelOf } from '@/components/sliderScale';
import { CUTOFF_HZ } from '@/config/limits';
import { TOUCH_TARGET } from '@/config/theme';
import { DIALS } from '../dials';

const HEIGHT = TOUCH_TARGET;
const UNITY_Y = 18;
const POINTS_PER_DB = 0.75;
/** Points on each side of the cutoff. They crowd towards it, where the curve bends. */
const POINTS = 20;
const AUDIBLE_RATIO = CUTOFF_HZ.max / CUTOFF_HZ.min;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The response of a two-pole filter, twice `width` wide, with the cutoff in the middle. */
function responsePath(resonance: number, width: number, passesHighs: boolean): string {
  'worklet';
  const floor = HEIGHT + 2;
  let path = `M-2 ${floor}`;
  for (let point = -POINTS; point <= POINTS; point++) {
    const offset = (point * Math.abs(point)) / POINTS ** 2;
    const ratio = AUDIBLE_RATIO ** (passesHighs ? -offset : offset);
    const db = -10 * Math.log10((1 - ratio ** 2) ** 2 + (ratio / resonance) ** 2);
    path += `L${(width + offset * (width + 2)).toFixed(1)} ${(UNITY_Y - db * POINTS_PER_DB).toFixed(1)}`;
  }
  return `${path}L${2 * width + 2} ${floor}`;
}

interface Props {
  type: 'lowFilter' | 'highFilter';
  width: number;
  color: string;
}

/** On a log axis the curve keeps its shape at any cutoff, so a sweep only slides it. */
export function FilterScope({ type, width, color }: Props) {
  const { heard: cutoffHz, scale } = DIALS[type].cutoff;
  const resonance = DIALS[type].resonance.heard;
  const shape = useAnimatedProps(() => ({ d: responsePath(resonance.get(), width, type === 'highFilter') }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (travelOf(cutoffHz.get(), scale) - 1) * width }],
  }));
  return (
    <Animated.View style={[styles.curve, slide]}>
      <Svg width={2 * width} height={HEIGHT}>
        <AnimatedPath
          animatedProps={shape}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
          fill={color}
          fillOpacity={0.2}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ curve: { position: 'absolute', bottom: 0 } });
