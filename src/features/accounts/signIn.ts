import type { SignInService } from '@/services/core/contract/oauth';
import type { SoundCloudApp } from '@/services/online/soundCloud/createSoundCloud';
import { launchStore } from '../runtime/launchState';
import { services } from '../runtime/services';
import { accounts, sessionOf, type Account } from './accounts';

/** The sign-in that the app is waiting for. */
export const useSigningIn = launchStore<{ service: SignInService; cancel(): void } | null>(() => null);

/** Nothing may be awaited between the user's tap and this, or a browser blocks the sign-in window. */
async function connect(
  service: SignInService,
  signIn: (signal: AbortSignal) => Promise<Omit<Account, 'service' | 'tokenRef'>>,
): Promise<void> {
  useSigningIn.getState()?.cancel();
  const attempt = new AbortController();
  const waiting = { service, cancel: () => attempt.abort() };
  useSigningIn.setState(waiting, true);
  try {
    const profile = await signIn(attempt.signal);
    void accounts.put(service, { ...profile, service, tokenRef: sessionOf(service).tokenRef });
  } finally {
    if (useSigningIn.getState() === waiting) useSigningIn.setState(null, true);
  }
}

export const signInToServer = () => connect('contest', (signal) => services().online.server.signIn(signal));

export const signInToMastodon = (serverUrl: string) =>
  connect('social', (signal) => services().online.mastodon.signIn(serverUrl, signal));

export const signInToSoundCloud = (app: SoundCloudApp) =>
  connect('audioService', (signal) => services().online.soundCloud.signIn(app, signal));
