import { v4 as uuid } from 'uuid';
import { addLoop, capRefusal } from '@/services/core/remix/addLoop';
import { REFUSAL_MESSAGES } from '@/services/core/remix/refusal';
import { catalogue } from '../catalogue/catalogue';
import { launchStore } from '../runtime/launchState';
import { startNewRemix } from './newRemix';
import { editRemix, useOpenRemix } from './openRemix';

/** The words for the cap that keeps any of these loops out of the open remix. Null while there is none. */
export function useAddRefusal(loopIds: string[]): string | null {
  const refusal = useOpenRemix(
    ({ remix }) => remix && loopIds.map((loopId) => capRefusal(remix, loopId, catalogue())).find(Boolean),
  );
  return refusal ? REFUSAL_MESSAGES[refusal] : null;
}

/** The clip that was added last, from whichever page, so that the grid can bring it into view. */
export const useAddedClipId = launchStore<string | null>(() => null);

/** Adds a loop to the open remix, or to a new one. Shows why when it is refused. */
export function addToRemix(loopId: string): void {
  const entry = catalogue().entries.get(loopId);
  if (!entry) throw new Error(`The pack has no loop "${loopId}"`);
  if (!useOpenRemix.getState().remix) startNewRemix();
  const clipId = uuid();
  if (editRemix(addLoop(entry.loop, catalogue(), clipId))) useAddedClipId.setState(clipId);
}
