import { openAuthSessionAsync } from 'expo-web-browser';
import { phoneRedirectUri } from '@/services/core/contract/oauth';
import { Cancelled } from '../failures';
import { untilCancelled } from '../http/untilCancelled';
import { askForCode } from './askForCode';
import type { OpenSignInWindow } from './SignInWindow';

/** The system's sign-in browser, which covers the app and has its own way to cancel. */
export const openSignInWindow: OpenSignInWindow = (service) => {
  const redirectUri = phoneRedirectUri(service);
  return {
    redirectUri,
    askForCode: (issuer, signal, relayUri) =>
      askForCode(issuer, { redirectUri, relayUri, returnsTo: 'phone' }, async (url) => {
        const result = await untilCancelled(openAuthSessionAsync(url, redirectUri), signal);
        if (result.type !== 'success') throw new Cancelled();
        return result.url;
      }),
    close() {},
  };
};
