import { html } from 'hono/html';
import { publisher } from '@/config/publisher';
import { colors } from '@/config/theme';
import { DELETE_ACCOUNT_PATH, HOSTING_TERMS_PATH, PRIVACY_PATH } from '@/services/core/contract/paths';
import { ASSET_PATHS } from './assets';

/** Made by the `html` tag, which escapes everything that is put into it. */
export type Markup = ReturnType<typeof html>;

interface Page {
  title: string;
  width: 'narrow' | 'reading' | 'wide';
  body: Markup;
  head?: Markup;
  /** Stands beside the app's name. */
  navigation?: Markup;
}

export const page = ({ title, width, body, head, navigation }: Page): Markup =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${colors.ground}" />
        <title>${title} · ${publisher.appName}</title>
        <link rel="icon" href="${ASSET_PATHS.mark}" />
        <link rel="stylesheet" href="${ASSET_PATHS.styles}" />
        <script type="module" src="${ASSET_PATHS.script}"></script>
        ${head}
      </head>
      <body class="${width}">
        <header>
          <span class="brand"
            ><img src="${ASSET_PATHS.mark}" alt="" width="28" height="28" />${publisher.appName}</span
          >
          ${navigation}
        </header>
        <main class="stack">${body}</main>
        <footer class="links small">
          <a href="${PRIVACY_PATH}">Privacy</a>
          <a href="${HOSTING_TERMS_PATH}">Terms</a>
          <a href="${DELETE_ACCOUNT_PATH}">Delete an account</a>
        </footer>
      </body>
    </html>`;

export const narrowPage = (title: string, body: Markup): Markup =>
  page({
    title,
    width: 'narrow',
    body: html`<h1>${title}</h1>
      ${body}`,
  });

export const messagePage = (
  title: string,
  message: string,
  action?: { label: string; href: string },
): Markup =>
  narrowPage(
    title,
    html`<p>${message}</p>
      ${action && html`<a class="button primary" href="${action.href}">${action.label}</a>`}`,
  );
