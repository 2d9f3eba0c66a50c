import { Hono } from 'hono';
import type { Backend } from '../Backend';
import {
  closeContest,
  describeContest,
  findCurrentContest,
  getContest,
  saveContest,
  selectContests,
} from '../contests/contests';
import { settleDemoContest } from '../contests/demoContest';
import { canNameWinners, countEntries } from '../contests/judging';
import { FieldError, handleForm, type Form } from '../site/forms';
import { contestForm, contestFormSchema, formOfContest, newContestForm } from './contestForm';
import { contestList } from './contestPages';
import type { DeskEnv, DeskPage } from './deskLayout';
import { contestPath, DESK_PATH, NEW_CONTEST_PATH } from './paths';

const formPage = (page: DeskPage, id?: string) => (form: Form) => {
  const heading = id ? 'Edit contest' : 'New contest';
  return page(heading, contestForm(heading, form, id ? contestPath(id) : DESK_PATH));
};

export function contestRoutes(backend: Backend) {
  const { db, now } = backend;

  return new Hono<DeskEnv>()
    .get(DESK_PATH, async (c) => {
      const current = await findCurrentContest(backend);
      const rows = await selectContests(backend).orderBy('closesAt', 'desc').execute();
      const contests = rows.map(async (row) => ({
        ...describeContest(now(), row),
        entryCount: (await countEntries(db, row.id)).all,
        inApp: row.id === current?.id,
      }));
      return c.html(c.var.page('Contests', contestList(await Promise.all(contests))));
    })
    .get(NEW_CONTEST_PATH, (c) => c.html(formPage(c.var.page)(newContestForm(now()))))
    .post(NEW_CONTEST_PATH, (c) =>
      handleForm(c, contestFormSchema, formPage(c.var.page), async (details) => {
        if (details.closesAt <= now().toISOString()) {
          throw new FieldError('closesAt', 'This deadline has already passed. Check the year.');
        }
        const id = await saveContest(db, details);
        await settleDemoContest(db, now());
        return c.redirect(contestPath(id), 303);
      }),
    )
    .get(`${contestPath(':id')}/edit`, async (c) => {
      const contest = await getContest(backend, c.req.param('id'));
      return c.html(formPage(c.var.page, contest.id)(formOfContest(contest)));
    })
    .post(`${contestPath(':id')}/edit`, async (c) => {
      const contest = await getContest(backend, c.req.param('id'));
      const { id } = contest;
      return handleForm(c, contestFormSchema, formPage(c.var.page, id), async (details) => {
        const { winner } = await countEntries(db, id);
        if (winner > details.winnerCount) {
          throw new FieldError('winnerCount', `${winner} winners are already named. Undo one first.`);
        }
        if (winner > 0 && !canNameWinners(now(), { ...contest, ...details })) {
          throw new FieldError(
            'closesAt',
            'A winner is already named. Undo that before you take more entries.',
          );
        }
        await saveContest(db, details, { id });
        return c.redirect(contestPath(id), 303);
      });
    })
    .post(`${contestPath(':id')}/close`, async (c) => {
      const { id } = await getContest(backend, c.req.param('id'));
      await closeContest(db, now(), id);
      return c.redirect(contestPath(id), 303);
    });
}
