import { isIPv6 } from 'node:net';
import type { MiddlewareHandler } from 'hono';
import proxyAddress from 'proxy-addr';
import type { Backend, NodeEnv, RequestContext } from '../Backend';
import { HOUR_MS } from '../time';

/** An IPv4 address, or an IPv6 address's first 64 bits: each home and phone is given all that follow. */
export function networkOf(address: string): string {
  const plain = address.replace(/^::ffff:(?=\d+\.)|%.*/i, '');
  if (!isIPv6(plain)) return plain;
  const shortest = new URL(`http://[${plain}]`).hostname.slice(1, -1);
  const [head, tail = []] = shortest.split('::').map((part) => (part ? part.split(':') : []));
  return [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail].slice(0, 4).join(':');
}

/** Believes X-Forwarded-For only as far as the trusted proxy wrote it. */
const clientAddress = ({ settings }: Backend, c: RequestContext): string =>
  proxyAddress(c.env.incoming, settings.TRUSTED_PROXY ?? []) ?? '';

export const clientNetwork = (backend: Backend, c: RequestContext): string =>
  networkOf(clientAddress(backend, c));

const isPrivate = proxyAddress.compile(['loopback', 'linklocal', 'uniquelocal']);

/** A proxy that is not believed makes everyone one visitor, who soon meets every limit. Said once an hour. */
export function warnOfUnseenVisitors(backend: Backend): MiddlewareHandler<NodeEnv> {
  let quietUntilMs = 0;
  return (c, next) => {
    // Load balancers ask for /health themselves, and forward nobody.
    if (c.req.path === '/health' || Date.now() < quietUntilMs) return next();
    const proxy = clientAddress(backend, c);
    const hops = proxyAddress.all(c.env.incoming);
    const behindInnerProxy = hops.at(-1) !== proxy && isPrivate(proxy, 0);
    if (proxy && (proxy === hops[0] || behindInnerProxy)) {
      quietUntilMs = Date.now() + HOUR_MS;
      const remedy =
        hops.length > 1
          ? 'add this proxy to TRUSTED_PROXY'
          : 'make the proxy send X-Forwarded-For, and name it in TRUSTED_PROXY';
      backend.log.warn(
        { proxy },
        `all visitors look like one address, so they share their rate limits: ${remedy}`,
      );
    }
    return next();
  };
}
