import { publisher } from '@/config/publisher';
import { creditLine } from '@/services/core/pack/credit';
import type { TakeCredit } from '@/services/files/TakeFiles';
import { catalogue } from '../catalogue/catalogue';

export function takeCredit(): TakeCredit {
  const { artist } = catalogue();
  return { artist, line: creditLine(artist, publisher.appName) };
}

/** What a share sheet is given beside, or in place of, a file. */
export const textToShare = (title: string, url?: string | null): string =>
  [`“${title}”`, takeCredit().line, url].filter(Boolean).join('\n');
