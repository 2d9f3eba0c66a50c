import { useState } from 'react';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { titleSchema } from '@/services/core/remix/title';

/** A title being typed: `title` is what would be kept, if it is valid, and `field` goes to a TextField. */
export function useTitleField(initial: string) {
  const [text, setText] = useState(initial);
  const { data: title, error } = titleSchema.safeParse(text);
  return {
    title,
    field: {
      label: 'Title',
      value: text,
      onChangeText: setText,
      error: error?.issues[0].message,
      hint: `${[...text.trim()].length} of ${MAX_TITLE_LENGTH} characters`,
      returnKeyType: 'done',
      selectTextOnFocus: true,
    } as const,
  };
}
