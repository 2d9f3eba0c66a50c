import { queryOptions, useQuery } from '@tanstack/react-query';
import { aboutSchema, type About } from '@/services/core/contract/service';
import { services } from '../runtime/services';
import { persistedQuery } from './persistedQuery';
import { queryClient } from './queryClient';

export const lastAbout = persistedQuery('about', 'copy of the server’s settings', aboutSchema);

export const aboutQuery = queryOptions<About>({
  ...lastAbout.options,
  queryFn: () => services().online.server.getAbout(),
});

/** What our server offers: as last heard at once, and as it is now once it has answered. */
export function useAbout() {
  const query = useQuery(aboutQuery, queryClient());
  return { ...query, about: query.data };
}
