import { onAccountChange } from '../accounts/accounts';
import { onAccountDeleted } from '../accounts/disconnect';
import { cancelTransfers } from '../accounts/transfers';
import { recordings } from '../recordings/recordings';
import { acceptedTerms, forgetAcceptedTerms } from './acceptedTerms';
import { failCutOffShares } from './sendShare';
import { forgetShares, shares } from './shares';

export async function startSharing(): Promise<void> {
  await Promise.all([shares.load(), acceptedTerms.load()]);
  await failCutOffShares();

  recordings.useRecords.subscribe((now, before) => {
    const isDeleted = ({ recordingId }: { recordingId: string }) =>
      before.has(recordingId) && !now.has(recordingId);
    // Entries too: there is no file left to send.
    cancelTransfers(isDeleted);
    forgetShares(isDeleted);
  });
  // The next person to sign in has accepted nothing.
  onAccountChange('contest', forgetAcceptedTerms);
  onAccountDeleted((userId) =>
    forgetShares((share) => share.destination === 'listenLink' && share.userId === userId),
  );
}
