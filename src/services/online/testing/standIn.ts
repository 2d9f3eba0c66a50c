// What the two vendors' stand-ins share. They are written from the vendors' documents, and refuse whatever
// those do not allow, so they show that the clients follow the documents and not that the vendors do.
import { randomUUID } from 'node:crypto';
import { getRequestListener } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import { listen } from './listen';
import { sha256 } from './sha256';

export const hashOf = async (file: Blob) => sha256(new Uint8Array(await file.arrayBuffer()));

export const newApp = () =>
  new Hono().use(cors()).onError((error, c) => c.json({ error: error.message }, 500));

export const serve = (app: Hono) => listen(getRequestListener(app.fetch, { overrideGlobalObjects: false }));

type Query = Record<string, string>;

/** The consent page, which insists on state and PKCE, and the codes that it gives, which work once. */
export function authorization(isRegistered: (query: Query) => boolean) {
  const codes = new Map<string, Query>();
  return {
    page(c: Context) {
      const query = c.req.query();
      const isStrict = query.state && query.code_challenge && query.code_challenge_method === 'S256';
      if (query.response_type !== 'code' || !isStrict || query.client_secret || !isRegistered(query)) {
        return c.html('<h1>Invalid authorization request</h1>', 400);
      }
      const code = randomUUID();
      codes.set(code, query);
      const back = (answer: Query) =>
        `${query.redirect_uri}?${new URLSearchParams({ ...answer, state: query.state })}`;
      return c.html(
        `<a href="${back({ code })}">Authorize</a> <a href="${back({ error: 'access_denied' })}">Deny</a>`,
      );
    },
    redeem({ code, code_verifier = '', redirect_uri, client_id }: Query): boolean {
      const asked = codes.get(code);
      codes.delete(code);
      return (
        asked?.code_challenge === sha256(code_verifier) &&
        asked.redirect_uri === redirect_uri &&
        asked.client_id === client_id
      );
    },
  };
}

/** Presses a key on a stand-in's consent page, and gives the address that it leads to. */
export function answerConsentPage(html: string, key: 'Authorize' | 'Deny' = 'Authorize'): string {
  const link = new RegExp(`href="([^"]+)">${key}<`).exec(html);
  if (!link) throw new Error(`No consent page: ${html}`);
  return link[1];
}
