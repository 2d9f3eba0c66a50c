import { formatDuration } from '@/config/formatDuration';
import { MAX_ENTRY_MS } from '@/config/limits';
import type { Contest, ContestStatus } from '@/services/core/contract/contest';

/** The contest's status at that moment, as it goes on changing by the clock after the server has told it. */
export function statusAt({ status, opensAt, closesAt }: Contest, serverNowMs: number): ContestStatus {
  if (status === 'judging' || status === 'closed') return status;
  if (serverNowMs >= Date.parse(closesAt)) return 'judging';
  return status === 'upcoming' && serverNowMs < Date.parse(opensAt) ? 'upcoming' : 'open';
}

export function lengthRefusal(durationMs: number): string | null {
  if (durationMs <= MAX_ENTRY_MS) return null;
  // Rounded up, so that a recording just over the limit does not read as equal to it.
  const length = formatDuration(Math.ceil(durationMs / 1000) * 1000);
  return `This recording is ${length} long, and an entry can be ${formatDuration(MAX_ENTRY_MS)} at most.`;
}

export function splitWait(waitS: number) {
  const seconds = Math.max(0, waitS);
  return {
    days: Math.floor(seconds / 86_400),
    hours: Math.floor(seconds / 3600) % 24,
    minutes: Math.floor(seconds / 60) % 60,
    seconds: seconds % 60,
  };
}
