import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { showNotice } from '@/components/notices';
import { entrySchema, type Entry } from '@/services/core/contract/contest';
import { signedInUserId, useAccount } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import { createRecordStore } from '../runtime/recordStore';
import { services } from '../runtime/services';
import { failureFromWords, uploadStateSchema } from '../uploads/uploadState';
import { REFRESH_MS } from './contest';

const receiptSchema = entrySchema
  .pick({ status: true, reason: true, submittedAt: true })
  .extend({ remoteId: z.string() });

const contestEntrySchema = z.object({
  /** Also the upload's id at the server. */
  id: z.uuid(),
  contestId: z.string(),
  contest: entrySchema.shape.contest,
  /** Null for an entry that was made on another device. */
  recordingId: z.string().nullable(),
  title: z.string(),
  durationMs: z.number(),
  /** Who accepted the rules, and which version of them. Null for nobody who was signed in here. */
  consent: z.object({ userId: z.string(), termsVersion: z.string() }).nullable(),
  /** Once it is done the server holds it, which uses up the one entry. */
  upload: uploadStateSchema(receiptSchema),
  /** A win heads the Contest tab until the winner puts it away. */
  winSeen: z.boolean(),
});

export type ContestEntry = z.output<typeof contestEntrySchema>;
export type EntryReceipt = z.output<typeof receiptSchema>;

const STATUS_OF_VERSION_1: Record<string, string> = { draft: 'pending', submitting: 'uploading' };

/** The connected account's entries by contest id: there is one a contest. */
export const entries = createRecordStore({
  name: 'entry',
  noun: 'contest entry',
  schema: contestEntrySchema,
  migrations: [
    ({ status, reason, remoteId, submittedAt, ...entry }) => ({
      ...entry,
      consent: null,
      upload: {
        status: remoteId ? 'done' : (STATUS_OF_VERSION_1[String(status)] ?? 'failed'),
        checkpoint: null,
        receipt: { remoteId, status, reason, submittedAt },
        failure: failureFromWords(reason, status === 'rejected'),
      },
    }),
  ],
});

/** Undefined unless the server holds the entry. */
export const receiptOf = (entry: ContestEntry | undefined): EntryReceipt | undefined =>
  entry?.upload.status === 'done' ? entry.upload.receipt : undefined;

export const receiptFor = ({ id, status, reason, submittedAt }: Entry): EntryReceipt => ({
  remoteId: id,
  status,
  reason,
  submittedAt,
});

export const allEntries = (): ContestEntry[] => [...entries.useRecords.getState().values()];

/** Those that were sent or tried, the latest contest first. */
export const begunEntries = (all: ReadonlyMap<string, ContestEntry>): ContestEntry[] =>
  [...all.values()]
    .filter(({ upload }) => upload.status !== 'pending')
    .sort((a, b) => b.contest.awardAt.localeCompare(a.contest.awardAt));

export const useEntry = (contestId: string | undefined) =>
  entries.useRecords((all) => (contestId ? all.get(contestId) : undefined));

/** Takes the server's word for an entry. */
function adoptEntry(remote: Entry): void {
  const { uploadId, contest, title, durationMs } = remote;
  const known = entries.get(contest.id);
  const local = known?.id === uploadId ? known : undefined;
  if (remote.status === 'winner' && receiptOf(local)?.status === 'submitted')
    showNotice(`You won ${contest.title}!`);
  if (known && !local && !receiptOf(known)) {
    showNotice(
      `“${known.title}” was not entered. You have already entered “${title}”, and there is one entry each.`,
    );
  }
  void entries.put(contest.id, {
    id: uploadId,
    contestId: contest.id,
    contest,
    title,
    durationMs,
    recordingId: local?.recordingId ?? null,
    consent: local?.consent ?? null,
    winSeen: local?.winSeen ?? false,
    upload: { status: 'done', receipt: receiptFor(remote) },
  });
}

export const ENTRIES = 'entries';

export const entriesQuery = (userId: string | undefined) => ({
  queryKey: [ENTRIES, userId],
  async queryFn(): Promise<Entry[]> {
    const heldBefore = allEntries().filter(receiptOf);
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
