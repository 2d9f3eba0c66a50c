import { useAbout } from '../accounts/about';
import type { UploadState } from './uploadState';

const UNKNOWN_MESSAGE =
  'No answer came, so it may have arrived. Retry checks first, and never sends it twice.';
const WAS_OFFLINE_MESSAGE = 'There was no connection at the time, so it was not sent.';

/** Why an upload has not gone through, in words that are still true now. */
export function useFailureWords(upload: UploadState | undefined): string | null {
  const { dataUpdatedAt, isError } = useAbout();
  if (!upload || !('failure' in upload)) return null;
  const { cause, reason, atMs } = upload.failure;
  const isBackOnline = cause === 'offline' && !isError && dataUpdatedAt > atMs;
  if (upload.status === 'failed') return isBackOnline ? WAS_OFFLINE_MESSAGE : reason;
  return cause === 'offline' && !isBackOnline ? `${reason} ${UNKNOWN_MESSAGE}` : UNKNOWN_MESSAGE;
}
