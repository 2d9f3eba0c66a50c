import { useState } from 'react';
import { Choices } from '@/components/Choices';
import { Sheet } from '@/components/Sheet';
import { useAbout } from '../accounts/about';
import { accounts } from '../accounts/accounts';
import type { Recording } from '../recordings/recordings';
import { HostedShare } from './HostedShare';
import { MastodonShare } from './MastodonShare';
import type { ShareTarget } from './shares';

const WAYS = [
  { value: 'link', label: 'Send a link' },
  { value: 'mastodon', label: 'Post on Mastodon' },
] as const;

function SocialShare({ recording }: { recording: Recording }) {
  // A link goes to any app, so it comes first for all but those who use Mastodon.
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>(
    accounts.get('social') ? 'mastodon' : 'link',
  );
  const hasLinks = useAbout().about?.accounts !== false;
  if (!hasLinks) return <MastodonShare recording={recording} />;
  return (
    <>
      <Choices label="How to share" choices={WAYS} value={way} onChange={setWay} />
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
