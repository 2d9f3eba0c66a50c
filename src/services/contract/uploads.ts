import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '@/config/limits';

export const UPLOAD_CONTENT_TYPE = 'audio/flac';

export const uploadParamsSchema = z.object({
  uploadId: z.uuid().describe('Chosen by the app. Sending it again returns the first result.'),
});

export const uploadQuerySchema = z.object({
  title: z
    .string('Give the recording a title.')
    .trim()
    .min(1, 'Give the recording a title.')
    .max(MAX_TITLE_LENGTH, `A title has at most ${MAX_TITLE_LENGTH} characters.`)
    .regex(/^\P{Cc}*$/u, 'A title is one line of text.'),
  termsVersion: z
    .string('Accept the terms first.')
    .min(1, 'Accept the terms first.')
    .describe('The version of the terms that the user accepted.'),
});
