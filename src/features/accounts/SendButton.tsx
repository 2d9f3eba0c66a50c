import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Icon } from '@/components/Icon';
import type { SignInService } from '@/services/core/contract/oauth';
import { useAccount } from './accounts';
import { useSigningIn } from './signIn';
import { WhileNotSigningIn } from './WhileNotSigningIn';

interface Props {
  service: SignInService;
  /** A verb, such as "Upload". */
  label: string;
  icon: Icon;
  /** Why the last try failed, which turns the key into Retry. */
  failure: string | null;
  disabled?: boolean;
  onPress: () => void;
}

/** The key at the foot of a form that sends a recording, under the reason for the last failure. */
export function SendButton({ service, label, icon, failure, disabled, onPress }: Props) {
  const { signedIn } = useAccount(service);
  // A sign-in that ended after its sheet was closed would send a recording that nobody expects to go.
  useEffect(() => () => useSigningIn.getState()?.cancel(), []);

  const action = failure ? 'Retry' : label;
  return (
    <WhileNotSigningIn service={service}>
      {failure && <Banner message={failure} />}
      <Button
        kind={disabled ? 'plain' : 'primary'}
        icon={failure ? RotateCw : icon}
        label={signedIn ? action : `Sign in and ${action.toLowerCase()}`}
        disabled={disabled}
        onPress={onPress}
      />
    </WhileNotSigningIn>
  );
}
