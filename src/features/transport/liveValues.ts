import { makeMutable } from 'react-native-reanimated';
import { LANE_COUNT } from '@/config/limits';

// These change on every screen frame, so they are shared values and never React state.

/** The bar being heard, with its fraction, counted from 0. */
export const playheadBar = makeMutable(0);
export const masterLevel = makeMutable(0);
export const laneLevels = Array.from({ length: LANE_COUNT }, () => makeMutable(0));
