import { useEffect, useState } from 'react';
import { Choices } from '@/components/Choices';
import { Sheet } from '@/components/Sheet';
import { useAbout } from '../accounts/about';
import type { Recording } from '../recordings/recordings';
import { HostedShare } from './HostedShare';
import { MastodonShare } from './MastodonShare';
import { failCutOffShares } from './sendShare';
import type { ShareTarget } from './shares';

const WAYS = [
  { value: 'mastodon', label: 'Mastodon' },
  { value: 'link', label: 'Any other app' },
] as const;

function SocialShare({ recording }: { recording: Recording }) {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('mastodon');
  const hasLinks = useAbout().about?.accounts !== false;
  if (!hasLinks) return <MastodonShare recording={recording} />;
  return (
    <>
      <Choices label="Share to" choices={WAYS} value={way} onChange={setWay} />
      {way === 'mastodon' ? (
        <MastodonShare recording={recording} onShareLink={() => setWay('link')} />
      ) : (
        <HostedShare recording={recording} target="social" />
      )}
    </>
  );
}

interface Props {
  recording: Recording;
  /** `social` is Share, and `audioService` is Upload. */
  target: ShareTarget;
  onClose: () => void;
}

export function ShareSheet({ recording, target, onClose }: Props) {
  // The tab that was sending may have been closed since launch.
  useEffect(() => void failCutOffShares(), []);
  return (
    <Sheet title={`${target === 'social' ? 'Share' : 'Upload'} “${recording.title}”`} onClose={onClose}>
      {target === 'social' ? (
        <SocialShare recording={recording} />
      ) : (
        <HostedShare recording={recording} target={target} />
      )}
    </Sheet>
  );
}
