import { useEffect } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { movingStyle } from '@/components/movingStyle';
import { colors } from '@/config/theme';
import { PHRASE_BARS } from '@/services/core/remix/addLoop';
import { services } from '../../runtime/services';
import { playheadBar } from '../../transport/liveValues';
import { fingerTracker } from './viewport/finger';
import { viewport } from './viewport/viewport';

const CAP_SIZE = 5;
const PIXELS_PER_POINT = PixelRatio.get();

/** In whole pixels, so that the line stays sharp and a frame in which it moves less draws nothing. */
function useAtPlayhead() {
  const { scrollX, barWidth } = viewport();
  return useAnimatedStyle(() => {
    const x = playheadBar.get() * barWidth.get() - scrollX.get();
    return { transform: [{ translateX: Math.round(x * PIXELS_PER_POINT) / PIXELS_PER_POINT }] };
  });
}

/** The line across the lanes. It turns the page as it leaves the view, but never pulls back a user who looks elsewhere. */
export function Playhead() {
  const { finger } = fingerTracker();
  const { barWidth, viewSize, barAt, glideX, revealBars } = viewport();
  // Play never begins out of view.
  useEffect(
    () =>
      services().audio.subscribe(({ transport }, before) => {
        if (transport === 'stopped' || before.transport !== 'stopped') return;
        const { startBar } = services().audio;
        if (startBar < barAt(0) || startBar + 1 > barAt(viewSize.get().width))
          scheduleOnUI(revealBars, startBar, startBar + PHRASE_BARS);
      }),
    [barAt, viewSize, revealBars],
  );
  useAnimatedReaction(
    () => playheadBar.get(),
    (bar, lastBar) => {
      const [first, last] = [barAt(0), barAt(viewSize.get().width)];
      const wasInView = lastBar !== null && lastBar >= first && lastBar <= last;
      if (wasInView && (bar < first || bar > last) && !finger.get().down) {
        glideX((Math.floor(bar) - 1) * barWidth.get());
      }
    },
  );
  return <Animated.View testID="playhead" style={[styles.line, movingStyle, useAtPlayhead()]} />;
}

/** Its head, on the ruler. */
export function PlayheadCap() {
  return <Animated.View style={[styles.cap, movingStyle, useAtPlayhead()]} />;
}

const styles = StyleSheet.create({
  // Its dark edges keep it visible over the brightest clip.
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -2,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  cap: {
    position: 'absolute',
    bottom: 0,
    left: -CAP_SIZE,
    borderTopWidth: CAP_SIZE + 2,
    borderLeftWidth: CAP_SIZE,
    borderRightWidth: CAP_SIZE,
    borderColor: 'transparent',
    borderTopColor: colors.text,
    pointerEvents: 'none',
  },
});
