import { distinctTitle } from '@/services/remix/defaultTitle';
import { starterOf } from '@/services/remix/starter';
import { catalogue } from '../catalogue/catalogue';
import { startNewRemix } from './newRemix';
import { savedTitles } from './saved/savedRemixes';

/** Opens a new remix that already plays as a song. */
export function remixTrack(trackId: string): void {
  const track = catalogue().tracks.find(({ id }) => id === trackId);
  if (!track) throw new Error(`The pack has no track "${trackId}"`);
  startNewRemix({ title: distinctTitle(track.title, ' remix', savedTitles()), ...starterOf(track) });
}
