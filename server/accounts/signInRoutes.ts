import { Hono } from 'hono';
import type { Backend, NodeEnv, RequestContext } from '../Backend';
import { DESK_PATH } from '../desk/paths';
import { RequestError } from '../RequestError';
import { BLANK_FORM, handleForm, readFields } from '../site/forms';
import { appRequestOf, continueToApp, setCookies } from './appSignIn';
import { checkPassword, credentialsSchema, isAdmitted, startSession, type User } from './credentials';
import { mailedNotice } from './letters';
import { ACCOUNT_PATHS } from './paths';
import { consentPage, signInPage, signUpPage } from './signInPages';
import { askToConfirm, signUpAtOnce, signUpByMail, signUpSchema } from './signUp';
import { authRefusal } from './users';

const startAgain = () =>
  new RequestError(
    'badRequest',
    'This sign-in has expired or is not valid. Go back to the app and start again.',
  );

export function signInRoutes(backend: Backend) {
  const { auth, settings } = backend;

  const proceed = async (c: RequestContext, user: User) => {
    const cookies = await startSession(backend, c, user);
    if (appRequestOf(c).size > 0) return continueToApp(backend, c, cookies);
    setCookies(c, cookies);
    return c.redirect(DESK_PATH, 303);
  };
  const awaitConfirming = (c: RequestContext, email: string, sent: boolean) => {
    const notice = mailedNotice(sent, email, 'Open its link, then come back here and sign in.');
    return c.html(signInPage(appRequestOf(c), { values: { email }, errors: {} }, notice));
  };

  return new Hono<NodeEnv>()
    .get(ACCOUNT_PATHS.signIn, (c) => c.html(signInPage(appRequestOf(c), BLANK_FORM)))
    .post(ACCOUNT_PATHS.signIn, (c) =>
      handleForm(
        c,
        credentialsSchema,
        (form) => signInPage(appRequestOf(c), form),
        async (credentials) => {
          const user = await checkPassword(backend, c, credentials);
          return isAdmitted(backend, user)
            ? proceed(c, user)
            : awaitConfirming(c, user.email, await askToConfirm(backend, c, user));
        },
      ),
    )
    .get(ACCOUNT_PATHS.signUp, (c) => c.html(signUpPage(appRequestOf(c), BLANK_FORM)))
    .post(ACCOUNT_PATHS.signUp, (c) =>
      handleForm(
        c,
        signUpSchema,
        (form) => signUpPage(appRequestOf(c), form),
        async (signUp) =>
          settings.PUBLIC_URL
            ? awaitConfirming(c, signUp.email, await signUpByMail(backend, c, signUp))
            : proceed(c, await signUpAtOnce(backend, signUp)),
      ),
    )
    .get(ACCOUNT_PATHS.consent, async (c) => {
      const session = await auth.api.getSession({ headers: c.req.raw.headers });
      if (!session) throw startAgain();
      return c.html(consentPage(session.user.email));
    })
    .post(ACCOUNT_PATHS.consent, async (c) => {
      const { answer } = await readFields(c);
      const body = { accept: answer === 'allow', oauth_query: new URL(c.req.url).search.slice(1) };
      const headers = new Headers({ cookie: c.req.header('Cookie') ?? '' });
      const { url } = await auth.api.oauth2Consent({ body, headers }).catch((error) => {
        authRefusal(error);
        throw startAgain();
      });
      return c.redirect(url, 303);
    })
    .post(ACCOUNT_PATHS.signOut, async (c) => {
      const { headers } = await auth.api.signOut({ headers: c.req.raw.headers, returnHeaders: true });
      setCookies(c, headers.getSetCookie());
      return c.redirect(ACCOUNT_PATHS.signIn, 303);
    })
    .get(ACCOUNT_PATHS.problem, () => {
      throw startAgain();
    });
}
