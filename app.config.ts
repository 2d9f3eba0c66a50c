import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Music Remix',
  slug: 'music-remix',
  scheme: 'musicremix',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  web: { output: 'single' },
};

export default config;
