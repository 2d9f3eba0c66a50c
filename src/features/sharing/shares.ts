import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import type { SignInService } from '@/services/core/contract/oauth';
import { AUDIENCES } from '@/services/online/Uploader';
import { createRecordStore } from '../runtime/recordStore';

export const DESTINATIONS = ['mastodon', 'soundCloud', 'listenLink'] as const;
type Destination = (typeof DESTINATIONS)[number];

export const DESTINATION_FACTS = {
  mastodon: { service: 'social', done: 'Posted on Mastodon', failed: 'Not posted' },
  soundCloud: { service: 'audioService', done: 'On SoundCloud', failed: 'Upload failed' },
  listenLink: { service: 'contest', done: 'Link is live', failed: 'Upload failed' },
} as const satisfies Record<Destination, { service: SignInService; done: string; failed: string }>;

const shareRecordSchema = z.object({
  /** Also the upload's id at the service, so it stays the same through every retry. */
  id: z.uuid(),
  recordingId: z.string(),
  target: z.enum(['social', 'audioService']),
  destination: z.enum(DESTINATIONS),
  status: z.enum(['pending', 'uploading', 'done', 'failed']),
  remoteUrl: z.string().nullable(),
  error: z.string().nullable(),
  /** Whose account the last try used. */
  userId: z.string().nullable(),
  checkpoint: z.string().nullable(),
  words: z.string(),
  audience: z.enum(AUDIENCES).nullable(),
});

export type ShareRecord = z.output<typeof shareRecordSchema>;
export type ShareTarget = ShareRecord['target'];

/** A recording has one record for each destination. */
export type Slot = Pick<ShareRecord, 'recordingId' | 'target' | 'destination'>;

export const shares = createRecordStore({ name: 'share', noun: 'share record', schema: shareRecordSchema });

export const keyOf = ({ recordingId, destination }: Omit<Slot, 'target'>): string =>
  `${recordingId}.${destination}`;

export const allShares = (): ShareRecord[] => [...shares.useRecords.getState().values()];

export const useShare = (slot: Omit<Slot, 'target'>) => shares.useRecords((all) => all.get(keyOf(slot)));

/** Changes the slot's record, which begins as pending. */
export function noteShare(slot: Slot, fields: Partial<ShareRecord>): ShareRecord {
  const record: ShareRecord = {
    id: uuid(),
    status: 'pending',
    remoteUrl: null,
    error: null,
    userId: null,
    checkpoint: null,
    words: '',
    audience: null,
    ...shares.get(keyOf(slot)),
    ...slot,
    ...fields,
  };
  void shares.put(keyOf(slot), record);
  return record;
}

export function forgetShares(matches: (share: ShareRecord) => boolean): void {
  for (const share of allShares().filter(matches)) void shares.remove(keyOf(share));
}
