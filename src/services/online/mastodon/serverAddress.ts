import { z } from 'zod';
import { isLoopback } from '../secureUrl';

const HOST_NAME = /^[^\s%.]+(\.[^\s%.]+)+$/;

/** The host in a name, a web address or a handle. A profile's address names the server that showed it. */
function hostPartOf(typed: string): string {
  const [authority] = typed.replace(/^(https?:\/\/|acct:)/i, '').split(/[/?#]/);
  return authority.slice(authority.lastIndexOf('@') + 1);
}

function serverUrlOf(typed: string): string | null {
  try {
    // Text that is pasted from a page often brings invisible direction marks with it.
    const { host, hostname } = new URL(`https://${hostPartOf(typed.replace(/\p{Cf}/gu, '').trim())}`);
    if (isLoopback(hostname)) return `http://${host}`;
    return HOST_NAME.test(hostname) ? `https://${host}` : null;
  } catch {
    return null;
  }
}

/** Turns whatever names a Mastodon server into its address, which is HTTPS unless it is on this machine. */
export const mastodonServerSchema = z
  .string()
  .transform(serverUrlOf)
  .pipe(
    z.string('Type a server, such as mastodon.social, or your whole handle, such as @name@mastodon.social.'),
  );
