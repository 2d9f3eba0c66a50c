import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import type { Backend, NodeEnv } from '../Backend';
import { RequestError } from '../RequestError';

const FORWARDING_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

/**
 * Local mode lets anyone sign up unverified, so nothing else may reach it: no other site's page, no name that
 * is made to point here, and no proxy.
 */
export const thisMachineOnly =
  (origins: string[]): MiddlewareHandler<NodeEnv> =>
  (c, next) => {
    const { origin, ...headers } = c.req.header();
    const foreign = [new URL(c.req.url).origin, origin ?? origins[0]].some((each) => !origins.includes(each));
    // A bare nginx adds no header and rewrites Host, but speaks HTTP/1.0, which no browser or phone does.
    const proxied =
      c.env.incoming.httpVersion === '1.0' ||
      Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
    if (foreign || proxied) {
      throw new RequestError(
        'forbidden',
        `This server answers only at ${origins[0]}, on its own machine. Set PUBLIC_URL to serve it to others.`,
      );
    }
    return next();
  };

/** PostgreSQL fails on a NUL in text, and no id or title of ours holds one. */
export const noNulInAddress: MiddlewareHandler = (c, next) => {
  if (c.req.url.includes('%00')) throw new RequestError('badRequest', 'This address is not valid.');
  return next();
};

export const formSizeLimit = bodyLimit({
  maxSize: 512 * 1024,
  onError: () => {
    throw new RequestError('tooLarge', 'This form holds too much text. Go back and shorten it.');
  },
});

/** Logs the route's pattern and never the address, which can hold a code, a token or a private link. */
export const logRequests =
  ({ log }: Backend): MiddlewareHandler =>
  async (c, next) => {
    const startMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startMs);
    log.info({ method: c.req.method, route: routePath(c), status: c.res.status, durationMs }, 'request');
  };

/** Browsers name the page that posts a form, so one from another site is told apart. */
export const ownFormsOnly =
  (origins: string[]): MiddlewareHandler =>
  (c, next) => {
    if (!origins.includes(c.req.header('Origin') ?? '')) {
      throw new RequestError('forbidden', 'This form was sent from another site, so nothing was changed.');
    }
    return next();
  };
