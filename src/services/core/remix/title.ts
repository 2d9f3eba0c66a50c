import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '@/config/limits';

// Written as ranges, which every Hermes reads.
const CONTROLS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;
/** These would turn round the words that follow the title, too. */
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
/** Spaces, joiners, fillers, lone accents and selectors. Emoji and some scripts need them, but alone they show nothing. */
const BLANK =
  /^[\s\u00ad\u0300-\u036f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\ufff0-\ufffb\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]*$/u;

/** Pasted text as one plain line. It is empty if nothing of it would be seen. */
export function visibleLine(text: string): string {
  const line = text.replace(CONTROLS, ' ').replace(DIRECTION_OVERRIDES, '').trim();
  return BLANK.test(line) ? '' : line;
}

/** The one rule for titles of remixes and recordings, in forms and on the server. */
export const titleSchema = z
  .string()
  .overwrite(visibleLine)
  .min(1, 'Give it a title.')
  .refine(
    (title) => [...title].length <= MAX_TITLE_LENGTH,
    `Keep the title to ${MAX_TITLE_LENGTH} characters.`,
  );

/** For what is read and not typed. 1.0.0 stored titles that show nothing, and their work must still open. */
export const storedTitleSchema = z
  .string()
  .overwrite((title) => title.trim() && (visibleLine(title) || 'Untitled'))
  .pipe(titleSchema);
