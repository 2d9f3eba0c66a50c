import { queryOptions, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { contestSchema } from '@/services/contract/contest';
import { aboutQuery } from '../accounts/about';
import { queryClient } from '../accounts/queryClient';
import { keptRecords } from '../runtime/keptRecords';
import { services } from '../runtime/services';

export const REFRESH_MS = 60_000;

const newsSchema = z.object({
  contest: contestSchema.nullable(),
  /** The server's clock less the device's. The server's decides the deadline. */
  clockOffsetMs: z.number(),
});
export type ContestNews = z.output<typeof newsSchema>;

export const lastNews = keptRecords({ name: 'contest', noun: 'copy of the contest', schema: newsSchema });

async function fetchNews(): Promise<ContestNews> {
  const about = await queryClient.fetchQuery(aboutQuery);
  if (!about.accounts) return { contest: null, clockOffsetMs: 0 };
  const { contest, now } = await services().online.server.getOpenContest();
  return { contest, clockOffsetMs: Date.parse(now) - Date.now() };
}

export const contestQuery = queryOptions({
  queryKey: ['contest'],
  async queryFn(): Promise<ContestNews | undefined> {
    const news = await fetchNews();
    void lastNews.put('last', news);
    return news;
  },
  initialData: () => lastNews.get('last'),
  initialDataUpdatedAt: 0,
  refetchInterval: REFRESH_MS,
});

/** The contest as last heard, kept fresh for as long as it is in sight. */
export const useContest = (inSight = true) => useQuery({ ...contestQuery, subscribed: inSight }, queryClient);
