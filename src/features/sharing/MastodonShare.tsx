import type { ComponentProps } from 'react';
import { useAccount } from '../accounts/accounts';
import { MastodonForm } from './MastodonForm';
import { MastodonSignIn } from './MastodonSignIn';
import type { Slot } from './shares';
import { ShareSteps } from './ShareSteps';

export function MastodonShare({
  recording,
  ...form
}: Omit<ComponentProps<typeof MastodonForm>, 'slot' | 'account'>) {
  const { account, signedIn } = useAccount('social');
  const slot: Slot = { recordingId: recording.id, target: 'social', destination: 'mastodon' };
  return (
    <ShareSteps slot={slot} recording={recording}>
      {account && signedIn ? (
        <MastodonForm recording={recording} slot={slot} account={account} {...form} />
      ) : (
        <MastodonSignIn />
      )}
    </ShareSteps>
  );
}
