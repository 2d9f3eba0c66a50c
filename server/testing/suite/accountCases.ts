import { expect, it } from 'vitest';
import { api } from '@/services/core/contract/api';
import { DELETE_ACCOUNT_PATH } from '@/services/core/contract/paths';
import { addOperator, listOperators, removeOperator } from '../../accounts/operators';
import { ACCOUNT_PATHS } from '../../accounts/paths';
import { DESK_PATH } from '../../desk/paths';
import { readSettings } from '../../settings';
import { newEmail, PASSWORD, signInFan, signUpFan, type Fan } from '../fans';
import { signInOperator } from '../operators';
import { createVisitor, locationOf, request } from '../site';
import { expectRefusal, heldBody } from '../uploads';
import type { Stage } from './stage';

export function accountCases(stage: Stage) {
  const deleteOnThePage = ({ email }: Fan, password = PASSWORD) =>
    createVisitor(stage.server).post(DELETE_ACCOUNT_PATH, { email, password });

  it.each([
    ['in the app', (fan: Fan) => fan.call(api.deleteAccount)],
    ['on the web page', deleteOnThePage],
  ])('deletes an account %s, with its audio and tokens and nobody else’s', async (_, remove) => {
    const [fan, other] = [await signUpFan(stage.server), await signUpFan(stage.server)];
    await other.enter(stage.contest);
    const othersFiles = await stage.newFiles();
    await fan.enter(stage.contest);
    const { url } = await (await fan.host()).json();
    expect(await stage.newFiles()).toHaveLength(3);

    expect((await remove(fan)).ok).toBe(true);
    expect(await stage.newFiles()).toEqual(othersFiles);
    expect((await request(stage.server, url)).status).toBe(404);
    await expectRefusal(fan.call(api.getMyEntries), 401, 'signInRequired');
    expect((await fan.refresh()).status).toBe(400);
    expect(await stage.operator.read(`${stage.contest.path}/entries.csv`)).not.toContain(fan.email);
  });

  it('deletes nothing for a wrong password', async () => {
    const fan = await signUpFan(stage.server);
    expect((await deleteOnThePage(fan, 'a wrong guess')).status).toBe(400);
    expect((await fan.call(api.getAccount)).status).toBe(200);
  });

  it('keeps nothing of an upload whose account is deleted meanwhile', async () => {
    const fan = await signUpFan(stage.server);
    const { audio, finish } = heldBody();
    const answer = fan.enter(stage.contest, { audio });
    await stage.audioFileCount(1);
    await fan.call(api.deleteAccount);
    finish();
    await expectRefusal(answer, 401, 'signInRequired');
    expect(await stage.newFiles()).toEqual([]);
  });

  it.each(['r&b@example.com', "o'hara@example.com", 'a+b=c#d@mail.example.com'])(
    'takes the address %s',
    async (email) => {
      await signUpFan(stage.server, { email });
      expect(await (await (await signInFan(stage.server, email)).call(api.getAccount)).json()).toMatchObject({
        email,
      });
    },
  );

  it('refuses a name that cannot be seen', async () => {
    const fields = { name: '\u2800\u200b', email: newEmail(), password: PASSWORD };
    expect(await (await createVisitor(stage.server).post(ACCOUNT_PATHS.signUp, fields)).text()).toContain(
      'Enter your name.',
    );
  });

  it('lists operators, and shuts the desk at once to one who is removed', async () => {
    const settings = readSettings(stage.server.env);
    const [judge, invited] = [await signInOperator(stage.server), newEmail()];
    await addOperator(settings, invited);
    expect(await listOperators(settings)).toEqual(
      expect.arrayContaining([
        { email: judge.email, hasPassword: true },
        { email: invited, hasPassword: false },
      ]),
    );

    await removeOperator(settings, judge.email.toUpperCase());
    expect((await judge.open(DESK_PATH)).status).toBe(403);
    expect((await stage.operator.open(DESK_PATH)).status).toBe(200);
    await expect(removeOperator(settings, judge.email)).rejects.toThrow('is not an operator');
  });

  it('gives a new operator a one-time link, and ends whatever sign-in the address had', async () => {
    const squatter = await signUpFan(stage.server);
    const { email } = squatter;
    const browser = createVisitor(stage.server);
    await browser.post(ACCOUNT_PATHS.signIn, { email, password: PASSWORD });

    const replaced = await addOperator(readSettings(stage.server.env), email);
    const link = await addOperator(readSettings(stage.server.env), email.toUpperCase());
    expect(link.startsWith(stage.server.url)).toBe(true);
    expect(await locationOf(browser.open(DESK_PATH))).toBe(ACCOUNT_PATHS.signIn);
    expect((await browser.post(ACCOUNT_PATHS.signIn, { email, password: PASSWORD })).status).toBe(400);
    expect((await squatter.call(api.getAccount)).status).toBe(401);
    expect((await squatter.refresh()).status).toBe(400);

    const owner = createVisitor(stage.server);
    expect((await owner.open(replaced)).status).toBe(400);
    expect(await (await owner.post(link, { password: 'short' })).text()).toContain('at least 8');
    expect((await owner.post(link, { password: 'the owner’s own' })).status).toBe(200);
    expect((await owner.post(link, { password: 'a second try' })).status).toBe(400);
    await owner.post(ACCOUNT_PATHS.signIn, { email, password: 'the owner’s own' });
    expect((await owner.open(DESK_PATH)).status).toBe(200);

    const cookie = owner.cookie();
    await owner.post(ACCOUNT_PATHS.signOut);
    expect((await request(stage.server, DESK_PATH, { headers: { cookie } })).status).toBe(303);
  });
}
