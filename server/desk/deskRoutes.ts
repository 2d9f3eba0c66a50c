import { Hono } from 'hono';
import { html } from 'hono/html';
import { DELETE_ACCOUNT_PATH } from '@/services/core/contract/paths';
import { ACCOUNT_PATHS } from '../accounts/paths';
import { isOperator } from '../accounts/users';
import type { Backend } from '../Backend';
import { countReportedTakes } from '../hosting/reports';
import { RequestError } from '../RequestError';
import { narrowPage } from '../site/layout';
import { contestRoutes } from './contestRoutes';
import { deskLayout, signOutButton, type DeskEnv } from './deskLayout';
import { entryRoutes } from './entryRoutes';
import { DESK_PATH } from './paths';
import { reportRoutes } from './reportRoutes';

const NOT_AN_OPERATOR = narrowPage(
  'For operators only',
  html`<p>This account is not an operator’s. Whoever runs the server can make one with “operator add”.</p>
    <p>
      If you are a fan, sign in from the app. You can also
      <a href="${DELETE_ACCOUNT_PATH}">delete your account</a>.
    </p>
    ${signOutButton}`,
);

/** The operator's desk. It takes a cookie only, so the app's token never opens it. */
export function deskRoutes(backend: Backend) {
  const { auth, db } = backend;

  return new Hono<DeskEnv>()
    .use(`${DESK_PATH}/*`, async (c, next) => {
      const session = await auth.api.getSession({ headers: c.req.raw.headers });
      // Staying at this address lets the browser send the form again, with all that was typed.
      if (!session && c.req.method === 'POST') {
        throw new RequestError(
          'signInRequired',
          'You are signed out, so that was not saved. Sign in at the desk in another tab, then reload this page.',
        );
      }
      if (!session) return c.redirect(ACCOUNT_PATHS.signIn, 303);
      if (!(await isOperator(db, session.user.id))) return c.html(NOT_AN_OPERATOR, 403);
      c.set('page', deskLayout(c.req.path, await countReportedTakes(db)));
      await next();
    })
    .route('/', contestRoutes(backend))
    .route('/', entryRoutes(backend))
    .route('/', reportRoutes(backend));
}
