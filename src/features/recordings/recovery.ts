import { v4 as uuid } from 'uuid';
import { showNotice } from '@/components/notices';
import { takeUri } from '@/services/files/TakeFiles';
import { services } from '../runtime/services';
import { useUnreadableRecords } from '../runtime/unreadableRecords';
import { newestFirst, recordingKind, recordings, type Recording } from './recordings';
import { sealTake, whileWriting } from './sealTake';
import { useEndedTake } from './take';

const everyRecording = () => [...recordings.useRecords.getState().values()];

/** A damaged record stays as it is, but its sound is too dear to lose with it, and so gets a new one. */
async function adoptSoundOfDamagedRecords(): Promise<void> {
  for (const { id, noun, flaw } of useUnreadableRecords.getState()) {
    const fileUri = takeUri(id);
    if (noun !== recordingKind.noun || flaw !== 'damaged') continue;
    if ((await services().takeFiles.size(fileUri)) === 0) continue;
    if (everyRecording().some((recording) => recording.fileUri === fileUri)) continue;
    const adopted: Recording = {
      id: uuid(),
      remixId: null,
      title: 'Recovered take',
      fileUri,
      durationMs: 0,
      createdAt: new Date().toISOString(),
      status: 'writing',
    };
    void recordings.put(adopted.id, adopted);
  }
}

/** Resolves once the take can be heard, or has turned out to be empty or another tab's. */
const mend = ({ id }: Recording) =>
  new Promise<void>((resolve) => {
    void whileWriting(id, async () => {
      // The tab that was writing it may have finished since the list was read.
      await recordings.refresh(id);
      const recording = recordings.get(id);
      if (recording?.status === 'writing') await sealTake(recording, () => resolve());
    }).then(resolve);
  });

/** Mends takes that were cut off, and opens Review for the latest one that never got through it. */
export async function recoverTakes(): Promise<void> {
  await adoptSoundOfDamagedRecords();
  const unfinished = everyRecording().filter(({ status }) => status !== 'saved');
  await Promise.all(unfinished.filter(({ status }) => status === 'writing').map(mend));
  const latest = unfinished.sort(newestFirst).find(({ id }) => recordings.get(id)?.status === 'unsaved');
  if (!latest) return;
  useEndedTake.setState({ recordingId: latest.id });
  showNotice('This take was not saved last time. Here it is.');
}
