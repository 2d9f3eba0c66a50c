import { createRemix, type Remix } from '@/services/remix/schema';
import { useSettings } from '../settings/settings';
import { openRemix } from './openRemix';

export function startNewRemix(fields: Partial<Remix> = {}): void {
  openRemix(createRemix({ sensitivity: useSettings.getState().sensitivity, ...fields }));
}
