import { queueWrite } from '../runtime/pendingWrites';
import { services } from '../runtime/services';
import { everyRecording, recordings, type Recording } from './recordings';
import { keepSources } from './sources';
import { removeStaleCopies } from './trimmedSound';

/** The file goes first: that frees the room which removing the record may need, and leaves no file unlisted. */
export async function deleteRecording({ id, fileUri }: Recording): Promise<void> {
  await queueWrite(fileUri, () => services().takeFiles.remove(fileUri));
  void recordings.remove(id);
  await removeStaleCopies();
}

/** Recordings outlive their remix. */
export async function detachRecordings(remixId: string): Promise<void> {
  const made = everyRecording().filter((each) => each.remixId === remixId);
  await Promise.all(
    made.flatMap((each) => [keepSources(each), recordings.change(each.id, { remixId: null })]),
  );
}
