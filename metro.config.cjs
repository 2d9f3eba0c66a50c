/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

// Expo would copy all of `public`, demo pack included, into a phone app that has a DOM component.
if (process.argv.some((word) => /^(export:embed|run:)/.test(word)))
  process.env.EXPO_PUBLIC_FOLDER = 'public/none';

const config = getDefaultConfig(__dirname);
// The pack's loops are bundled with the phone app.
config.resolver.assetExts.push('flac');
// In browsers a module runs when it is first used, so the Library does not wait for the Studio's code.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});
// Paper asks for the native driver on every platform, and react-native-web would warn that browsers have none.
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' &&
  name.endsWith('/NativeAnimatedHelper') &&
  /react-native-web.+Animated.animations/.test(context.originModulePath)
    ? { type: 'sourceFile', filePath: require.resolve('./src/components/animationDriver.web.ts') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
