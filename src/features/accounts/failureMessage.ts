import { showNotice } from '@/components/notices';
import { Cancelled, OnlineFailure } from '@/services/online/failures';

export function failureMessage(failure: unknown): string {
  if (failure instanceof OnlineFailure) return failure.message;
  return `Something went wrong on this device: ${failure instanceof Error ? failure.message : failure}`;
}

/** For an action that has no place of its own to show a failure. */
export function noticeFailure(failure: unknown): void {
  if (!(failure instanceof Cancelled)) showNotice(failureMessage(failure));
}
