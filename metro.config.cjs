/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The pack's loops are bundled with the phone app.
config.resolver.assetExts.push('flac');

module.exports = config;
