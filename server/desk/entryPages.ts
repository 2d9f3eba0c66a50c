import { html } from 'hono/html';
import { isUndecided, placeOf, type EntryCounts, type JudgedEntry } from '../contests/judging';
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
  closed: boolean;
  mailsWinners: boolean;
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

// The parts that have an id are swapped in place after a decision.

export const entryTabs = (view: EntryView, counts: EntryCounts) =>
  html`<nav id="tabs" class="row filters" aria-label="Entries">
    ${(['all', ...ENTRY_STATES] as const).map((show) =>
      tab(TABS[show], pagePath({ ...view, show }, 1), show === view.show, counts[show]),
    )}
  </nav>`;

function winnerContact({ email, winnerMailedAt }: JudgedEntry, { mailsWinners }: EntryView) {
  const unmailed = mailsWinners
    ? html`<p class="small error">They have had no email yet.</p>`
    : html`<p class="small muted">No email is sent from here, so write to them.</p>`;
  return html`<a class="small" href="mailto:${encodeURIComponent(email).replace('%40', '@')}">${email}</a>
    ${winnerMailedAt ? html`<p class="small muted">Mailed ${timeOf(winnerMailedAt)}</p>` : unmailed}`;
}

export const entryTitle = (entry: JudgedEntry, view: EntryView) =>
  html`<div id="title-${entry.id}" class="stack tight">
    <div class="row">
      <h2 class="item">${entry.title}</h2>
      ${entry.state !== 'submitted' && badge(entry.state)}
    </div>
    <p class="small muted">${entry.name} · ${timeOf(entry.createdAt)}</p>
    ${entry.state === 'winner' && winnerContact(entry, view)}
    ${entry.reason && html`<p class="small typed">${entry.reason}</p>`}
  </div>`;

const UNDOING = {
  winner: 'They have been told that they won. No email says otherwise, so write to them.',
  rejected: 'The entry goes back to undecided, and its reason is dropped.',
};

export function entryButtons({ id, state, winnerMailedAt }: JudgedEntry, view: EntryView, problem = '') {
  // The server decides only if the entry is still as this page shows it.
  const action = `${entryPath(id)}${queryOf(view)}&from=${state}`;
  const button = (label: string, next: EntryState, shortcut?: string) =>
    html`<form method="post" action="${action}">
      <button
        class="button"
        name="state"
        value="${next}"
        ${shortcut && html`aria-keyshortcuts="${shortcut}"`}
      >
        ${label}
      </button>
    </form>`;
  const rejection = html`<div class="field">
      <label class="legend" for="reason-${id}">Reason, shown to the entrant</label>
      <textarea id="reason-${id}" name="reason" rows="3" maxlength="${MAX_REASON_LENGTH}" required></textarea>
    </div>
    <button class="button danger" name="state" value="rejected">Reject entry</button>`;
  const award = html`<p>
      The entrant sees at once that they have won${view.mailsWinners && ', and is sent an email'}.
      ${view.closed && 'The contest is closed, so this cannot be undone.'}
    </p>
    <button class="button primary" name="state" value="winner">Name winner</button>`;
  const undoing = (decided: keyof typeof UNDOING) =>
    html`<p>${UNDOING[decided]}</p>
      <button
        class="button danger"
        name="state"
        value="${decided === 'winner' ? 'shortlisted' : 'submitted'}"
      >
        ${decided === 'winner' ? 'Take the win back' : 'Undo the rejection'}
      </button>`;
  const first = () => {
    if (state === 'submitted') return button('Shortlist', 'shortlisted', 'S');
    if (state === 'shortlisted') return button('Undo', 'submitted', 'U');
    return askFirst('Undo', action, undoing(state), { shortcut: 'U' });
  };

  return html`<div id="buttons-${id}" class="row asks">
    ${!view.closed && first()}
    ${state === 'winner' && view.mailsWinners && !winnerMailedAt && button('Mail them', 'winner')}
    ${isUndecided(state) && view.canNameWinners && askFirst('Winner', action, award, { shortcut: 'W' })}
    ${isUndecided(state) && !view.closed && askFirst('Reject', action, rejection, { shortcut: 'R' })}
    <p class="small error" role="alert">${problem}</p>
  </div>`;
}

const entryRow = (entry: JudgedEntry, view: EntryView) =>
  html`<li id="entry-${entry.id}" tabindex="-1" data-decides>
    ${entryTitle(entry, view)} ${player(entry, `${entryPath(entry.id)}/audio`)} ${entryButtons(entry, view)}
  </li>`;

const SHORTCUTS = html`<p class="shortcuts small muted">
  <span><kbd>J</kbd> <kbd>K</kbd> next, previous</span>
  <span><kbd>Space</kbd> play</span>
  <span><kbd>←</kbd> <kbd>→</kbd> seek</span>
  <span><kbd>S</kbd> shortlist</span>
  <span><kbd>R</kbd> reject</span>
  <span><kbd>W</kbd> winner</span>
  <span><kbd>U</kbd> undo</span>
</p>`;

function pager(view: EntryView, entries: JudgedEntry[], skipped: number, total: number) {
  const end = skipped + entries.length;
  const previous = pagePath(view, Math.ceil(skipped / ENTRIES_PER_PAGE));
  const next = viewPath({ ...view, after: placeOf(entries[entries.length - 1]) });
  return html`<nav class="row spread" aria-label="Pages">
    <span class="readout">${skipped + 1}–${end} of ${total}</span>
    <div class="row">
      ${skipped > 0 && html`<a class="button" rel="prev" href="${previous}">Previous</a>`}
      ${end < total && html`<a class="button" rel="next" href="${next}">Next</a>`}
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
  ${!view.canNameWinners && !view.closed && counts.all > 0 && html`<p class="small muted">Winners can be named after the deadline.</p>`}
  ${
    entries.length > 0
      ? html`${SHORTCUTS}
          <ul class="rows sounds">
            ${entries.map((entry) => entryRow(entry, view))}
          </ul>`
      : html`<p class="empty">${empty}</p>`
  }
  ${entries.length > 0 && entries.length < total && pager(view, entries, skipped, total)}`;
}
