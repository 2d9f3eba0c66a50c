import { Cancelled } from '@/services/online/failures';
import type { Uploader } from '@/services/online/Uploader';
import { signedInUserId } from '../accounts/accounts';
import { failureMessage } from '../accounts/failureMessage';
import { CUT_OFF_MESSAGE, noticeUnlessWatched, runTransfer, unlessSending } from '../accounts/transfers';
import type { Recording } from '../recordings/recordings';
import { takeCredit } from '../recordings/takeCredit';
import {
  allShares,
  DESTINATION_FACTS,
  forgetShares,
  keyOf,
  noteShare,
  shares,
  type ShareRecord,
  type Slot,
} from './shares';

interface Route<Options> {
  client: Uploader<Options>;
  options: Options;
  /** For a form that can be sent while signed out. */
  signIn?(): Promise<void>;
}

/** Cancelling is not a failure. The record keeps its id, as the service may have the upload all the same. */
const outcomeOf = (failure: unknown): Partial<ShareRecord> =>
  failure instanceof Cancelled
    ? { status: 'pending', error: null }
    : { status: 'failed', error: failureMessage(failure) };

/** Signs in if need be and sends the recording. The outcome goes to its ShareRecord, so this never rejects. */
export async function sendShare<Options>(
  recording: Recording,
  slot: Slot,
  route: Route<Options>,
): Promise<void> {
  const { service, done, failed } = DESTINATION_FACTS[slot.destination];
  const { id, ...before } = noteShare(slot, {});
  // One that failed before the server had said where uploads go has nothing left to retry.
  forgetShares(
    (other) =>
      other.recordingId === recording.id &&
      other.target === slot.target &&
      other.id !== id &&
      other.status === 'failed' &&
      !other.userId,
  );
  const note = (fields: Partial<ShareRecord>) => void shares.change(keyOf(slot), fields);
  try {
    if (!signedInUserId(service)) await route.signIn?.();
  } catch (failure) {
    return note(outcomeOf(failure));
  }

  await runTransfer({ uploadId: id, service, recordingId: recording.id }, async (transfer) => {
    const userId = signedInUserId(service);
    const checkpoint = before.userId === userId ? before.checkpoint : null;
    note({ status: 'uploading', error: null, userId, checkpoint });
    try {
      const { remoteUrl } = await route.client.upload(recording.fileUri, recording.title, takeCredit().line, {
        ...route.options,
        ...transfer,
        checkpoint,
        saveCheckpoint: (next) => note({ checkpoint: next }),
      });
      noticeUnlessWatched(id, `${done}: “${recording.title}”.`);
      note({ status: 'done', remoteUrl, checkpoint: null });
    } catch (failure) {
      const outcome = outcomeOf(failure);
      if (outcome.error) noticeUnlessWatched(id, `${failed}: “${recording.title}”. ${outcome.error}`);
      note(outcome);
    }
  });
}

/** Marks as failed each upload that nothing is sending any more. */
export async function failCutOffShares(): Promise<void> {
  const uploading = allShares().filter(({ status }) => status === 'uploading');
  await Promise.all(
    uploading.map((share) =>
      unlessSending(
        share.id,
        async () => void shares.change(keyOf(share), { status: 'failed', error: CUT_OFF_MESSAGE }),
      ),
    ),
  );
}
