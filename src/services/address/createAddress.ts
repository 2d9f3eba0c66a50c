import { Linking } from 'react-native';
import { APP_SCHEME, publisher } from '@/config/publisher';
import type { Address } from './Address';

export const createAddress = (): Address => ({
  appUrl: () => (publisher.appUrl ? `${publisher.appUrl}/` : `${APP_SCHEME}://`),
  initialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onOpened(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  forgetLink() {},
});
