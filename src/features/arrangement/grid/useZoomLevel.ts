import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { barWidth } from './viewport';

/** A bar's width rounded down to a power of two: enough to choose how much detail to draw, and seldom changing. */
export function useZoomLevel(): number {
  const [level, setLevel] = useState(16);
  useAnimatedReaction(
    () => 2 ** Math.floor(Math.log2(barWidth.get())),
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setLevel, next);
    },
  );
  return level;
}
