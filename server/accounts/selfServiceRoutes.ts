import { Hono } from 'hono';
import { z } from 'zod';
import { DELETE_ACCOUNT_PATH } from '@/services/core/contract/paths';
import type { Backend, NodeEnv, RequestContext } from '../Backend';
import { DESK_PATH } from '../desk/paths';
import { RequestError } from '../RequestError';
import { BLANK_FORM, handleForm } from '../site/forms';
import { messagePage } from '../site/layout';
import { appRequestOf } from './appSignIn';
import { checkPassword, credentialsSchema, findUser, isAdmitted, welcomeOwner } from './credentials';
import { emailField, nameField, newPasswordField } from './fields';
import { LETTERS, mailedNotice, mailVisitor } from './letters';
import { findLinkOwner, issueLink } from './links';
import { ACCOUNT_PATHS } from './paths';
import {
  BACK_TO_DELETION,
  deletePage,
  finishAccountPage,
  FOR_DELETION,
  forgotPage,
  noMailPage,
  passwordPage,
} from './selfServicePages';
import { signInPage, withRequest } from './signInPages';
import { askToConfirm, confirmAddress } from './signUp';
import { authRefusal, deleteAccount, isOperator } from './users';

const spentLink = (remedy = 'Get a new one with “Forgot password”, where you sign in.') =>
  new RequestError('badRequest', `This link has expired or was used. ${remedy}`);

const isForDeletion = (c: RequestContext) => c.req.query(FOR_DELETION) !== undefined;

const wayBack = (c: RequestContext) =>
  isForDeletion(c)
    ? BACK_TO_DELETION
    : { label: 'Back to sign in', href: withRequest(ACCOUNT_PATHS.signIn, appRequestOf(c)) };

function remedyWithoutMail(c: RequestContext): string {
  if (isForDeletion(c)) return 'If the app is still signed in, delete the account in its Settings.';
  return appRequestOf(c).size > 0
    ? 'Create another account.'
    : 'Operators get one from the command “operator add”.';
}

function passwordSavedPage(c: RequestContext, operator: boolean) {
  const title = 'Password saved';
  if (isForDeletion(c))
    return messagePage(title, 'You can now delete your account with it.', BACK_TO_DELETION);
  return operator
    ? messagePage(title, 'Sign in with it at the desk.', { label: 'Open the desk', href: DESK_PATH })
    : messagePage(title, 'Go back to the app and sign in with it.');
}

/** Confirming an address, choosing a new password, and deleting an account. */
export function selfServiceRoutes(backend: Backend) {
  const { auth, db, mailer } = backend;

  async function openPasswordLink(c: RequestContext) {
    const user = await findLinkOwner(backend, 'password', c.req.query('token'));
    if (!user) throw spentLink();
    const operator = await isOperator(db, user.id);
    // The name of an unconfirmed account may be a stranger's choice too.
    const asksName = !isAdmitted(backend, user) && !operator;
    return { user, operator, asksName, page: asksName ? finishAccountPage : passwordPage };
  }

  // An address with no account gets a letter too, so that neither the answer nor a failure tells them apart.
  async function mailPasswordLink(c: RequestContext, email: string) {
    const user = await findUser(backend, email);
    const sent = await mailVisitor(
      backend,
      c,
      { purpose: user ? 'password' : 'noAccount', email },
      async () => {
        if (!user) return LETTERS.noAccount();
        const link = await issueLink(backend, 'password', user.id);
        return LETTERS.password(isForDeletion(c) ? `${link}&${FOR_DELETION}` : link);
      },
    );
    const notice = mailedNotice(sent, email, 'Choose a password by its link, then come back here.');
    const form = { values: { email }, errors: {} };
    return c.html(isForDeletion(c) ? deletePage(form, notice) : signInPage(appRequestOf(c), form, notice));
  }

  return new Hono<NodeEnv>()
    .get(ACCOUNT_PATHS.verify, async (c) => {
      const user = await findLinkOwner(backend, 'confirm', c.req.query('token'));
      if (!user) throw spentLink('Sign in from the app, and we will send another if it is needed.');
      const passwordLink = await confirmAddress(backend, c, user);
      if (passwordLink) return c.redirect(passwordLink, 303);
      return c.html(messagePage('Address confirmed', 'Go back to the app and sign in.'));
    })
    .use(ACCOUNT_PATHS.forgot, async (c, next) =>
      mailer ? next() : c.html(noMailPage(wayBack(c), remedyWithoutMail(c))),
    )
    .get(ACCOUNT_PATHS.forgot, (c) => c.html(forgotPage(wayBack(c), BLANK_FORM)))
    .post(ACCOUNT_PATHS.forgot, (c) =>
      handleForm(
        c,
        z.object({ email: emailField }),
        (form) => forgotPage(wayBack(c), form),
        ({ email }) => mailPasswordLink(c, email),
      ),
    )
    .get(ACCOUNT_PATHS.password, async (c) => c.html((await openPasswordLink(c)).page(BLANK_FORM)))
    .post(ACCOUNT_PATHS.password, async (c) => {
      const { user, operator, asksName, page } = await openPasswordLink(c);
      const schema = z.object({
        name: asksName ? nameField : z.string().optional(),
        password: newPasswordField,
      });
      return handleForm(c, schema, page, async ({ name, password: newPassword }) => {
        await auth.api
          .resetPassword({ body: { token: c.req.query('token'), newPassword } })
          .catch((error) => {
            authRefusal(error);
            throw spentLink();
          });
        if (asksName) await db.updateTable('user').set({ name }).where('id', '=', user.id).execute();
        await welcomeOwner(backend, c, user.email);
        return c.html(passwordSavedPage(c, operator));
      });
    })
    .get(DELETE_ACCOUNT_PATH, (c) => c.html(deletePage(BLANK_FORM)))
    .post(DELETE_ACCOUNT_PATH, (c) =>
      handleForm(c, credentialsSchema, deletePage, async (credentials) => {
        const user = await checkPassword(backend, c, credentials);
        // Else a stranger could spend an inbox's letters, and then end the links in them.
        if (!isAdmitted(backend, user)) {
          const { email } = user;
          const notice = mailedNotice(
            await askToConfirm(backend, c, user),
            email,
            'Open its link to show that the address is yours, then come back here.',
          );
          return c.html(deletePage({ values: { email }, errors: {} }, notice));
        }
        await deleteAccount(backend, user.id);
        return c.html(messagePage('Account deleted', 'Your entries and uploads are gone with it.'));
      }),
    );
}
