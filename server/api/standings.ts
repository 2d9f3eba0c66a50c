import type { Standings } from '@/services/core/contract/uploads';
import type { Database } from '../database/tables';

/** Says nothing of an upload but whether it is still here. */
export async function readStandings(db: Database, uploadIds: string[]): Promise<Standings> {
  const standings: Standings = Object.fromEntries(uploadIds.map((uploadId) => [uploadId, 'gone']));
  for (const table of ['takes', 'entries'] as const) {
    const rows = await db
      .selectFrom(table)
      .select(['uploadId', 'audioId'])
      .where('uploadId', 'in', uploadIds)
      .execute();
    for (const { uploadId, audioId } of rows) standings[uploadId] = audioId ? 'held' : 'removed';
  }
  return standings;
}
