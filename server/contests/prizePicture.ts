import { Hono } from 'hono';
import { colors } from '@/config/theme';
import type { Backend } from '../Backend';
import type { Database } from '../database/tables';
import { versionOf } from '../hashes';
import { notFound, RequestError } from '../RequestError';
import { CACHE_FOR_GOOD } from '../site/appFiles';
import { getContest, picturePath, refuseIfClosed, withContestLocked } from './contests';

export const MAX_PICTURE_MB = 15;
export const PICTURE_FORMATS = ['jpeg', 'png', 'webp'];
/** As wide as a phone's screen. */
const LONGEST_SIDE = 1200;

/** Drawn afresh, which also drops what a camera notes, such as where the picture was taken. */
async function toJpeg(file: Blob): Promise<Buffer> {
  // The library is slow to load, and seldom needed.
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(await file.arrayBuffer(), { autoOrient: true });
    const { format } = await picture.metadata();
    if (!PICTURE_FORMATS.includes(format)) throw new Error(`It is ${format}.`);
    return await picture
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: colors.panel })
      .jpeg()
      .toBuffer();
  } catch {
    throw new RequestError(
      'badRequest',
      'That file is not a picture that we can show. Go back and choose a JPEG, PNG or WebP.',
    );
  }
}

/** Null takes the picture away. It is kept in the database, so every replica and backup has it. */
export async function setPrizePicture(db: Database, contestId: string, file: Blob | null): Promise<void> {
  const jpeg = file && (await toJpeg(file)).toString('base64');
  await withContestLocked(db, contestId, async (transaction, contest) => {
    refuseIfClosed(contest);
    await transaction.deleteFrom('prizePictures').where('contestId', '=', contestId).execute();
    if (jpeg) await transaction.insertInto('prizePictures').values({ contestId, jpeg }).execute();
    await transaction
      .updateTable('contests')
      .set({ pictureVersion: jpeg && versionOf(jpeg) })
      .where('id', '=', contestId)
      .execute();
  });
}

export const prizePictureRoutes = (backend: Backend) =>
  new Hono().get(picturePath(':id'), async (c) => {
    const { id } = await getContest(backend, c.req.param('id'));
    const { jpeg } = await backend.db
      .selectFrom('prizePictures')
      .select('jpeg')
      .where('contestId', '=', id)
      .executeTakeFirstOrThrow(() => notFound('picture'));
    return c.body(Buffer.from(jpeg, 'base64'), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': CACHE_FOR_GOOD,
    });
  });
