import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { showNotice } from '@/components/notices';
import { entrySchema, type Entry } from '@/services/core/contract/contest';
import { signedInUserId, useAccount } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import { createRecordStore } from '../runtime/recordStore';
import { services } from '../runtime/services';
import { REFRESH_MS } from './contest';

const contestEntrySchema = z.object({
  /** Also the upload's id at the server, so it stays the same through every retry. */
  id: z.uuid(),
  contestId: z.string(),
  contest: entrySchema.shape.contest,
  /** Null for an entry that was made on another device. */
  recordingId: z.string().nullable(),
  title: z.string(),
  durationMs: z.number(),
  /** Set once the server holds it, which uses up the one entry. A refused file has none. */
  remoteId: z.string().nullable(),
  acceptedTerms: z.boolean(),
  termsVersion: z.string().nullable(),
  status: z.enum(['draft', 'submitting', 'submitted', 'rejected', 'winner', 'failed']),
  /** Why it was rejected or failed. */
  reason: z.string().nullable(),
  submittedAt: z.iso.datetime().nullable(),
  /** A win heads the Contest tab until the winner puts it away. */
  winSeen: z.boolean(),
});

export type ContestEntry = z.output<typeof contestEntrySchema>;

/** The connected account's entries by contest id: there is one a contest. */
export const entries = createRecordStore({
  name: 'entry',
  noun: 'contest entry',
  schema: contestEntrySchema,
});

export const allEntries = (): ContestEntry[] => [...entries.useRecords.getState().values()];

/** Those that were sent or tried, the latest contest first. */
export const begunEntries = (all: ReadonlyMap<string, ContestEntry>): ContestEntry[] =>
  [...all.values()]
    .filter(({ status }) => status !== 'draft')
    .sort((a, b) => b.contest.awardAt.localeCompare(a.contest.awardAt));

export const useEntry = (contestId: string | undefined) =>
  entries.useRecords((all) => (contestId ? all.get(contestId) : undefined));

/** Takes the server's word for an entry. */
export function adoptEntry({ id, uploadId, contest, ...remote }: Entry): void {
  const known = entries.get(contest.id);
  const local = known?.id === uploadId ? known : undefined;
  if (remote.status === 'winner' && local?.status === 'submitted') showNotice(`You won ${contest.title}!`);
  void entries.put(contest.id, {
    ...remote,
    id: uploadId,
    remoteId: id,
    contestId: contest.id,
    contest,
    recordingId: local?.recordingId ?? null,
    acceptedTerms: true,
    termsVersion: local?.termsVersion ?? null,
    winSeen: local?.winSeen ?? false,
  });
}

export const ENTRIES = 'entries';

export const entriesQuery = (userId: string | undefined) => ({
  queryKey: [ENTRIES, userId],
  async queryFn(): Promise<Entry[]> {
    const heldBefore = allEntries().filter(({ remoteId }) => remoteId !== null);
    const remote = await services().online.server.getMyEntries();
    if (signedInUserId('contest') !== userId) return remote;
    for (const { contestId } of heldBefore) {
      if (!remote.some(({ contest }) => contest.id === contestId)) void entries.remove(contestId);
    }
    remote.forEach(adoptEntry);
    return remote;
  },
  refetchInterval: REFRESH_MS,
});

/** Keeps `entries` in step with the server while signed in and in sight. */
export function useEntriesQuery(inSight = true) {
  const { account, signedIn } = useAccount('contest');
  return useQuery(
    { ...entriesQuery(account?.userId), enabled: signedIn, subscribed: inSight },
    queryClient(),
  );
}
