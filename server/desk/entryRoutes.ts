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
} from '../contests/judging';
import { ENTRY_STATES, type ContestRow } from '../database/tables';
import { parseOrRefuse } from '../RequestError';
import { paragraphs, readFields } from '../site/forms';
import { contestHeading } from './contestPages';
import type { DeskEnv } from './deskLayout';
import { entriesCsv } from './entriesCsv';
import {
  ENTRIES_PER_PAGE,
  entryKeys,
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

const decisionSchema = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('rejected'),
    reason: paragraphs(MAX_REASON_LENGTH, 'Give the entrant a reason.'),
  }),
  z.object({ state: z.enum(ENTRY_STATES).exclude(['rejected']) }),
]);

export function entryRoutes(backend: Backend) {
  const { db, store, origins, now } = backend;

  const viewOf = (c: RequestContext, contest: ContestRow): EntryView => ({
    ...viewSchema.parse(c.req.query()),
    contestId: contest.id,
    canNameWinners: canNameWinners(now(), contest),
  });

  return new Hono<DeskEnv>()
    .get(contestPath(':id'), async (c) => {
      const contest = await getContest(backend, c.req.param('id'));
      const counts = await countEntries(db, contest.id);
      const view = viewOf(c, contest);

      const all = selectEntries(db, contest.id);
      const shown = view.show === 'all' ? all : all.where('state', '=', view.show);
      const asked = view.after ? await countUpTo(shown, view.after) : (view.page - 1) * ENTRIES_PER_PAGE;
      const lastPage = Math.max(1, Math.ceil(counts[view.show] / ENTRIES_PER_PAGE));
      const skipped = asked < counts[view.show] ? asked : (lastPage - 1) * ENTRIES_PER_PAGE;
      const entries = await shown.limit(ENTRIES_PER_PAGE).offset(skipped).execute();
      const heading = contestHeading(describeContest(now(), contest), now());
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
      await decideEntry(backend, contest, id, { reason: null, ...decision });

      const view = viewOf(c, contest);
      if (!c.req.header('X-Partial')) return c.redirect(`${viewPath(view)}#entry-${id}`, 303);
      const entry = await selectEntries(db, contestId).where('entries.id', '=', id).executeTakeFirstOrThrow();
      const counts = await countEntries(db, contestId);
      return c.html(html`${entryTabs(view, counts)}${entryTitle(entry)}${entryKeys(entry, view)}`);
    });
}
