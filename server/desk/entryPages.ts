import { html } from 'hono/html';
import { placeOf, type EntryCounts, type JudgedEntry } from '../contests/judging';
import { ENTRY_STATES, type EntryState } from '../database/tables';
import { timeOf } from '../site/format';
import { player } from '../site/player';
import { askFirst, badge, tab } from './deskLayout';
import { contestPath, entryPath } from './paths';

export const ENTRIES_PER_PAGE = 25;
export const MAX_REASON_LENGTH = 300;

/** Which of a contest's entries the operator is looking at. */
export interface EntryView {
  contestId: string;
  show: EntryState | 'all';
  page: number;
  /** Where the last page ended. It overrides `page`: deciding takes entries off a list, and moves the rest up. */
  after?: string;
  canNameWinners: boolean;
}

const TABS = {
  all: 'All',
  submitted: 'Undecided',
  shortlisted: 'Shortlist',
  winner: 'Winners',
  rejected: 'Rejected',
};

const queryOf = ({ show, page, after }: EntryView) =>
  `?${new URLSearchParams(after ? { show, after } : { show, page: String(page) })}`;
export const viewPath = (view: EntryView) => contestPath(view.contestId) + queryOf(view);
const pagePath = (view: EntryView, page: number) => viewPath({ ...view, page, after: undefined });

// The three parts that have an id are swapped in place after a decision.

export const entryTabs = (view: EntryView, counts: EntryCounts) =>
  html`<nav id="tabs" class="row filters" aria-label="Entries">
    ${(['all', ...ENTRY_STATES] as const).map((show) =>
      tab(TABS[show], pagePath({ ...view, show }, 1), show === view.show, counts[show]),
    )}
  </nav>`;

export const entryTitle = (entry: JudgedEntry) =>
  html`<div id="title-${entry.id}" class="stack tight">
    <div class="row">
      <h2 class="item">${entry.title}</h2>
      ${entry.state !== 'submitted' && badge(entry.state)}
    </div>
    <p class="small muted">${entry.name} · ${timeOf(entry.createdAt)}</p>
    ${entry.state === 'winner' && html`<a class="small" href="mailto:${entry.email}">${entry.email}</a>`}
    ${entry.reason && html`<p class="small typed">${entry.reason}</p>`}
  </div>`;

export function entryKeys({ id, state }: JudgedEntry, view: EntryView) {
  const action = entryPath(id) + queryOf(view);
  const key = (label: string, next: EntryState) =>
    html`<form method="post" action="${action}">
      <button class="key" name="state" value="${next}">${label}</button>
    </form>`;
  const rejection = html`<div class="field">
      <label class="legend" for="reason-${id}">Reason, shown to the entrant</label>
      <textarea id="reason-${id}" name="reason" rows="3" maxlength="${MAX_REASON_LENGTH}" required></textarea>
    </div>
    <button class="key danger" name="state" value="rejected">Reject entry</button>`;
  const award = html`<p>The entrant sees at once that they have won.</p>
    <button class="key primary" name="state" value="winner">Name winner</button>`;
  const undecided = state === 'submitted' || state === 'shortlisted';

  return html`<div id="keys-${id}" class="row asks">
    ${state === 'submitted' ? key('Shortlist', 'shortlisted') : key('Undo', state === 'winner' ? 'shortlisted' : 'submitted')}
    ${undecided && view.canNameWinners && askFirst('Winner', action, award)}
    ${undecided && askFirst('Reject', action, rejection)}
    <p class="small error" role="alert"></p>
  </div>`;
}

const entryRow = (entry: JudgedEntry, view: EntryView) =>
  html`<li id="entry-${entry.id}" data-decides>
    ${entryTitle(entry)} ${player(entry, `${entryPath(entry.id)}/audio`)} ${entryKeys(entry, view)}
  </li>`;

function pager(view: EntryView, entries: JudgedEntry[], skipped: number, total: number) {
  const end = skipped + entries.length;
  const previous = pagePath(view, Math.ceil(skipped / ENTRIES_PER_PAGE));
  const next = viewPath({ ...view, after: placeOf(entries[entries.length - 1]) });
  return html`<nav class="row spread" aria-label="Pages">
    <span class="readout">${skipped + 1}–${end} of ${total}</span>
    <div class="row">
      ${skipped > 0 && html`<a class="key" href="${previous}">Previous</a>`}
      ${end < total && html`<a class="key" href="${next}">Next</a>`}
    </div>
  </nav>`;
}

export function entryList(view: EntryView, counts: EntryCounts, entries: JudgedEntry[], skipped: number) {
  const total = counts[view.show];
  const empty =
    counts.all > 0
      ? 'No entries here. Choose All to see the others.'
      : 'No entries yet. They appear here as fans send them.';
  return html`${entryTabs(view, counts)}
  ${!view.canNameWinners && counts.all > 0 && html`<p class="small muted">Winners can be named after the deadline.</p>`}
  ${
    entries.length > 0
      ? html`<ul class="rows sounds">
          ${entries.map((entry) => entryRow(entry, view))}
        </ul>`
      : html`<p class="empty">${empty}</p>`
  }
  ${entries.length > 0 && entries.length < total && pager(view, entries, skipped, total)}`;
}
