import { startPlayback } from './playback';
import { recordings } from './recordings';
import { recoverTakes } from './recovery';
import { useEndedTake } from './take';

export async function startRecordings(openReview: (recordingId: string) => void): Promise<void> {
  await recordings.load();
  startPlayback();
  useEndedTake.subscribe(({ recordingId }) => recordingId && openReview(recordingId));
  // The app does not wait for this: a take that cannot be mended yet must not keep the rest shut.
  void recoverTakes();
}
