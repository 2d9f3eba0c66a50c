import { createHash } from 'node:crypto';

/** The version of some terms, which follows their wording. */
export const versionOf = (text: string): string =>
  createHash('sha256').update(text).digest('hex').slice(0, 12);

/** Stands in for text that must be found again, but not kept. */
export const hashOf = (text: string): string => createHash('sha256').update(text).digest('base64url');
