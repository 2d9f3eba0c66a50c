import { randomUUID } from 'node:crypto';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import type { Backend } from '../Backend';
import {
  closeContest,
  describeContest,
  findCurrentContest,
  getContest,
  refuseIfClosed,
  saveContest,
  selectContests,
  withContestLocked,
  type ContestDetails,
} from '../contests/contests';
import { settleDemoContest } from '../contests/demoContest';
import { canNameWinners, countEntries, deleteEmptyContest } from '../contests/judging';
import { MAX_PICTURE_MB, setPrizePicture } from '../contests/prizePicture';
import type { ContestRow, Database } from '../database/tables';
import { RequestError } from '../RequestError';
import { FieldError, handleForm, type Form } from '../site/forms';
import {
  contestForm,
  contestFormSchema,
  formOfContest,
  newContestForm,
  versionOfDetails,
} from './contestForm';
import { contestList } from './contestPages';
import type { DeskEnv, DeskPage } from './deskLayout';
import { contestPath, DESK_PATH, NEW_CONTEST_PATH, PICTURE_FORM_PATH } from './paths';

const formPage = (page: DeskPage, id?: string) => (form: Form) => {
  const heading = id ? 'Edit contest' : 'New contest';
  return page(heading, contestForm(heading, form, id ? contestPath(id) : DESK_PATH));
};

const pictureSizeLimit = bodyLimit({
  maxSize: MAX_PICTURE_MB * 1e6,
  onError: () => {
    throw new RequestError(
      'tooLarge',
      `This picture is over ${MAX_PICTURE_MB} MB. Go back and choose a smaller one.`,
    );
  },
});

async function checkWinnersStand(db: Database, now: Date, edited: ContestRow): Promise<void> {
  const { winner } = await countEntries(db, edited.id);
  if (winner > edited.winnerCount) {
    throw new FieldError('winnerCount', `${winner} winners are already named. Undo one first.`);
  }
  if (winner > 0 && !canNameWinners(now, edited)) {
    throw new FieldError('closesAt', 'A winner is already named. Undo that before you take more entries.');
  }
}

export function contestRoutes(backend: Backend) {
  const { db, now } = backend;
  const hasPassed = ({ closesAt }: ContestDetails) => closesAt <= now().toISOString();

  /** A new contest's id stands in its form's address, so that going back to the form and saving makes no second. */
  async function findDraft(c: Context<DeskEnv>) {
    const id = z.uuid().safeParse(c.req.query('id')).data;
    const saved = id && (await selectContests(backend).where('id', '=', id).executeTakeFirst());
    return { id, saved: Boolean(saved) };
  }

  const create = (c: Context<DeskEnv>, draftId?: string) =>
    handleForm(c, contestFormSchema, formPage(c.var.page), async ({ seen, endsNow, ...details }) => {
      if (hasPassed(details))
        throw new FieldError('closesAt', 'This deadline has already passed. Check the year.');
      const id = await saveContest(db, details, { id: draftId });
      await settleDemoContest(db, now());
      return c.redirect(contestPath(id), 303);
    });

  const edit = (c: Context<DeskEnv>, id: string) =>
    handleForm(c, contestFormSchema, formPage(c.var.page, id), async ({ seen, endsNow, ...details }) => {
      await withContestLocked(db, id, async (transaction, contest) => {
        refuseIfClosed(contest);
        const version = versionOfDetails(contest);
        if (seen && seen !== version && versionOfDetails(details) !== version) {
          const warning =
            'Someone changed this contest while you were editing. Read it in another tab: saving again replaces their changes.';
          throw new FieldError('', warning, { seen: version });
        }
        if (hasPassed(details) && !hasPassed(contest) && !endsNow) {
          throw new FieldError(
            'endsNow',
            'This deadline has already passed, so nobody could enter any more.',
          );
        }
        await checkWinnersStand(transaction, now(), { ...contest, ...details });
        await saveContest(transaction, details, { id });
      });
      return c.redirect(contestPath(id), 303);
    });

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
    .get(NEW_CONTEST_PATH, async (c) => {
      const { id, saved } = await findDraft(c);
      if (!id) return c.redirect(`${NEW_CONTEST_PATH}?id=${randomUUID()}`, 303);
      if (saved) return c.redirect(`${contestPath(id)}/edit`, 303);
      return c.html(formPage(c.var.page)(newContestForm(now())));
    })
    .post(NEW_CONTEST_PATH, async (c) => {
      const { id, saved } = await findDraft(c);
      return id && saved ? edit(c, id) : create(c, id);
    })
    .get(`${contestPath(':id')}/edit`, async (c) => {
      const contest = await getContest(backend, c.req.param('id'));
      refuseIfClosed(contest);
      return c.html(formPage(c.var.page, contest.id)(formOfContest(contest)));
    })
    .post(`${contestPath(':id')}/edit`, async (c) =>
      edit(c, (await getContest(backend, c.req.param('id'))).id),
    )
    .post(PICTURE_FORM_PATH, pictureSizeLimit, async (c) => {
      const { id } = await getContest(backend, c.req.param('id'));
      const { picture, remove } = await c.req.parseBody().catch(() => ({}) as Record<string, never>);
      await setPrizePicture(db, id, remove ? null : new Blob([picture ?? '']));
      return c.redirect(contestPath(id), 303);
    })
    .post(`${contestPath(':id')}/close`, async (c) => {
      const { id } = await getContest(backend, c.req.param('id'));
      await closeContest(db, now(), id);
      return c.redirect(contestPath(id), 303);
    })
    .post(`${contestPath(':id')}/delete`, async (c) => {
      await deleteEmptyContest(backend, c.req.param('id'));
      return c.redirect(DESK_PATH, 303);
    });
}
