import { queryOptions, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { contestSchema } from '@/services/core/contract/contest';
import { aboutQuery } from '../accounts/about';
import { persistedQuery } from '../accounts/persistedQuery';
import { queryClient } from '../accounts/queryClient';
import { services } from '../runtime/services';

export const REFRESH_MS = 60_000;

const snapshotSchema = z.object({
  contest: contestSchema.nullable(),
  /** The server's clock less the device's. The server's decides the deadline. */
  clockOffsetMs: z.number(),
});
export type ContestSnapshot = z.output<typeof snapshotSchema>;

export const lastContest = persistedQuery('contest', 'copy of the contest', snapshotSchema);

async function fetchSnapshot(): Promise<ContestSnapshot> {
  const about = await queryClient().fetchQuery(aboutQuery);
  if (!about.accounts) return { contest: null, clockOffsetMs: 0 };
  const { contest, now } = await services().online.server.getOpenContest();
  return { contest, clockOffsetMs: Date.parse(now) - Date.now() };
}

export const contestQuery = queryOptions<ContestSnapshot>({
  ...lastContest.options,
  queryFn: fetchSnapshot,
  refetchInterval: REFRESH_MS,
});

/** The contest as last heard, kept fresh for as long as it is in sight. */
export const useContest = (inSight = true) =>
  useQuery({ ...contestQuery, subscribed: inSight }, queryClient());
