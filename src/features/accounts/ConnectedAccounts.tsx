import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { publisher } from '@/config/publisher';
import { space } from '@/config/theme';
import { PRIVACY_PATH } from '@/services/core/contract/paths';
import { services } from '../runtime/services';
import { useAbout } from './about';
import { AccountRow } from './AccountRow';
import { useAccount } from './accounts';
import { ConfirmButton } from './ConfirmButton';
import { deleteAccount } from './disconnect';
import { noticeFailure } from './failureMessage';
import { signInToServer, signInToSoundCloud } from './signIn';

export function ConnectedAccounts() {
  const { about } = useAbout();
  const own = useAccount('contest').account;
  const soundCloudAccount = useAccount('audioService').account;

  const { server, links } = services().online;
  const hasAccounts = about?.accounts !== false;
  const soundCloud = about?.accounts ? about.soundCloud : null;
  const privacyUrl =
    publisher.privacyPolicyUrl ?? (hasAccounts && server.url ? server.url + PRIVACY_PATH : null);

  return (
    <View>
      {(hasAccounts || own) && (
        <AccountRow
          service="contest"
          name={publisher.appName}
          hint="For contests and listen links"
          onSignIn={signInToServer}
        >
          {own && (
            <ConfirmButton
              label="Delete account"
              question={{
                title: 'Delete your account?',
                message: `This deletes ${own.displayName} from ${publisher.appName} for good, with its contest entries and listen links. Your remixes and recordings stay on this device.`,
                confirmLabel: 'Delete for good',
              }}
              onConfirm={() => deleteAccount(own.userId)}
            />
          )}
        </AccountRow>
      )}
      <AccountRow service="social" name="Mastodon" hint="Press Share on a recording to sign in" />
      {(soundCloud || soundCloudAccount) && (
        <AccountRow
          service="audioService"
          name="SoundCloud"
          hint="For uploads"
          onSignIn={soundCloud ? () => signInToSoundCloud(soundCloud) : undefined}
        />
      )}
      {privacyUrl && (
        <Button
          role="link"
          icon={ExternalLink}
          label="Privacy policy"
          onPress={() => links.open(privacyUrl).catch(noticeFailure)}
          style={styles.privacy}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ privacy: { marginTop: space.md } });
