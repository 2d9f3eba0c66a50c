import { html } from 'hono/html';
import { z } from 'zod';
import type { ContestDetails } from '../contests/contests';
import type { ContestRow } from '../database/tables';
import { versionOf } from '../hashes';
import { field, formError, line, paragraphs, type Form } from '../site/forms';

const MAX_WINNERS = 100;
const BAD_WINNER_COUNT = `Enter a whole number from 1 to ${MAX_WINNERS}.`;

/** What a `datetime-local` field sends, read as UTC. The pages' script lets it be typed in the operator's own time. */
const utcTime = z.iso
  .datetime({ local: true, abort: true, error: 'Enter a date and a time, with a year of four digits.' })
  .transform((text) => new Date(text.replace(/Z?$/, 'Z')).toISOString());

export const contestFormSchema = z
  .object({
    title: line(80, 'Give the contest a title.'),
    summary: paragraphs(500, 'Say in a sentence or two what to do.'),
    rules: paragraphs(30_000, 'The app stores require the full rules.'),
    prize: paragraphs(500, 'Describe the prize.'),
    selectionMethod: paragraphs(1000, 'Say who chooses the winners, and by what.'),
    winnerCount: z.coerce
      .number(BAD_WINNER_COUNT)
      .int(BAD_WINNER_COUNT)
      .min(1, BAD_WINNER_COUNT)
      .max(MAX_WINNERS, BAD_WINNER_COUNT),
    opensAt: utcTime,
    closesAt: utcTime,
    awardAt: utcTime,
    /** The version of the contest that the form was filled from. */
    seen: z.string().optional(),
    endsNow: z.string().optional(),
  })
  .refine(({ opensAt, closesAt }) => opensAt < closesAt, {
    path: ['closesAt'],
    error: 'The deadline must come after the opening.',
  })
  .refine(({ closesAt, awardAt }) => closesAt <= awardAt, {
    path: ['awardAt'],
    error: 'The award date cannot come before the deadline.',
  });

const toMinute = (iso: string) => iso.slice(0, 'yyyy-mm-ddThh:mm'.length);

const DETAILS = [
  'title',
  'summary',
  'rules',
  'prize',
  'selectionMethod',
  'winnerCount',
  'opensAt',
  'closesAt',
  'awardAt',
] as const;

export const versionOfDetails = (details: ContestDetails): string =>
  versionOf(JSON.stringify(DETAILS.map((name) => details[name])));

export const newContestForm = (now: Date): Form => ({
  values: { winnerCount: '1', opensAt: toMinute(now.toISOString()) },
  errors: {},
});

export const formOfContest = ({ demo, closedAt, pictureVersion, ...contest }: ContestRow): Form => ({
  values: {
    ...contest,
    seen: versionOfDetails(contest),
    winnerCount: String(contest.winnerCount),
    opensAt: toMinute(contest.opensAt),
    closesAt: toMinute(contest.closesAt),
    awardAt: toMinute(contest.awardAt),
  },
  errors: {},
});

const endsNowQuestion = ({ values, errors }: Form) =>
  (errors.endsNow ?? values.endsNow) &&
  html`<div class="notice error">
    <p role="alert">${errors.endsNow}</p>
    <label class="choice">
      <input type="checkbox" name="endsNow" ${values.endsNow ? 'checked' : 'autofocus'} /> Yes, end entries
      now
    </label>
  </div>`;

export const contestForm = (heading: string, form: Form, cancelPath: string) =>
  html`<h1>${heading}</h1>
    ${formError(form)}
    <form method="post" class="columns" data-unsaved="${String(Object.keys(form.errors).length > 0)}">
      <input type="hidden" name="seen" value="${form.values.seen}" />
      <div class="panel stack">
        ${field(form, { name: 'title', label: 'Title' })}
        ${field(form, { name: 'summary', label: 'Summary', rows: 2, hint: 'The first thing that fans read.' })}
        ${field(form, { name: 'prize', label: 'Prize', rows: 2 })}
        ${field(form, {
          name: 'rules',
          label: 'Full rules',
          rows: 12,
          hint: 'Plain text. Name the sponsor and who may enter. The app adds that the store is not a sponsor.',
        })}
      </div>
      <div class="panel stack">
        ${field(form, { name: 'opensAt', label: 'Opens (UTC)', type: 'datetime-local' })}
        ${field(form, { name: 'closesAt', label: 'Deadline (UTC)', type: 'datetime-local' })}
        ${endsNowQuestion(form)}
        ${field(form, { name: 'awardAt', label: 'Award date (UTC)', type: 'datetime-local' })}
        ${field(form, { name: 'winnerCount', label: 'Number of winners', type: 'number' })}
        ${field(form, { name: 'selectionMethod', label: 'How winners are chosen', rows: 3 })}
        <div class="row">
          <button class="button primary">Save contest</button>
          <a class="button flat" href="${cancelPath}">Cancel</a>
        </div>
      </div>
    </form>`;
