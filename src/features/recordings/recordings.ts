import { useMemo } from 'react';
import { z } from 'zod';
import { storedTitleSchema } from '@/services/core/remix/title';
import { createRecordStore } from '../runtime/recordStore';

const recordingSchema = z.object({
  id: z.string().min(1),
  remixId: z.string().nullable(),
  title: storedTitleSchema,
  /** Relative to the app's folder, which iOS moves on every update. */
  fileUri: z.string().regex(/^takes\/[\w-]+\.flac$/),
  durationMs: z.number().nonnegative(),
  createdAt: z.iso.datetime({ offset: true }),
  /** `writing` until its file is sealed, then `unsaved` until it has been through Review. */
  status: z.enum(['writing', 'unsaved', 'saved']),
  /** What is played and sent. The file itself is never cut. */
  trim: z
    .object({ startMs: z.int().nonnegative(), endMs: z.int().positive() })
    .refine(({ startMs, endMs }) => startMs < endMs)
    .optional(),
  fadeOut: z.boolean().optional(),
  /** The tracks that it was made from. The first gives its cover. */
  trackIds: z.array(z.string()).optional(),
});

export type Recording = z.output<typeof recordingSchema>;

export const recordingKind = {
  name: 'recording',
  noun: 'recording',
  schema: recordingSchema,
};

export const recordings = createRecordStore(recordingKind);

export const everyRecording = (): Recording[] => [...recordings.useRecords.getState().values()];

export const unsealedRecording = (
  fields: Pick<Recording, 'id' | 'remixId' | 'title' | 'fileUri'>,
): Recording => ({
  ...fields,
  durationMs: 0,
  createdAt: new Date().toISOString(),
  status: 'writing',
});

export const newestFirst = (a: Recording, b: Recording): number =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** Every recording that can be played, newest first. */
export function useRecordings(): Recording[] {
  const all = recordings.useRecords();
  return useMemo(
    () => [...all.values()].filter(({ status }) => status !== 'writing').sort(newestFirst),
    [all],
  );
}

export const useRecording = (id: string): Recording | undefined =>
  recordings.useRecords((all) => all.get(id));
