import type { Track } from '@/services/core/pack/format';
import { distinctTitle, friendlyTitle } from '@/services/core/remix/defaultTitle';
import { createRemix, type Remix } from '@/services/core/remix/schema';
import { starterOf } from '@/services/core/remix/starter';
import { useSettings } from '../settings/settings';
import { openRemix } from './openRemix';
import { copyOf } from './saved/copyOf';
import { savedTitles } from './saved/savedRemixes';

const starters = new WeakMap<Track, Remix>();

/** Laying out a song takes a while, so a track's page asks for it ahead of the tap. */
export function starterFor(track: Track): Remix {
  if (!starters.has(track)) starters.set(track, createRemix(starterOf(track)));
  return starters.get(track)!;
}

/** Opens a new remix that already plays as a song. */
export function remixTrack(track: Track): void {
  const title = distinctTitle(track.title, ' remix', savedTitles());
  openRemix({ ...copyOf(starterFor(track)), title, sensitivity: useSettings.getState().sensitivity });
}

export function startNewRemix(fields: Partial<Remix> = {}): void {
  const { sensitivity } = useSettings.getState();
  openRemix(createRemix({ title: friendlyTitle(savedTitles()), sensitivity, ...fields }));
}
