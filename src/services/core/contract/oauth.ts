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
