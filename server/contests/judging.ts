import { sql } from 'kysely';
import type { Backend } from '../Backend';
import { ENTRY_STATES, type ContestRow, type Database, type EntryState } from '../database/tables';
import { notFound, RequestError } from '../RequestError';
import { statusAt } from './contests';

export type EntryCounts = Record<EntryState | 'all', number>;

export async function countEntries(db: Database, contestId: string): Promise<EntryCounts> {
  const rows = await db
    .selectFrom('entries')
    .select(['state', (eb) => eb.fn.countAll().as('count')])
    .where('contestId', '=', contestId)
    .groupBy('state')
    .execute();
  const counts = Object.fromEntries([...ENTRY_STATES, 'all'].map((state) => [state, 0])) as EntryCounts;
  for (const { state, count } of rows) {
    counts[state] = Number(count);
    counts.all += Number(count);
  }
  return counts;
}

/** A contest's entries with their entrants, in the order they came. */
export const selectEntries = (db: Database, contestId: string) =>
  db
    .selectFrom('entries')
    .innerJoin('user', 'user.id', 'entries.userId')
    .selectAll('entries')
    .select(['user.name', 'user.email'])
    .where('contestId', '=', contestId)
    .orderBy('entries.createdAt')
    .orderBy('entries.id');

export type JudgedEntry = Awaited<ReturnType<ReturnType<typeof selectEntries>['execute']>>[number];

/** An entry's place in that order, which outlives the entry. */
export const placeOf = ({ createdAt, id }: JudgedEntry): string => `${createdAt}_${id}`;

/** How many of these entries come no later than a place. */
export async function countUpTo(entries: ReturnType<typeof selectEntries>, place: string): Promise<number> {
  const [createdAt, id = ''] = place.split('_');
  const { count } = await entries
    .clearSelect()
    .clearOrderBy()
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb(eb.refTuple('entries.createdAt', 'entries.id'), '<=', eb.tuple(createdAt, id)))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export const getEntry = (db: Database, id: string) =>
  db
    .selectFrom('entries')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('entry'));

/** Naming a winner while others may still enter would be unfair. The demo is there to be tried. */
export const canNameWinners = (now: Date, contest: ContestRow): boolean =>
  contest.demo === 1 || ['judging', 'closed'].includes(statusAt(now, contest));

interface Decision {
  state: EntryState;
  reason: string | null;
}

export async function decideEntry(
  backend: Backend,
  contest: ContestRow,
  entryId: string,
  decision: Decision,
): Promise<void> {
  if (decision.state === 'winner' && !canNameWinners(backend.now(), contest)) {
    throw new RequestError('forbidden', 'Winners can be named once the deadline has passed.');
  }

  await backend.db.transaction().execute(async (transaction) => {
    // Locks the contest, so that two operators cannot both give away its last prize.
    await transaction
      .updateTable('contests')
      .set({ title: sql.ref('title') })
      .where('id', '=', contest.id)
      .execute();
    await transaction.updateTable('entries').set(decision).where('id', '=', entryId).execute();
    if (
      decision.state === 'winner' &&
      (await countEntries(transaction, contest.id)).winner > contest.winnerCount
    ) {
      throw new RequestError('forbidden', 'Every winner of this contest is named. Undo one of them first.');
    }
  });
}
