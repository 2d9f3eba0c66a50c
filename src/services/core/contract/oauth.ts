import { APP_SCHEME } from '@/config/publisher';

/** Signing in to our server: the OAuth code flow with PKCE (S256), as a public client. */
export const OAUTH = {
  clientId: 'music-remix',
  scopes: ['offline_access'],
  /** A redirect's `iss` is the server's address followed by this. */
  issuerPath: '/auth',
  authorizePath: '/auth/oauth2/authorize',
  tokenPath: '/auth/oauth2/token',
  revokePath: '/auth/oauth2/revoke',
} as const;

export type SignInService = 'contest' | 'social' | 'audioService';

// One path a service, so that one service's answer can never be taken for another's.
export const webRedirectUri = (origin: string, service: SignInService): string =>
  `${origin}/oauth/${service}`;
export const phoneRedirectUri = (service: SignInService): string => `${APP_SCHEME}://oauth/${service}`;

/**
 * A SoundCloud app has one redirect, so phones and browsers both name this page of our server. It hands the answer
 * on to `phoneRedirectUri('audioService')` or the server's own `webRedirectUri`, as the sign-in's state says.
 */
export const SOUNDCLOUD_RETURN_PATH = '/auth/soundcloud';

export const soundCloudState = (returnsTo: 'phone' | 'browser', nonce: string): string =>
  `${returnsTo}.${nonce}`;
