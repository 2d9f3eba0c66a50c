import { Hono } from 'hono';
import { z } from 'zod';
import type { Backend, NodeEnv, RequestContext } from '../Backend';
import { DESK_PATH } from '../desk/paths';
import { clientAddress } from '../http/guards';
import { countAttempt } from '../rateLimit';
import { RequestError } from '../RequestError';
import { BLANK_FORM, FieldError, handleForm, readFields } from '../site/forms';
import { appRequestOf, continueToApp, setCookies } from './appSignIn';
import { checkPassword, credentialsSchema, prepareToMail } from './credentials';
import { emailField, nameField, newPasswordField } from './fields';
import { ACCOUNT_PATHS } from './paths';
import { consentPage, signInPage, signUpPage } from './signInPages';
import { authRefusal } from './users';

const signUpSchema = z.object({ name: nameField, email: emailField, password: newPasswordField });

const startAgain = () =>
  new RequestError(
    'badRequest',
    'This sign-in has expired or is not valid. Go back to the app and start again.',
  );

export function signInRoutes(backend: Backend) {
  const { auth, settings } = backend;

  const proceed = (c: RequestContext, cookies: string[]) => {
    if (appRequestOf(c).size > 0) return continueToApp(backend, c, cookies);
    setCookies(c, cookies);
    return c.redirect(DESK_PATH, 303);
  };
  const askToConfirm = (c: RequestContext, email: string) => {
    const notice = `We have sent a link to ${email}. Open it, then come back here and sign in.`;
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
          const cookies = await checkPassword(backend, c, credentials);
          if (cookies) return proceed(c, cookies);
          await prepareToMail(backend, c, credentials.email);
          await auth.api.sendVerificationEmail({ body: { email: credentials.email } });
          return askToConfirm(c, credentials.email);
        },
      ),
    )
    .get(ACCOUNT_PATHS.signUp, (c) => c.html(signUpPage(appRequestOf(c), BLANK_FORM)))
    .post(ACCOUNT_PATHS.signUp, (c) =>
      handleForm(
        c,
        signUpSchema,
        (form) => signUpPage(appRequestOf(c), form),
        async (body) => {
          await countAttempt(backend, 'passwordFormByAddress', clientAddress(backend, c));
          if (settings.PUBLIC_URL) await prepareToMail(backend, c, body.email);
          // A public server answers alike for a known address, and tells its owner by mail.
          const { headers, response } = await auth.api
            .signUpEmail({ body, returnHeaders: true })
            .catch((error) => {
              if (!authRefusal(error).startsWith('USER_ALREADY_EXISTS')) throw error;
              throw new FieldError('email', 'This address already has an account. Sign in instead.');
            });
          return response.token ? proceed(c, headers.getSetCookie()) : askToConfirm(c, body.email);
        },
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
