// Expo compiles this file alone; tsx compiles what it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { APP_SCHEME, checkReadyForStores, publisher } from './src/config/publisher';
import { colors } from './src/config/theme';

/** Android's AsyncStorage holds 6 MB unless told otherwise, which a few hundred remixes would fill. */
const STORAGE_LIMIT_MB = 200;

const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

if (process.env.EAS_BUILD_PROFILE === 'store') checkReadyForStores(publisher);

/** Links at this address open in the app, once the site vouches for it. See docs/publishers/publishing.md. */
const site = publisher.appUrl?.startsWith('https:') ? new URL(`${publisher.appUrl}/`) : null;

const config: ExpoConfig = {
  name: publisher.appName,
  slug: 'music-remix',
  scheme: APP_SCHEME,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.ground,
  ios: {
    bundleIdentifier: publisher.bundleId,
    associatedDomains: site ? [`applinks:${site.host}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: publisher.bundleId,
    intentFilters: site
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: site.host, path: site.pathname },
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: colors.ground,
    },
    // Without the second, expo-sensors reads the tilt five times a second. Neither is ever asked of the user.
    permissions: permissions('INTERNET', 'HIGH_SAMPLING_RATE_SENSORS'),
    // Expo's template and the libraries ask for these on behalf of features that the app does not use.
    blockedPermissions: permissions(
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ),
  },
  // Without it, most taps render far more than they change.
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.ground }],
    ['expo-sensors', { motionPermission: 'Tilting the phone bends the effects on your remix.' }],
    [
      'react-native-audio-api',
      // Sound stops when the app is left, and FLAC is the only format.
      {
        // Apple refuses an upload whose libraries name the microphone and give no reason. It is never asked for.
        iosMicrophonePermission:
          'This app never uses the microphone. Recordings are made from the remix itself.',
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
  return { ...gradle, modResults: [...others, { type: 'property', key, value: String(STORAGE_LIMIT_MB) }] };
});
