import { AuthRequest } from 'expo-auth-session';
import { v4 as uuid } from 'uuid';
import { soundCloudState } from '@/services/core/contract/oauth';
import { Cancelled, SignInFailed } from '../failures';
import type { Issuer } from './credentials';

/** Shows the sign-in page at `url`, and gives the address that it ended on. */
type Visit = (url: string, state: string) => Promise<string>;

interface WayBack {
  redirectUri: string;
  relayUri: string | undefined;
  returnsTo: Parameters<typeof soundCloudState>[0];
}

/** The front half of the OAuth code flow, with state and PKCE. */
export async function askForCode(
  issuer: Issuer,
  { redirectUri, relayUri, returnsTo }: WayBack,
  visit: Visit,
) {
  // No client secret here: the library would put it in the page's address.
  const request = new AuthRequest({
    clientId: issuer.clientId,
    scopes: issuer.scopes,
    redirectUri: relayUri ?? redirectUri,
    state: relayUri ? soundCloudState(returnsTo, uuid()) : uuid(),
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: issuer.authorizeUrl });
  const result = request.parseReturnUrl(await visit(url, request.state));

  if (result.type === 'error' && result.error?.code === 'access_denied') throw new Cancelled();
  const { code, iss } = result.type === 'success' ? result.params : ({} as Record<string, string>);
  if (!code || !request.codeVerifier || (issuer.id && iss !== issuer.id)) {
    throw new SignInFailed(`Signing in to ${issuer.name} did not finish. Try again.`);
  }
  return { code, codeVerifier: request.codeVerifier };
}
