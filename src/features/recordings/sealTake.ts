import { queueWrite } from '../runtime/pendingWrites';
import { services } from '../runtime/services';
import { recordings, type Recording } from './recordings';
import { takeCredit } from './takeCredit';

/** Held from a take's first byte until it is sealed, so that no other tab takes it for the remains of a crash. */
export const whileWriting = (recordingId: string, work: () => Promise<void>): Promise<void> =>
  services().storage.whileHolding(`take/${recordingId}`, work);

/**
 * Makes a take ready for Review, after Stop and after a crash alike. One without a single whole frame is removed.
 * `onSealed` is called as soon as the take can be heard, which on a full disk is long before that is stored.
 */
export async function sealTake(
  { id, fileUri }: Recording,
  onSealed: (hasSound: boolean) => void,
): Promise<void> {
  const { takeFiles } = services();
  let durationMs = 0;
  await queueWrite(fileUri, async () => {
    durationMs = Math.floor(await takeFiles.seal(fileUri, takeCredit()));
    if (durationMs === 0) await takeFiles.remove(fileUri);
  });
  const stored =
    durationMs > 0 ? recordings.change(id, { durationMs, status: 'unsaved' }) : recordings.remove(id);
  onSealed(durationMs > 0);
  await stored;
}
