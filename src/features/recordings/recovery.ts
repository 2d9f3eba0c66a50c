import { showNotice } from '@/components/notices';
import { takeUri } from '@/services/files/takePaths';
import { services } from '../runtime/services';
import { everyRecording, newestFirst, recordings, unsealedRecording, type Recording } from './recordings';
import { sealTake, whileWriting } from './sealTake';
import { useEndedTake } from './take';

/** A take's sound is too dear to lose because its record is damaged, or never got stored. It gets a new one. */
const adopt = (takeId: string) =>
  whileWriting(takeId, async () => {
    const reading = await recordings.readStored(takeId);
    if (reading && reading.flaw !== 'damaged') return;
    // A damaged record stays as it is, so the new one needs another key.
    const id = reading ? `${takeId}-recovered` : takeId;
    void recordings.put(
      id,
      unsealedRecording({ id, fileUri: takeUri(takeId), remixId: null, title: 'Recovered recording' }),
    );
  });

async function adoptStrayFiles(): Promise<void> {
  const takeIds = await services().takeFiles.takeIds();
  const known = new Set(everyRecording().map(({ fileUri }) => fileUri));
  await Promise.all(takeIds.filter((takeId) => !known.has(takeUri(takeId))).map(adopt));
}

/** Resolves once the take can be heard, or has turned out to be empty or still under way. */
const mend = (recording: Recording) =>
  new Promise<void>((resolve) => {
    void whileWriting(recording.id, async () => {
      // The tab that was writing it may have finished since the list was read.
      const status = (await recordings.readStored(recording.id))?.value?.status ?? 'writing';
      if (status === 'writing') await sealTake(recording, () => resolve());
    }).then(resolve);
  });

/** Mends takes that were cut off, and opens Review for the latest one that never got through it. */
export async function recoverTakes(): Promise<void> {
  // A folder that cannot be listed must not keep back the takes that have records.
  await adoptStrayFiles().catch(() => {});
  const unfinished = everyRecording().filter(({ status }) => status !== 'saved');
  await Promise.all(unfinished.filter(({ status }) => status === 'writing').map(mend));
  const latest = unfinished.sort(newestFirst).find(({ id }) => recordings.get(id)?.status === 'unsaved');
  if (!latest) return;
  useEndedTake.setState({ recordingId: latest.id });
  showNotice('This recording was not saved last time. Here it is.');
}
