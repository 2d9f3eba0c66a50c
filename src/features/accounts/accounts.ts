import { z } from 'zod';
import type { SignInService } from '@/services/core/contract/oauth';
import type { Session } from '@/services/online/signIn/createSession';
import { AUDIENCES } from '@/services/online/Uploader';
import { launchStore } from '../runtime/launchState';
import { createRecordStore } from '../runtime/recordStore';
import { services } from '../runtime/services';

export const SERVICES = ['contest', 'social', 'audioService'] as const satisfies SignInService[];

const accountSchema = z.object({
  service: z.enum(SERVICES),
  userId: z.string(),
  displayName: z.string(),
  /** The token's key in the keychain, never the token. */
  tokenRef: z.string(),
  /** Who sees the account's posts unless its owner says otherwise. */
  audience: z.enum(AUDIENCES).optional(),
});

export type Account = z.output<typeof accountSchema>;

/** One a service. It outlives an expired token, so that the app can say whom to sign in as. */
export const accounts = createRecordStore({
  name: 'account',
  noun: 'connected account',
  schema: accountSchema,
});

/** Whose token this tab or phone holds for each service. */
export const useTokenHolders = launchStore<Partial<Record<SignInService, string | null>>>(() => ({}));

export function sessionOf(service: SignInService): Session {
  const { server, mastodon, soundCloud } = services().online;
  return { contest: server, social: mastodon, audioService: soundCloud }[service].session;
}

export const signedInUserId = (service: SignInService): string | null =>
  sessionOf(service).userId() === accounts.get(service)?.userId ? sessionOf(service).userId() : null;

export function useAccount(service: SignInService) {
  const account = accounts.useRecords((all) => all.get(service));
  const holder = useTokenHolders((holders) => holders[service]);
  return { account, signedIn: account !== undefined && account.userId === holder };
}

/** Tells when the service's account is disconnected, deleted or replaced by another person's. */
export function onAccountChange(service: SignInService, listener: () => void): void {
  accounts.useRecords.subscribe((now, before) => {
    const last = before.get(service);
    if (last && last.userId !== now.get(service)?.userId) listener();
  });
}
