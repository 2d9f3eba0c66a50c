import { Hono } from 'hono';
import { z } from 'zod';
import { DELETE_ACCOUNT_PATH } from '@/services/core/contract/paths';
import type { Backend, NodeEnv } from '../Backend';
import { DESK_PATH } from '../desk/paths';
import { clientAddress } from '../http/guards';
import { countAttempt } from '../rateLimit';
import { RequestError } from '../RequestError';
import { BLANK_FORM, handleForm } from '../site/forms';
import { messagePage } from '../site/layout';
import { appRequestOf } from './appSignIn';
import { checkPassword, credentialsSchema, prepareToMail } from './credentials';
import { emailField, newPasswordField } from './fields';
import { ACCOUNT_PATHS } from './paths';
import { deletePage, forgotPage, noMailPage, passwordPage } from './selfServicePages';
import { signInPage } from './signInPages';
import { authRefusal, deleteAccount, isOperator } from './users';

const spentLink = (remedy = 'Get a new one with “Forgot password”, where you sign in.') =>
  new RequestError('badRequest', `This link has expired or was used. ${remedy}`);

/** Confirming an address, choosing a new password, and deleting an account. */
export function selfServiceRoutes(backend: Backend) {
  const { auth, db, mailer } = backend;

  const requireLinkOwner = async (token = '') => {
    const link = await (await auth.$context).internalAdapter.findVerificationValue(`reset-password:${token}`);
    if (!link || link.expiresAt < new Date()) throw spentLink();
    return link.value;
  };

  return new Hono<NodeEnv>()
    .get(ACCOUNT_PATHS.verify, async (c) => {
      await auth.api.verifyEmail({ query: { token: c.req.query('token') ?? '' } }).catch((error) => {
        authRefusal(error);
        throw spentLink('Sign in from the app, and we will send another.');
      });
      return c.html(messagePage('Address confirmed', 'Go back to the app and sign in.'));
    })
    .use(ACCOUNT_PATHS.forgot, async (c, next) => (mailer ? next() : c.html(noMailPage(appRequestOf(c)))))
    .get(ACCOUNT_PATHS.forgot, (c) => c.html(forgotPage(appRequestOf(c), BLANK_FORM)))
    .post(ACCOUNT_PATHS.forgot, (c) =>
      handleForm(
        c,
        z.object({ email: emailField }),
        (form) => forgotPage(appRequestOf(c), form),
        async (body) => {
          await prepareToMail(backend, c, body.email);
          await auth.api.requestPasswordReset({ body });
          const notice = `If ${body.email} has an account, we have sent it a link. Choose a password there, then sign in here.`;
          return c.html(signInPage(appRequestOf(c), { values: body, errors: {} }, notice));
        },
      ),
    )
    .get(ACCOUNT_PATHS.password, async (c) => {
      await requireLinkOwner(c.req.query('token'));
      return c.html(passwordPage(BLANK_FORM));
    })
    .post(ACCOUNT_PATHS.password, (c) =>
      handleForm(c, z.object({ password: newPasswordField }), passwordPage, async ({ password }) => {
        await countAttempt(backend, 'passwordFormByAddress', clientAddress(backend, c));
        const token = c.req.query('token');
        const userId = await requireLinkOwner(token);
        await auth.api.resetPassword({ body: { token, newPassword: password } }).catch((error) => {
          authRefusal(error);
          throw spentLink();
        });
        const page = (await isOperator(db, userId))
          ? messagePage('Password saved', 'Sign in with it at the desk.', {
              label: 'Open the desk',
              href: DESK_PATH,
            })
          : messagePage('Password saved', 'Go back to the app and sign in with it.');
        return c.html(page);
      }),
    )
    .get(DELETE_ACCOUNT_PATH, (c) => c.html(deletePage(BLANK_FORM)))
    .post(DELETE_ACCOUNT_PATH, (c) =>
      handleForm(c, credentialsSchema, deletePage, async (credentials) => {
        await checkPassword(backend, c, credentials);
        const { id } = await db
          .selectFrom('user')
          .select('id')
          .where('email', '=', credentials.email)
          .executeTakeFirstOrThrow();
        await deleteAccount(backend, id);
        return c.html(messagePage('Account deleted', 'Your entries and uploads are gone with it.'));
      }),
    );
}
