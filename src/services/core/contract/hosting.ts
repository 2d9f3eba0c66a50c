import { z } from 'zod';
import { uploadQuerySchema } from './uploads';

export const hostedTakeSchema = z.object({
  uploadId: z.uuid(),
  title: z.string(),
  url: z.url().describe('The listen page. Anyone who has this link can hear the take.'),
  durationMs: z.int(),
  sizeBytes: z.int(),
  createdAt: z.iso.datetime(),
});
export type HostedTake = z.output<typeof hostedTakeSchema>;

export const hostedTakesSchema = z.object({
  takes: z.array(hostedTakeSchema),
  usedBytes: z.int(),
  quotaBytes: z.int(),
});

export const hostedTakeQuerySchema = uploadQuerySchema.extend({
  trackId: z.string().max(200).optional().describe('The track whose cover the listen page shows.'),
});
