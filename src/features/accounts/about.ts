import { queryOptions, useQuery } from '@tanstack/react-query';
import { aboutSchema, type About } from '@/services/contract/service';
import { keptRecords } from '../runtime/keptRecords';
import { services } from '../runtime/services';
import { queryClient } from './queryClient';

export const lastAbout = keptRecords({
  name: 'about',
  noun: 'copy of the server’s settings',
  schema: aboutSchema,
});

export const aboutQuery = queryOptions({
  queryKey: ['about'],
  async queryFn(): Promise<About> {
    const about = await services().online.server.getAbout();
    void lastAbout.put('last', about);
    return about;
  },
  initialData: () => lastAbout.get('last'),
  initialDataUpdatedAt: 0,
});

/** What our server offers: as last heard at once, and as it is now once it has answered. */
export function useAbout() {
  const query = useQuery(aboutQuery, queryClient);
  // It has no data until the server has answered once, whatever `initialData` tells the compiler.
  return { ...query, about: query.data as About | undefined };
}
