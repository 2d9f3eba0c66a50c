import { html } from 'hono/html';
import { counted } from '@/config/counted';
import type { Contest } from '@/services/core/contract/contest';
import { uploadDeadline } from '../contests/entries';
import type { EntryCounts } from '../contests/judging';
import { MAX_PICTURE_MB, PICTURE_FORMATS } from '../contests/prizePicture';
import { timeOf } from '../site/format';
import type { Markup } from '../site/layout';
import { askFirst, badge } from './deskLayout';
import { contestPath, NEW_CONTEST_PATH } from './paths';

interface ListedContest extends Contest {
  entryCount: number;
  /** The app shows one contest at a time. */
  inApp: boolean;
}

const contestRow = (contest: ListedContest) =>
  html`<li>
    <div class="row">
      <h2 class="links"><a href="${contestPath(contest.id)}">${contest.title}</a></h2>
      ${badge(contest.status)} ${contest.inApp && html`<span class="small muted">Shown in the app</span>`}
    </div>
    <div class="row spread">
      <span class="small muted">Deadline ${timeOf(contest.closesAt)}</span>
      <span class="readout">${counted(contest.entryCount, 'entry', 'entries')}</span>
    </div>
  </li>`;

export const contestList = (contests: ListedContest[]) =>
  html`<div class="row spread">
      <h1>Contests</h1>
      <a class="button primary" href="${NEW_CONTEST_PATH}">New contest</a>
    </div>
    ${
      contests.length > 0
        ? html`<ul class="rows contests">
            ${contests.map(contestRow)}
          </ul>`
        : html`<p class="empty">No contests yet. Create one, and the app shows it at once.</p>`
    }`;

/** It has an id, so that it is swapped in place after a decision. */
export const winnersNamed = ({ winnerCount }: { winnerCount: number }, counts: EntryCounts) =>
  html`<span id="winners">${counts.winner} of ${winnerCount} named</span>`;

const pictureForm = ({ prizePicture }: Contest) =>
  html`<div class="field">
      <label class="legend" for="picture">Picture of the prize</label>
      <input
        id="picture"
        type="file"
        name="picture"
        accept="${PICTURE_FORMATS.map((format) => `image/${format}`).join()}"
        required
      />
      <p class="small muted">
        JPEG, PNG or WebP, up to ${MAX_PICTURE_MB} MB. The app shows all of it, uncropped.
      </p>
    </div>
    <button class="button primary">Save picture</button>
    ${prizePicture && html`<button class="button" name="remove" value="yes" formnovalidate>Remove picture</button>`}`;

const closingForm = ({ status }: Contest) =>
  html`<p>
      ${status === 'judging' ? 'The app stops showing it.' : 'It takes no more entries, and the app stops showing it.'}
      Every decision becomes final, so name the winners first. This cannot be undone.
    </p>
    <button class="button danger">Close this contest</button>`;

const DELETION = html`<p>Nobody has entered it. It leaves the desk and the app for good.</p>
  <button class="button danger">Delete this contest</button>`;

const fact = (name: string, value: Markup) =>
  html`<div>
    <dt class="legend">${name}</dt>
    <dd class="small">${value}</dd>
  </div>`;

export function contestHeading(contest: Contest, counts: EntryCounts, now: Date) {
  const uploadsEndAt = uploadDeadline(contest);
  const uploadsMayArrive = contest.status === 'judging' && now.toISOString() <= uploadsEndAt;
  const path = contestPath(contest.id);
  const changeable = contest.status !== 'closed';

  return html`<div class="row spread asks">
      <div class="row">
        <h1>${contest.title}</h1>
        ${badge(contest.status)}
      </div>
      <div class="row">
        ${changeable && html`<a class="button" href="${path}/edit">Edit</a>`}
        ${changeable && askFirst('Picture', `${path}/picture`, pictureForm(contest), { withFile: true })}
        ${counts.all > 0 && html`<a class="button" href="${path}/entries.csv" aria-label="Export CSV">CSV</a>`}
        ${changeable && askFirst('Close', `${path}/close`, closingForm(contest))}
        ${counts.all === 0 && askFirst('Delete', `${path}/delete`, DELETION)}
      </div>
    </div>
    <div class="prize">
      ${contest.prizePicture && html`<img src="${contest.prizePicture}" alt="The prize" />`}
      <p class="typed"><span class="legend muted">Prize</span><br />${contest.prize}</p>
    </div>
    <dl class="facts">
      ${fact('Opens', timeOf(contest.opensAt))} ${fact('Deadline', timeOf(contest.closesAt))}
      ${fact('Award date', timeOf(contest.awardAt))} ${fact('Winners', winnersNamed(contest, counts))}
    </dl>
    ${uploadsMayArrive && html`<p class="notice small">Uploads begun before the deadline can still arrive until ${timeOf(uploadsEndAt)}. No winner can be named while one is on its way.</p>`}`;
}
