import type { Database } from '../database/tables';
import { hashOf } from '../hashes';

/** What one person may not send again: an entry to a contest, or a sound that was removed. */
type Banned = { contestId: string } | { soundHash: string };

/** A hash of the address, so that a ban outlives the account and the address does not. */
async function keyOf(db: Database, userId: string, banned: Banned): Promise<string | undefined> {
  const user = await db.selectFrom('user').select('email').where('id', '=', userId).executeTakeFirst();
  const inbox = user?.email.replace(/\+[^@]*@/, '@');
  return inbox && hashOf(`${Object.values(banned)} ${inbox}`);
}

export async function ban(db: Database, userId: string, banned: Banned): Promise<void> {
  const key = await keyOf(db, userId, banned);
  if (!key) return;
  await db
    .insertInto('bans')
    .values({ key, contestId: 'contestId' in banned ? banned.contestId : null })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isBanned(db: Database, userId: string, banned: Banned): Promise<boolean> {
  const key = (await keyOf(db, userId, banned)) ?? '';
  return (await db.selectFrom('bans').select('key').where('key', '=', key).execute()).length > 0;
}
