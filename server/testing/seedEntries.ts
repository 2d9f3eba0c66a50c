import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

const BATCH = 500;

/** Fills a contest with entrants and entries that have no sound, for tests of the desk's lists. */
export async function seedEntries(db: Database, contestId: string, count: number) {
  const createdAt = new Date().toISOString();
  for (let done = 0; done < count; done += BATCH) {
    const ids = Array.from({ length: Math.min(BATCH, count - done) }, () => randomUUID());
    const user = { name: 'Test fan', emailVerified: sql`true`, createdAt, updatedAt: createdAt };
    const entry = {
      contestId,
      createdAt,
      title: 'Seeded',
      state: 'submitted' as const,
      termsVersion: 'seeded',
    };
    const sound = { durationMs: 180_000, sizeBytes: 1, waveform: randomBytes(96).toString('base64') };

    await db
      .insertInto('user')
      .values(ids.map((id) => ({ ...user, id, email: `${id}@example.com` })))
      .execute();
    await db
      .insertInto('audioFiles')
      .values(ids.map((id) => ({ id, createdAt })))
      .execute();
    await db
      .insertInto('entries')
      .values(ids.map((id) => ({ ...entry, ...sound, id, userId: id, uploadId: id, audioId: id })))
      .execute();
  }
}
