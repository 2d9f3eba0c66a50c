import { randomUUID } from 'node:crypto';
import { MAX_ENTRY_MS, MAX_UPLOAD_BYTES } from '@/config/limits';
import type { ContestStatus, Entry } from '@/services/core/contract/contest';
import { isBanned } from '../accounts/bans';
import { receiveAudio, type Upload } from '../audio/receiveAudio';
import type { Backend } from '../Backend';
import type { Database } from '../database/tables';
import { RequestError } from '../RequestError';
import { isoAfter, MINUTE_MS } from '../time';
import { getContest, pictureOf, statusAt } from './contests';

/** An upload that began in time has this long after the deadline to end. */
export const UPLOAD_GRACE_MS = 10 * MINUTE_MS;

export const uploadDeadline = ({ closesAt }: { closesAt: string }): string =>
  isoAfter(closesAt, UPLOAD_GRACE_MS);

const NOT_OPEN: Record<Exclude<ContestStatus, 'open'>, string> = {
  upcoming: 'This contest has not opened yet.',
  judging: 'The deadline for this contest has passed.',
  closed: 'This contest is closed.',
};

export async function listEntries(db: Database, now: Date, userId: string): Promise<Entry[]> {
  const rows = await db
    .selectFrom('entries')
    .innerJoin('contests', 'contests.id', 'entries.contestId')
    .select(['entries.id', 'uploadId', 'entries.title', 'durationMs', 'state', 'reason', 'createdAt'])
    .select(['contestId', 'contests.title as contestTitle', 'prize', 'pictureVersion', 'awardAt'])
    .select(['opensAt', 'closesAt', 'closedAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    uploadId: row.uploadId,
    contest: {
      id: row.contestId,
      title: row.contestTitle,
      prize: row.prize,
      prizePicture: pictureOf(row.contestId, row.pictureVersion),
      status: statusAt(now, row),
      awardAt: row.awardAt,
    },
    title: row.title,
    durationMs: row.durationMs,
    // The shortlist is the operators' own business.
    status: row.state === 'shortlisted' ? 'submitted' : row.state,
    reason: row.reason,
    submittedAt: row.createdAt,
  }));
}

export async function submitEntry(backend: Backend, upload: Upload, contestId: string): Promise<Entry> {
  const { userId, uploadId, title, termsVersion } = upload;
  const beganAt = backend.now();

  /** The entry that this upload has made, if it has. Any other in its way is a refusal. */
  const findOwnEntry = async (db: Database) => {
    const entries = await listEntries(db, beganAt, userId);
    const entered = entries.find(({ contest }) => contest.id === contestId);
    if (entered && entered.uploadId !== uploadId) {
      throw new RequestError(
        'alreadyEntered',
        'You have already entered this contest. Each person has one entry.',
      );
    }
    if (!entered && entries.some((entry) => entry.uploadId === uploadId)) {
      throw new RequestError('badRequest', 'This upload was entered in another contest. Start a new entry.');
    }
    return entered;
  };

  // A retry after a lost reply is answered first, as the deadline may have passed meanwhile.
  const earlier = await findOwnEntry(backend.db);
  if (earlier) return earlier;

  const contest = await getContest(backend, contestId);
  const status = statusAt(beganAt, contest);
  if (status !== 'open') throw new RequestError('contestNotOpen', NOT_OPEN[status]);
  if (await isBanned(backend.db, userId, { contestId })) {
    throw new RequestError(
      'alreadyEntered',
      'An entry from this address was rejected. Each person has one entry.',
    );
  }
  if (termsVersion !== contest.termsVersion) {
    throw new RequestError('termsChanged', 'The rules have changed. Read them and accept them again.');
  }

  return receiveAudio(backend, upload, {
    destination: contestId,
    // A retry may run beside a try that has stalled.
    freeBytes: async () => 2 * MAX_UPLOAD_BYTES,
    maxDurationMs: MAX_ENTRY_MS,
    admit() {
      if (backend.now().toISOString() <= uploadDeadline(contest)) return;
      const minutes = UPLOAD_GRACE_MS / MINUTE_MS;
      throw new RequestError(
        'contestNotOpen',
        `The upload did not finish within ${minutes} minutes of the deadline.`,
      );
    },
    async keep(transaction, audio) {
      const raced = await findOwnEntry(transaction);
      if (raced) return raced;
      const { closedAt } = await getContest({ ...backend, db: transaction }, contestId);
      if (closedAt) throw new RequestError('contestNotOpen', NOT_OPEN.closed);

      const row = { id: randomUUID(), contestId, userId, uploadId, title, termsVersion, ...audio };
      await transaction
        .insertInto('entries')
        .values({ ...row, state: 'submitted', reason: null, createdAt: beganAt.toISOString() })
        .execute();
      return (await findOwnEntry(transaction)) as Entry;
    },
  });
}
