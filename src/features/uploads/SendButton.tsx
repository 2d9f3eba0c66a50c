import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Icon } from '@/components/Icon';
import type { SignInService } from '@/services/core/contract/oauth';
import { useAccount } from '../accounts/accounts';
import { useSigningIn } from '../accounts/signIn';
import { WhileNotSigningIn } from '../accounts/WhileNotSigningIn';
import type { UploadState } from './uploadState';
import { useFailureWords } from './useFailureWords';

interface Props {
  service: SignInService;
  /** A verb, such as "Upload". */
  label: string;
  icon: Icon;
  /** The last try, if any. One that has not gone through turns the button into Retry. */
  upload: UploadState | undefined;
  /** Why the service cannot be reached, if that is known already. */
  unreachable?: string | null;
  /** Forgets a try that has failed. */
  onDismiss: () => void;
  disabled?: boolean;
  onPress: () => void;
}

/** The button at the foot of a form that sends a recording, under the reason for the last failure. */
export function SendButton({
  service,
  label,
  icon,
  upload,
  unreachable,
  disabled,
  onPress,
  onDismiss,
}: Props) {
  const { signedIn } = useAccount(service);
  const failure = useFailureWords(upload) ?? unreachable;
  // A sign-in that ended after its sheet was closed would send a recording that nobody expects to go.
  useEffect(() => () => useSigningIn.getState()?.cancel(), []);

  const action = failure ? 'Retry' : label;
  return (
    <WhileNotSigningIn service={service}>
      {failure && (
        <Banner message={failure}>
          {upload?.status === 'failed' && <Button kind="flat" label="Dismiss" onPress={onDismiss} />}
        </Banner>
      )}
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
