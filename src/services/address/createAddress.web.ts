import { publisher } from '@/config/publisher';
import type { Address } from './Address';
import { appUrl } from './appUrl.web';

export const createAddress = (): Address => ({
  appUrl: () => (publisher.appUrl ? `${publisher.appUrl}/` : appUrl()),
  initialUrl: async () => location.href,
  onOpened(listener) {
    const listening = new AbortController();
    addEventListener('hashchange', ({ newURL }) => listener(newURL), listening);
    return () => listening.abort();
  },
  forgetLink: () => history.replaceState(null, '', location.pathname + location.search),
});
