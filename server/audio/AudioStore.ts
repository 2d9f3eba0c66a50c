import { statfs, type FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
interface ByteRange {
  start: number;
  end: number;
}

export interface StoredAudio {
  audioId: string;
  sizeBytes: number;
}

export interface AudioStore {
  /** Lets `fill` write the file, and resolves with its result once the file is safely kept. */
  write<Result>(id: string, fill: (file: FileHandle) => Promise<Result>): Promise<Result>;
  /** Throws if the file is not of its recorded size, as a listener would wait for ever for the rest. */
  read(file: StoredAudio, range?: ByteRange): Promise<Readable>;
  /** It is no error if there is no such file. */
  remove(id: string): Promise<void>;
  /** Throws if the store cannot take an upload. */
  check(): Promise<void>;
}

export const fileNameOf = (id: string) => `${id}.flac`;

export const wrongSize = ({ audioId, sizeBytes }: StoredAudio, foundBytes: number) =>
  new Error(`${fileNameOf(audioId)} has ${foundBytes} bytes and not ${sizeBytes}: restore it from a backup`);

/** Less than a few seconds of sound. */
const FULL_BELOW_BYTES = 1_000_000;

export async function checkRoom(folder: string): Promise<void> {
  const { bavail, bsize, files, ffree } = await statfs(folder);
  if (bavail * bsize >= FULL_BELOW_BYTES && (ffree > 0 || files === 0)) return;
  throw Object.assign(new Error(`The disk that holds ${folder} is full.`), { code: 'ENOSPC' });
}
