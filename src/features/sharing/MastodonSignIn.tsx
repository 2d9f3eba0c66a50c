import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { colors } from '@/config/theme';
import { Cancelled } from '@/services/online/failures';
import { mastodonServerSchema } from '@/services/online/mastodon/serverAddress';
import { useAccount } from '../accounts/accounts';
import { failureMessage } from '../accounts/failureMessage';
import { signInToMastodon } from '../accounts/signIn';
import { WhileNotSigningIn } from '../accounts/WhileNotSigningIn';

export function MastodonSignIn() {
  const { account } = useAccount('social');
  const [typed, setTyped] = useState(account?.displayName ?? '');
  const [error, setError] = useState<string | null>(null);

  function signIn() {
    const server = mastodonServerSchema.safeParse(typed);
    setError(server.error?.issues[0].message ?? null);
    if (!server.success) return;
    signInToMastodon(server.data).catch((failure) => {
      if (!(failure instanceof Cancelled)) setError(failureMessage(failure));
    });
  }

  return (
    <>
      <Text color={colors.muted}>
        {account
          ? 'You are signed out of Mastodon. Sign in again to go on.'
          : 'Post the recording itself, so that it plays in your followers’ timelines. You will see the post before it goes.'}
      </Text>
      <TextField
        label="Your server or handle"
        placeholder="mastodon.social"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={signIn}
        error={error}
        inputMode="email"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <WhileNotSigningIn service="social">
        <Button kind="primary" icon={LogIn} label="Sign in" onPress={signIn} />
      </WhileNotSigningIn>
    </>
  );
}
