/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');
const { globSync } = require('tinyglobby');

// Expo would copy all of `public`, demo pack included, into a phone app that has a DOM component.
if (process.argv.some((word) => /^(export:embed|run:)/.test(word)))
  process.env.EXPO_PUBLIC_FOLDER = 'public/none';

const config = getDefaultConfig(__dirname);
// The pack's loops are bundled with the phone app.
config.resolver.assetExts.push('flac');

// In browsers a module runs when it is first used, so the Library does not wait for the Studio's code. A component's
// imports run with it, which lets the navigator load a whole page ahead of its first use.
const eager = globSync(
  [
    'src/{pages,features,components}/**/*.tsx',
    // Their style sheets too: a browser works out every view's style again when a rule is added.
    'node_modules/react-native-web/dist/exports/**/*.js',
    'node_modules/react-native-gesture-handler/lib/module/**/*.js',
    // And what Reanimated needs to mount a view, which would else be run in the middle of a tap.
    'node_modules/react-native-reanimated/lib/module/{createAnimatedComponent,css/{component,web/managers},updateProps,ReanimatedModule/js-reanimated}/**/*.js',
  ],
  { cwd: __dirname, absolute: true },
);
const inlineRequires = { blockList: Object.fromEntries(eager.map((file) => [file, true])) };
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' && inlineRequires },
});

const ICONS = 'lucide-react-native/icons/';
const ANIMATIONS = /react-native-web.+Animated.animations/;

function browserFileFor(name, importer) {
  // Zod's messages in 60 languages would be a twentieth of the first load.
  if (name === '../locales/index.js' && /node_modules.zod./.test(importer))
    return `${__dirname}/node_modules/zod/v4/locales/en.js`;
  // The same icons as plain SVG, which costs a third as much to draw.
  if (name.startsWith(ICONS))
    return `${__dirname}/node_modules/lucide-react/dist/esm/icons/${name.slice(ICONS.length)}.mjs`;
  // Paper asks for the native driver on every platform, and react-native-web would warn that browsers have none.
  if (name.endsWith('/NativeAnimatedHelper') && ANIMATIONS.test(importer))
    return require.resolve('./src/components/animationDriver.web.ts');
}

config.resolver.resolveRequest = (context, name, platform) => {
  const filePath = platform === 'web' && browserFileFor(name, context.originModulePath);
  return filePath ? { type: 'sourceFile', filePath } : context.resolveRequest(context, name, platform);
};

module.exports = config;
