import { useAccount } from '../accounts/accounts';
import type { Recording } from '../recordings/recordings';
import { MastodonForm } from './MastodonForm';
import { MastodonSignIn } from './MastodonSignIn';
import type { Slot } from './shares';
import { ShareSteps } from './ShareSteps';

export function MastodonShare({
  recording,
  onShareLink,
}: {
  recording: Recording;
  onShareLink?: () => void;
}) {
  const { account, signedIn } = useAccount('social');
  const slot: Slot = { recordingId: recording.id, target: 'social', destination: 'mastodon' };
  return (
    <ShareSteps slot={slot} title={recording.title}>
      {account && signedIn ? (
        <MastodonForm recording={recording} slot={slot} account={account} onShareLink={onShareLink} />
      ) : (
        <MastodonSignIn />
      )}
    </ShareSteps>
  );
}
