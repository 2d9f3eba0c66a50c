import { showNotice } from '@/components/notices';
import type { SignInService } from '@/services/core/contract/oauth';
import { perLaunch } from '../runtime/launchState';
import { services } from '../runtime/services';
import { accounts, sessionOf, signedInUserId } from './accounts';
import { signInToServer } from './signIn';

const deletionListeners = perLaunch(() => new Set<(userId: string) => void>());

export const onAccountDeleted = (listener: (userId: string) => void): void =>
  void deletionListeners().add(listener);

export async function disconnect(service: SignInService, serviceName: string): Promise<void> {
  void accounts.remove(service);
  const revoked = await sessionOf(service).signOut();
  showNotice(
    revoked
      ? `Disconnected from ${serviceName}.`
      : `Disconnected on this device, but ${serviceName} could not be told. It may still list this app.`,
  );
}

/** The server removes the entries and listen links with it. Recordings on the device stay. */
export async function deleteAccount(userId: string): Promise<void> {
  if (!signedInUserId('contest')) await signInToServer();
  if (signedInUserId('contest') !== userId) {
    return showNotice('You signed in to another account, so nothing was deleted.');
  }
  await services().online.server.deleteAccount();
  void accounts.remove('contest');
  deletionListeners().forEach((listener) => listener(userId));
  showNotice('Your account is deleted, with its entries and links.');
}
