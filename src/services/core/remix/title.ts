import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '@/config/limits';

/** The one rule for titles of remixes and recordings, in forms and on the server. */
export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Give it a title.')
  .refine(
    (title) => [...title].length <= MAX_TITLE_LENGTH,
    `Keep the title to ${MAX_TITLE_LENGTH} characters.`,
  );
