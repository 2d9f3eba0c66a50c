import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { movingStyle } from '@/components/movingStyle';
import { Text } from '@/components/Text';
import { clamp } from '@/config/clamp';
import { colors, space } from '@/config/theme';
import { AT_REST, type Bend } from './bends';
import { heldBend } from './liveEffects';

interface Size {
  width: number;
  height: number;
}

const PUCK = 30;
/** Wider than a thumb, so that it shows around one. */
const HALO = 76;
/** A full bend is this far inside the rim, where a thumb can reach it. */
const RIM = PUCK / 2 + space.xs;
/** How far down the puck rests. Below that, a sweep has no echo. */
const REST = 0.68;
const DOT_PITCH = 18;

const reachOf = ({ width, height }: Size) => ({ across: width / 2 - RIM, up: height * REST - RIM });

/** Where a touch puts the puck. `y` is negative below the resting line. */
export function bendAt(touch: { x: number; y: number }, size: Size): Bend {
  const { across, up } = reachOf(size);
  const y = clamp(touch.y, RIM, size.height - RIM);
  return { x: clamp((touch.x - size.width / 2) / across, -1, 1), y: (size.height * REST - y) / up };
}

/** A field of dots, with one under the resting puck. */
function dotsPath({ width, height }: Size): string {
  let path = '';
  for (let y = (height * REST) % DOT_PITCH; y < height; y += DOT_PITCH)
    for (let x = (width / 2) % DOT_PITCH; x < width; x += DOT_PITCH) path += `M${x - 1} ${y}h2`;
  return path;
}

interface Props {
  size: Size;
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/** What the XY pad shows. Only transforms and opacities move, so a bend lays nothing out. */
export const XyFace = memo(function XyFace({ size, x, y }: Props) {
  const { across, up } = reachOf(size);
  const restY = size.height * REST;
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() * across }, { translateY: -y.get() * up }],
  }));
  const bent = useDerivedValue(() => Math.max(Math.abs(heldBend.get().x), heldBend.get().y) > AT_REST);
  const glow = useAnimatedStyle(() => ({ opacity: bent.get() ? 1 : 0 }));
  return (
    <View aria-hidden style={styles.face}>
      <Svg width={size.width} height={size.height}>
        <Path d={dotsPath(size)} stroke={colors.line} strokeWidth={2} />
      </Svg>
      <Legend word="Muffle" axis="x" sign={-1} style={{ left: space.xs, top: restY - 10 }} />
      <Legend word="Thin" axis="x" sign={1} style={{ right: space.xs, top: restY - 10 }} />
      <Legend word="Echo" axis="y" sign={1} style={{ alignSelf: 'center', top: space.xs }} />
      <Animated.View style={[styles.carriage, { left: size.width / 2, top: restY }, place]}>
        <View style={[styles.puck, styles.resting]} />
        <Animated.View style={[styles.lights, glow]}>
          <View style={[styles.beam, { left: -size.width, width: 2 * size.width, top: -0.5, height: 1 }]} />
          <View style={[styles.beam, { top: -size.height, height: 2 * size.height, left: -0.5, width: 1 }]} />
          <View style={styles.halo} />
          <View style={[styles.puck, styles.lit]} />
        </Animated.View>
      </Animated.View>
    </View>
  );
});

function Legend({
  word,
  axis,
  sign,
  style,
}: {
  word: string;
  axis: keyof Bend;
  sign: number;
  style: ViewStyle;
}) {
  const acting = useDerivedValue(() => sign * heldBend.get()[axis] > AT_REST);
  const light = useAnimatedStyle(() => ({ opacity: acting.get() ? 1 : 0 }));
  return (
    <View style={[styles.legend, style]}>
      <Text variant="legend" color={colors.muted} maxFontSizeMultiplier={1.1} style={styles.word}>
        {word}
      </Text>
      <Animated.View style={[StyleSheet.absoluteFill, light]}>
        <Text variant="legend" color={colors.accent} maxFontSizeMultiplier={1.1} style={styles.word}>
          {word}
        </Text>
      </Animated.View>
    </View>
  );
}

const disc = (size: number) =>
  ({
    position: 'absolute',
    left: -size / 2,
    top: -size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
  }) as const;

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  legend: { position: 'absolute' },
  word: { paddingHorizontal: space.xs, paddingVertical: 2, backgroundColor: colors.well },
  carriage: { ...movingStyle, position: 'absolute' },
  lights: { position: 'absolute' },
  puck: disc(PUCK),
  resting: { borderWidth: 3, borderColor: colors.text, backgroundColor: colors.button },
  lit: { backgroundColor: colors.accent },
  halo: { ...disc(HALO), backgroundColor: colors.accent, opacity: 0.22 },
  beam: { position: 'absolute', backgroundColor: colors.accent, opacity: 0.6 },
});
