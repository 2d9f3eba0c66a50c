// metro.config.cjs gives this to react-native-web's animations, in place of their own helper.

// @ts-expect-error The library has no types for its inner modules.
export { default } from 'react-native-web/dist/vendor/react-native/Animated/NativeAnimatedHelper';

/** The library's own gives the same answer, with a warning. */
export const shouldUseNativeDriver = (): boolean => false;
