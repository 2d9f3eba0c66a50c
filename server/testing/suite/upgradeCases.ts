import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { api } from '@/services/core/contract/api';
import { OAUTH, phoneRedirectUri } from '@/services/core/contract/oauth';
import { ACCOUNT_PATHS } from '../../accounts/paths';
import { contestPath, entryPath, reportPath, REPORTS_PATH } from '../../desk/paths';
import { beginSignIn, fanWith, PASSWORD, postForm, readCurrentContest } from '../fans';
import { createVisitor, locationOf, request } from '../site';
import type { TestServer } from '../startTestServer';
import { silentTake } from '../takes';
import { expectRefusal } from '../uploads';

// Dumped from a running 1.0.0, with its audio files (seconds of silence), what it answered, and its replies' schemas.
const readKept = (name: string) =>
  readFileSync(new URL(`../releases/1.0.0.${name}`, import.meta.url), 'utf8');
const RELEASE = JSON.parse(readKept('json'));

/** Starts a public server on this dump and these files. */
type Restore = (kept: {
  dump: string;
  audio: [string, Buffer][];
  AUTH_SECRET: string;
}) => Promise<TestServer>;

export function upgradeCases(database: 'sqlite' | 'postgres', restore: Restore) {
  const kept = RELEASE[database];
  const audio = Object.entries<string>(kept.audio).map(([name, text]): [string, Buffer] => [
    name,
    Buffer.from(text, 'base64'),
  ]);
  async function upgrade() {
    // The day on which its refresh tokens end is moved, so that the test does not age.
    const dump = readKept(`${database}.sql`).replaceAll('2027-07-04', '2099-07-04');
    const server = await restore({ dump, audio, AUTH_SECRET: kept.AUTH_SECRET });
    onTestFinished(server.stop);
    return server;
  }

  it('opens whole: accounts, sign-ins, contests, results, links, reports and sound', async () => {
    const server = await upgrade();
    const grant = { grant_type: 'refresh_token', refresh_token: kept.refreshToken };
    const fan = fanWith(
      server,
      'fan@example.com',
      await (await postForm(server, OAUTH.tokenPath, grant)).json(),
    );
    const judge = createVisitor(server);
    await locationOf(judge.post(ACCOUNT_PATHS.signIn, { email: 'judge@example.com', password: PASSWORD }));

    expect(kept.contest).toMatchObject(await readCurrentContest(server));
    expect(await fan.entries()).toEqual(kept.entries);
    expect(await fan.takes()).toMatchObject({ ...kept.takes, removedUploadIds: [kept.removed.uploadId] });
    expect(await judge.read(`${contestPath(kept.entries[1].contest.id)}/entries.csv`)).toBe(kept.csv);
    expect(await judge.read(REPORTS_PATH)).toContain('It has no name.');
    expect((await request(server, kept.removed.url)).status).toBe(410);

    const [take] = kept.takes.takes;
    for (const path of [take.url, ...kept.entries.map(({ id }) => entryPath(id))]) {
      const sound = Buffer.from(await (await judge.open(`${path}/audio`)).arrayBuffer());
      expect(
        audio.some(([, file]) => file.equals(sound)),
        path,
      ).toBe(true);
    }
    await judge.post(`${reportPath(take.url.split('/').at(-1))}/remove`);
    await expectRefusal(fan.host({ audio: silentTake(take.durationMs / 1000) }), 410, 'takenDown');
  });

  it('lets a 1.0.0 phone sign in, enter and host, with replies that it can read', async () => {
    const server = await upgrade();
    const { visitor, page, exchange } = await beginSignIn(server, {
      redirect_uri: phoneRedirectUri('contest'),
    });
    const consent = await locationOf(visitor.post(page, { email: 'other@example.com', password: PASSWORD }));
    const tokens = await (
      await exchange(await locationOf(visitor.post(consent, { answer: 'allow' })))
    ).json();
    const fan = fanWith(server, 'other@example.com', tokens);

    const replies = { submitEntry: await fan.enter(kept.contest), hostTake: await fan.host() };
    for (const name of ['getAbout', 'getContest', 'getAccount', 'getMyEntries', 'getMyTakes']) {
      replies[name] = await fan.call(api[name]);
    }
    for (const [name, reply] of Object.entries(replies)) {
      expect(
        z.fromJSONSchema(RELEASE.replies[name]).safeParse(await reply.json()).error,
        name,
      ).toBeUndefined();
    }
  });
}
