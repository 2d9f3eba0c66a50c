import { z } from 'zod';
import type { Call, Http } from '../http/createHttp';
import { secureUrlSchema } from '../secureUrl';

/** Whoever gave a token. It is kept with the token, so that the token can go to no other address. */
export const issuerSchema = z.object({
  name: z.string(),
  apiUrl: secureUrlSchema,
  authorizeUrl: secureUrlSchema,
  tokenUrl: secureUrlSchema,
  revokeUrl: secureUrlSchema,
  clientId: z.string(),
  clientSecret: z.string().optional(),
  scopes: z.array(z.string()),
  /** The word before the token in the Authorization header. */
  scheme: z.enum(['Bearer', 'OAuth']),
  /** What its redirects give as `iss` (RFC 9207), where they do. */
  id: z.string().optional(),
});
export type Issuer = z.output<typeof issuerSchema>;

const grantSchema = z.object({
  issuer: issuerSchema,
  accessToken: z.string(),
  refreshToken: z.string().nullable(),
  expiresAtMs: z.number().nullable(),
});
export type Grant = z.output<typeof grantSchema>;

export const credentialsSchema = grantSchema.extend({ userId: z.string() });
export type Credentials = z.output<typeof credentialsSchema>;

const tokenReplySchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().nullish(),
  expires_in: z.number().nullish(),
});

// A token is renewed a little early, since an upload that meets a 401 has to be sent twice.
const EXPIRY_MARGIN_MS = 60_000;

export const isExpiring = ({ refreshToken, expiresAtMs }: Grant): boolean =>
  refreshToken !== null && expiresAtMs !== null && Date.now() > expiresAtMs - EXPIRY_MARGIN_MS;

const postForm = <Body>(http: Http, issuer: Issuer, url: string, call: Omit<Call<Body>, 'path'>) =>
  http(
    { name: issuer.name, url },
    {
      ...call,
      method: 'POST',
      path: '',
      form: { ...call.form, client_id: issuer.clientId, client_secret: issuer.clientSecret },
    },
  );

export async function requestGrant(
  http: Http,
  issuer: Issuer,
  form: Record<string, string>,
  signal?: AbortSignal,
): Promise<Grant> {
  const reply = await postForm(http, issuer, issuer.tokenUrl, { form, reply: tokenReplySchema, signal });
  return {
    issuer,
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token ?? form.refresh_token ?? null,
    expiresAtMs: reply.expires_in ? Date.now() + reply.expires_in * 1000 : null,
  };
}

export const renewGrant = (http: Http, { issuer, refreshToken }: Grant): Promise<Grant> =>
  requestGrant(http, issuer, { grant_type: 'refresh_token', refresh_token: refreshToken ?? '' });

/** RFC 7009. Revoking a refresh token ends its access tokens too. */
export async function revokeGrant(http: Http, { issuer, accessToken, refreshToken }: Grant): Promise<void> {
  await postForm(http, issuer, issuer.revokeUrl, {
    form: { token: refreshToken ?? accessToken },
    reply: z.unknown(),
  });
}

export const callWith = <Body>(http: Http, { issuer, accessToken }: Grant, call: Call<Body>): Promise<Body> =>
  http(
    { name: issuer.name, url: issuer.apiUrl },
    { ...call, headers: { ...call.headers, Authorization: `${issuer.scheme} ${accessToken}` } },
  );
