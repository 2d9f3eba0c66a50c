import { randomUUID } from 'node:crypto';
import { parseSigned, serializeSigned } from 'hono/utils/cookie';
import type { Backend, RequestContext } from '../Backend';
import { hashOf } from '../hashes';
import { DAY_MS } from '../time';

// A browser that has proved an account has its own count of wrong passwords, so strangers' guesses never lock it out.
const COOKIE = 'music-remix.browser';
const LIFE_MS = 180 * DAY_MS;

export async function rememberBrowser({ auth, settings }: Backend, c: RequestContext, email: string) {
  const cookie = await serializeSigned(
    COOKIE,
    `${hashOf(email)}~${randomUUID()}`,
    (await auth.$context).secret,
    {
      path: '/account',
      httpOnly: true,
      secure: settings.PUBLIC_URL !== undefined,
      sameSite: 'Lax',
      maxAge: LIFE_MS / 1000,
    },
  );
  c.header('Set-Cookie', cookie, { append: true });
}

/** This browser's id, if it is known to this account. */
export async function findKnownBrowser({ auth }: Backend, c: RequestContext, email: string) {
  const cookies = await parseSigned(c.req.header('Cookie') ?? '', (await auth.$context).secret, COOKIE);
  const id = cookies[COOKIE];
  return id && id.startsWith(hashOf(email)) ? id : null;
}
