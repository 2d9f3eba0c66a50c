import { makeMutable } from 'react-native-reanimated';
import { LANE_COUNT } from '@/config/limits';

// These change on every screen frame, so they are shared values and never React state.

/** The bar being heard, with its fraction, counted from 0. */
export const playheadBar = makeMutable(0);
export const masterLevel = makeMutable(0);
export const laneLevels = Array.from({ length: LANE_COUNT }, () => makeMutable(0));
/** From 0 to 1 through each lane's loop, in steps of half a beat. */
export const laneProgress = Array.from({ length: LANE_COUNT }, () => makeMutable(0));
/** Half beats into the bar, or -1 while stopped. Whatever waits for the bar line blinks by it. */
export const halfBeat = makeMutable(-1);
