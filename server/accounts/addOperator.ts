import { openDatabase } from '../database/openDatabase';
import { createLog } from '../log';
import { recallOrigin } from '../origins';
import type { Settings } from '../settings';
import { createAuth, endSignIns } from './createAuth';
import { emailField } from './fields';
import { readSecret } from './secret';

/**
 * Makes an operator, and gives the one-time link that sets their password. Anyone could have signed up with
 * the address before, so whatever password and sign-ins it had are ended.
 */
export async function addOperator(settings: Settings, typedEmail: string): Promise<string> {
  const { data: email } = emailField.safeParse(typedEmail);
  if (!email) throw new Error(`"${typedEmail}" is not an email address.`);

  const log = createLog(settings);
  const db = await openDatabase(settings, log);
  try {
    let passwordLink = '';
    const auth = createAuth({
      settings,
      db,
      log,
      origins: [await recallOrigin(settings)],
      secret: await readSecret(settings),
      sendLink: async (_letter, _to, link) => void (passwordLink = link),
    });
    const { internalAdapter } = await auth.$context;
    const user =
      (await internalAdapter.findUserByEmail(email))?.user ??
      (await internalAdapter.createUser({ email, name: email.split('@')[0] }, { method: 'admin' }));

    await db.deleteFrom('account').where('userId', '=', user.id).execute();
    await endSignIns(db, user.id);
    await db
      .insertInto('operators')
      .values({ userId: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await auth.api.requestPasswordReset({ body: { email } });
    return passwordLink;
  } finally {
    await db.destroy();
  }
}
