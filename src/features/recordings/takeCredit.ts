import { publisher } from '@/config/publisher';
import type { TakeCredit } from '@/services/files/TakeFiles';
import { creditLine } from '@/services/pack/credit';
import { catalogue } from '../catalogue/catalogue';

export function takeCredit(): TakeCredit {
  const { artist } = catalogue();
  return { artist, line: creditLine(artist, publisher.appName) };
}
