import type { Mailbox } from './mailbox';

/** A running server as its users see it. For one on this machine, the `url` is enough. */
export interface Site {
  url: string;
  /** Where requests really go, in turn, as a proxy would send them. */
  replicas?: string[];
  mailbox?: Mailbox;
}

let turn = 0;

export function addressOf({ url, replicas = [url] }: Site, link: string): string {
  const { pathname, search } = new URL(link, url);
  return replicas[turn++ % replicas.length] + pathname + search;
}

/** An address kept for examples, as the proxy in front of a public server would report it. */
export const proxyHeaders = ({ url }: Site) =>
  url.startsWith('https:') ? { 'X-Forwarded-For': '203.0.113.1' } : undefined;

export const request = (site: Site, link: string, init: RequestInit = {}) =>
  fetch(addressOf(site, link), {
    redirect: 'manual',
    ...init,
    headers: { ...proxyHeaders(site), ...init.headers },
  });

/** Someone with a browser: it keeps cookies, and names the site when it posts a form. */
export function createVisitor(site: Site, ownHeaders: Record<string, string> = {}) {
  const cookies = new Map<string, string>();
  const cookie = () => [...cookies.values()].join('; ');

  async function open(link: string, init: RequestInit = {}) {
    const response = await request(site, link, {
      ...init,
      headers: { Cookie: cookie(), ...ownHeaders, ...init.headers },
    });
    for (const header of response.headers.getSetCookie())
      cookies.set(header.split('=')[0], header.split(';')[0]);
    return response;
  }

  return {
    cookie,
    open,
    read: async (link: string) => (await open(link)).text(),
    post: (link: string, fields: Record<string, string> = {}, headers: Record<string, string> = {}) =>
      open(link, {
        method: 'POST',
        body: new URLSearchParams(fields),
        headers: { Origin: site.url, ...headers },
      }),
  };
}

export async function locationOf(pending: Response | Promise<Response>): Promise<string> {
  const response = await pending;
  const location = response.headers.get('Location');
  if (!location) throw new Error(`Expected a redirect, and got ${response.status}: ${await response.text()}`);
  return location;
}
