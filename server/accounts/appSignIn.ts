import { Hono } from 'hono';
import { OAUTH, phoneRedirectUri } from '@/services/core/contract/oauth';
import type { Backend, NodeEnv, RequestContext } from '../Backend';
import { formSizeLimit } from '../http/guards';

const REQUEST_PARAMETERS = [
  'client_id',
  'response_type',
  'redirect_uri',
  'scope',
  'state',
  'code_challenge',
  'code_challenge_method',
];

/** The app's request to sign in, which the pages pass along in their address. Empty at the desk. */
export const appRequestOf = (c: RequestContext): URLSearchParams =>
  new URLSearchParams(Object.entries(c.req.query()).filter(([name]) => REQUEST_PARAMETERS.includes(name)));

/** Where the provider sends this request next: to sign in, to consent, back to the app, or to an error. */
async function authorize({ auth, origins }: Backend, request: URLSearchParams, cookie = ''): Promise<string> {
  const response = await auth.handler(
    new Request(`${origins[0]}${OAUTH.authorizePath}?${request}`, { headers: { cookie } }),
  );
  const location = response.headers.get('Location');
  if (!location) throw new Error(`The OAuth provider answered ${response.status}.`);
  return location;
}

export function setCookies(c: RequestContext, cookies: string[]): void {
  for (const cookie of cookies) c.header('Set-Cookie', cookie, { append: true });
}

/** Sends on a user who has just given their password. */
export async function continueToApp(
  backend: Backend,
  c: RequestContext,
  cookies: string[],
): Promise<Response> {
  const request = appRequestOf(c);
  // Any installed app can claim the scheme, so the user is always asked. Only that page needs the cookie.
  if (request.get('redirect_uri') === phoneRedirectUri('contest')) {
    request.set('prompt', 'consent');
    setCookies(c, cookies);
  }
  const cookie = cookies.map((each) => each.split(';')[0]).join('; ');
  return c.redirect(await authorize(backend, request, cookie), 303);
}

/** The three OAuth calls. No other endpoint of better-auth can be reached from outside. */
export const oauthRoutes = (backend: Backend) =>
  new Hono<NodeEnv>()
    // Without the browser's cookie, every sign-in asks for the password, so signing out of the app is final.
    .get(OAUTH.authorizePath, async (c) => c.redirect(await authorize(backend, appRequestOf(c))))
    .on('POST', [OAUTH.tokenPath, OAUTH.revokePath], formSizeLimit, async (c) =>
      backend.auth.handler(
        new Request(backend.origins[0] + c.req.path, {
          method: 'POST',
          headers: { 'Content-Type': c.req.header('Content-Type') ?? '' },
          body: await c.req.text(),
        }),
      ),
    );
