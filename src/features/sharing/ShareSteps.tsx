import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import { TransferProgress } from '../accounts/TransferProgress';
import { hostedTakesQuery } from './hostedTakes';
import { SentLink } from './SentLink';
import { useShare, type Slot } from './shares';

/** A slot's form until it is sent, then its progress, then its link. */
export function ShareSteps({ slot, title, children }: { slot: Slot; title: string; children: ReactNode }) {
  const share = useShare(slot);
  const { account, signedIn } = useAccount('contest');
  const isLiveLink = slot.destination === 'listenLink' && share?.status === 'done';
  // Checks that the link is still up before the user hands it round.
  useQuery({ ...hostedTakesQuery(account?.userId), enabled: isLiveLink && signedIn }, queryClient());

  if (share?.status === 'uploading') return <TransferProgress uploadId={share.id} />;
  if (share?.remoteUrl) return <SentLink share={share} url={share.remoteUrl} title={title} />;
  return children;
}
