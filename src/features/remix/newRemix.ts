import { friendlyTitle } from '@/services/remix/defaultTitle';
import { createRemix, type Remix } from '@/services/remix/schema';
import { useSettings } from '../settings/settings';
import { openRemix } from './openRemix';
import { savedTitles } from './saved/savedRemixes';

export function startNewRemix(fields: Partial<Remix> = {}): void {
  const { sensitivity } = useSettings.getState();
  openRemix(createRemix({ title: friendlyTitle(savedTitles()), sensitivity, ...fields }));
}
