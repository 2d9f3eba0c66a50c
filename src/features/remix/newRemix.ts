import { friendlyTitle } from '@/services/remix/defaultTitle';
import { createRemix, type Remix } from '@/services/remix/schema';
import { useSettings } from '../settings/settings';
import { openRemix, useOpenRemix } from './openRemix';

export const takenTitles = (): Set<string> => new Set([useOpenRemix.getState().remix?.title ?? '']);

export function startNewRemix(fields: Partial<Remix> = {}): void {
  const { sensitivity } = useSettings.getState();
  openRemix(createRemix({ title: friendlyTitle(takenTitles()), sensitivity, ...fields }));
}
