import { oauthProvider } from '@better-auth/oauth-provider';
import { OAUTH, phoneRedirectUri, webRedirectUri, type SignInService } from '@/services/core/contract/oauth';
import { DAY_MS } from '../time';
import { ACCOUNT_PATHS } from './paths';

/** The only places that a sign-in to this service may return to. */
export const redirectUris = (origins: string[], service: SignInService): string[] => [
  ...origins.map((origin) => webRedirectUri(origin, service)),
  phoneRedirectUri(service),
];

export const createOAuthProvider = (origins: string[]) =>
  oauthProvider({
    loginPage: ACCOUNT_PATHS.signIn,
    consentPage: ACCOUNT_PATHS.consent,
    scopes: [...OAUTH.scopes],
    grantTypes: ['authorization_code', 'refresh_token'],
    // Exact: the library would let any port on loopback through.
    validateRedirectUri: (uri) => redirectUris(origins, 'contest').includes(uri),
    clientPrivileges: () => false,
    // Opaque tokens stop working the moment they are revoked.
    disableJwtPlugin: true,
    // Longer than a contest, so that its winner is still signed in.
    refreshTokenExpiresIn: (180 * DAY_MS) / 1000,
    // A refresh whose reply was lost can be sent again.
    refreshTokenReuseInterval: 120,
  });
