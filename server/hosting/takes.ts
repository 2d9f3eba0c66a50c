import { randomBytes } from 'node:crypto';
import { MAX_TAKE_MS } from '@/config/limits';
import { publisher } from '@/config/publisher';
import type { HostedTake, TakeChanges } from '@/services/core/contract/hosting';
import { creditLine } from '@/services/core/pack/credit';
import { isBanned } from '../accounts/bans';
import { receiveAudio, type Upload } from '../audio/receiveAudio';
import { releaseAudio } from '../audio/releaseAudio';
import type { Backend } from '../Backend';
import type { Database, TakeRow } from '../database/tables';
import { notFound, RequestError } from '../RequestError';
import { hostingTerms, quotaBytes } from './terms';

export const listenPath = (takeId: string) => `/listen/${takeId}`;

function describeTake({ origins }: Backend, take: TakeRow): HostedTake {
  const { uploadId, title, durationMs, sizeBytes, createdAt } = take;
  const url = origins[0] + listenPath(take.id);
  return { uploadId, title, url, durationMs, sizeBytes, createdAt, hasRemixLink: take.remixLink !== null };
}

const takenDown = () =>
  new RequestError(
    'takenDown',
    'This recording was removed for breaking the terms, and cannot be put online again.',
  );

const selectTakes = (db: Database, userId: string) =>
  db.selectFrom('takes').selectAll().where('userId', '=', userId);

export async function listTakes(backend: Backend, userId: string) {
  const all = await selectTakes(backend.db, userId).orderBy('createdAt', 'desc').execute();
  const rows = all.filter(({ audioId }) => audioId);
  return {
    takes: rows.map((row) => describeTake(backend, row)),
    removedUploadIds: all.filter(({ audioId }) => !audioId).map(({ uploadId }) => uploadId),
    usedBytes: rows.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    quotaBytes: quotaBytes(backend.settings),
  };
}

export async function hostTake(backend: Backend, upload: Upload, trackId?: string): Promise<HostedTake> {
  const { userId, uploadId, title, termsVersion } = upload;
  const createdAt = backend.now().toISOString();

  const findEarlier = async (db: Database) => {
    const take = await selectTakes(db, userId).where('uploadId', '=', uploadId).executeTakeFirst();
    if (take && !take.audioId) throw takenDown();
    return take && describeTake(backend, take);
  };
  const freeBytes = async (db: Database) => {
    const { usedBytes, quotaBytes } = await listTakes({ ...backend, db }, userId);
    return quotaBytes - usedBytes;
  };
  const checkQuota = (sizeBytes: number, roomBytes: number) => {
    if (sizeBytes <= roomBytes) return;
    const quotaMb = backend.settings.HOSTING_QUOTA_MB;
    throw new RequestError(
      'quotaExceeded',
      `This would go over your ${quotaMb} MB. Take an older upload down first.`,
    );
  };

  const earlier = await findEarlier(backend.db);
  if (earlier) return earlier;
  if (termsVersion !== hostingTerms(backend.settings).termsVersion) {
    throw new RequestError('termsChanged', 'The terms have changed. Read them and accept them again.');
  }

  const roomAtFirst = await freeBytes(backend.db);
  const { artist } = await backend.readPack();
  return receiveAudio(backend, upload, {
    destination: 'hosting',
    freeBytes,
    // A take that stops by itself ends with a fade, just past the limit.
    maxDurationMs: MAX_TAKE_MS + 1000,
    admit: (sizeBytes) => checkQuota(sizeBytes, roomAtFirst),
    async keep(transaction, audio, soundHash) {
      const raced = await findEarlier(transaction);
      if (raced) return raced;
      if (await isBanned(transaction, userId, { soundHash })) throw takenDown();
      // Other uploads may have ended since this one began.
      checkQuota(audio.sizeBytes, await freeBytes(transaction));

      const take = {
        // The id is all that keeps the link private.
        id: randomBytes(16).toString('base64url'),
        credit: creditLine(artist, publisher.appName),
        trackId: trackId ?? null,
        remixLink: null,
        ...{ userId, uploadId, title, termsVersion, createdAt },
        ...audio,
      };
      await transaction.insertInto('takes').values(take).execute();
      return describeTake(backend, take);
    },
  });
}

export async function changeTake(
  backend: Backend,
  userId: string,
  uploadId: string,
  { title, remixLink }: TakeChanges,
): Promise<HostedTake> {
  const take = await backend.db
    .updateTable('takes')
    .set((eb) => ({ title: title ?? eb.ref('title'), remixLink: remixLink === '' ? null : remixLink }))
    .where('userId', '=', userId)
    .where('uploadId', '=', uploadId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('link'));
  if (!take.audioId) throw takenDown();
  return describeTake(backend, take);
}

export async function removeOwnTake(backend: Backend, userId: string, uploadId: string): Promise<void> {
  const take = await backend.db
    .deleteFrom('takes')
    .where('userId', '=', userId)
    .where('uploadId', '=', uploadId)
    .where('audioId', 'is not', null)
    .returning('audioId')
    .executeTakeFirst();
  if (take) await releaseAudio(backend, [take.audioId]);
}

/** A take that can be heard, with its maker. */
export const selectLiveTakes = (db: Database) =>
  db
    .selectFrom('takes')
    .innerJoin('user', 'user.id', 'takes.userId')
    .selectAll('takes')
    .select(['user.name', 'user.email'])
    .where('audioId', 'is not', null)
    .$narrowType<{ audioId: string }>();

export async function getLiveTake(db: Database, id: string) {
  const take = await selectLiveTakes(db).where('takes.id', '=', id).executeTakeFirst();
  if (take) return take;
  throw (await db.selectFrom('takes').select('id').where('id', '=', id).executeTakeFirst())
    ? new RequestError('takenDown', 'This remix was removed for breaking the terms.')
    : new RequestError('notFound', 'This remix has been taken down, or the link is not complete.');
}

export type LiveTake = Awaited<ReturnType<typeof getLiveTake>>;
