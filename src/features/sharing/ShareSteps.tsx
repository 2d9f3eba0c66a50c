import { useEffect, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import type { Recording } from '../recordings/recordings';
import { TransferProgress } from '../uploads/TransferProgress';
import { OfferRemix } from './OfferRemix';
import { settleShares } from './sendShare';
import { SentLink } from './SentLink';
import { useShare, type Slot } from './shares';

const REMOVED_MESSAGE = 'The organisers removed this link, so this recording cannot get another.';

/** A slot's form until it is sent, then its progress, then its link. */
export function ShareSteps({
  slot,
  recording,
  children,
}: {
  slot: Slot;
  recording: Recording;
  children: ReactNode;
}) {
  const share = useShare(slot);
  // The tab that was sending may have been closed, and a link is checked before the user hands it round.
  useEffect(() => void settleShares(), []);

  switch (share?.upload.status) {
    case 'uploading':
      return <TransferProgress uploadId={share.id} />;
    case 'done':
      return (
        <>
          <SentLink share={share} receipt={share.upload.receipt} title={recording.title} />
          {slot.destination === 'listenLink' && <OfferRemix recording={recording} slot={slot} />}
        </>
      );
    case 'removed':
      return <Banner message={REMOVED_MESSAGE} />;
    default:
      return children;
  }
}
