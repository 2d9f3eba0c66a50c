import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { listOperators } from '../../server/accounts/operators';
import { entryPath } from '../../server/desk/paths';
import { MAX_REQUEST_MS } from '../../server/http/listen';
import { readSettings, type Environment } from '../../server/settings';
import { signUpFan } from '../../server/testing/fans';
import { signInOperator } from '../../server/testing/operators';
import { request } from '../../server/testing/site';
import { spawnServer } from '../../server/testing/spawnServer';
import { startTestServer } from '../../server/testing/startTestServer';
import { publicSuite, serverSuite } from '../../server/testing/suite/serverSuite';
import { upgradeCases } from '../../server/testing/suite/upgradeCases';
import { SHORT_TAKE } from '../../server/testing/takes';
import { eventually, heldBody } from '../../server/testing/uploads';
import { rushCases } from './rushCases';
import { poolOf, startPostgres, startSeaweed } from './services';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let seaweed: Awaited<ReturnType<typeof startSeaweed>>;

beforeAll(async () => {
  postgres = await startPostgres();
  seaweed = await startSeaweed();
});
afterAll(() => Promise.all([postgres?.stop(), seaweed?.stop()]));

/** The replicas start together, so they also race to migrate the empty database. */
async function deploy(env: Environment, replicaCount: number) {
  const settings = { ...(await postgres.newDatabase()), ...seaweed.env, ...env };
  const server = await startTestServer({ isPublic: true, replicaCount, env: settings });
  return Object.assign(server, { storedFiles: seaweed.storedFiles });
}

describe('two replicas on PostgreSQL and S3', () => serverSuite((env) => deploy(env, 2)));

describe('two public replicas', () => publicSuite((env) => deploy(env, 2)));

describe('a database and audio written by 1.0.0', () =>
  upgradeCases('postgres', async ({ dump, audio, AUTH_SECRET }) => {
    for (const [name, bytes] of audio) await seaweed.put(name, bytes);
    return deploy({ ...(await postgres.newDatabase(dump)), AUTH_SECRET }, 2);
  }));

describe('trouble', () => {
  /** A replica in this process, and a second in its own, with a fan whose upload to that one is half sent. */
  async function midUpload() {
    const survivor = await deploy({}, 1);
    const scratchDir = await mkdtemp(join(tmpdir(), 'music-remix-scratch-'));
    const env = { ...survivor.env, TMPDIR: scratchDir, TSX_DISABLE_CACHE: '1' };
    const other = await spawnServer(env, survivor.packDir);
    const db = poolOf(survivor.env.DATABASE_URL);
    onTestFinished(async () => {
      await Promise.all([other.end('SIGKILL'), survivor.stop(), db.end()]);
      await rm(scratchDir, { recursive: true });
    });

    const operator = await signInOperator(survivor);
    const contest = await operator.createContest();
    const site = { url: survivor.url, mailbox: survivor.mailbox, replicas: [other.url] };
    const [early, late] = [await signUpFan(site), await signUpFan(site)];
    const acknowledged = await (await early.enter(contest)).json();

    const listedFiles = async () => (await db.query('select id from "audioFiles"')).rowCount;
    const { audio, finish } = heldBody();
    const uploadId = randomUUID();
    const answer = late.enter(contest, { audio, uploadId }).catch(() => null);
    await eventually(async () => expect(await listedFiles()).toBe(2));
    site.replicas = survivor.replicas;
    const retry = () => late.enter(contest, { uploadId });
    return { survivor, other, db, scratchDir, operator, acknowledged, answer, finish, retry, listedFiles };
  }

  it.each([
    ['while it receives', false],
    ['between storing the sound and recording the entry', true],
  ])('loses no acknowledged entry and leaves no file when a replica is killed %s', async (_, stored) => {
    const before = (await seaweed.storedFiles()).length;
    const newFiles = async () => (await seaweed.storedFiles()).length - before;
    const { survivor, other, db, operator, acknowledged, ...upload } = await midUpload();

    const blocker = await db.connect();
    await blocker.query('begin; lock table entries');
    if (stored) upload.finish();
    await eventually(async () => expect(await newFiles()).toBe(stored ? 2 : 1));
    await other.end('SIGKILL');
    await blocker.query('rollback').finally(() => blocker.release());
    expect(await upload.answer).toBeNull();

    const retried = await (await upload.retry()).json();
    survivor.clock.advance(3 * MAX_REQUEST_MS);
    await survivor.restart();
    await eventually(async () => expect(await upload.listedFiles()).toBe(2));
    expect(await newFiles()).toBe(2);
    expect(await readdir(upload.scratchDir)).toEqual([]);

    for (const { id } of [acknowledged, retried]) {
      const audio = await (await operator.open(`${entryPath(id)}/audio`)).arrayBuffer();
      expect(SHORT_TAKE.equals(Buffer.from(audio))).toBe(true);
    }
  });

  it('finishes an upload in hand when it is told to stop, though another replica sweeps meanwhile', async () => {
    const { survivor, other, answer, finish } = await midUpload();
    const exitCode = other.end('SIGTERM');
    // Asked first, as the restarted replica may be given the port that this one frees.
    await eventually(() => expect(fetch(`${other.url}/health`)).rejects.toThrow());
    await survivor.restart();
    finish();
    expect((await answer)?.status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('carries on when the database drops its connections', async () => {
    const server = await deploy({}, 1);
    onTestFinished(server.stop);
    const fan = await signUpFan(server);
    await postgres.dropConnections();
    await eventually(async () => expect((await request(server, '/health')).status).toBe(200));
    expect((await fan.host()).status).toBe(200);
  });

  it('says at the start what is wrong with the bucket or the database', async () => {
    await expect(deploy({ S3_BUCKET: 'missing' }, 1)).rejects.toThrow('Check the S3 settings');
    const { DATABASE_URL } = await postgres.newDatabase();
    await expect(deploy({ DATABASE_URL: `${DATABASE_URL}_x` }, 1)).rejects.toThrow(
      /could not be opened.*does not exist/,
    );
    await expect(listOperators(readSettings(await postgres.newDatabase()))).rejects.toThrow(
      'Set DATABASE_URL',
    );
  });
});

describe('a rush', () => rushCases(() => deploy({}, 1)));
