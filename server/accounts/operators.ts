import { openDatabase } from '../database/openDatabase';
import type { Database } from '../database/tables';
import { createLog } from '../log';
import { recallOrigin } from '../origins';
import type { Settings } from '../settings';
import { createAuth, endSignIns } from './createAuth';
import { findUser } from './credentials';
import { emailField } from './fields';
import { issueLink } from './links';
import { readSecret } from './secret';

function parseEmail(typed: string): string {
  const { data: email } = emailField.safeParse(typed);
  if (!email) throw new Error(`"${typed}" is not an email address.`);
  return email;
}

async function withDatabase<Result>(settings: Settings, work: (db: Database) => Promise<Result>) {
  const db = await openDatabase(settings, createLog(settings), { mustExist: true });
  return work(db).finally(() => db.destroy());
}

/**
 * Makes an operator, and gives the one-time link that sets their password. Anyone could have signed up with
 * the address before, so whatever password and sign-ins it had are ended.
 */
export async function addOperator(settings: Settings, typedEmail: string): Promise<string> {
  const email = parseEmail(typedEmail);
  return withDatabase(settings, async (db) => {
    const origins = [await recallOrigin(settings)];
    const auth = createAuth({
      settings,
      db,
      origins,
      log: createLog(settings),
      secret: await readSecret(settings),
    });
    const { internalAdapter } = await auth.$context;
    const user =
      (await findUser({ auth }, email)) ??
      (await internalAdapter.createUser({ email, name: email.split('@')[0] }, { method: 'admin' }));

    await db.deleteFrom('account').where('userId', '=', user.id).execute();
    await endSignIns(db, user.id);
    await db
      .insertInto('operators')
      .values({ userId: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return issueLink({ auth, origins }, 'password', user.id);
  });
}

export const listOperators = (settings: Settings): Promise<{ email: string; hasPassword: boolean }[]> =>
  withDatabase(settings, async (db) => {
    const rows = await db
      .selectFrom('operators')
      .innerJoin('user', 'user.id', 'operators.userId')
      .leftJoin('account', 'account.userId', 'user.id')
      .select(['email', 'account.userId as passwordOf'])
      .orderBy('email')
      .execute();
    return rows.map(({ email, passwordOf }) => ({ email, hasPassword: passwordOf !== null }));
  });

/** The desk shuts at their next request. The account stays, as a fan's. */
export async function removeOperator(settings: Settings, typedEmail: string): Promise<void> {
  const email = parseEmail(typedEmail);
  await withDatabase(settings, (db) =>
    db
      .deleteFrom('operators')
      .where('userId', 'in', db.selectFrom('user').select('id').where('email', '=', email))
      .returning('userId')
      .executeTakeFirstOrThrow(() => new Error(`${email} is not an operator. "operator list" shows who is.`)),
  );
}
