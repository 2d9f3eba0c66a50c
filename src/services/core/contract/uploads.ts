import { z } from 'zod';
import { titleSchema } from '../remix/title';

export const UPLOAD_CONTENT_TYPE = 'audio/flac';

export const uploadParamsSchema = z.object({
  uploadId: z.uuid().describe('Chosen by the app. Sending it again returns the first result.'),
});

export const uploadQuerySchema = z.object({
  title: titleSchema,
  termsVersion: z
    .string('Accept the terms first.')
    .min(1, 'Accept the terms first.')
    .describe('The version of the terms that the user accepted.'),
});

export const MAX_STANDINGS = 100;

export const standingsQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(z.uuid()).max(MAX_STANDINGS))
    .describe('Upload ids, with commas between. Only the app that chose one knows it.'),
});

export const standingsSchema = z.record(z.string(), z.enum(['held', 'removed', 'gone']));
export type Standings = z.output<typeof standingsSchema>;
