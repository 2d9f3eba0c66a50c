import sharp from 'sharp';
import { expect, it } from 'vitest';
import { api } from '@/services/core/contract/api';
import { NEW_CONTEST_PATH } from '../../desk/paths';
import { isoAfter, MINUTE_MS } from '../../time';
import { readCurrentContest, signUpFan } from '../fans';
import { contestFields } from '../operators';
import { locationOf, request } from '../site';
import { noiseTake } from '../takes';
import { expectRefusal, heldBody } from '../uploads';
import type { Stage } from './stage';

/** Several people at the desk, each on a page that may be out of date. */
export function judgesCases(stage: Stage) {
  const decide: Stage['operator']['decide'] = (...decision) => stage.operator.decide(...decision);
  const edit = (changes: Record<string, string>) =>
    stage.operator.post(`${stage.contest.path}/edit`, contestFields(stage.server.now(), changes));
  const enter = async () => {
    const fan = await signUpFan(stage.server);
    const { id } = await (await fan.enter(stage.contest)).json();
    return { id, fan, status: async () => (await fan.entries())[0].status };
  };

  it.each([
    ['winner', ['shortlisted', 'rejected']],
    ['rejected', ['shortlisted', 'winner', 'rejected']],
  ])('lets no stale page overwrite another judge’s %s', async (decided, attempts) => {
    const entry = await enter();
    stage.server.clock.set(stage.contest.closesAt);
    await decide(entry.id, decided, 'The first reason.');
    for (const state of attempts) expect((await decide(entry.id, state, 'Another.')).status).toBe(409);
    expect((await decide(entry.id, 'submitted', '', 'shortlisted')).status).toBe(409);
    expect((await decide(entry.id, decided, 'The first reason.')).status).toBe(303);
    expect(await entry.status()).toBe(decided);
  });

  it('takes one of two decisions made at once', async () => {
    const { id } = await enter();
    const answers = await Promise.all([decide(id, 'shortlisted'), decide(id, 'rejected', 'No.')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([303, 409]);
  });

  it('changes nothing in a closed contest', async () => {
    const [winner, rejected, other] = [await enter(), await enter(), await enter()];
    stage.server.clock.set(stage.contest.closesAt);
    await decide(winner.id, 'winner');
    await decide(rejected.id, 'rejected', 'No.');
    await stage.operator.post(`${stage.contest.path}/close`);

    const answers = [
      await decide(winner.id, 'shortlisted', '', 'winner'),
      await decide(rejected.id, 'submitted', '', 'rejected'),
      await decide(other.id, 'rejected', 'No.'),
      await decide(other.id, 'winner'),
      await edit({ prize: 'A smaller prize.' }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
    expect(await stage.operator.read(stage.contest.path)).not.toContain('name="state"');
  });

  it('names no winner while an entry is still arriving', async () => {
    const { id } = await enter();
    const { audio, finish } = heldBody();
    const late = (await signUpFan(stage.server)).enter(stage.contest, { audio });
    await stage.arriving(1);
    stage.server.clock.set(stage.contest.closesAt);
    expect(await (await decide(id, 'winner')).text()).toContain('still arriving');
    finish();
    expect((await late).status).toBe(200);
    expect((await decide(id, 'winner')).status).toBe(303);
  });

  it('keeps out a rejected fan who deletes the account, but not one who only withdrew', async () => {
    const [rejected, withdrawn] = [await enter(), await enter()];
    await decide(rejected.id, 'rejected', 'No.');
    for (const { fan } of [rejected, withdrawn]) await fan.call(api.deleteAccount);
    const enterAs = async (email: string) => (await signUpFan(stage.server, { email })).enter(stage.contest);

    await expectRefusal(enterAs(rejected.fan.email), 409, 'alreadyEntered');
    await expectRefusal(enterAs(rejected.fan.email.replace('@', '+2@')), 409, 'alreadyEntered');
    expect((await enterAs(withdrawn.fan.email)).status).toBe(200);
  });

  it('makes one contest of a form that is saved, gone back to and saved again, and deletes it', async () => {
    const form = await locationOf(stage.operator.open(NEW_CONTEST_PATH));
    const save = (title: string) =>
      locationOf(stage.operator.post(form, contestFields(stage.server.now(), { title })));
    const [path, twin] = await Promise.all([save('Atumn'), save('Atumn')]);
    expect([twin, await save('Autumn')]).toEqual([path, path]);
    expect(await locationOf(stage.operator.open(form))).toBe(`${path}/edit`);
    expect(await stage.operator.read(path)).toContain('<h1>Autumn</h1>');

    await stage.operator.post(`${path}/delete`);
    expect((await stage.operator.open(path)).status).toBe(404);
  });

  it('deletes no contest that has an entry, or one on its way', async () => {
    const remove = async () => (await stage.operator.post(`${stage.contest.path}/delete`)).status;
    const { audio, finish } = heldBody();
    const answer = (await signUpFan(stage.server)).enter(stage.contest, { audio });
    await stage.arriving(1);
    expect(await remove()).toBe(409);
    finish();
    expect([(await answer).status, await remove()]).toEqual([200, 409]);
  });

  it('asks before an edit ends entries, or replaces another operator’s', async () => {
    const seenIn = (page: string) => /name="seen" value="(\w+)"/.exec(page)![1];
    const seen = seenIn(await stage.operator.read(`${stage.contest.path}/edit`));
    await edit({ seen, prize: 'A synthesizer.' });
    const warned = await (await edit({ seen, title: 'Retitled' })).text();
    expect(warned).toMatch(/Someone changed this contest.*Retitled/s);
    expect((await readCurrentContest(stage.server)).prize).toBe('A synthesizer.');
    expect((await edit({ seen: seenIn(warned), title: 'Retitled' })).status).toBe(303);

    const closesAt = isoAfter(stage.server.now(), -5 * MINUTE_MS).slice(0, 16);
    expect(await (await edit({ closesAt })).text()).toContain('nobody could enter any more');
    expect((await readCurrentContest(stage.server)).status).toBe('open');
    await edit({ closesAt, endsNow: 'on' });
    expect((await readCurrentContest(stage.server)).status).toBe('judging');
  });

  it('gives the app a picture of the prize, upright, small and without the camera’s notes', async () => {
    const send = (picture: BlobPart) => {
      const body = new FormData();
      body.set('picture', new Blob([picture]));
      return stage.operator.open(`${stage.contest.path}/picture`, {
        method: 'POST',
        body,
        headers: { Origin: stage.server.url },
      });
    };
    const raw = { width: 1600, height: 800, channels: 1 } as const;
    const noise = noiseTake(7).subarray(0, raw.width * raw.height);
    const photo = await sharp(noise, { raw })
      .withMetadata({ orientation: 6 })
      .jpeg({ quality: 100 })
      .toBuffer();
    expect(photo.length).toBeGreaterThan(600_000);
    await locationOf(send(photo));

    const { prizePicture, termsVersion } = await readCurrentContest(stage.server);
    const served = await sharp(await (await request(stage.server, prizePicture)).arrayBuffer()).metadata();
    expect([served.format, served.width, served.height, served.exif]).toEqual(['jpeg', 600, 1200, undefined]);
    expect(termsVersion).toBe(stage.contest.termsVersion);

    for (const bad of [
      '',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      photo.subarray(0, 9999),
    ]) {
      expect((await send(bad)).status).toBe(400);
    }
    expect((await send(Buffer.alloc(16_000_000))).status).toBe(413);
    await edit({ title: 'Retitled' });
    expect((await readCurrentContest(stage.server)).prizePicture).toBe(prizePicture);
    await stage.operator.post(`${stage.contest.path}/picture`, { remove: 'yes' });
    expect((await readCurrentContest(stage.server)).prizePicture).toBeUndefined();
  });
}
