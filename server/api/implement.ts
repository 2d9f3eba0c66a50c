import { Hono } from 'hono';
import type { z } from 'zod';
import { api, type Endpoint } from '@/services/core/contract/api';
import { requireBearer } from '../accounts/users';
import type { Backend, NodeEnv, RequestContext } from '../Backend';
import { formSizeLimit } from '../http/guards';
import { parseOrRefuse } from '../RequestError';
import { readFields } from '../site/forms';

type Api = typeof api;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;

/** All that the contract declares for a call, checked and in one object. */
type Input<Call> = (Call extends { signedIn: true } ? { userId: string } : unknown) &
  (Call extends { params: infer Params } ? Parsed<Params> : unknown) &
  (Call extends { query: infer Query } ? Parsed<Query> : unknown) &
  (Call extends { body: infer Body } ? Parsed<Body> : unknown);

type Output<Call> = Call extends { response: infer Schema } ? Parsed<Schema> | Response : void;

type Handlers = {
  [Name in keyof Api]: (input: Input<Api[Name]>, c: RequestContext) => Promise<Output<Api[Name]>>;
};

/** Routes for the whole contract. A call that is missing, or answers with another shape, does not compile. */
export function implement(backend: Backend, handlers: Handlers) {
  const routes = new Hono<NodeEnv>();
  for (const name of Object.keys(api) as (keyof Api)[]) {
    const { method, path, signedIn, params, query, body, response }: Endpoint = api[name];
    const form = body === 'audio' ? undefined : body;
    if (form) routes.on(method, path, formSizeLimit);

    routes.on(method, path, async (c) => {
      const input = {
        ...(signedIn && { userId: await requireBearer(backend, c) }),
        ...(params && parseOrRefuse(params, c.req.param())),
        ...(query && parseOrRefuse(query, c.req.query())),
        ...(form && (parseOrRefuse(form, await readFields(c)) as object)),
      };
      const output = await handlers[name](input as never, c);
      if (output instanceof Response) return output;
      // Parsing drops whatever the contract does not name, so no private column slips out.
      return response ? c.json(response.parse(output) as object) : c.body(null, 204);
    });
  }
  return routes;
}
