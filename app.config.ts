// Expo compiles this file alone; tsx compiles what it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_SCHEME, publisher } from './src/config/publisher';

const config: ExpoConfig = {
  name: publisher.appName,
  slug: 'music-remix',
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
};

export default config;
