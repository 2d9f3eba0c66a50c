import { onAccountChange, signedInUserId } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import { whenUploadsMayHaveChanged } from '../uploads/whenUploadsMayHaveChanged';
import { lastContest } from './contest';
import { settleEntries } from './entering/submitEntry';
import { allEntries, entries, entriesQuery } from './entries';

export async function startContest(): Promise<void> {
  await Promise.all([lastContest.restore(), entries.load()]);
  whenUploadsMayHaveChanged(settleEntries);
  onAccountChange('contest', () => allEntries().forEach(({ contestId }) => void entries.remove(contestId)));

  // Not waited for. It brings word of a win.
  const userId = signedInUserId('contest');
  if (userId) void queryClient().prefetchQuery(entriesQuery(userId));
}
