import type { Track } from '@/services/core/pack/format';
import { trackById, tracksInRemix } from '../catalogue/catalogue';
import { useOpenRemix } from '../remix/openRemix';
import { remixOf, savedRemixes } from '../remix/saved/savedRemixes';
import { recordings, type Recording } from './recordings';

function trackIdsOfRemix(remixId: string | null): string[] {
  const open = useOpenRemix.getState().remix;
  const listed = remixId === null ? undefined : savedRemixes.get(remixId);
  const remix = open?.id === remixId ? open : listed && remixOf(listed);
  return remix ? tracksInRemix(remix).map(({ id }) => id) : [];
}

/** The tracks that a recording was made from, its cover's first. None if that is no longer known. */
export const tracksOf = ({ trackIds, remixId }: Recording): Track[] =>
  (trackIds ?? trackIdsOfRemix(remixId)).flatMap((trackId) => trackById(trackId) ?? []);

/** From now on the recording's cover is its own, whatever becomes of its remix. */
export async function keepSources(recording: Recording): Promise<void> {
  const trackIds = recording.trackIds ? [] : trackIdsOfRemix(recording.remixId);
  if (trackIds.length > 0) await recordings.change(recording.id, { trackIds });
}
