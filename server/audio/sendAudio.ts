import { Readable } from 'node:stream';
import parseRange from 'range-parser';
import { UPLOAD_CONTENT_TYPE } from '@/services/core/contract/uploads';
import type { RequestContext } from '../Backend';
import type { AudioStore, StoredAudio } from './AudioStore';

/** Answers with a stored file, or with the range of it that a seeking player asks for. */
export async function sendAudio(
  c: RequestContext,
  store: AudioStore,
  stored: StoredAudio,
): Promise<Response> {
  const { sizeBytes } = stored;
  const asked = parseRange(sizeBytes, c.req.header('Range') ?? '');
  const UNSATISFIABLE = -1;
  if (asked === UNSATISFIABLE) return c.body(null, 416, { 'Content-Range': `bytes */${sizeBytes}` });

  const partial = typeof asked !== 'number' && asked.length === 1;
  const range = partial ? asked[0] : { start: 0, end: sizeBytes - 1 };
  const status = partial ? 206 : 200;
  const headers = {
    'Content-Type': UPLOAD_CONTENT_TYPE,
    'Content-Length': String(range.end - range.start + 1),
    'Accept-Ranges': 'bytes',
    ...(partial && { 'Content-Range': `bytes ${range.start}-${range.end}/${sizeBytes}` }),
  };
  if (c.req.method === 'HEAD') return c.body(null, status, headers);

  const file = await store.read(stored, range);
  // Without a strategy, Node counts the queue in chunks against a limit in bytes, and reads the whole file.
  const body = Readable.toWeb(file, { strategy: { highWaterMark: 1 } });
  return c.body(body as ReadableStream, status, headers);
}
