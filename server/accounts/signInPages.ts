import { html } from 'hono/html';
import { publisher } from '@/config/publisher';
import { PRIVACY_PATH } from '@/services/core/contract/paths';
import { formError, type Form } from '../site/forms';
import { narrowPage } from '../site/layout';
import { emailInput, nameInput, newPasswordInput, passwordInput } from './fields';
import { ACCOUNT_PATHS } from './paths';

/** Another account page, still carrying the app's request. */
export const withRequest = (path: string, appRequest: URLSearchParams) =>
  appRequest.size > 0 ? `${path}?${appRequest}` : path;

export function signInPage(appRequest: URLSearchParams, form: Form, notice?: string) {
  const fromApp = appRequest.size > 0;
  const purpose = fromApp ? 'To enter contests and upload your recordings.' : 'To the operator’s desk.';
  return narrowPage(
    'Sign in',
    html`${notice ? html`<p class="notice" role="status">${notice}</p>` : html`<p class="muted">${purpose}</p>`}
      <form method="post" action="${withRequest(ACCOUNT_PATHS.signIn, appRequest)}" class="panel stack">
        ${formError(form)} ${emailInput(form)} ${passwordInput(form)}
        <button class="button primary">Sign in</button>
      </form>
      ${
        fromApp &&
        html`<div class="stack tight">
          <p class="muted">New here?</p>
          <a class="button" href="${withRequest(ACCOUNT_PATHS.signUp, appRequest)}">Create an account</a>
        </div>`
      }
      <p class="links"><a href="${withRequest(ACCOUNT_PATHS.forgot, appRequest)}">Forgot password</a></p>`,
  );
}

export const signUpPage = (appRequest: URLSearchParams, form: Form) =>
  narrowPage(
    'Create an account',
    html`<form method="post" class="panel stack">
        ${formError(form)} ${nameInput(form)}
        ${emailInput(form, 'So that we can reach you if you win. It is never shown.')}
        ${newPasswordInput(form)}
        <button class="button primary">Create account</button>
      </form>
      <p class="links">
        <a href="${withRequest(ACCOUNT_PATHS.signIn, appRequest)}">I have an account</a>
        <a href="${PRIVACY_PATH}">What we keep</a>
      </p>`,
  );

export const consentPage = (email: string) =>
  narrowPage(
    'Continue to the app?',
    html`<form method="post" class="panel stack">
      <p>
        ${publisher.appName} on this phone will be able to enter contests, upload recordings and delete the
        account of <strong>${email}</strong>.
      </p>
      <p class="muted">Allow it only if you came here from ${publisher.appName} just now.</p>
      <button class="button primary" name="answer" value="allow">Allow</button>
      <button class="button" name="answer" value="cancel">Cancel</button>
    </form>`,
  );
