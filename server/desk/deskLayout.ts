import { html } from 'hono/html';
import { ACCOUNT_PATHS } from '../accounts/paths';
import type { NodeEnv } from '../Backend';
import { page, type Markup } from '../site/layout';
import { DESK_PATH, REPORTS_PATH } from './paths';

export type DeskPage = (title: string, body: Markup) => Markup;
export type DeskEnv = NodeEnv & { Variables: { page: DeskPage } };

export const signOutButton = html`<form method="post" action="${ACCOUNT_PATHS.signOut}">
  <button class="button flat">Sign out</button>
</form>`;

export const tab = (label: string, href: string, current: boolean, count?: number) =>
  html`<a class="button flat" href="${href}" ${current && html`aria-current="page"`}>
    ${label} ${count !== undefined && html`<span class="readout">${count.toLocaleString('en')}</span>`}
  </a>`;

export const badge = (state: string) => html`<span class="badge ${state}">${state}</span>`;

/** A button that opens a small form, for what needs a reason or cannot be undone. Its parent has the class `asks`. */
export const askFirst = (
  label: string,
  action: string,
  form: Markup,
  { shortcut = '', withFile = false } = {},
) =>
  html`<details name="ask">
    <summary class="button" ${shortcut && html`aria-keyshortcuts="${shortcut}"`}>${label}</summary>
    <form
      method="post"
      action="${action}"
      class="panel stack"
      ${withFile && html`enctype="multipart/form-data"`}
    >
      ${form}
    </form>
  </details>`;

export const deskLayout =
  (path: string, reportedTakes: number): DeskPage =>
  (title, body) =>
    page({
      title,
      body,
      width: 'wide',
      navigation: html`<nav class="row" aria-label="Desk">
        ${tab('Contests', DESK_PATH, path !== REPORTS_PATH)}
        ${tab('Reports', REPORTS_PATH, path === REPORTS_PATH, reportedTakes || undefined)} ${signOutButton}
      </nav>`,
    });
