import { html } from 'hono/html';
import { DELETE_ACCOUNT_PATH } from '@/services/core/contract/paths';
import { formError, type Form } from '../site/forms';
import { messagePage, narrowPage } from '../site/layout';
import { emailInput, nameInput, newPasswordInput, passwordInput } from './fields';
import { ACCOUNT_PATHS } from './paths';

/** Marks the way from the deletion page through a new password and back. */
export const FOR_DELETION = 'forDeletion';

/** The page that asked for the password. */
interface WayBack {
  label: string;
  href: string;
}

export const BACK_TO_DELETION: WayBack = {
  label: 'Back to deleting your account',
  href: DELETE_ACCOUNT_PATH,
};

export const forgotPage = ({ label, href }: WayBack, form: Form) =>
  narrowPage(
    'Forgot your password?',
    html`<p class="muted">We will send you a link to choose a new one.</p>
      <form method="post" class="panel stack">
        ${formError(form)} ${emailInput(form)}
        <button class="button primary">Send the link</button>
      </form>
      <p class="links"><a href="${href}">${label}</a></p>`,
  );

export const noMailPage = (back: WayBack, remedy: string) =>
  messagePage(
    'Forgot your password?',
    `This server sends no mail, so it cannot send you a link. ${remedy}`,
    back,
  );

export const passwordPage = (form: Form) =>
  narrowPage(
    'Choose a password',
    html`<p class="muted">Saving it signs you out everywhere else.</p>
      <form method="post" class="panel stack">
        ${formError(form)} ${newPasswordInput(form)}
        <button class="button primary">Save password</button>
      </form>`,
  );

export const finishAccountPage = (form: Form) =>
  narrowPage(
    'Finish your account',
    html`<p class="muted">
        Anyone could have typed your address before now, so only what you choose here counts.
      </p>
      <form method="post" class="panel stack">
        ${formError(form)} ${nameInput(form)} ${newPasswordInput(form)}
        <button class="button primary">Save account</button>
      </form>`,
  );

export const deletePage = (form: Form, notice?: string) =>
  narrowPage(
    'Delete your account',
    html`${notice && html`<p class="notice" role="status">${notice}</p>`}
      <p class="muted">
        This deletes your name and address, your contest entries and every recording that you uploaded, and
        their links stop working. It cannot be undone. What is on your phone stays there.
      </p>
      <form method="post" action="${DELETE_ACCOUNT_PATH}" class="panel stack">
        ${formError(form)} ${emailInput(form)} ${passwordInput(form)}
        <button class="button danger">Delete my account</button>
      </form>
      <p class="links"><a href="${ACCOUNT_PATHS.forgot}?${FOR_DELETION}">Forgot password</a></p>`,
  );
