import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useShallow } from 'zustand/react/shallow';
import { colors } from '@/config/theme';
import { loopRegionOf } from '@/services/core/remix/extent';
import { useRemix } from '../../../remix/currentRemix';
import { services } from '../../../runtime/services';
import { fingerTracker, useEdgeScroll } from '../viewport/finger';
import { overBars } from '../viewport/Scrolled';
import { viewport } from '../viewport/viewport';
import { regionBetween } from './useRulerGesture';

const snap = () => services().device.haptic('snap');

/** A bracket under the bars that repeat. It is lit for a region of the user's own, while looping is on. */
export function LoopRegion() {
  const range = useRemix(useShallow((remix) => remix.region ?? loopRegionOf(remix)));
  const lit = useRemix((remix) => remix.looping && remix.region !== null);
  return range && <View testID="loop region" style={[overBars(range), styles.bracket, lit && styles.lit]} />;
}

/** The region that a finger is drawing. */
export function DrawnRegion({ anchorBar }: { anchorBar: number }) {
  const { finger } = fingerTracker();
  const { scrollX, barWidth, barAt } = viewport();
  const range = useDerivedValue(() => regionBetween(anchorBar, barAt(finger.get().x, scrollX.get())));
  useEdgeScroll(false);
  useAnimatedReaction(
    () => range.get().startBar + range.get().endBar,
    (ends, lastEnds) => {
      if (ends !== lastEnds) scheduleOnRN(snap);
    },
  );
  const placed = useAnimatedStyle(() => ({
    left: range.get().startBar * barWidth.get(),
    width: (range.get().endBar - range.get().startBar) * barWidth.get(),
  }));
  return <Animated.View style={[styles.bracket, styles.lit, placed]} />;
}

const styles = StyleSheet.create({
  bracket: { position: 'absolute', bottom: 0, height: 16, borderBottomWidth: 1, borderColor: colors.outline },
  lit: {
    borderColor: colors.accent,
    borderBottomWidth: 2,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    backgroundColor: `${colors.accent}30`,
  },
});
