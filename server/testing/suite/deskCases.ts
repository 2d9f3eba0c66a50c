import { expect, it } from 'vitest';
import { ENTRIES_PER_PAGE } from '../../desk/entryPages';
import { NEW_CONTEST_PATH } from '../../desk/paths';
import { readCurrentContest, signUpFan } from '../fans';
import { contestFields } from '../operators';
import { seedEntries } from '../seedEntries';
import { expectRefusal, heldBody } from '../uploads';
import type { Stage } from './stage';

const idsIn = (page: string) => page.match(/(?<=id="entry-)[^"]+/g)!;

export function deskCases(stage: Stage) {
  const edit = (changes: Record<string, string>) =>
    stage.operator.post(`${stage.contest.path}/edit`, contestFields(stage.server.now(), changes));
  const enter = async () => {
    const fan = await signUpFan(stage.server);
    const { id } = await (await fan.enter(stage.contest)).json();
    return { id, email: fan.email, seen: async () => (await fan.entries())[0] };
  };

  it('shows a bad form again, with its errors and all that was typed', async () => {
    const bad = [
      [{ title: '' }, 'Give the contest a title.'],
      [{ winnerCount: '1.5' }, 'Enter a whole number'],
      [{ opensAt: '2027-02-30T10:00' }, 'Enter a date and a time'],
      [{ closesAt: '20270-01-01T00:00' }, 'with a year of four digits.'],
      [{ opensAt: '2001-01-01T00:00', closesAt: '2001-02-01T00:00' }, 'This deadline has already passed.'],
      [{ closesAt: '2001-01-01T00:00' }, 'The deadline must come after the opening.'],
      [{ awardAt: '2001-01-01T00:00' }, 'The award date cannot come before the deadline.'],
    ] as const;
    for (const [changes, error] of bad) {
      const fields = contestFields(stage.server.now(), { rules: 'An hour’s work', ...changes });
      const page = await (await stage.operator.post(NEW_CONTEST_PATH, fields)).text();
      expect(page).toContain(error);
      expect(page).toContain('An hour’s work');
    }
  });

  it('makes new terms of new rules, keeping the old, but not of a new date or line ending', async () => {
    await edit({ rules: 'One entry each.\r\n', awardAt: '2099-01-01T00:00' });
    expect(await readCurrentContest(stage.server)).toMatchObject({
      termsVersion: stage.contest.termsVersion,
      awardAt: '2099-01-01T00:00:00.000Z',
    });

    await edit({ rules: 'First.\r\nSecond.' });
    expect((await readCurrentContest(stage.server)).rules).toBe('First.\nSecond.');
    await expectRefusal((await signUpFan(stage.server)).enter(stage.contest), 409, 'termsChanged');
    const kept = stage.db.selectFrom('contestTerms').select('text').where('contestId', '=', stage.contest.id);
    expect(await kept.execute()).toHaveLength(2);
  });

  it('keeps the shortlist from the entrant, and shows them a rejection with its reason', async () => {
    const entry = await enter();
    await stage.operator.decide(entry.id, 'shortlisted');
    expect((await entry.seen()).status).toBe('submitted');
    expect(await stage.operator.read(`${stage.contest.path}?show=shortlisted`)).toContain(entry.id);
    expect(await stage.operator.read(`${stage.contest.path}?show=submitted`)).not.toContain(entry.id);

    expect((await stage.operator.decide(entry.id, 'rejected', ' ')).status).toBe(400);
    await stage.operator.decide(entry.id, 'rejected', 'It uses outside samples.', 'shortlisted');
    expect(await entry.seen()).toMatchObject({ status: 'rejected', reason: 'It uses outside samples.' });
    await stage.operator.decide(entry.id, 'submitted', '', 'rejected');
    expect(await entry.seen()).toMatchObject({ status: 'submitted', reason: null });
  });

  it('names winners only after the deadline, no more than promised, and shows how to reach them', async () => {
    await edit({ winnerCount: '2' });
    Object.assign(stage.contest, await readCurrentContest(stage.server));
    const entries = [await enter(), await enter(), await enter(), await enter()];
    expect((await stage.operator.decide(entries[0].id, 'winner')).status).toBe(403);

    stage.server.clock.set(stage.contest.closesAt);
    const answers = await Promise.all(entries.map(({ id }) => stage.operator.decide(id, 'winner')));
    const winners = entries.filter((_, index) => answers[index].status === 303);
    expect(winners).toHaveLength(2);
    const page = await stage.operator.read(stage.contest.path);
    expect(page).toContain('can still arrive until');
    for (const entry of entries) {
      expect((await entry.seen()).status).toBe(winners.includes(entry) ? 'winner' : 'submitted');
      expect(page.includes(entry.email)).toBe(winners.includes(entry));
    }
    expect(await (await edit({ winnerCount: '1' })).text()).toContain('2 winners are already named.');
    expect(await (await edit({ winnerCount: '2' })).text()).toContain('before you take more entries.');
    expect((await readCurrentContest(stage.server)).status).toBe('judging');
  });

  it('closes a contest, for an upload under way too, and leaves entrants their result', async () => {
    const entry = await enter();
    const { audio, finish } = heldBody();
    const late = (await signUpFan(stage.server)).enter(stage.contest, { audio });
    await stage.audioFileCount(2);
    await stage.operator.post(`${stage.contest.path}/close`);
    finish();

    await expectRefusal(late, 409, 'contestNotOpen');
    expect((await readCurrentContest(stage.server))?.id).not.toBe(stage.contest.id);
    await stage.operator.decide(entry.id, 'winner');
    expect(await entry.seen()).toMatchObject({ status: 'winner', contest: { status: 'closed' } });
  });

  it('skips no undecided entry when the page is turned after some decisions', async () => {
    await seedEntries(stage.db, stage.contest.id, ENTRIES_PER_PAGE + 5);
    const first = await stage.operator.read(`${stage.contest.path}?show=submitted`);
    for (const id of idsIn(first).slice(-3)) await stage.operator.decide(id, 'shortlisted');

    const second = await stage.operator.read(/href="([^"]+)">Next/.exec(first)![1].replace('&amp;', '&'));
    expect(idsIn(second)).toHaveLength(5);
    expect(new Set([...idsIn(first), ...idsIn(second)]).size).toBe(ENTRIES_PER_PAGE + 5);
    expect(second).toMatch(/23–27 of 27.*page=1">Previous/s);
    expect(second).not.toContain('>Next');
  });

  it('lists every entry once across its pages, and all of them in the CSV', async () => {
    const count = 2 * ENTRIES_PER_PAGE + 3;
    await seedEntries(stage.db, stage.contest.id, count);
    const idsOn = async (page: number | string) =>
      idsIn(await stage.operator.read(`${stage.contest.path}?page=${page}`));

    expect(new Set([...(await idsOn(1)), ...(await idsOn(2)), ...(await idsOn(3))]).size).toBe(count);
    expect(await idsOn(99)).toEqual(await idsOn(3));
    expect(await idsOn('x')).toEqual(await idsOn(1));
    const csv = await stage.operator.read(`${stage.contest.path}/entries.csv`);
    expect(csv.trim().split('\r\n')).toHaveLength(1 + count);
  });
}
