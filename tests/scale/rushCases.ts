import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import { expect, it, onTestFinished } from 'vitest';
import { ACCOUNT_PATHS } from '../../server/accounts/paths';
import { newEmail, PASSWORD, signInFan } from '../../server/testing/fans';
import { signInOperator } from '../../server/testing/operators';
import { createVisitor, type Site } from '../../server/testing/site';
import { spawnServer } from '../../server/testing/spawnServer';
import type { TestServer } from '../../server/testing/startTestServer';
import { noiseTake } from '../../server/testing/takes';
import { isoAfter, MINUTE_MS } from '../../server/time';
import { poolOf } from './services';

const FANS = 1000;
const AT_ONCE = 100;
const TIME_LIMIT_MS = 8 * MINUTE_MS;
/** At their real cost, these fans' 2,000 password hashes would take over three minutes of one core. */
const CHEAP_HASHES = '--import tsx --import ./server/testing/cheapHashes.ts';
const TAKE = noiseTake(0.25);

/** Sign-up, the letter's link, and the page that follows it where a kill left the account half made. */
async function signUp(site: Site, email: string) {
  const [visitor, fields] = [createVisitor(site), { name: 'Test fan', email, password: PASSWORD }];
  expect((await visitor.post(ACCOUNT_PATHS.signUp, fields)).status).toBe(200);
  return async function confirm() {
    const next = (await visitor.open(site.mailbox!.lastLinkTo(email))).headers.get('Location');
    if (next) await visitor.post(next, fields);
  };
}

export function rushCases(deploy: () => Promise<TestServer>) {
  it(
    'takes one entry each from 1,000 fans at one address in the last minutes, though a replica is killed',
    async () => {
      const first = await deploy();
      const [survivor, doomed] = await Promise.all(
        [1, 2].map(() => spawnServer({ ...first.env, NODE_OPTIONS: CHEAP_HASHES }, first.packDir)),
      );
      const db = poolOf(first.env.DATABASE_URL);
      onTestFinished(async () => {
        await Promise.all([survivor.end('SIGKILL'), doomed.end('SIGKILL'), first.stop(), db.end()]);
      });
      // Further off than this test may last.
      const closesAt = isoAfter(new Date(), TIME_LIMIT_MS + MINUTE_MS).slice(0, 16);
      const contest = await (await signInOperator(first)).createContest({ closesAt });
      // Every request says that it comes from the same address.
      const site = { url: first.url, mailbox: first.mailbox, replicas: [survivor.url, doomed.url] };

      let [entered, cutOff] = [0, 0];
      /** A fan tries again after a lost connection, and after nothing else. */
      async function retried<Result>(step: () => Promise<Result>): Promise<Result> {
        return step().catch((error) => {
          if (!(error instanceof TypeError && error.cause)) throw error;
          cutOff++;
          site.replicas = [survivor.url];
          return step();
        });
      }
      const acknowledged = await pMap(
        Array.from({ length: FANS }, newEmail),
        async (email) => {
          await retried(await retried(() => signUp(site, email)));
          const fan = await retried(() => signInFan(site, email));
          const uploadId = randomUUID();
          const entry = await retried(async () =>
            (await fan.enter(contest, { uploadId, audio: TAKE })).json(),
          );
          expect(entry).toMatchObject({ uploadId, status: 'submitted' });
          if (++entered === FANS / 2) await doomed.end('SIGKILL');
          return `${email} ${entry.id}`;
        },
        { concurrency: AT_ONCE },
      );

      expect(cutOff).toBeGreaterThan(0);
      const { rows } = await db.query(
        'select email, entries.id, "audioId" from entries join "user" on "user".id = "userId"',
      );
      expect(rows.map(({ email, id }) => `${email} ${id}`).sort()).toEqual(acknowledged.sort());
      const stored = new Set(await first.storedFiles());
      expect(rows.filter(({ audioId }) => !stored.has(`${audioId}.flac`))).toEqual([]);
      const lines = [...survivor.logLines, ...doomed.logLines].map((line) => JSON.parse(line));
      expect(lines.filter(({ level }) => level >= 50)).toEqual([]);
    },
    TIME_LIMIT_MS,
  );
}
