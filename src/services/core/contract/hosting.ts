import { z } from 'zod';
import { titleSchema } from '../remix/title';
import { uploadQuerySchema } from './uploads';

export const hostedTakeSchema = z.object({
  uploadId: z.uuid(),
  title: z.string(),
  url: z.url().describe('The listen page. Anyone who has this link can hear the recording.'),
  durationMs: z.int(),
  sizeBytes: z.int(),
  createdAt: z.iso.datetime(),
  hasRemixLink: z.boolean().optional().describe('Whether the listen page offers “Remix it”.'),
});
export type HostedTake = z.output<typeof hostedTakeSchema>;

export const hostedTakesSchema = z.object({
  takes: z.array(hostedTakeSchema),
  removedUploadIds: z
    .array(z.uuid())
    .default([])
    .describe('Recordings that an operator removed. Their sound is refused as takenDown, under any id.'),
  usedBytes: z.int(),
  quotaBytes: z.int(),
});

export const hostedTakeQuerySchema = uploadQuerySchema.extend({
  trackId: z.string().max(200).optional().describe('The track whose cover the listen page shows.'),
});

export const MAX_REMIX_LINK_LENGTH = 32_000;

/** What is left out stays as it is. */
export const takeChangesSchema = z.object({
  title: titleSchema.optional(),
  remixLink: z
    .string()
    .max(MAX_REMIX_LINK_LENGTH, 'This remix is too large for a link.')
    .regex(/^[\w.~-]*$/, 'This is not the text of a remix link.')
    .optional()
    .describe('The text after a remix link’s #. An empty one takes the link away.'),
});
export type TakeChanges = z.output<typeof takeChangesSchema>;
