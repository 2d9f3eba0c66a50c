import { onAccountChange, signedInUserId } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import { lastContest } from './contest';
import { failCutOffEntries } from './entering/submitEntry';
import { allEntries, entries, entriesQuery } from './entries';

export async function startContest(): Promise<void> {
  await Promise.all([lastContest.restore(), entries.load()]);
  await failCutOffEntries();
  onAccountChange('contest', () => allEntries().forEach(({ contestId }) => void entries.remove(contestId)));

  // Not waited for. It settles an entry that a crash cut off, and brings word of a win.
  const userId = signedInUserId('contest');
  if (userId) void queryClient().prefetchQuery(entriesQuery(userId));
}
