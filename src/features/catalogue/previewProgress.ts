import { makeMutable } from 'react-native-reanimated';

/** From 0 to 1 through the loop being previewed. */
export const previewProgress = makeMutable(0);
