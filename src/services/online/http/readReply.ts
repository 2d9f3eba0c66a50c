import { z } from 'zod';
import { RateLimited, Refused, ServiceFault, SignInNeeded, Stalled, TakenDown, TooLarge } from '../failures';
import type { Reply } from './messages';

const MAX_REASON_LENGTH = 300;

const words = z.string().trim().min(1).optional().catch(undefined);
/** Our server's and SoundCloud's errors have `message`, OAuth's `error_description`, and Mastodon's `error`. */
const errorBodySchema = z.object({ message: words, error_description: words, error: words }).catch({});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function waitMsOf({ headers }: Reply): number | null {
  const stated = headers['retry-after'] ?? headers['x-ratelimit-reset'] ?? '';
  const waitMs = /^\d+$/.test(stated) ? Number(stated) * 1000 : Date.parse(stated) - Date.now();
  return waitMs > 0 ? waitMs : null;
}

function failureOf(reply: Reply, serviceName: string): Error {
  const { status } = reply;
  if (status === 401) return new SignInNeeded(serviceName);
  if (status === 408) return new Stalled(serviceName);
  if (status === 429) return new RateLimited(serviceName, waitMsOf(reply));
  if (status < 400 || status >= 500) return new ServiceFault(serviceName);

  const { message, error_description, error } = errorBodySchema.parse(parseJson(reply.text));
  const reason = (message ?? error_description ?? error)?.slice(0, MAX_REASON_LENGTH);
  if (status === 410 && reason) return new TakenDown(reason, status);
  if (status === 413)
    return new TooLarge(reason ?? `This recording is too large for ${serviceName}.`, status);
  return new Refused(reason ?? `It was refused by ${serviceName}, with no reason given (${status}).`, status);
}

/** The reply's JSON if it is a success of the expected shape. Otherwise it throws the failure that fits. */
export function readReply<Body>(reply: Reply, schema: z.ZodType<Body>, serviceName: string): Body {
  if (reply.status < 200 || reply.status >= 300) throw failureOf(reply, serviceName);
  const parsed = schema.safeParse(parseJson(reply.text));
  if (!parsed.success) throw new ServiceFault(serviceName);
  return parsed.data;
}
