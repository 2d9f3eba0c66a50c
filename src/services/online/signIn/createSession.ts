import type { SignInService } from '@/services/core/contract/oauth';
import { OnlineFailure, Refused, SignInFailed, SignInNeeded } from '../failures';
import type { Call, Http } from '../http/createHttp';
import { untilCancelled } from '../http/untilCancelled';
import type { Secrets } from '../secrets/Secrets';
import {
  callWith,
  credentialsSchema,
  isExpiring,
  issuerSchema,
  renewGrant,
  requestGrant,
  type Credentials,
  type Grant,
  type Issuer,
} from './credentials';
import type { OpenSignInWindow } from './SignInWindow';

export interface SessionTools {
  http: Http;
  secrets: Secrets;
  openSignInWindow: OpenSignInWindow;
}

export type SignedCall = <Body>(call: Call<Body>) => Promise<Body>;

interface Profile {
  userId: string;
  displayName: string;
}

interface SignInSteps<Who extends Profile> {
  /** For a service that allows one redirect, which phones and browsers must share. */
  relayUri?: string;
  findIssuer(redirectUri: string): Promise<Issuer>;
  readProfile(call: SignedCall): Promise<Who>;
}

const isRefusal = (failure: unknown) => failure instanceof Refused || failure instanceof SignInNeeded;

/** One service's sign-in: it holds the token, renews it, and sends it only to its issuer. */
export function createSession(
  service: SignInService,
  serviceName: string,
  { http, secrets, openSignInWindow }: SessionTools,
  revoke: (grant: Grant) => Promise<void>,
) {
  const tokenRef = `music-remix.${service}`;
  const listeners = new Set<() => void>();
  let held: Credentials | null = null;
  const renewals = new WeakMap<Credentials, Promise<Credentials>>();

  async function hold(next: Credentials | null): Promise<void> {
    held = next;
    listeners.forEach((listener) => listener());
    await (next ? secrets.write(tokenRef, JSON.stringify(next)) : secrets.remove(tokenRef));
  }

  async function expire(dead: Credentials): Promise<never> {
    if (held === dead) await hold(null);
    throw new SignInNeeded(dead.issuer.name);
  }

  async function renew(stale: Credentials): Promise<Credentials> {
    if (!stale.refreshToken || held !== stale) return expire(stale);
    const grant = await renewGrant(http, stale).catch((failure) => {
      if (isRefusal(failure)) return expire(stale);
      renewals.delete(stale);
      throw failure;
    });
    if (held !== stale) return expire(stale);
    const fresh = { ...grant, userId: stale.userId };
    await hold(fresh);
    return fresh;
  }

  /** A refresh token works once, so callers share one renewal, and cancelling a call never cuts it short. */
  function renewOnce(stale: Credentials, signal?: AbortSignal): Promise<Credentials> {
    const renewal = renewals.get(stale) ?? renew(stale);
    renewals.set(stale, renewal);
    return untilCancelled(renewal, signal);
  }

  const call: SignedCall = async (request) => {
    if (!held) throw new SignInNeeded(serviceName);
    const first = held;
    if (!isExpiring(first)) {
      try {
        return await callWith(http, first, request);
      } catch (failure) {
        if (!(failure instanceof SignInNeeded)) throw failure;
      }
    }
    const fresh = await renewOnce(first, request.signal);
    return callWith(http, fresh, request).catch((failure) => {
      if (failure instanceof SignInNeeded) return expire(fresh);
      throw failure;
    });
  };

  async function signIn<Who extends Profile>(steps: SignInSteps<Who>, signal: AbortSignal): Promise<Who> {
    const window = openSignInWindow(service);
    try {
      const issuer = issuerSchema.safeParse(await steps.findIssuer(window.redirectUri)).data;
      if (!issuer) throw new SignInFailed(`Signing in to ${serviceName} needs a secure (https) address.`);
      const { code, codeVerifier } = await window.askForCode(issuer, signal, steps.relayUri);
      const grant = await requestGrant(
        http,
        issuer,
        {
          grant_type: 'authorization_code',
          code,
          code_verifier: codeVerifier,
          redirect_uri: steps.relayUri ?? window.redirectUri,
        },
        signal,
      );
      const profile = await steps.readProfile((request) => callWith(http, grant, { ...request, signal }));
      await hold({ ...grant, userId: profile.userId });
      return profile;
    } catch (failure) {
      throw isRefusal(failure)
        ? new SignInFailed(`Signing in to ${serviceName} was refused. Try again.`)
        : failure;
    } finally {
      window.close();
    }
  }

  return {
    /** The key of the token in the keychain. */
    tokenRef,
    call,
    signIn,
    userId: (): string | null => held?.userId ?? null,
    issuer: (): Issuer | null => held?.issuer ?? null,
    onChange(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    forget: (): Promise<void> => hold(null),

    /** Takes up the stored token if it is this user's. iOS keeps a keychain even after the app is removed. */
    async restore(userId: string | undefined): Promise<void> {
      // A keychain that cannot be read costs a sign-in, never the launch.
      const stored = await secrets
        .read(tokenRef)
        .then((secret) => credentialsSchema.parse(JSON.parse(secret ?? '')))
        .catch(() => null);
      held = stored?.userId === userId ? stored : null;
      if (stored && !held) await secrets.remove(tokenRef);
    },

    /** Clears the token at once, then revokes it. False if the service could not be told. */
    async signOut(): Promise<boolean> {
      const last = held;
      await hold(null);
      try {
        if (last) await revoke(last);
        return true;
      } catch (failure) {
        if (failure instanceof OnlineFailure) return failure instanceof SignInNeeded;
        throw failure;
      }
    },
  };
}

export type Session = ReturnType<typeof createSession>;
