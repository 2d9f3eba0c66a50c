import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@/config/routes';

/** Each page's address, so that a reload or the browser's Back keeps the user's place. */
export const links: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Library: '', Studio: 'studio', MyRemixes: 'remixes', Contest: 'contest' } },
      TrackDetail: 'tracks/:trackId',
      RecordingReview: 'recordings/:recordingId',
      Settings: 'settings',
    },
  },
};
