import { html } from 'hono/html';
import { counted } from '@/config/counted';
import type { Contest } from '@/services/core/contract/contest';
import { uploadDeadline } from '../contests/entries';
import { timeOf } from '../site/format';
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
      <a class="key primary" href="${NEW_CONTEST_PATH}">New contest</a>
    </div>
    ${
      contests.length > 0
        ? html`<ul class="rows contests">
            ${contests.map(contestRow)}
          </ul>`
        : html`<p class="empty">No contests yet. Create one, and the app shows it at once.</p>`
    }`;

export function contestHeading(contest: Contest, now: Date) {
  const uploadsEndAt = uploadDeadline(contest);
  const uploadsMayArrive = contest.status === 'judging' && now.toISOString() <= uploadsEndAt;
  const path = contestPath(contest.id);
  const fact = (name: string, value: unknown) =>
    html`<div>
      <dt class="legend">${name}</dt>
      <dd class="small">${value}</dd>
    </div>`;
  const closing = html`<p>
      ${contest.status === 'judging' ? 'The app stops showing it.' : 'It takes no more entries, and the app stops showing it.'}
      Entrants take their result as final, so name the winners first. This cannot be undone.
    </p>
    <button class="key danger">Close this contest</button>`;

  return html`<div class="row spread asks">
      <div class="row">
        <h1>${contest.title}</h1>
        ${badge(contest.status)}
      </div>
      <div class="row">
        <a class="key" href="${path}/edit">Edit</a>
        <a class="key" href="${path}/entries.csv">Export CSV</a>
        ${contest.status !== 'closed' && askFirst('Close', `${path}/close`, closing)}
      </div>
    </div>
    <dl class="facts">
      ${fact('Opens', timeOf(contest.opensAt))} ${fact('Deadline', timeOf(contest.closesAt))}
      ${fact('Award date', timeOf(contest.awardAt))}
      ${fact('To be named', counted(contest.winnerCount, 'winner'))}
    </dl>
    ${uploadsMayArrive && html`<p class="notice small">Uploads begun before the deadline can still arrive until ${timeOf(uploadsEndAt)}.</p>`}`;
}
