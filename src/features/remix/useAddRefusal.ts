import { capRefusal } from '@/services/remix/addLoop';
import { REFUSAL_MESSAGES } from '@/services/remix/refusal';
import { catalogue } from '../catalogue/catalogue';
import { useOpenRemix } from './openRemix';

/** The words for the cap that keeps any of these loops out of the open remix. Null while there is none. */
export function useAddRefusal(loopIds: string[]): string | null {
  const refusal = useOpenRemix(
    ({ remix }) => remix && loopIds.map((loopId) => capRefusal(remix, loopId, catalogue())).find(Boolean),
  );
  return refusal ? REFUSAL_MESSAGES[refusal] : null;
}
