import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { MAX_UPLOAD_BYTES } from '@/config/limits';
import type { Backend } from '../Backend';
import type { AudioFacts, Database } from '../database/tables';
import { countAttempt } from '../rateLimit';
import { RequestError } from '../RequestError';
import { TOTAL_OFFSET } from './flacHeaders';
import { FlacInspector } from './FlacInspector';
import { releaseAudio } from './releaseAudio';
import { holdRoom, withUserLocked, type Room } from './uploadsInHand';

export interface Upload {
  userId: string;
  uploadId: string;
  title: string;
  termsVersion: string;
  body: IncomingMessage;
}

interface Rules<Kept> extends Room {
  maxDurationMs: number;
  /** Asked with the declared size at first, and as the bytes arrive. It throws to stop the upload. */
  admit(sizeBytes: number): void;
  /** Writes the row that refers to the audio. One user's calls never overlap, on any replica. */
  keep(transaction: Database, audio: AudioFacts & { audioId: string }, soundHash: string): Promise<Kept>;
}

async function copyInspected(
  body: IncomingMessage,
  file: FileHandle,
  maxDurationMs: number,
  admit: (sizeBytes: number) => Promise<void>,
): Promise<AudioFacts & { soundHash: string }> {
  const inspector = new FlacInspector(maxDurationMs);
  let sizeBytes = 0;
  // The connection must outlive a refusal, to carry its reason.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    sizeBytes += chunk.length;
    await admit(sizeBytes);
    await inspector.push(chunk);
    await file.appendFile(chunk);
  }
  const { totalBytes, ...facts } = await inspector.end();
  // Players show and seek by the header's total, so the true one goes there.
  await file.write(totalBytes, 0, totalBytes.length, TOTAL_OFFSET);
  return { ...facts, sizeBytes };
}

/** Streams an upload into the store, inspecting it on the way. Audio that no row refers to is not kept. */
export async function receiveAudio<Kept>(
  backend: Backend,
  { userId, body }: Upload,
  rules: Rules<Kept>,
): Promise<Kept> {
  const { db, store, now } = backend;
  const admit = (sizeBytes: number) => {
    if (sizeBytes > MAX_UPLOAD_BYTES) {
      throw new RequestError(
        'tooLarge',
        `This file is larger than ${MAX_UPLOAD_BYTES / 1e6} MB. Send a shorter one.`,
      );
    }
    rules.admit(sizeBytes);
  };
  const declaredBytes = Number(body.headers['content-length'] ?? 0);
  admit(declaredBytes);
  await countAttempt(backend, [['uploadByUser', userId]]);

  const audioId = randomUUID();
  await db.insertInto('audioFiles').values({ id: audioId, createdAt: now().toISOString() }).execute();
  const hold = holdRoom(db, userId, audioId, rules);
  try {
    await hold(declaredBytes);
    const { soundHash, ...facts } = await store.write(audioId, (file) =>
      copyInspected(body, file, rules.maxDurationMs, (sizeBytes) => {
        admit(sizeBytes);
        return hold(sizeBytes);
      }),
    );
    return await withUserLocked(db, userId, async (transaction) => {
      await transaction.deleteFrom('uploadsInHand').where('audioId', '=', audioId).execute();
      return rules.keep(transaction, { ...facts, audioId }, soundHash);
    });
  } catch (error) {
    if (body.readableAborted) throw new RequestError('tooSlow', 'The upload was cut off. Try again.');
    throw error;
  } finally {
    await releaseAudio(backend, [audioId]);
  }
}
