import { makeMutable, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { clamp } from '@/config/clamp';
import { LANE_COUNT, SONG_BARS } from '@/config/limits';
import { TOUCH_TARGET } from '@/config/theme';
import type { BarRange } from '@/services/core/engine/protocol';
import type { PlacedClip } from '@/services/core/remix/clipRules';
import { clipEndBar } from '@/services/core/remix/extent';
import { perLaunch } from '../../../runtime/launchState';

/** The little of the viewport that rendering depends on. */
export interface GridScale {
  laneHeight: number;
  /** See `levelOf`, in the grid. */
  zoomLevel: number;
}

/** Room after the last bar, for the handle of a clip that ends there. */
export const END_MARGIN = 24;
const WIDEST_BAR = 96;
/** A song opens whole if its bars can be this wide, at which a phrase is as wide as a thumb. */
const SMALLEST_WHOLE_BAR = TOUCH_TARGET / 8;
/** A longer one opens with four bars as wide as a thumb. */
const OPENING_BAR_WIDTH = TOUCH_TARGET / 4;
const FEWEST_OPENING_BARS = 16;
const ZOOM_STEP = 1.6;
const GLIDE = { duration: 220 };

export function openingBarWidth(viewWidth: number, songBars: number): number {
  'worklet';
  const fitting = viewWidth / Math.max(FEWEST_OPENING_BARS, songBars + 2);
  return Math.min(fitting < SMALLEST_WHOLE_BAR ? OPENING_BAR_WIDTH : fitting, WIDEST_BAR);
}

function createViewport() {
  // What the grid shows, in points. These are shared values, so that scrolling and zooming render nothing.
  const scrollX = makeMutable(0);
  const scrollY = makeMutable(0);
  const barWidth = makeMutable(16);
  const viewSize = makeMutable({ width: 0, height: 0, laneHeight: TOUCH_TARGET });

  // A reaction follows only the shared values that it names, so one that must follow the scroll passes it to these.
  function barAt(x: number, scroll?: number): number {
    'worklet';
    return (x + (scroll ?? scrollX.get())) / barWidth.get();
  }

  function laneAt(y: number, scroll?: number): number {
    'worklet';
    return clamp(Math.floor((y + (scroll ?? scrollY.get())) / viewSize.get().laneHeight), 0, LANE_COUNT - 1);
  }

  function furthestX(): number {
    'worklet';
    return Math.max(0, SONG_BARS * barWidth.get() + END_MARGIN - viewSize.get().width);
  }

  function furthestY(): number {
    'worklet';
    const { height, laneHeight } = viewSize.get();
    return Math.max(0, LANE_COUNT * laneHeight - height);
  }

  function narrowestBar(viewWidth: number): number {
    'worklet';
    return Math.max(1, (viewWidth - END_MARGIN) / SONG_BARS);
  }

  /** Also ends a glide or a fling. */
  function scrollBy(x: number, y: number): void {
    'worklet';
    scrollX.set(clamp(scrollX.get() + x, 0, furthestX()));
    scrollY.set(clamp(scrollY.get() + y, 0, furthestY()));
  }

  function fling(velocityX: number, velocityY: number): void {
    'worklet';
    scrollX.set(withDecay({ velocity: velocityX, clamp: [0, furthestX()] }));
    if (furthestY() > 0) scrollY.set(withDecay({ velocity: velocityY, clamp: [0, furthestY()] }));
  }

  /** The bar under `anchorX` stays there. */
  function zoomBy(factor: number, anchorX: number): void {
    'worklet';
    const anchorBar = barAt(anchorX);
    barWidth.set(clamp(barWidth.get() * factor, narrowestBar(viewSize.get().width), WIDEST_BAR));
    scrollX.set(clamp(anchorBar * barWidth.get() - anchorX, 0, furthestX()));
  }

  const zoomAnchorX = () => (scrollX.get() === 0 ? 0 : viewSize.get().width / 2);
  const zoomIn = (): void => scheduleOnUI(zoomBy, ZOOM_STEP, zoomAnchorX());
  const zoomCloser = (): void => scheduleOnUI(zoomBy, ZOOM_STEP ** 2, zoomAnchorX());
  const zoomOut = (): void => scheduleOnUI(zoomBy, 1 / ZOOM_STEP, zoomAnchorX());

  /** Shows a song whole if it can, and else the part of it that has `bar`. */
  function fitSong(songBars: number, bar: number): void {
    'worklet';
    const { width } = viewSize.get();
    barWidth.set(Math.max(openingBarWidth(width, songBars), narrowestBar(width)));
    const inView = (bar + 1) * barWidth.get() <= width && (bar === 0 || songBars * barWidth.get() <= width);
    scrollX.set(inView ? 0 : clamp((bar - 1) * barWidth.get(), 0, furthestX()));
  }

  function glideX(x: number): void {
    'worklet';
    scrollX.set(withTiming(clamp(x, 0, furthestX()), GLIDE));
  }

  function glideY(y: number): void {
    'worklet';
    scrollY.set(withTiming(clamp(y, 0, furthestY()), GLIDE));
  }

  function turnPage(across: number, down: number): void {
    'worklet';
    glideX(scrollX.get() + across * viewSize.get().width);
    glideY(scrollY.get() + down * viewSize.get().height);
  }

  /** The nearest scroll at which a span is in view. Of one that is too long, `from` wins. */
  function scrollShowing(scroll: number, viewLength: number, from: number, to: number): number {
    'worklet';
    const showingTo = clamp(scroll, to - viewLength, to);
    return clamp(showingTo, from - viewLength, from);
  }

  function revealLane(laneIndex: number): void {
    'worklet';
    const { height, laneHeight } = viewSize.get();
    glideY(scrollShowing(scrollY.get(), height, laneIndex * laneHeight, (laneIndex + 1) * laneHeight));
  }

  /** `keptBar` comes into view, and as much as fits of the way to `otherBar`. */
  function revealBars(keptBar: number, otherBar: number): void {
    'worklet';
    const margin = keptBar < otherBar ? END_MARGIN : -END_MARGIN;
    const [kept, other] = [keptBar * barWidth.get() - margin, otherBar * barWidth.get() + margin];
    glideX(scrollShowing(scrollX.get(), viewSize.get().width, kept, other));
  }

  function revealRange({ startBar, endBar }: BarRange, edge: 'start' | 'end'): void {
    scheduleOnUI(revealBars, edge === 'start' ? startBar : endBar, edge === 'start' ? endBar : startBar);
  }

  function revealClip({ clip, laneIndex }: PlacedClip): void {
    revealRange({ startBar: clip.startBar, endBar: clipEndBar(clip) }, 'start');
    scheduleOnUI(revealLane, laneIndex);
  }

  /** Whether any of a clip can be seen. */
  function isInView({ clip, laneIndex }: PlacedClip): boolean {
    const { width, height } = viewSize.get();
    const inTime = clipEndBar(clip) > barAt(0) && clip.startBar < barAt(width);
    return inTime && laneIndex >= laneAt(0) && laneIndex <= laneAt(height - 1);
  }

  return {
    scrollX,
    scrollY,
    barWidth,
    viewSize,
    barAt,
    laneAt,
    furthestY,
    scrollBy,
    fling,
    zoomBy,
    zoomIn,
    zoomCloser,
    zoomOut,
    fitSong,
    glideX,
    turnPage,
    revealLane,
    revealBars,
    revealRange,
    revealClip,
    isInView,
  };
}

export type Viewport = ReturnType<typeof createViewport>;

/** Worklets cannot call this. They use what their component took from it. */
export const viewport = perLaunch(createViewport);
