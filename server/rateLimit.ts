import { counted } from '@/config/counted';
import type { Backend } from './Backend';
import { hashOf } from './hashes';
import { RequestError } from './RequestError';
import { HOUR_MS, isoAfter, MINUTE_MS } from './time';

const QUARTER_MS = 15 * MINUTE_MS;

/**
 * A whole venue can share one network. So those that count a network are generous, and where it can be told, they
 * count only what came to nothing: a wrong password, a letter that nobody answered.
 */
export const RATE_LIMITS = {
  guessByKnownBrowser: { max: 10, windowMs: QUARTER_MS },
  guessByEmailAndNetwork: { max: 10, windowMs: QUARTER_MS },
  guessByEmailOnNoisyNetwork: { max: 3, windowMs: QUARTER_MS },
  guessByEmail: { max: 100, windowMs: HOUR_MS },
  guessByNetwork: { max: 5000, windowMs: QUARTER_MS },
  mailByInbox: { max: 5, windowMs: HOUR_MS },
  mailByNetwork: { max: 1500, windowMs: HOUR_MS },
  winnerLetterByEntry: { max: 1, windowMs: MINUTE_MS },
  uploadByUser: { max: 60, windowMs: HOUR_MS },
  reportByTakeAndNetwork: { max: 5, windowMs: HOUR_MS },
  reportByNetwork: { max: 100, windowMs: HOUR_MS },
  soundCloudByNetwork: { max: 300, windowMs: QUARTER_MS },
} as const;

/** A limit, and whose tries it counts. */
export type Counter = [limit: keyof typeof RATE_LIMITS, subject: string];

type Counts = Pick<Backend, 'db' | 'now'>;

const keyOf = (counter: Counter) => hashOf(counter.join(' '));

export const readCounter = ({ db, now }: Counts, counter: Counter) =>
  db
    .selectFrom('rateLimits')
    .select(['attempts', 'endsAt'])
    .where('key', '=', keyOf(counter))
    .where('endsAt', '>', now().toISOString())
    .executeTakeFirst();

/** Counts an attempt if there is room for it. The count is in the database, so replicas share it. */
export async function tryAttempt({ db, now }: Counts, counter: Counter): Promise<boolean> {
  const { max, windowMs } = RATE_LIMITS[counter[0]];
  const time = now().toISOString();
  const endsAt = isoAfter(time, windowMs);
  const row = await db
    .insertInto('rateLimits')
    .values({ key: keyOf(counter), attempts: 1, endsAt })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => {
          const running = eb.case().when('rateLimits.endsAt', '>', time);
          return {
            attempts: running
              .then(eb('rateLimits.attempts', '+', 1))
              .else(1)
              .end(),
            endsAt: running.then(eb.ref('rateLimits.endsAt')).else(endsAt).end(),
          };
        })
        .where((eb) => eb('rateLimits.attempts', '<', max).or('rateLimits.endsAt', '<=', time)),
    )
    .returning('key')
    .executeTakeFirst();
  return row !== undefined;
}

export async function tooManyTries(counts: Counts, counter: Counter, remedy = ''): Promise<RequestError> {
  const window = await readCounter(counts, counter);
  const waitMs = Math.max(1, window ? Date.parse(window.endsAt) - counts.now().getTime() : 0);
  const wait = counted(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return new RequestError('rateLimited', `Too many tries. Try again in ${wait}${remedy}.`, {
    'Retry-After': String(Math.ceil(waitMs / 1000)),
  });
}

/** Counts an attempt on every counter, or refuses it and counts it on none. List the narrowest first. */
export async function countAttempt(counts: Counts, counters: Counter[], remedy?: string): Promise<void> {
  for (const [index, counter] of counters.entries()) {
    if (await tryAttempt(counts, counter)) continue;
    await refundAttempt(counts, counters.slice(0, index));
    throw await tooManyTries(counts, counter, remedy);
  }
}

export async function refundAttempt({ db }: Counts, counters: Counter[]): Promise<void> {
  // One row at a time, as two statements that each lock several could deadlock.
  for (const counter of counters) {
    await db
      .updateTable('rateLimits')
      .set((eb) => ({ attempts: eb('attempts', '-', 1) }))
      .where('key', '=', keyOf(counter))
      .where('attempts', '>', 0)
      .execute();
  }
}

export async function forgetAttempts({ db }: Counts, counters: Counter[]): Promise<void> {
  for (const counter of counters)
    await db.deleteFrom('rateLimits').where('key', '=', keyOf(counter)).execute();
}
