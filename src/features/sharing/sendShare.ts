import type { UploadAttempt } from '@/services/online/Uploader';
import { recordings, type Recording } from '../recordings/recordings';
import { soundToSend } from '../recordings/trimmedSound';
import { services } from '../runtime/services';
import { sendUpload, settle, type UploadJob } from '../uploads/uploadJob';
import { checkListenLinks, updateListenPages } from './listenLinks';
import {
  allShares,
  changeShare,
  DESTINATION_FACTS,
  forgetShares,
  noteShare,
  shareById,
  type ShareReceipt,
  type ShareRecord,
  type Slot,
} from './shares';

function jobOf({ id, recordingId, destination, userId }: ShareRecord): UploadJob<ShareReceipt> {
  const { mastodon, soundCloud, server } = services().online;
  const { service, done, failed } = DESTINATION_FACTS[destination];
  const title = recordings.get(recordingId)?.title;
  return {
    id,
    service,
    recordingId,
    userId,
    read: () => shareById(id)?.upload,
    write: (upload) => changeShare(id, { upload }),
    find: { mastodon, soundCloud, listenLink: server }[destination].findUpload,
    notices: { done: `${done}: “${title}”.`, failed: `${failed}: “${title}”.` },
  };
}

interface Route {
  signIn?(): Promise<void>;
  /** What the form holds, for the record of whoever turns out to be signed in. */
  fields?: Partial<ShareRecord>;
  /** In place of the recording's trimmed sound. */
  fileUri?: string;
  send(fileUri: string, attempt: UploadAttempt): Promise<ShareReceipt>;
}

export async function sendShare(
  recording: Recording,
  slot: Slot,
  { fields = {}, signIn, fileUri, send }: Route,
): Promise<void> {
  function openJob() {
    const share = noteShare(slot, fields);
    // One that failed before the server had said where uploads go has nothing left to retry.
    forgetShares(
      (other) =>
        other.recordingId === recording.id &&
        other.target === slot.target &&
        other.id !== share.id &&
        other.upload.status === 'failed' &&
        !other.userId,
    );
    return jobOf(share);
  }
  await sendUpload({
    service: DESTINATION_FACTS[slot.destination].service,
    openJob,
    signIn,
    send: async (attempt) => send(fileUri ?? (await soundToSend(recording)).fileUri, attempt),
  });
  await updateListenPages();
}

/** Brings every share up to the truth, as far as the services can be asked. */
export async function settleShares(): Promise<void> {
  await Promise.all(allShares().map((share) => settle(jobOf(share))));
  await checkListenLinks();
  await updateListenPages();
}
