import { showNotice } from '@/components/notices';
import type { SignInService } from '@/services/core/contract/oauth';
import type { Transfer } from '@/services/online/Uploader';
import { launchStore } from '../runtime/launchState';
import { services } from '../runtime/services';

interface Subject {
  uploadId: string;
  service: SignInService;
  recordingId: string;
}

interface RunningTransfer extends Subject {
  fraction: number;
  cancel(): void;
}

/** The uploads under way in this tab or on this phone, by upload id. They outlive the sheet that began them. */
export const useTransfers = launchStore<Record<string, RunningTransfer | undefined>>(() => ({}));

/** Uploads whose progress is on screen, so that their end needs no notice. */
export const watchedUploads = new Set<string>();

/** Does the work unless this or another tab is already sending that upload. */
export const unlessSending = async (uploadId: string, work: () => Promise<void>): Promise<void> =>
  useTransfers.getState()[uploadId] ? undefined : services().storage.whileHolding(`upload/${uploadId}`, work);

export const runTransfer = (subject: Subject, work: (transfer: Transfer) => Promise<void>): Promise<void> =>
  unlessSending(subject.uploadId, async () => {
    const { uploadId } = subject;
    const attempt = new AbortController();
    const onProgress = (fraction: number) =>
      useTransfers.setState({ [uploadId]: { ...subject, fraction, cancel: () => attempt.abort() } });
    onProgress(0);
    try {
      await work({ uploadId, signal: attempt.signal, onProgress });
    } finally {
      useTransfers.setState({ [uploadId]: undefined });
    }
  });

export function cancelTransfers(matches: (transfer: RunningTransfer) => boolean): void {
  for (const transfer of Object.values(useTransfers.getState())) {
    if (transfer && matches(transfer)) transfer.cancel();
  }
}

export function noticeUnlessWatched(uploadId: string, message: string): void {
  if (!watchedUploads.has(uploadId)) showNotice(message);
}
