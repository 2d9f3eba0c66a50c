import { Platform, type ViewStyle } from 'react-native';

/** For what moves or fades on most frames: a browser then does that without painting it again. */
export const movingStyle = Platform.select({
  web: { willChange: 'transform, opacity' },
  default: {},
}) as ViewStyle;
