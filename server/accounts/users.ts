import { isAPIError } from 'better-auth/api';
import { releaseAudio } from '../audio/releaseAudio';
import type { Backend, RequestContext } from '../Backend';
import { eraseDeleted } from '../database/openDatabase';
import type { Database } from '../database/tables';
import { signInRequired } from '../RequestError';
import { ban } from './bans';

/** The code with which better-auth turned a request down. Any other failure is thrown on. */
export function authRefusal(error: unknown): string {
  if (!isAPIError(error) || error.statusCode >= 500) throw error;
  return error.body?.code ?? error.body?.error ?? String(error.status);
}

/** Whose bearer token the request carries. Cookies count for nothing here. */
export async function requireBearer({ auth }: Backend, c: RequestContext): Promise<string> {
  const token = c.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const claims =
    token && (await auth.api.checkAccessToken({ body: { token } }).catch((error) => void authRefusal(error)));
  if (!claims || !claims.sub) throw signInRequired();
  return claims.sub;
}

export async function getAccount({ db }: Backend, userId: string) {
  return db
    .selectFrom('user')
    .select(['id', 'name as displayName', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signInRequired);
}

export const isOperator = async (db: Database, userId: string): Promise<boolean> =>
  (await db.selectFrom('operators').selectAll().where('userId', '=', userId).execute()).length > 0;

/** Their entries, takes and tokens go with the user's row; then their audio goes. A rejection still stands. */
export async function deleteAccount(backend: Backend, userId: string): Promise<void> {
  const { db, auth } = backend;
  const files = await db
    .selectFrom('takes')
    .select('audioId')
    .where('userId', '=', userId)
    .unionAll(db.selectFrom('entries').select('audioId').where('userId', '=', userId))
    .execute();
  const rejections = await db
    .selectFrom('entries')
    .innerJoin('contests', 'contests.id', 'entries.contestId')
    .select('contestId')
    .where('userId', '=', userId)
    .where('state', '=', 'rejected')
    .where('closedAt', 'is', null)
    .execute();
  for (const { contestId } of rejections) await ban(db, userId, { contestId });

  await (await auth.$context).internalAdapter.deleteUser(userId);
  await releaseAudio(
    backend,
    files.map(({ audioId }) => audioId),
  );
  await eraseDeleted(backend);
}
