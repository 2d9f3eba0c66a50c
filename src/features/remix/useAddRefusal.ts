import { capRefusal } from '@/services/remix/addLoop';
import { REFUSAL_MESSAGES } from '@/services/remix/refusal';
import { catalogue } from '../catalogue/catalogue';
import { useOpenRemix } from './openRemix';

/** The words for the cap that keeps a loop out of the open remix, or null while it may be added. */
export function useAddRefusal(loopId: string): string | null {
  const refusal = useOpenRemix(({ remix }) => remix && capRefusal(remix, loopId, catalogue()));
  return refusal && REFUSAL_MESSAGES[refusal];
}
