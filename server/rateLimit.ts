import { createHash } from 'node:crypto';
import { counted } from '@/config/counted';
import type { Backend } from './Backend';
import { RequestError } from './RequestError';
import { HOUR_MS, isoAfter, MINUTE_MS } from './time';

/** Those that count a network address are generous, as a whole venue can share one. */
export const RATE_LIMITS = {
  signInByEmailAndAddress: { max: 10, windowMs: 15 * MINUTE_MS },
  signInByEmail: { max: 100, windowMs: HOUR_MS },
  passwordFormByAddress: { max: 600, windowMs: 15 * MINUTE_MS },
  mailByEmail: { max: 5, windowMs: HOUR_MS },
  mailByAddress: { max: 300, windowMs: HOUR_MS },
  uploadByUser: { max: 60, windowMs: HOUR_MS },
  reportByAddress: { max: 10, windowMs: HOUR_MS },
  soundCloudByAddress: { max: 60, windowMs: 15 * MINUTE_MS },
} as const;

type Limit = keyof typeof RATE_LIMITS;

const keyOf = (limit: Limit, subject: string) =>
  createHash('sha256').update(`${limit} ${subject}`).digest('base64url');

/** Counts an attempt, and refuses one too many. The count is in the database, so replicas share it. */
export async function countAttempt({ db, now }: Backend, limit: Limit, subject: string): Promise<void> {
  const { max, windowMs } = RATE_LIMITS[limit];
  const time = now();
  const endsAt = isoAfter(time, windowMs);
  const window = await db
    .insertInto('rateLimits')
    .values({ key: keyOf(limit, subject), attempts: 1, endsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const running = eb.case().when('rateLimits.endsAt', '>', time.toISOString());
        return {
          attempts: running
            .then(eb('rateLimits.attempts', '+', 1))
            .else(1)
            .end(),
          endsAt: running.then(eb.ref('rateLimits.endsAt')).else(endsAt).end(),
        };
      }),
    )
    .returning(['attempts', 'endsAt'])
    .executeTakeFirstOrThrow();
  if (window.attempts <= max) return;

  const waitMs = Date.parse(window.endsAt) - time.getTime();
  const wait = counted(Math.ceil(waitMs / MINUTE_MS), 'minute');
  throw new RequestError('rateLimited', `Too many tries. Try again in ${wait}.`, {
    'Retry-After': String(Math.ceil(waitMs / 1000)),
  });
}

export async function forgetAttempts({ db }: Backend, limit: Limit, subject: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', '=', keyOf(limit, subject)).execute();
}
