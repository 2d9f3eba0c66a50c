import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { selectUploadsInHand } from '../../audio/uploadsInHand';
import { openDatabase } from '../../database/openDatabase';
import type { Database } from '../../database/tables';
import { createLog } from '../../log';
import { readSettings, type Environment } from '../../settings';
import { signInOperator, type Operator } from '../operators';
import type { TestServer } from '../startTestServer';
import { eventually } from '../uploads';

/** Starts the kind of server that the suite is to be run on. */
export type Deploy = (env: Environment) => Promise<TestServer>;

export interface Stage {
  server: TestServer;
  db: Database;
  operator: Operator;
  /** Open, and new for each test. */
  contest: Awaited<ReturnType<Operator['createContest']>>;
  /** Takes the warnings and errors out of the log. Any that a test leaves there fails it. */
  takeComplaints(): string;
  /** Waits until this many uploads have been let in during this test and not dropped since. */
  audioFileCount(count: number): Promise<unknown>;
  /** Waits until this many uploads are on their way to this test's contest. */
  arriving(count: number): Promise<unknown>;
  /** Files that have come into the store during this test. */
  newFiles(): Promise<string[]>;
}

export const QUOTA_MB = 1;

export function setStage(deploy: Deploy): Stage {
  const stage = {} as Stage;
  stage.takeComplaints = () =>
    stage.server.logLines
      .splice(0)
      .filter((line) => JSON.parse(line).level > 30)
      .join('');
  const countRows = async () => (await stage.db.selectFrom('audioFiles').select('id').execute()).length;

  beforeAll(async () => {
    stage.server = await deploy({ HOSTING_QUOTA_MB: String(QUOTA_MB) });
    const settings = readSettings(stage.server.env);
    stage.db = await openDatabase(settings, createLog(settings));
    stage.operator = await signInOperator(stage.server);
  });

  beforeEach(async () => {
    stage.server.clock.set(new Date());
    stage.contest = await stage.operator.createContest();
    const [filesBefore, rowsBefore] = [await stage.server.storedFiles(), await countRows()];
    stage.newFiles = async () =>
      (await stage.server.storedFiles()).filter((file) => !filesBefore.includes(file));
    stage.arriving = (count) =>
      eventually(async () =>
        expect(await selectUploadsInHand(stage.db, stage.contest.id).execute()).toHaveLength(count),
      );
    stage.audioFileCount = (count) =>
      eventually(async () => expect(await countRows()).toBe(rowsBefore + count));
  });

  afterEach(async () => {
    await stage.operator.post(`${stage.contest.path}/close`);
    expect(stage.takeComplaints()).toBe('');
  });

  afterAll(async () => {
    await stage.db.destroy();
    await stage.server.stop();
  });
  return stage;
}
