import { html } from 'hono/html';
import { publisher } from '@/config/publisher';
import { field, formError, type Form } from '../site/forms';
import { narrowPage, page } from '../site/layout';
import { player } from '../site/player';
import { REPORT_REASONS } from './reports';
import { listenPath, type LiveTake } from './takes';

interface Addresses {
  origin: string;
  appUrl: string;
  /** Opens this very remix in the app. */
  remixUrl: string | null;
}

export function listenPage(take: LiveTake, { origin, appUrl, remixUrl }: Addresses) {
  const path = listenPath(take.id);
  const preview = {
    type: 'music.song',
    site_name: publisher.appName,
    title: `${take.title}, by ${take.name}`,
    description: take.credit,
    url: origin + path,
    image: `${origin}${path}/cover`,
    audio: `${origin}${path}/audio`,
  };

  return page({
    title: take.title,
    width: 'wide',
    head: html`${Object.entries(preview).map(([name, text]) => html`<meta property="og:${name}" content="${text}" />`)}
      <meta name="twitter:card" content="summary" />`,
    body: html`<article class="listen">
      <img class="cover" src="${path}/cover" alt="" width="512" height="512" />
      <div class="stack">
        <div class="stack tight">
          <h1>${take.title}</h1>
          <p class="muted">by ${take.name}</p>
        </div>
        ${player(take, `${path}/audio`)}
        <p>${take.credit}</p>
        <div class="row spread">
          <a class="button" href="${remixUrl ?? appUrl}">${remixUrl ? 'Remix it' : 'Make your own remix'}</a>
          <a class="button flat" href="${path}/report">Report</a>
        </div>
      </div>
    </article>`,
  });
}

export const reportPage = (take: LiveTake, form: Form) =>
  narrowPage(
    'Report this remix',
    html`<p class="muted">
        “${take.title}”, by ${take.name}. Only the people who run this server see a report.
      </p>
      <form method="post" class="panel stack">
        ${formError(form)}
        <fieldset>
          <legend class="legend muted">What is wrong?</legend>
          ${REPORT_REASONS.map(
            (reason) =>
              html`<label class="choice">
                <input
                  type="radio"
                  name="reason"
                  value="${reason}"
                  required
                  ${form.values.reason === reason && 'checked'}
                />
                ${reason}
              </label>`,
          )}
          <p class="small error">${form.errors.reason}</p>
        </fieldset>
        ${field(form, {
          name: 'details',
          label: 'Details',
          rows: 3,
          optional: true,
          hint: 'Optional. Add your email address if you want an answer.',
        })}
        <button class="button primary">Send report</button>
      </form>
      <p class="links"><a href="${listenPath(take.id)}">Back to the remix</a></p>`,
  );
