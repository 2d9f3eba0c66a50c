import { randomUUID } from 'node:crypto';
import { MAX_TAKE_MS } from '@/config/limits';
import { ban } from '../accounts/bans';
import { FlacInspector } from '../audio/FlacInspector';
import { releaseAudio } from '../audio/releaseAudio';
import type { Backend } from '../Backend';
import type { Database } from '../database/tables';
import { selectLiveTakes, type LiveTake } from './takes';

export const REPORT_REASONS = [
  'It uses my work without permission',
  'It is hateful or harassing',
  'It is sexual or violent',
  'It is spam, or not a remix',
  'Something else',
] as const;

const SHOWN_TAKES = 25;
const SHOWN_REPORTS = 10;

export async function addReport(
  { db, now }: Backend,
  report: { takeId: string; reason: string; details: string },
): Promise<void> {
  await db
    .insertInto('reports')
    .values({ ...report, id: randomUUID(), createdAt: now().toISOString() })
    .execute();
}

export async function countReportedTakes(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('reports')
    .select((eb) => eb.fn.count('takeId').distinct().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** The takes that have waited longest, each with its first reports. */
export async function listReportedTakes(db: Database) {
  const waiting = await db
    .selectFrom('reports')
    .select(['takeId', (eb) => eb.fn.countAll().as('count'), (eb) => eb.fn.max('createdAt').as('latestAt')])
    .groupBy('takeId')
    .orderBy((eb) => eb.fn.min('createdAt'))
    .limit(SHOWN_TAKES)
    .execute();
  const reported = waiting.map(async ({ takeId, count, latestAt }) => {
    const take = await selectLiveTakes(db).where('takes.id', '=', takeId).executeTakeFirst();
    const reports = await db
      .selectFrom('reports')
      .selectAll()
      .where('takeId', '=', takeId)
      .orderBy('createdAt')
      .limit(SHOWN_REPORTS)
      .execute();
    return take ? [{ take, reports, reportCount: Number(count), latestAt }] : [];
  });
  return (await Promise.all(reported)).flat();
}

export type ReportedTake = Awaited<ReturnType<typeof listReportedTakes>>[number];

/** Reports that came after `seenUpTo` stay, as the operator has not read them. */
export async function dismissReports(db: Database, takeId: string, seenUpTo?: string): Promise<void> {
  const reports = db.deleteFrom('reports').where('takeId', '=', takeId);
  await (seenUpTo ? reports.where('createdAt', '<=', seenUpTo) : reports).execute();
}

async function readSoundHash({ store }: Backend, take: LiveTake): Promise<string> {
  const inspector = new FlacInspector(2 * MAX_TAKE_MS);
  for await (const chunk of await store.read(take)) await inspector.push(chunk);
  return (await inspector.end()).soundHash;
}

/** The sound is banned for its owner alone: two fans can render the same starter, sample for sample. */
export async function removeTake(backend: Backend, takeId: string): Promise<void> {
  // Its owner or another operator may have been quicker.
  const take = await selectLiveTakes(backend.db).where('takes.id', '=', takeId).executeTakeFirst();
  if (!take) return;
  const soundHash = await readSoundHash(backend, take).catch((err) =>
    backend.log.warn({ err }, 'a removed recording could not be read, so only its upload id is banned'),
  );
  await backend.db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('takes')
      .set({ audioId: null, remixLink: null })
      .where('id', '=', takeId)
      .execute();
    if (soundHash) await ban(transaction, take.userId, { soundHash });
    await dismissReports(transaction, takeId);
  });
  await releaseAudio(backend, [take.audioId]);
}
