import { QueryClient } from '@tanstack/react-query';
import { onLaunchEnd, perLaunch } from '../runtime/launchState';

/** A failure is shown at once with Retry, so nothing is retried or held back unseen. */
export const queryClient = perLaunch(() => {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
    },
  });
  client.mount();
  onLaunchEnd(() => client.unmount());
  return client;
});
