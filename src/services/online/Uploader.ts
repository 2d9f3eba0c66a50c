import type { ExportedFile } from '../export/Exporter';
import type { TakeFiles } from '../files/TakeFiles';

export const AUDIENCES = ['public', 'unlisted', 'private'] as const;
export type Audience = (typeof AUDIENCES)[number];

export interface Transfer {
  /** The same on every retry, so that the service can tell a retry from a new upload. */
  uploadId: string;
  signal: AbortSignal;
  /** From 0 to 1. At 1 the service has all that it needs, and it is too late to cancel. */
  onProgress(fraction: number): void;
}

export interface UploadAttempt extends Transfer {
  /** What the client noted during an earlier attempt by this account. Only the client can read it. */
  checkpoint: string | null;
  saveCheckpoint(checkpoint: string | null): void;
}

export type EarlierTry = Pick<UploadAttempt, 'uploadId' | 'checkpoint'> & { signal?: AbortSignal };

export interface SentLink {
  remoteUrl: string;
  /** An earlier try had arrived with other words or another audience, and those are what stands. */
  asFirstSent?: boolean;
}

/** A place that takes a recording and gives back a link. It rejects with an OnlineFailure. */
export interface Uploader<Options> {
  upload(
    fileUri: string,
    title: string,
    creditText: string,
    options: Options & UploadAttempt,
  ): Promise<SentLink>;
  /** Null if that try did not arrive. It publishes nothing. */
  findUpload(earlier: EarlierTry): Promise<SentLink | null>;
}

/** A file that was made for sending, such as a video, and is no take. */
export type MadeFile = Pick<ExportedFile, 'uri' | 'name' | 'type' | 'sizeBytes' | 'body'>;

/** The clients learn a take's size and pass on its handle. They never read its sound. */
export type TakeReader = Pick<TakeFiles, 'size' | 'body'>;
