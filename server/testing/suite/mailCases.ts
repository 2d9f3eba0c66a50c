import { expect, it } from 'vitest';
import { api } from '@/services/core/contract/api';
import { DELETE_ACCOUNT_PATH } from '@/services/core/contract/paths';
import { ACCOUNT_PATHS } from '../../accounts/paths';
import { RATE_LIMITS } from '../../rateLimit';
import { newEmail, PASSWORD, signInFan, signUpFan } from '../fans';
import { createVisitor, locationOf } from '../site';
import type { Stage } from './stage';

const STRANGERS = 'a stranger’s password';

export function mailCases(stage: Stage) {
  const mailbox = () => stage.server.mailbox!;
  const post = async (path: string, fields: Record<string, string>) =>
    (await createVisitor(stage.server).post(path, fields)).text();
  const signUp = (email: string, password: string, name = 'Stranger') =>
    post(ACCOUNT_PATHS.signUp, { name, email, password });

  it.each([
    ['before', [STRANGERS, PASSWORD]],
    ['after', [PASSWORD, STRANGERS]],
    ['until the inbox has had its share', [...Array(RATE_LIMITS.mailByInbox.max).fill(STRANGERS), PASSWORD]],
  ])('gives the owner the account, by any link, though a stranger signs up %s', async (_, passwords) => {
    const email = newEmail();
    for (const password of passwords)
      expect(await signUp(email, password)).toMatch(/We have (already )?sent/);
    await post(DELETE_ACCOUNT_PATH, { email, password: STRANGERS });

    const owner = createVisitor(stage.server);
    const finish = await locationOf(owner.open(/https\S+/.exec(mailbox().lettersTo(email)[0])![0]));
    await expect(signInFan(stage.server, email, STRANGERS)).rejects.toThrow('do not match');
    await owner.post(finish, { name: 'Owner', password: PASSWORD });

    await signUp(email, STRANGERS);
    await expect(signInFan(stage.server, email, STRANGERS)).rejects.toThrow('do not match');
    const fan = await signInFan(stage.server, email);
    expect((await (await fan.call(api.getAccount)).json()).displayName).toBe('Owner');
  });

  it('asks nothing more of someone who only signed up twice', async () => {
    const email = newEmail();
    await signUp(email, PASSWORD);
    expect((await (await signUpFan(stage.server, { email })).call(api.getAccount)).status).toBe(200);
  });

  it('lets no “Forgot password” block a sign-up, or the password link after it', async () => {
    const email = newEmail();
    for (let tries = 0; tries < 9; tries++) await post(ACCOUNT_PATHS.forgot, { email });
    await signUpFan(stage.server, { email });
    await post(ACCOUNT_PATHS.forgot, { email });
    expect(mailbox().lastLinkTo(email)).toContain(ACCOUNT_PATHS.password);
  });

  it('says that it has sent a letter only if the mail server took it', async () => {
    const [{ email: known }, fresh] = [await signUpFan(stage.server), newEmail()];
    mailbox().refused.add(known).add(fresh);
    for (const email of [known, fresh, fresh, fresh, fresh, fresh]) {
      expect(await post(ACCOUNT_PATHS.forgot, { email })).toContain('We could not send mail');
      expect(await signUp(email, PASSWORD)).toContain('We could not send mail');
    }
    const complaints = stage.takeComplaints();
    expect(complaints).toContain('is full');
    expect(complaints).not.toContain('@example.com');

    mailbox().refused.clear();
    await signUpFan(stage.server, { email: fresh });
  });

  it('leads from “Forgot password” on the deletion page back to deleting', async () => {
    const fan = await signUpFan(stage.server);
    const visitor = createVisitor(stage.server);
    const forgot = /href="([^"]+)">Forgot/.exec(await visitor.read(DELETE_ACCOUNT_PATH))![1];
    expect(await post(forgot, { email: fan.email })).toContain(`action="${DELETE_ACCOUNT_PATH}"`);
    const password = 'a new password';
    expect(await post(mailbox().lastLinkTo(fan.email), { password })).toContain(
      'Back to deleting your account',
    );
    expect(await post(DELETE_ACCOUNT_PATH, { email: fan.email, password })).toContain('Account deleted');
  });

  it('mails a winner once, and offers to try again if the mail server refuses', async () => {
    const { operator, contest, server } = stage;
    const fan = await signUpFan(server);
    const { id } = await (await fan.enter(contest)).json();
    server.clock.set(contest.closesAt);
    mailbox().refused.add(fan.email);
    await operator.decide(id, 'winner');
    expect(await operator.read(contest.path)).toMatch(/had no email yet.*Mail them/s);
    expect(stage.takeComplaints()).toContain('a letter was not sent');

    mailbox().refused.clear();
    await Promise.all([1, 2, 3].map(() => operator.decide(id, 'winner', '', 'winner')));
    expect(
      mailbox()
        .lettersTo(fan.email)
        .filter((letter) => letter.includes(contest.prize)),
    ).toHaveLength(1);
    expect(await operator.read(contest.path)).toContain('Mailed');
  });
}
