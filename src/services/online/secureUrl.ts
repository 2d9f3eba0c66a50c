import { z } from 'zod';

export const isLoopback = (hostname: string): boolean => hostname === 'localhost' || hostname === '127.0.0.1';

function isSecure(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
}

/** An address that a token may be sent to, or that the user may be handed as a link. */
export const secureUrlSchema = z.url({ abort: true }).refine(isSecure);
