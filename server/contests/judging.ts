import { selectUploadsInHand } from '../audio/uploadsInHand';
import type { Backend } from '../Backend';
import { ENTRY_STATES, type ContestRow, type Database, type EntryState } from '../database/tables';
import { notFound, RequestError } from '../RequestError';
import { refuseIfClosed, statusAt, withContestLocked } from './contests';
import { uploadDeadline } from './entries';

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

/** An upload that began in time may still become an entry. */
async function areEntriesArriving(db: Database, now: Date, contest: ContestRow): Promise<boolean> {
  if (contest.closedAt || now.toISOString() > uploadDeadline(contest)) return false;
  return (await selectUploadsInHand(db, contest.id).limit(1).execute()).length > 0;
}

async function checkWinnerCanBeNamed(db: Database, now: Date, contest: ContestRow): Promise<void> {
  const refuse = (why: string) => new RequestError('forbidden', why);
  if (!canNameWinners(now, contest)) throw refuse('Winners can be named once the deadline has passed.');
  if (await areEntriesArriving(db, now, contest)) {
    throw refuse('Entries that were sent in time are still arriving. Wait for them, then reload and listen.');
  }
  if ((await countEntries(db, contest.id)).winner >= contest.winnerCount) {
    throw refuse(
      `Every winner of this contest is named.${contest.closedAt ? '' : ' Undo one of them first.'}`,
    );
  }
}

export const isUndecided = (state: EntryState): boolean => state === 'submitted' || state === 'shortlisted';

interface Decision {
  /** The state that the operator's page showed. */
  from: EntryState;
  state: EntryState;
  reason: string | null;
}

const DECIDED: Record<EntryState, string> = {
  submitted: 'undid the decision on this entry',
  shortlisted: 'shortlisted this entry',
  winner: 'named this entry a winner',
  rejected: 'rejected this entry',
};

export const decideEntry = (
  { db, now }: Backend,
  { id, contestId }: { id: string; contestId: string },
  { from, state, reason }: Decision,
): Promise<void> =>
  withContestLocked(db, contestId, async (transaction, contest) => {
    const entry = await getEntry(transaction, id);
    if (entry.state === state && entry.reason === reason) return;
    if (entry.state !== from) {
      throw new RequestError(
        'changedMeanwhile',
        `Someone ${DECIDED[entry.state]} meanwhile, so nothing was changed.`,
      );
    }
    // A prize that was promised can still be given after Close. Nothing can be taken back.
    if (state !== 'winner' || !isUndecided(from)) refuseIfClosed(contest);
    if (state === 'winner') await checkWinnerCanBeNamed(transaction, now(), contest);
    await transaction
      .updateTable('entries')
      .set({ state, reason, winnerMailedAt: null })
      .where('id', '=', id)
      .execute();
  });

export const deleteEmptyContest = ({ db, now }: Backend, id: string): Promise<void> =>
  withContestLocked(db, id, async (transaction, contest) => {
    // In this order, so that an upload which becomes an entry in between is seen as one or the other.
    if (
      (await areEntriesArriving(transaction, now(), contest)) ||
      (await countEntries(transaction, id)).all > 0
    ) {
      throw new RequestError(
        'changedMeanwhile',
        'This contest has been entered, so it cannot be deleted. Close it instead.',
      );
    }
    await transaction.deleteFrom('contests').where('id', '=', id).execute();
  });
