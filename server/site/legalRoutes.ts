import { Hono } from 'hono';
import { html } from 'hono/html';
import { DELETE_ACCOUNT_PATH, HOSTING_TERMS_PATH, PRIVACY_PATH } from '@/services/core/contract/paths';
import { hostingTerms } from '../hosting/terms';
import type { Settings } from '../settings';
import { page, type Markup } from './layout';

const PRIVACY = html`<p>
    The app needs no account. Your remixes and recordings stay on your device until you send one.
  </p>
  <h2>What this server keeps</h2>
  <p>If you create an account: your name, your email address and a hash of your password.</p>
  <p>
    If you enter a contest: the recording, its title, and when you accepted which rules. Only the contest’s
    operators can hear it or see your address, which they use to reach winners.
  </p>
  <p>
    If you put a recording online: the recording and its title. Anyone with its link can hear it and see your
    name.
  </p>
  <p>If you report a recording: what you wrote, until an operator has dealt with it.</p>
  <p>
    To limit abuse, tries are counted for up to an hour under a hash of your network address. There are no
    adverts or trackers. One cookie keeps you signed in on these pages, and another lets this browser sign in
    while someone else is guessing at your password.
  </p>
  <h2>Other services</h2>
  <p>
    Your Mastodon sign-in never reaches this server. A SoundCloud sign-in passes through it, and is neither
    kept nor logged.
  </p>
  <h2>Deleting it all</h2>
  <p>
    Delete your account in the app’s Settings, or <a href="${DELETE_ACCOUNT_PATH}">on this page</a>. Your
    audio goes with it. If an entry of yours was rejected or a recording removed, a hash made from your
    address stays, so that it cannot be sent again.
  </p>`;

export function legalRoutes(settings: Settings) {
  const { CONTACT_EMAIL } = settings;
  const legalPage = (title: string, text: Markup | Markup[]) =>
    page({
      title,
      width: 'reading',
      body: html`<h1>${title}</h1>
        ${text}
        ${CONTACT_EMAIL && html`<p>For anything else, write to <a href="mailto:${CONTACT_EMAIL}">${CONTACT_EMAIL}</a>.</p>`}`,
    });
  const terms = hostingTerms(settings).terms.map((term) => html`<p>${term}</p>`);

  return new Hono()
    .get(PRIVACY_PATH, (c) => c.html(legalPage('Privacy', PRIVACY)))
    .get(HOSTING_TERMS_PATH, (c) => c.html(legalPage('Terms for hosted recordings', terms)));
}
