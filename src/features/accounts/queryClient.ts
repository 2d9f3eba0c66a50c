import { QueryClient } from '@tanstack/react-query';

/** A failure is shown at once with Retry, so nothing is retried or held back unseen. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
  },
});
