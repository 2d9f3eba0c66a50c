import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { LANE_COUNT } from '@/config/limits';
import { colors, TOUCH_TARGET, WIDE_WINDOW } from '@/config/theme';
import { songBars } from '@/services/remix/extent';
import { currentRemix } from '../studio';
import { Canvas } from './Canvas';
import { FirstLoopPrompt } from './FirstLoopPrompt';
import { LaneHeaders } from './LaneHeaders';
import { Ruler } from './Ruler';
import { useWheel } from './useWheel';
import { useZoomLevel } from './useZoomLevel';
import { fitSong, scrollBy, viewSize, zoomBy } from './viewport';
import { ZoomKeys } from './ZoomKeys';

const HEADER_WIDTH = { narrow: 2 * TOUCH_TARGET, wide: 200 };

export function Grid() {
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
        <ZoomKeys style={headers} />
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
  rulerRow: { flexDirection: 'row', height: TOUCH_TARGET, backgroundColor: colors.panel },
  lanes: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1, backgroundColor: colors.well },
});
