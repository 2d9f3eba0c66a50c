import type { FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
interface ByteRange {
  start: number;
  end: number;
}

export interface AudioStore {
  /** Lets `fill` write the file, and resolves with its result once the file is safely kept. */
  write<Result>(id: string, fill: (file: FileHandle) => Promise<Result>): Promise<Result>;
  read(id: string, range: ByteRange): Promise<Readable>;
  /** It is no error if there is no such file. */
  remove(id: string): Promise<void>;
  /** Throws if the store cannot be used. */
  check(): Promise<void>;
}

export const fileNameOf = (id: string) => `${id}.flac`;
