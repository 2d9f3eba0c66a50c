import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { api, uploadPath } from '@/services/core/contract/api';
import { OAUTH, webRedirectUri } from '@/services/core/contract/oauth';
import { createVisitor, locationOf, request, type Site } from './site';
import { SHORT_TAKE } from './takes';

export const PASSWORD = 'four on the floor';
export const newEmail = () => `fan-${randomBytes(5).toString('hex')}@example.com`;

export const postForm = (site: Site, path: string, fields: Record<string, string>) =>
  request(site, path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: OAUTH.clientId, ...fields }),
  });

/** Starts a sign-in as the app does. `page` is where the browser lands. */
export async function beginSignIn(
  site: Site,
  changes: Record<string, string> = {},
  visitor = createVisitor(site),
) {
  const verifier = randomBytes(32).toString('base64url');
  const query = {
    client_id: OAUTH.clientId,
    response_type: 'code',
    redirect_uri: webRedirectUri(site.url, 'contest'),
    scope: OAUTH.scopes.join(' '),
    state: randomUUID(),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  };
  return {
    visitor,
    state: query.state,
    page: await locationOf(visitor.open(`${OAUTH.authorizePath}?${new URLSearchParams(query)}`)),
    exchange: (redirect: string, code_verifier = verifier) =>
      postForm(site, OAUTH.tokenPath, {
        grant_type: 'authorization_code',
        code: new URL(redirect).searchParams.get('code')!,
        redirect_uri: query.redirect_uri,
        code_verifier,
      }),
  };
}

export const readCurrentContest = async (site: Site) =>
  (await (await request(site, api.getContest.path)).json()).contest;

interface UploadChanges {
  audio?: BodyInit;
  uploadId?: string;
  [query: string]: unknown;
}

export function fanWith(site: Site, email: string, tokens: { access_token: string; refresh_token: string }) {
  const headers = { Authorization: `Bearer ${tokens.access_token}` };
  const call = ({ method, path }: { method: string; path: string }) =>
    request(site, path, { method, headers });
  const upload = (endpoint: typeof api.submitEntry | typeof api.hostTake, changes: UploadChanges) => {
    const { audio = SHORT_TAKE, uploadId = randomUUID(), ...query } = changes;
    const search = new URLSearchParams({ title: 'Night drive', ...query } as Record<string, string>);
    const init = { method: endpoint.method, headers, body: audio, duplex: 'half' };
    return request(site, `${uploadPath(endpoint, uploadId)}?${search}`, init);
  };

  return {
    email,
    tokens,
    headers,
    call,
    entries: async () => (await call(api.getMyEntries)).json(),
    takes: async () => (await call(api.getMyTakes)).json(),
    refresh: (refresh_token = tokens.refresh_token) =>
      postForm(site, OAUTH.tokenPath, { grant_type: 'refresh_token', refresh_token }),
    enter: ({ id, termsVersion }: { id: string; termsVersion: string }, changes: UploadChanges = {}) =>
      upload(api.submitEntry, { contestId: id, termsVersion, ...changes }),
    change: (uploadId: string, changes: Record<string, string>) =>
      request(site, uploadPath(api.changeTake, uploadId), {
        method: api.changeTake.method,
        headers,
        body: new URLSearchParams(changes),
      }),
    async host(changes: UploadChanges = {}) {
      const { hosting } = await (await call(api.getAbout)).json();
      return upload(api.hostTake, { termsVersion: hosting.termsVersion, ...changes });
    },
  };
}

export type Fan = ReturnType<typeof fanWith>;

export async function signInFan(site: Site, email: string, password = PASSWORD): Promise<Fan> {
  const { visitor, page, exchange } = await beginSignIn(site);
  const redirect = await locationOf(visitor.post(page, { email, password }));
  return fanWith(site, email, await (await exchange(redirect)).json());
}

/** Goes through the real pages, and through the mail where the server asks for that. */
export async function signUpFan(site: Site, { name = 'Test fan', email = newEmail() } = {}): Promise<Fan> {
  const { visitor, page, exchange } = await beginSignIn(site);
  const answer = await visitor.post(page.replace('sign-in', 'sign-up'), { name, email, password: PASSWORD });
  if (answer.status !== 200)
    return fanWith(site, email, await (await exchange(await locationOf(answer))).json());
  await visitor.open(site.mailbox!.lastLinkTo(email));
  return signInFan(site, email);
}
