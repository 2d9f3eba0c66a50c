import { useIsFocused } from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { startTransition, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { Button } from '@/components/Button';
import { Later, useLater } from '@/components/later/Later';
import { NoticeBar } from '@/components/NoticeBar';
import { LANE_COUNT } from '@/config/limits';
import { colors, isRoomy, TOUCH_TARGET } from '@/config/theme';
import { songBars } from '@/services/core/remix/extent';
import { currentRemix } from '../../remix/currentRemix';
import { services } from '../../runtime/services';
import { selected, showsPanel } from '../selection';
import { useStudio } from '../studio';
import { Canvas } from './canvas/Canvas';
import { FirstLoopPrompt } from './canvas/FirstLoopPrompt';
import { SilenceNote } from './canvas/SilenceNote';
import { FirstClips } from './clips/Clips';
import { LaneHeaders } from './lanes/LaneHeaders';
import { MOVES_HEIGHT, MovesRow } from './moves/MovesRow';
import { Ruler, RULER_HEIGHT } from './ruler/Ruler';
import { currentBar } from './ruler/rulerActions';
import { windowStyle } from './viewport/Scrolled';
import { useWheel } from './viewport/useWheel';
import { openingBarWidth, viewport } from './viewport/viewport';

const HEADER_WIDTH = { narrow: TOUCH_TARGET, wide: 200 };
/** From this zoom level a bar is nearly as wide as a thumb. */
const CLOSE_UP = 32;

/** A bar's width rounded down to one of two steps an octave: enough to choose how much detail to draw, and seldom changing. */
function levelOf(barWidth: number): number {
  'worklet';
  const octave = 2 ** Math.floor(Math.log2(barWidth));
  return barWidth < 1.5 * octave ? octave : 1.5 * octave;
}

const playedBar = () =>
  services().audio.state.transport === 'playing' ? currentBar() : services().audio.startBar;

/** A phone has room for one button, which goes closer in steps and then back to the whole song. */
function ZoomButtons({ wide, zoomLevel }: { wide: boolean; zoomLevel: number }) {
  const { zoomIn, zoomCloser, zoomOut, fitSong } = viewport();
  const showWhole = () => scheduleOnUI(fitSong, songBars(currentRemix()), playedBar());
  return (
    <>
      {wide && <Button kind="flat" iconOnly icon={ZoomOut} label="Zoom out" onPress={zoomOut} />}
      {wide || zoomLevel < CLOSE_UP ? (
        <Button kind="flat" iconOnly icon={ZoomIn} label="Zoom in" onPress={wide ? zoomIn : zoomCloser} />
      ) : (
        <Button kind="flat" iconOnly icon={ZoomOut} label="Zoom out" onPress={showWhole} />
      )}
    </>
  );
}

/** The usual place for notices is where the ruler lies. */
function Notices() {
  const focused = useIsFocused();
  const mixing = useStudio((state) => state.sheet === 'mixer');
  return focused && !mixing && <NoticeBar atFoot />;
}

export function Grid() {
  const { viewSize, barWidth, scrollBy, zoomBy, fitSong, revealLane } = viewport();
  const window = useWindowDimensions();
  const wide = isRoomy(window);
  const headers = { width: wide ? HEADER_WIDTH.wide : HEADER_WIDTH.narrow };
  const wheelRef = useWheel(headers.width);
  const [zoomLevel, setZoomLevel] = useState(16);
  const [laneHeight, setLaneHeight] = useState<number | null>(null);

  // The bars stretch at once, and their details follow.
  const redrawFor = (level: number) => startTransition(() => setZoomLevel(level));
  useAnimatedReaction(
    () => levelOf(barWidth.get()),
    (next, previous) => {
      if (previous !== null && next !== previous) scheduleOnRN(redrawFor, next);
    },
  );

  function measure(layout: { width: number; height: number }) {
    // A page that is out of sight has no size in a browser.
    if (layout.width === 0) return;
    const size = {
      width: layout.width,
      height: layout.height,
      // The panel covers lanes and does not squeeze them, so that a tapped clip stays under the finger.
      laneHeight: Math.max(TOUCH_TARGET, layout.height / LANE_COUNT, (showsPanel() && laneHeight) || 0),
    };
    const opening = laneHeight === null;
    const [bars, bar, it] = [songBars(currentRemix()), playedBar(), selected()];
    const keptLane = it?.kind === 'clip' || it?.kind === 'gap' ? it.laneIndex : null;
    scheduleOnUI(() => {
      viewSize.set(size);
      if (opening) fitSong(bars, bar);
      // Neither moves anything, but each keeps within the new size's limits.
      zoomBy(1, 0);
      scrollBy(0, opening ? -Infinity : 0);
      if (keptLane !== null) revealLane(keptLane);
    });
    if (opening) setZoomLevel(levelOf(openingBarWidth(size.width, bars)));
    setLaneHeight(size.laneHeight);
  }

  const measured = laneHeight !== null;
  const live = useLater() && measured;
  return (
    <View ref={wheelRef} role="group" aria-label="Arrangement" aria-busy={!live} style={styles.grid}>
      <View style={styles.top}>
        <View style={[styles.zoomButtons, headers]}>
          <Later>
            <ZoomButtons wide={wide} zoomLevel={zoomLevel} />
          </Later>
        </View>
        <View style={styles.fill}>
          {measured && (
            <Later>
              <Ruler zoomLevel={zoomLevel} />
              <MovesRow zoomLevel={zoomLevel} />
            </Later>
          )}
        </View>
      </View>
      <View style={styles.lanes}>
        <View style={[styles.headers, headers]}>
          {measured && (
            <Later>
              <LaneHeaders laneHeight={laneHeight} wide={wide} />
            </Later>
          )}
        </View>
        <View
          testID="grid"
          onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}
          style={[styles.canvas, !live && windowStyle]}
        >
          {live ? (
            <Canvas laneHeight={laneHeight} zoomLevel={zoomLevel} />
          ) : (
            <FirstClips viewWidth={window.width - headers.width} />
          )}
          <FirstLoopPrompt />
          <SilenceNote />
        </View>
      </View>
      <Notices />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, userSelect: 'none' },
  fill: { flex: 1 },
  zoomButtons: { flexDirection: 'row', justifyContent: 'flex-end' },
  top: { flexDirection: 'row', height: RULER_HEIGHT + MOVES_HEIGHT, backgroundColor: colors.panel },
  headers: { backgroundColor: colors.panel },
  lanes: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1, backgroundColor: colors.well },
});
