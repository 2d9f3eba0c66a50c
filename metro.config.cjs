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

module.exports = config;
