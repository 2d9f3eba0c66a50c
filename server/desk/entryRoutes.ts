import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';
import { sendAudio } from '../audio/sendAudio';
import type { Backend, RequestContext } from '../Backend';
import { describeContest, getContest } from '../contests/contests';
import {
  canNameWinners,
  countEntries,
  countUpTo,
  decideEntry,
  getEntry,
  selectEntries,
  type EntryCounts,
} from '../contests/judging';
import { mailWinner } from '../contests/mailWinner';
import { ENTRY_STATES, type ContestRow } from '../database/tables';
import { notFound, parseOrRefuse, RequestError } from '../RequestError';
import { paragraphs, readFields } from '../site/forms';
import { contestHeading, winnersNamed } from './contestPages';
import type { DeskEnv } from './deskLayout';
import { entriesCsv } from './entriesCsv';
import {
  ENTRIES_PER_PAGE,
  entryButtons,
  entryList,
  entryTabs,
  entryTitle,
  MAX_REASON_LENGTH,
  viewPath,
  type EntryView,
} from './entryPages';
import { contestPath, entryPath } from './paths';

const viewSchema = z.object({
  show: z.enum([...ENTRY_STATES, 'all']).catch('all'),
  page: z.coerce.number().int().min(1).catch(1),
  after: z.string().optional(),
});

const shownStateSchema = z.enum(ENTRY_STATES).catch('submitted');

const decisionSchema = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('rejected'),
    reason: paragraphs(MAX_REASON_LENGTH, 'Give the entrant a reason.'),
  }),
  z.object({ state: z.enum(ENTRY_STATES).exclude(['rejected']) }),
]);

export function entryRoutes(backend: Backend) {
  const { db, store, origins, now } = backend;

  const viewOf = (c: RequestContext, contest: ContestRow, counts: EntryCounts): EntryView => ({
    ...viewSchema.parse(c.req.query()),
    contestId: contest.id,
    canNameWinners:
      canNameWinners(now(), contest) && !(contest.closedAt && counts.winner >= contest.winnerCount),
    closed: contest.closedAt !== null,
    mailsWinners: backend.mailer !== null && !contest.demo,
  });

  return new Hono<DeskEnv>()
    .get(contestPath(':id'), async (c) => {
      const contest = await getContest(backend, c.req.param('id'));
      const counts = await countEntries(db, contest.id);
      const view = viewOf(c, contest, counts);

      const all = selectEntries(db, contest.id);
      const shown = view.show === 'all' ? all : all.where('state', '=', view.show);
      const asked = view.after ? await countUpTo(shown, view.after) : (view.page - 1) * ENTRIES_PER_PAGE;
      const lastPage = Math.max(1, Math.ceil(counts[view.show] / ENTRIES_PER_PAGE));
      const skipped = asked < counts[view.show] ? asked : (lastPage - 1) * ENTRIES_PER_PAGE;
      const entries = await shown.limit(ENTRIES_PER_PAGE).offset(skipped).execute();
      const heading = contestHeading(describeContest(now(), contest), counts, now());
      const body = html`${heading}${entryList(view, counts, entries, skipped)}`;
      return c.html(c.var.page(contest.title, body));
    })
    .get(`${contestPath(':id')}/entries.csv`, async (c) => {
      const { id } = await getContest(backend, c.req.param('id'));
      return c.body(entriesCsv(await selectEntries(db, id).execute(), origins[0]), 200, {
        'Content-Type': 'text/csv; charset=utf-8',
        'Content-Disposition': 'attachment; filename="entries.csv"',
      });
    })
    .get(`${entryPath(':id')}/audio`, async (c) => sendAudio(c, store, await getEntry(db, c.req.param('id'))))
    .post(entryPath(':id'), async (c) => {
      const { id, contestId } = await getEntry(db, c.req.param('id'));
      const contest = await getContest(backend, contestId);
      const decision = parseOrRefuse(decisionSchema, await readFields(c));
      const from = shownStateSchema.parse(c.req.query('from'));
      const partial = c.req.header('X-Partial');
      // A page that is refused may be out of date, so it too is given the entry as it now is.
      const refusal = await decideEntry(backend, { id, contestId }, { from, reason: null, ...decision }).then(
        () => null,
        (error) => (partial && error instanceof RequestError ? error : Promise.reject(error)),
      );
      if (!refusal && decision.state === 'winner') await mailWinner(backend, contest, id);

      const counts = await countEntries(db, contestId);
      const view = viewOf(c, contest, counts);
      if (!partial) return c.redirect(`${viewPath(view)}#entry-${id}`, 303);
      const entry = await selectEntries(db, contestId)
        .where('entries.id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('entry'));
      const parts = [
        entryTabs(view, counts),
        winnersNamed(contest, counts),
        entryTitle(entry, view),
        entryButtons(entry, view, refusal?.message),
      ];
      return c.html(html`${parts}`, refusal?.status);
    });
}
