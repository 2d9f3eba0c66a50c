import { useState } from 'react';
import {
  PointerType,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '@/config/clamp';
import { SONG_BARS } from '@/config/limits';
import type { BarRange } from '@/services/core/engine/protocol';
import { setRegion } from '@/services/core/remix/settingRules';
import { editRemix } from '../../../remix/openRemix';
import { fingerTracker, SLOP } from '../viewport/finger';
import { viewport } from '../viewport/viewport';
import { SECTIONS_HEIGHT } from './Sections';
import { tapRuler } from './tapRuler';

/** How near a finger must come down to an end of the region to take hold of it, in points. */
const END_REACH = 16;

/** The region between the bar line that stays and the one nearest the finger. It is never empty. */
export function regionBetween(anchorBar: number, fingerBar: number): BarRange {
  'worklet';
  const bar = clamp(Math.round(fingerBar), 0, SONG_BARS);
  const forwards = anchorBar === 0 || (anchorBar < SONG_BARS && fingerBar >= anchorBar);
  return forwards
    ? { startBar: anchorBar, endBar: Math.max(bar, anchorBar + 1) }
    : { startBar: Math.min(bar, anchorBar - 1), endBar: anchorBar };
}

/** Taking one end of the region holds the other still. Anywhere else, a new region begins. */
function anchorFor(region: BarRange | null, bar: number, pointsPerBar: number): number {
  'worklet';
  if (region) {
    const [toStart, toEnd] = [Math.abs(bar - region.startBar), Math.abs(bar - region.endBar)];
    if (Math.min(toStart, toEnd) * pointsPerBar <= END_REACH) {
      return toStart < toEnd ? region.endBar : region.startBar;
    }
  }
  return clamp(Math.round(bar), 0, SONG_BARS);
}

/** A tap seeks, and a drag draws the loop region. `anchorBar` is null except during that drag. */
export function useRulerGesture(region: BarRange | null) {
  const { finger, putFinger, moveFinger, liftFinger } = fingerTracker();
  const { barWidth, barAt } = viewport();
  const [anchorBar, setAnchorBar] = useState<number | null>(null);
  const anchor = useSharedValue(0);

  function finish(drawn: BarRange | null) {
    if (drawn) editRemix(setRegion(drawn));
    setAnchorBar(null);
  }

  const pan = usePanGesture({
    testID: 'ruler pan',
    minDistance: SLOP,
    maxPointers: 1,
    onBegin: ({ x, y }) => putFinger(x, y),
    onActivate: ({ x, y }) => {
      anchor.set(anchorFor(region, barAt(finger.get().fromX), barWidth.get()));
      moveFinger(x, y);
      scheduleOnRN(setAnchorBar, anchor.get());
    },
    onUpdate: ({ x, y }) => moveFinger(x, y),
    onDeactivate: ({ canceled }) =>
      scheduleOnRN(finish, canceled ? null : regionBetween(anchor.get(), barAt(finger.get().x))),
    onFinalize: () => liftFinger(),
  });

  const tap = useTapGesture({
    testID: 'ruler tap',
    maxDistance: SLOP,
    onActivate: ({ x, y, pointerType }) => {
      if (pointerType !== PointerType.KEY) scheduleOnRN(tapRuler, barAt(x), y <= SECTIONS_HEIGHT);
    },
  });

  return { gesture: useCompetingGestures(pan, tap), anchorBar };
}
