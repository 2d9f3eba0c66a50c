import { onAccountChange, SERVICES } from '../accounts/accounts';
import { onAccountDeleted } from '../accounts/disconnect';
import { recordings } from '../recordings/recordings';
import { cancelTransfers } from '../uploads/transfers';
import { whenUploadsMayHaveChanged } from '../uploads/whenUploadsMayHaveChanged';
import { acceptedTerms } from './acceptedTerms';
import { updateListenPages } from './listenLinks';
import { settleShares } from './sendShare';
import { forgetShares, shares } from './shares';

export async function startSharing(): Promise<void> {
  await Promise.all([shares.load(), acceptedTerms.load()]);
  whenUploadsMayHaveChanged(settleShares);

  recordings.useRecords.subscribe((now, before) => {
    const isDeleted = ({ recordingId }: { recordingId: string }) =>
      before.has(recordingId) && !now.has(recordingId);
    // Entries too: there is no file left to send.
    cancelTransfers(isDeleted);
    forgetShares(isDeleted);
    void updateListenPages();
  });
  // An upload must never go on under the next person's sign-in.
  for (const service of SERVICES)
    onAccountChange(service, () => cancelTransfers((transfer) => transfer.service === service));
  onAccountDeleted((userId) =>
    forgetShares((share) => share.destination === 'listenLink' && share.userId === userId),
  );
}
