import { distinctTitle, friendlyTitle } from '@/services/core/remix/defaultTitle';
import { createRemix, type Remix } from '@/services/core/remix/schema';
import { starterOf } from '@/services/core/remix/starter';
import { trackById } from '../catalogue/catalogue';
import { useSettings } from '../settings/settings';
import { openRemix } from './openRemix';
import { savedTitles } from './saved/savedRemixes';

/** Opens a new remix that already plays as a song. */
export function remixTrack(trackId: string): void {
  const track = trackById(trackId);
  if (!track) throw new Error(`The pack has no track "${trackId}"`);
  startNewRemix({ title: distinctTitle(track.title, ' remix', savedTitles()), ...starterOf(track) });
}

export function startNewRemix(fields: Partial<Remix> = {}): void {
  const { sensitivity } = useSettings.getState();
  openRemix(createRemix({ title: friendlyTitle(savedTitles()), sensitivity, ...fields }));
}
