// The one way in which a recording leaves the device for an account: to Mastodon, SoundCloud, a listen page or a contest.
import type { SignInService } from '@/services/core/contract/oauth';
import {
  Cancelled,
  Offline,
  RateLimited,
  Refused,
  SignInNeeded,
  TakenDown,
} from '@/services/online/failures';
import type { EarlierTry, UploadAttempt } from '@/services/online/Uploader';
import { signedInUserId } from '../accounts/accounts';
import { failureMessage } from '../accounts/failureMessage';
import { noticeUnlessWatched, runTransfer, unlessSending } from './transfers';
import { checkpointOf, wasRefused, type UploadFailure, type UploadState } from './uploadState';

/** One recording's way to one place, for one account. */
export interface UploadJob<Receipt> {
  /** Also its id at the service, so it stays the same through every retry. */
  id: string;
  service: SignInService;
  recordingId: string;
  /** Null until somebody has signed in to send it. */
  userId: string | null;
  /** Undefined once the job's record is gone, as after a disconnect. */
  read(): UploadState<Receipt> | undefined;
  write(state: UploadState<Receipt>): void;
  /** Asks the service whether an earlier try arrived. It sends no sound, and publishes nothing. */
  find(earlier: EarlierTry): Promise<Receipt | null>;
  notices: { done: string; failed: string };
}

const CUT_OFF_MESSAGE = 'The app closed before this was sent. Retry to send it.';

export const failureOf = (error: unknown): UploadFailure => ({
  cause: error instanceof Offline ? 'offline' : error instanceof Refused ? 'refused' : 'other',
  reason: error instanceof Cancelled ? 'You cancelled this, and it was not sent.' : failureMessage(error),
  atMs: Date.now(),
});

/** What the service has said that it holds outranks anything that happens to one try. */
function note<Receipt>(job: UploadJob<Receipt>, state: UploadState<Receipt>): void {
  const status = job.read()?.status;
  if (status && status !== 'done' && status !== 'removed') job.write(state);
}

function stateAfter<Receipt>(
  error: unknown,
  job: UploadJob<Receipt>,
  mayHaveArrived: boolean,
): UploadState<Receipt> {
  const state = job.read();
  const checkpoint = state ? checkpointOf(state) : null;
  if (error instanceof TakenDown) return { status: 'removed' };
  if (mayHaveArrived && !(error instanceof Refused))
    return { status: 'unknown', checkpoint, failure: failureOf(error) };
  return error instanceof Cancelled
    ? { status: 'pending', checkpoint }
    : { status: 'failed', checkpoint, failure: failureOf(error) };
}

/** Asks the service about a job that did not end in a receipt. If it cannot be asked, the job stays as it is. */
async function ask<Receipt>(job: UploadJob<Receipt>): Promise<void> {
  const state = job.read();
  if (
    !state ||
    !('checkpoint' in state) ||
    wasRefused(state) ||
    !job.userId ||
    signedInUserId(job.service) !== job.userId
  )
    return;
  try {
    const receipt = await job.find({ uploadId: job.id, checkpoint: state.checkpoint });
    if (receipt) {
      note(job, { status: 'done', receipt });
      noticeUnlessWatched(job.id, job.notices.done);
    } else if (job.read() === state && state.status === 'unknown') job.write({ ...state, status: 'failed' });
  } catch (error) {
    if (error instanceof Refused && job.read() === state)
      job.write({ status: 'failed', checkpoint: null, failure: failureOf(error) });
  }
}

function announce<Receipt>(job: UploadJob<Receipt>): void {
  const state = job.read();
  const { done, failed } = job.notices;
  if (state?.status === 'done') noticeUnlessWatched(job.id, done);
  if (state?.status === 'failed') noticeUnlessWatched(job.id, `${failed} ${state.failure.reason}`);
  if (state?.status === 'unknown')
    noticeUnlessWatched(job.id, 'No answer came, so it is not known yet whether your recording arrived.');
}

interface Route<Receipt> {
  service: SignInService;
  /** The job of whoever is signed in now, which it makes if there is none. */
  openJob(): UploadJob<Receipt>;
  /** For a form that can be sent while signed out. */
  signIn?(): Promise<void>;
  send(attempt: UploadAttempt): Promise<Receipt>;
}

/** Signs in if need be, and sends. The outcome goes to the job, so this never rejects. */
export async function sendUpload<Receipt>({ service, openJob, signIn, send }: Route<Receipt>): Promise<void> {
  try {
    if (!signedInUserId(service)) await signIn?.();
  } catch (error) {
    const job = openJob();
    return note(job, stateAfter(error, job, job.read()?.status === 'unknown'));
  }

  const job = openJob();
  const before = job.read();
  if (!before || !('checkpoint' in before)) return;
  const { id: uploadId, recordingId } = job;
  let sentFraction = 0;
  await runTransfer({ uploadId, service, recordingId }, async ({ signal, onProgress }) => {
    const saveCheckpoint = (checkpoint: string | null) => note(job, { status: 'uploading', checkpoint });
    saveCheckpoint(before.checkpoint);
    try {
      const receipt = await send({
        uploadId,
        signal,
        onProgress: (fraction) => onProgress((sentFraction = fraction)),
        checkpoint: before.checkpoint,
        saveCheckpoint,
      });
      note(job, { status: 'done', receipt });
    } catch (error) {
      const answered = error instanceof RateLimited || error instanceof SignInNeeded;
      const mayHaveArrived = sentFraction > 0 ? sentFraction >= 1 && !answered : before.status === 'unknown';
      note(job, stateAfter(error, job, mayHaveArrived));
    }
    announce(job);
  });
  // Progress is reported late, so even a try that seemed to be cut short may have arrived.
  if (sentFraction > 0) await ask(job);
}

/** Brings a job up to the truth: one that nothing is sending any more, or whose outcome is not sure. */
export async function settle<Receipt>(job: UploadJob<Receipt>): Promise<void> {
  if (job.read()?.status === 'uploading') {
    await unlessSending(job.id, async () => {
      const state = job.read();
      const failure = { cause: 'other', reason: CUT_OFF_MESSAGE, atMs: Date.now() } as const;
      if (state?.status === 'uploading')
        job.write({ status: 'unknown', checkpoint: state.checkpoint, failure });
    });
  }
  const status = job.read()?.status;
  if (status === 'unknown' || status === 'failed') await ask(job);
}
