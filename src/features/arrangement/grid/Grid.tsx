import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { Button } from '@/components/Button';
import { LANE_COUNT } from '@/config/limits';
import { colors, TOUCH_TARGET, WIDE_WINDOW } from '@/config/theme';
import { songBars } from '@/services/core/remix/extent';
import { currentRemix } from '../studio';
import { Canvas } from './canvas/Canvas';
import { FirstLoopPrompt } from './canvas/FirstLoopPrompt';
import { LaneHeaders } from './lanes/LaneHeaders';
import { Ruler } from './ruler/Ruler';
import { useWheel } from './viewport/useWheel';
import { viewport } from './viewport/viewport';

/** A bar's width rounded down to a power of two: enough to choose how much detail to draw, and seldom changing. */
function useZoomLevel(): number {
  const { barWidth } = viewport();
  const [level, setLevel] = useState(16);
  useAnimatedReaction(
    () => 2 ** Math.floor(Math.log2(barWidth.get())),
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setLevel, next);
    },
  );
  return level;
}

function ZoomButtons({ style }: { style: ViewStyle }) {
  const { zoomIn, zoomOut } = viewport();
  return (
    <View style={[styles.zoomButtons, style]}>
      <Button kind="flat" iconOnly icon={ZoomOut} label="Zoom out" onPress={zoomOut} />
      <Button kind="flat" iconOnly icon={ZoomIn} label="Zoom in" onPress={zoomIn} />
    </View>
  );
}

const HEADER_WIDTH = { narrow: 2 * TOUCH_TARGET, wide: 200 };

export function Grid() {
  const { viewSize, scrollBy, zoomBy, fitSong } = viewport();
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const headers = { width: wide ? HEADER_WIDTH.wide : HEADER_WIDTH.narrow };
  const wheelRef = useWheel(headers.width);
  const zoomLevel = useZoomLevel();
  const [laneHeight, setLaneHeight] = useState<number | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A page that is out of sight has no size in a browser.
    if (layout.width === 0) return;
    const size = {
      width: layout.width,
      height: layout.height,
      laneHeight: Math.max(TOUCH_TARGET, layout.height / LANE_COUNT),
    };
    const opening = laneHeight === null;
    const bars = songBars(currentRemix());
    scheduleOnUI(() => {
      viewSize.set(size);
      if (opening) fitSong(bars);
      // Neither moves anything, but each keeps within the new size's limits.
      zoomBy(1, 0);
      scrollBy(0, 0);
    });
    setLaneHeight(size.laneHeight);
  }

  return (
    <View ref={wheelRef} role="group" aria-label="Arrangement" style={styles.grid}>
      <View style={styles.rulerRow}>
        <ZoomButtons style={headers} />
        <Ruler zoomLevel={zoomLevel} />
      </View>
      <View style={styles.lanes}>
        <LaneHeaders laneHeight={laneHeight ?? TOUCH_TARGET} wide={wide} style={headers} />
        <View testID="grid" onLayout={measure} style={styles.canvas}>
          {laneHeight !== null && <Canvas laneHeight={laneHeight} zoomLevel={zoomLevel} />}
          <FirstLoopPrompt />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, userSelect: 'none' },
  zoomButtons: { flexDirection: 'row', justifyContent: 'flex-end' },
  rulerRow: { flexDirection: 'row', height: TOUCH_TARGET, backgroundColor: colors.panel },
  lanes: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1, backgroundColor: colors.well },
});
