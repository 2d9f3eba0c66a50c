import { showNotice } from '@/components/notices';
import { services } from '../runtime/services';
import { startPlayback } from './playback';
import { recordings } from './recordings';
import { recoverTakes } from './recovery';
import { keepSources } from './sources';
import { useEndedTake } from './take';
import { removeStaleCopies } from './trimmedSound';

const PRIVATE_WINDOW_WARNING =
  'This private window forgets your recordings when it closes. Share or download any that you want to keep.';

/** Said once, as the first recording opens. */
function warnOfPrivateWindow(): void {
  const stopListening = useEndedTake.subscribe(async () => {
    stopListening();
    if (await services().takeFiles.isTemporary()) showNotice(PRIVATE_WINDOW_WARNING);
  });
}

export async function startRecordings(openReview: (recordingId: string) => void): Promise<void> {
  await recordings.load();
  startPlayback();
  warnOfPrivateWindow();
  useEndedTake.subscribe(({ recordingId }) => {
    const ended = recordingId && recordings.get(recordingId);
    if (!ended) return;
    void keepSources(ended);
    openReview(ended.id);
  });
  void removeStaleCopies();
  // The app does not wait for this: a take that cannot be mended yet must not keep the rest shut.
  void recoverTakes();
}
