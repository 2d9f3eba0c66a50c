import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { movingStyle } from '@/components/movingStyle';
import { LANE_COUNT, SONG_BARS } from '@/config/limits';
import type { BarRange } from '@/services/core/engine/protocol';
import { END_MARGIN, viewport } from './viewport';

/** For the frame around what scrolls. A browser would itself scroll a `hidden` frame to whatever takes the focus. */
export const windowStyle = { overflow: Platform.select({ web: 'clip', default: 'hidden' }) } as ViewStyle;

const share = (bars: number) => `${(100 * bars) / SONG_BARS}%` as const;

/** Places a child of `Timeline`. Shares of its width need no render when the zoom changes. */
export const overBars = ({ startBar, endBar }: BarRange): ViewStyle => ({
  position: 'absolute',
  left: share(startBar),
  width: share(endBar - startBar),
});

/** Places a child of `LaneStack` in a lane. This too needs no render when the lanes' height changes. */
export const inLane = (laneIndex: number): ViewStyle => ({
  top: `${(100 * laneIndex) / LANE_COUNT}%`,
  height: `${100 / LANE_COUNT}%`,
});

interface Props {
  children: ReactNode;
}

/** All the song's bars at the current zoom, scrolled in time. */
export function Timeline({ children }: Props) {
  const { scrollX, barWidth } = viewport();
  // Two views, so that scrolling changes a transform alone and starts no layout.
  const scrolled = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const zoomed = useAnimatedStyle(() => ({ width: SONG_BARS * barWidth.get() }));
  return (
    <Animated.View style={[styles.timeline, movingStyle, scrolled]}>
      <Animated.View style={[styles.bars, zoomed]}>{children}</Animated.View>
    </Animated.View>
  );
}

/** All the lanes, scrolled up and down. */
export function LaneStack({ height, children }: Props & { height: number }) {
  const { scrollY } = viewport();
  const scrolled = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }));
  return <Animated.View style={[styles.stack, { height }, movingStyle, scrolled]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  // Unless it is cropped to its own size, Chromium paints every waveform again at each step of a scroll.
  timeline: { position: 'absolute', top: 0, bottom: 0, left: 0, paddingRight: END_MARGIN, ...windowStyle },
  bars: { flex: 1 },
  stack: { position: 'absolute', top: 0, left: 0, right: 0 },
});
