import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { UPLOAD_CONTENT_TYPE } from '@/services/core/contract/uploads';
import type { Settings } from '../settings';
import { checkRoom, fileNameOf, wrongSize, type AudioStore } from './AudioStore';

/** A file with no name, which the system frees however the process ends. */
async function openScratchFile(id: string): Promise<FileHandle> {
  const path = join(tmpdir(), `music-remix-${id}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

export function openBucketStore(settings: Settings): AudioStore {
  const Bucket = settings.S3_BUCKET;
  const client = new S3Client({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    },
    // Not every S3-compatible store understands the SDK's trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    // A listener holds a connection for as long as they listen, and must not make an upload wait for one.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  const object = (id: string) => ({ Bucket, Key: fileNameOf(id) });

  return {
    // An upload goes through a scratch file: S3 drops slow senders, and its parts would cost 5 MB of memory each.
    async write(id, fill) {
      const file = await openScratchFile(id);
      try {
        const result = await fill(file);
        const put = new PutObjectCommand({
          ...object(id),
          Body: file.createReadStream({ start: 0 }),
          ContentLength: (await file.stat()).size,
          ContentType: UPLOAD_CONTENT_TYPE,
        });
        await client.send(put);
        return result;
      } finally {
        await file.close();
      }
    },
    async read(stored, { start, end } = { start: 0, end: stored.sizeBytes - 1 }) {
      const { Body, ContentRange } = await client.send(
        new GetObjectCommand({ ...object(stored.audioId), Range: `bytes=${start}-${end}` }),
      );
      const body = Body as Readable;
      const foundBytes = Number(ContentRange?.split('/')[1] ?? stored.sizeBytes);
      if (foundBytes === stored.sizeBytes) return body;
      body.destroy();
      throw wrongSize(stored, foundBytes);
    },
    remove: async (id) => void (await client.send(new DeleteObjectCommand(object(id)))),
    check: () => client.send(new HeadBucketCommand({ Bucket })).then(() => checkRoom(tmpdir())),
  };
}
