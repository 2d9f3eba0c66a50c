import { html } from 'hono/html';
import { formError, type Form } from '../site/forms';
import { messagePage, narrowPage } from '../site/layout';
import { emailInput, newPasswordInput, passwordInput } from './fields';
import { ACCOUNT_PATHS } from './paths';
import { withRequest } from './signInPages';

export const forgotPage = (appRequest: URLSearchParams, form: Form) =>
  narrowPage(
    'Forgot your password?',
    html`<p class="muted">We will send you a link to choose a new one.</p>
      <form method="post" class="panel stack">
        ${formError(form)} ${emailInput(form)}
        <button class="key primary">Send the link</button>
      </form>
      <p class="links"><a href="${withRequest(ACCOUNT_PATHS.signIn, appRequest)}">Back to sign in</a></p>`,
  );

export const noMailPage = (appRequest: URLSearchParams) =>
  messagePage(
    'Forgot your password?',
    `This server sends no mail, so it cannot send you a link. ${
      appRequest.size > 0 ? 'Create another account.' : 'Operators get one from the command “operator add”.'
    }`,
    { label: 'Back to sign in', href: withRequest(ACCOUNT_PATHS.signIn, appRequest) },
  );

export const passwordPage = (form: Form) =>
  narrowPage(
    'Choose a password',
    html`<p class="muted">Saving it signs you out everywhere else.</p>
      <form method="post" class="panel stack">
        ${formError(form)} ${newPasswordInput(form)}
        <button class="key primary">Save password</button>
      </form>`,
  );

export const deletePage = (form: Form) =>
  narrowPage(
    'Delete your account',
    html`<p class="muted">
        This deletes your name and address, your contest entries and every recording that you uploaded, and
        their links stop working. It cannot be undone. What is on your phone stays there.
      </p>
      <form method="post" class="panel stack">
        ${formError(form)} ${emailInput(form)} ${passwordInput(form)}
        <button class="key danger">Delete my account</button>
      </form>
      <p class="links"><a href="${ACCOUNT_PATHS.forgot}">Forgot password</a></p>`,
  );
