import { webRedirectUri } from '@/services/core/contract/oauth';
import { appUrl, hasOwnServer } from '../../address/appUrl.web';
import { SignInFailed } from '../failures';
import { untilCancelled } from '../http/untilCancelled';
import { askForCode } from './askForCode';
import { SIGN_IN_CHANNEL } from './handBackSignIn.web';
import type { OpenSignInWindow } from './SignInWindow';

/**
 * A popup. A sign-in page may cut the tie to its opener, so the popup's return is also heard on a channel,
 * and its being closed is never heard at all.
 */
export const openSignInWindow: OpenSignInWindow = (service) => {
  const popup = window.open('', '_blank', 'popup,width=480,height=720');
  if (!popup) {
    throw new SignInFailed(
      'Your browser blocked the sign-in window. Allow pop-ups for this site, then try again.',
    );
  }
  // A static host has only the one page, and with no server there is only one service to sign in to.
  const redirectUri = hasOwnServer() ? webRedirectUri(window.location.origin, service) : appUrl();
  const listening = new AbortController();
  const channel = new BroadcastChannel(SIGN_IN_CHANNEL);

  const visit = (url: string, state: string) =>
    new Promise<string>((resolve) => {
      const hear = ({ data: address }: MessageEvent<string>) => {
        // Another tab may be signing in too.
        const { origin, pathname, searchParams } = new URL(address);
        if (origin + pathname === redirectUri && searchParams.get('state') === state) resolve(address);
      };
      channel.onmessage = hear;
      window.addEventListener(
        'message',
        (event) => event.source === popup && event.origin === window.location.origin && hear(event),
        listening,
      );
      popup.location.replace(url);
    });

  return {
    redirectUri,
    askForCode: (issuer, signal, relayUri) =>
      untilCancelled(askForCode(issuer, { redirectUri, relayUri, returnsTo: 'browser' }, visit), signal),
    close() {
      listening.abort();
      channel.close();
      popup.close();
    },
  };
};
