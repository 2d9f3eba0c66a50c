import { webRedirectUri } from '@/services/core/contract/oauth';
import { SignInFailed } from '../failures';
import { untilCancelled } from '../http/untilCancelled';
import { askForCode } from './askForCode';
import { SIGN_IN_CHANNEL } from './handBackSignIn.web';
import type { OpenSignInWindow } from './SignInWindow';

/**
 * A popup. Sign-in pages cut the tie to their opener, so the two lose hold of each other once the popup
 * leaves for one: its return is heard on a channel, and its being closed is never heard at all.
 */
export const openSignInWindow: OpenSignInWindow = (service) => {
  const popup = window.open('', '_blank', 'popup,width=480,height=720');
  if (!popup) {
    throw new SignInFailed(
      'Your browser blocked the sign-in window. Allow pop-ups for this site, then try again.',
    );
  }
  const redirectUri = webRedirectUri(window.location.origin, service);
  const channel = new BroadcastChannel(SIGN_IN_CHANNEL);

  const visit = (url: string, state: string) =>
    new Promise<string>((resolve) => {
      channel.onmessage = ({ data: address }: MessageEvent<string>) => {
        // Another tab may be signing in too.
        const { origin, pathname, searchParams } = new URL(address);
        if (origin + pathname === redirectUri && searchParams.get('state') === state) resolve(address);
      };
      popup.location.replace(url);
    });

  return {
    redirectUri,
    askForCode: (issuer, signal, relayUri) =>
      untilCancelled(askForCode(issuer, { redirectUri, relayUri, returnsTo: 'browser' }, visit), signal),
    close() {
      channel.close();
      popup.close();
    },
  };
};
