import type { FileBody } from '../../files/Folder';

export interface Outgoing {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onSent(fraction: number): void;
}

export interface OutgoingFile {
  body: FileBody;
  name: string;
  contentType: string;
  /** Without it, the file is the whole body. */
  multipart?: { fileField: string; fields: Record<string, string> };
}

export interface Reply {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  text: string;
}

/** Streams a file. It resolves with any status, and rejects only when no reply came. */
export type SendFile = (request: Outgoing, file: OutgoingFile) => Promise<Reply>;
