import { createHash } from 'node:crypto';

/** The version of some terms, which follows their wording. */
export const versionOf = (text: string): string =>
  createHash('sha256').update(text).digest('hex').slice(0, 12);
