import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { MAX_SILENCE_MS } from '../http/listen';
import { RequestError, signInRequired } from '../RequestError';
import { isoAfter } from '../time';

const RENEW_MS = 20_000;
/** Outlasts any pause of a live upload. What a killed replica held is free again after it. */
const HOLD_MS = MAX_SILENCE_MS + 2 * RENEW_MS;
/** An upload that declared no size takes room in steps, and not with each chunk. */
const GROWTH = 1.25;

/** Holds go by the system's clock, as the silence that ends a connection does. */
export const selectUploadsInHand = (db: Database, destination: string) =>
  db
    .selectFrom('uploadsInHand')
    .select(['audioId', 'sizeBytes'])
    .where('destination', '=', destination)
    .where('heldUntil', '>', new Date().toISOString());

/** One user's calls never overlap, on any replica. */
export const withUserLocked = <Result>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
) =>
  db.transaction().execute(async (transaction) => {
    // A write that changes nothing locks the user's row in both databases.
    const user = await transaction
      .updateTable('user')
      .set({ name: sql.ref('name') })
      .where('id', '=', userId)
      .executeTakeFirst();
    if (user.numUpdatedRows === 0n) throw signInRequired();
    return work(transaction);
  });

export interface Room {
  /** A contest's id, or `hosting`. */
  destination: string;
  /** How much this user's uploads to it may hold between them. */
  freeBytes(db: Database): Promise<number>;
}

/** Gives the call that takes room for an upload's bytes before they are written. It throws if others have it all. */
export function holdRoom(db: Database, userId: string, audioId: string, { destination, freeBytes }: Room) {
  let heldBytes = 0;
  let renewAtMs = 0;

  return async (neededBytes: number): Promise<void> => {
    if (neededBytes <= heldBytes && Date.now() < renewAtMs) return;
    const grows = renewAtMs > 0 && neededBytes > heldBytes;
    heldBytes = Math.max(heldBytes, Math.ceil(neededBytes * (grows ? GROWTH : 1)));
    renewAtMs = Date.now() + RENEW_MS;

    const held = await withUserLocked(db, userId, async (transaction) => {
      await transaction.deleteFrom('uploadsInHand').where('audioId', '=', audioId).execute();
      const others = await selectUploadsInHand(transaction, destination)
        .where('userId', '=', userId)
        .execute();
      const wantedBytes = others.reduce((sum, { sizeBytes }) => sum + sizeBytes, heldBytes);
      // Its own hold is given up at once, so that of uploads that crowd each other out, the last goes on.
      if (others.length > 0 && wantedBytes > (await freeBytes(transaction))) return false;
      const hold = {
        audioId,
        userId,
        destination,
        sizeBytes: heldBytes,
        heldUntil: isoAfter(new Date(), HOLD_MS),
      };
      await transaction.insertInto('uploadsInHand').values(hold).execute();
      return true;
    });
    if (!held) {
      throw new RequestError(
        'quotaExceeded',
        'Your other uploads are using all your room. Try again in a few minutes.',
      );
    }
  };
}
