import { Platform, type ViewStyle } from 'react-native';

/** For what moves on every frame: a browser then moves it without painting it again. */
export const movingStyle = Platform.select({ web: { willChange: 'transform' }, default: {} }) as ViewStyle;
