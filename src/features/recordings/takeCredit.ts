import { publisher } from '@/config/publisher';
import { creditLine } from '@/services/core/pack/credit';
import type { TakeCredit } from '@/services/files/TakeFiles';
import { catalogue } from '../catalogue/catalogue';

export function takeCredit(): TakeCredit {
  const { artist } = catalogue();
  return { artist, line: creditLine(artist, publisher.appName) };
}
