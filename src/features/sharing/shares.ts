import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import type { SignInService } from '@/services/core/contract/oauth';
import { AUDIENCES } from '@/services/online/Uploader';
import { accounts, useAccount } from '../accounts/accounts';
import { createRecordStore } from '../runtime/recordStore';
import { failureFromWords, NOT_SENT, uploadStateSchema } from '../uploads/uploadState';

const DESTINATIONS = ['mastodon', 'soundCloud', 'listenLink'] as const;
type Destination = (typeof DESTINATIONS)[number];

export const DESTINATION_FACTS = {
  mastodon: { service: 'social', done: 'Posted on Mastodon', failed: 'Not posted' },
  soundCloud: { service: 'audioService', done: 'On SoundCloud', failed: 'Upload failed' },
  listenLink: { service: 'contest', done: 'Link is live', failed: 'Upload failed' },
} as const satisfies Record<Destination, { service: SignInService; done: string; failed: string }>;

const receiptSchema = z.object({
  remoteUrl: z.string(),
  asFirstSent: z.boolean().optional(),
  /** What a listen page was last told, so that a change made offline reaches it later. */
  page: z.object({ title: z.string(), offersRemix: z.boolean() }).optional(),
});

const shareRecordSchema = z.object({
  /** Also the upload's id at the service. */
  id: z.uuid(),
  recordingId: z.string(),
  target: z.enum(['social', 'audioService']),
  destination: z.enum(DESTINATIONS),
  /** Null until somebody has signed in to send it. */
  userId: z.string().nullable(),
  words: z.string(),
  audience: z.enum(AUDIENCES).nullable(),
  /** Whether its listen page may offer "Remix it". */
  offersRemix: z.boolean().default(false),
  upload: uploadStateSchema(receiptSchema),
});

export type ShareRecord = z.output<typeof shareRecordSchema>;
export type ShareReceipt = z.output<typeof receiptSchema>;
export type ShareTarget = ShareRecord['target'];

/** A recording has one record for each destination and account. */
export type Slot = Pick<ShareRecord, 'recordingId' | 'target' | 'destination'>;

export const shares = createRecordStore({
  name: 'share',
  noun: 'share record',
  schema: shareRecordSchema,
  migrations: [
    ({ status, remoteUrl, error, checkpoint, ...share }) => ({
      ...share,
      upload: { status, checkpoint, receipt: { remoteUrl }, failure: failureFromWords(error) },
    }),
  ],
});

type Shares = ReadonlyMap<string, ShareRecord>;

export const allShares = (): ShareRecord[] => [...shares.useRecords.getState().values()];

/** The key in storage. Older records have another than their id. */
const keyOf = (id: string): string =>
  [...shares.useRecords.getState()].find(([, share]) => share.id === id)?.[0] ?? id;

export const shareById = (id: string): ShareRecord | undefined => shares.get(keyOf(id));
export const changeShare = (id: string, fields: Partial<ShareRecord>): void =>
  void shares.change(keyOf(id), fields);

/** That account's record, or else one that belongs to nobody yet. Another account's is never shown. */
function shareIn(all: Shares, { recordingId, destination }: Omit<Slot, 'target'>, userId?: string) {
  const inSlot = [...all.values()].filter(
    (share) => share.recordingId === recordingId && share.destination === destination,
  );
  return inSlot.find((share) => share.userId === userId) ?? inSlot.find((share) => share.userId === null);
}

export function useShare(slot: Omit<Slot, 'target'>): ShareRecord | undefined {
  const userId = useAccount(DESTINATION_FACTS[slot.destination].service).account?.userId;
  return shares.useRecords((all) => shareIn(all, slot, userId));
}

export const shareOf = (slot: Slot): ShareRecord | undefined =>
  shareIn(
    shares.useRecords.getState(),
    slot,
    accounts.get(DESTINATION_FACTS[slot.destination].service)?.userId,
  );

/** Changes the connected account's record for the slot, which begins as pending. */
export function noteShare(slot: Slot, fields: Partial<ShareRecord>): ShareRecord {
  const record: ShareRecord = {
    id: uuid(),
    words: '',
    audience: null,
    offersRemix: false,
    upload: NOT_SENT,
    ...shareOf(slot),
    ...slot,
    userId: accounts.get(DESTINATION_FACTS[slot.destination].service)?.userId ?? null,
    ...fields,
  };
  void shares.put(keyOf(record.id), record);
  return record;
}

export function forgetShares(matches: (share: ShareRecord) => boolean): void {
  for (const share of allShares().filter(matches)) void shares.remove(keyOf(share.id));
}
