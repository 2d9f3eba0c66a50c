import { onAccountChange, signedInUserId } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import { lastNews } from './contest';
import { allEntries, entries, entriesQuery } from './entries';
import { failCutOffEntries } from './submitEntry';

export async function startContest(): Promise<void> {
  await Promise.all([lastNews.load(), entries.load()]);
  await failCutOffEntries();
  onAccountChange('contest', () => allEntries().forEach(({ contestId }) => void entries.remove(contestId)));

  // Not waited for. It settles an entry that a crash cut off, and brings word of a win.
  const userId = signedInUserId('contest');
  if (userId) void queryClient.prefetchQuery(entriesQuery(userId));
}
