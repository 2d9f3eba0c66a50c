import type { Contest, ContestStatus } from '@/services/core/contract/contest';
import { formatDeadline } from '../dates';
import { receiptOf, type ContestEntry } from '../entries';

/** Why the user cannot enter this contest now, if they cannot. */
export function enterRefusal(
  contest: Contest,
  status: ContestStatus,
  entry: ContestEntry | undefined,
): string | null {
  if (status === 'upcoming') return `Entries open ${formatDeadline(contest.opensAt)}.`;
  if (status === 'closed') return 'This contest no longer takes entries.';
  if (status !== 'open') return `Entries closed ${formatDeadline(contest.closesAt)}.`;
  if (receiptOf(entry)?.status === 'submitted') return 'Your one entry is in. Good luck!';
  return receiptOf(entry) ? 'You have used your one entry.' : null;
}
