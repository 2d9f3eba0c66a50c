import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Contest, ContestStatus } from '@/services/core/contract/contest';
import type { Backend } from '../Backend';
import type { ContestRow, Database } from '../database/tables';
import { versionOf } from '../hashes';
import { notFound, RequestError } from '../RequestError';

export type ContestDetails = Omit<ContestRow, 'id' | 'closedAt' | 'termsVersion' | 'demo' | 'pictureVersion'>;

export function statusAt(
  now: Date,
  { opensAt, closesAt, closedAt }: Pick<ContestRow, 'opensAt' | 'closesAt' | 'closedAt'>,
): ContestStatus {
  const time = now.toISOString();
  if (closedAt) return 'closed';
  if (time < opensAt) return 'upcoming';
  return time < closesAt ? 'open' : 'judging';
}

export const picturePath = <Id extends string>(contestId: Id) => `/site/prizes/${contestId}` as const;

export const pictureOf = (contestId: string, version: string | null): string | undefined =>
  version ? `${picturePath(contestId)}?v=${version}` : undefined;

export function describeContest(now: Date, row: ContestRow): Contest {
  const { closedAt, demo, pictureVersion, ...details } = row;
  return {
    ...details,
    prizePicture: pictureOf(row.id, pictureVersion),
    status: statusAt(now, row),
    demo: demo === 1,
  };
}

/** A data folder that began on someone's own machine still holds its demo, which the public must not see. */
export const selectContests = ({ db, settings }: Backend) =>
  db
    .selectFrom('contests')
    .selectAll()
    .$if(settings.PUBLIC_URL !== undefined, (query) => query.where('demo', '=', 0));

export const getContest = (backend: Backend, id: string): Promise<ContestRow> =>
  selectContests(backend)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('contest'));

/** Operators take turns at a contest, on any replica, and each works on it as it now is. */
export const withContestLocked = <Result>(
  db: Database,
  id: string,
  work: (transaction: Database, contest: ContestRow) => Promise<Result>,
) =>
  db.transaction().execute(async (transaction) => {
    const contest = await transaction
      .updateTable('contests')
      .set({ title: sql.ref('title') })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('contest'));
    return work(transaction, contest);
  });

export function refuseIfClosed({ closedAt }: ContestRow): void {
  if (closedAt) throw new RequestError('forbidden', 'This contest is closed, and its results are final.');
}

/** The one that the app shows: open before upcoming before judging. */
export async function findCurrentContest(backend: Backend): Promise<Contest | null> {
  const rows = await selectContests(backend).where('closedAt', 'is', null).orderBy('closesAt').execute();
  const now = backend.now();
  const contests = rows.map((row) => describeContest(now, row));
  return (
    contests.find(({ status }) => status === 'open') ??
    contests.find(({ status }) => status === 'upcoming') ??
    contests.at(-1) ??
    null
  );
}

/** What an entrant agrees to. Dates are left out, so that extending a deadline refuses nobody's upload. */
function termsOf({ rules, prize, selectionMethod, winnerCount }: ContestDetails) {
  const text = `${rules}\n\nPrize: ${prize}\n\nWinners: ${winnerCount}\n\nSelection: ${selectionMethod}`;
  return { text, version: versionOf(text) };
}

/** Creates the contest, or replaces the details of the one with this id. */
export async function saveContest(
  db: Database,
  details: ContestDetails,
  { id = randomUUID(), demo = 0 }: Partial<Pick<ContestRow, 'id' | 'demo'>> = {},
): Promise<string> {
  const terms = termsOf(details);
  const changes = { ...details, termsVersion: terms.version };
  const write = async (transaction: Database) => {
    await transaction
      .insertInto('contests')
      .values({ ...changes, id, demo, closedAt: null })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
      .execute();
    await transaction
      .insertInto('contestTerms')
      .values({ contestId: id, ...terms })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  };
  await (db.isTransaction ? write(db) : db.transaction().execute(write));
  return id;
}

export async function closeContest(db: Database, now: Date, id: string): Promise<void> {
  await db
    .updateTable('contests')
    .set({ closedAt: now.toISOString() })
    .where('id', '=', id)
    .where('closedAt', 'is', null)
    .execute();
}
