import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radius, space } from '@/config/theme';
import { liveTilt } from './followTilt';
import { useMotion } from './motion';

const SIZE = 64;
const BALL = 12;
const REACH = (SIZE - BALL) / 2 - 2;

/** A ball on a tray: it rolls the way the device is tipped, and meets the rim at full effect. */
export function TiltPad() {
  const locked = useMotion((state) => state.locked);
  const roll = useAnimatedStyle(() => ({
    transform: [{ translateX: liveTilt.get().x * REACH }, { translateY: -liveTilt.get().y * REACH }],
  }));
  return (
    <View accessible role="img" aria-label={locked ? 'Tilt pad, locked' : 'Tilt pad'} style={styles.pad}>
      <View style={[styles.line, styles.across]} />
      <View style={[styles.line, styles.upright]} />
      <View style={styles.level} />
      {locked && <Lock size={14} color={colors.text} aria-hidden style={styles.lock} />}
      <Animated.View style={[styles.ball, locked && styles.frozen, roll]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
  line: { position: 'absolute', backgroundColor: colors.line },
  across: { width: SIZE - space.sm, height: 1 },
  upright: { width: 1, height: SIZE - space.sm },
  level: {
    position: 'absolute',
    width: BALL + 8,
    height: BALL + 8,
    borderRadius: BALL,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  lock: { position: 'absolute', left: space.xs, bottom: space.xs },
  ball: { width: BALL, height: BALL, borderRadius: BALL / 2, backgroundColor: colors.accent },
  frozen: { backgroundColor: colors.text },
});
