import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { addLoop } from '@/services/remix/addLoop';
import { catalogue } from '../catalogue/catalogue';
import { startNewRemix } from './newRemix';
import { editRemix, useOpenRemix } from './openRemix';

/** The clip that was added last, from whichever page, so that the grid can bring it into view. */
export const useAddedClipId = create<string | null>(() => null);

/** Adds a loop to the open remix, or to a new one. Shows why when it is refused. */
export function addToRemix(loopId: string): void {
  const entry = catalogue().entries.get(loopId);
  if (!entry) throw new Error(`The pack has no loop "${loopId}"`);
  if (!useOpenRemix.getState().remix) startNewRemix();
  const clipId = uuid();
  if (editRemix(addLoop(entry.loop, catalogue(), clipId))) useAddedClipId.setState(clipId);
}
