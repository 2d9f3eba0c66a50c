import type { z } from 'zod';
import { STALL_TIMEOUT_MS } from '@/config/limits';
import { UPLOAD_CONTENT_TYPE } from '@/services/core/contract/uploads';
import { Cancelled, Offline, Refused, Stalled } from '../failures';
import type { MadeFile, TakeReader } from '../Uploader';
import type { Outgoing, OutgoingFile, Reply, SendFile } from './messages';
import { readReply } from './readReply';
import { sendData } from './sendData';

/** A service's address, and what messages call it. */
export interface Host {
  name: string;
  url: string;
}

export interface Call<Body> {
  method?: Outgoing['method'];
  path: string;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  json?: object;
  form?: Record<string, string | undefined>;
  /** `made` is sent in place of the take, if it is given. */
  take?: { fileUri: string; made?: MadeFile; multipart?: OutgoingFile['multipart'] };
  reply: z.ZodType<Body>;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export type Http = <Body>(host: Host, call: Call<Body>) => Promise<Body>;

function urlEncoded(fields: Record<string, string | undefined>): string {
  const given = Object.entries(fields).filter((field): field is [string, string] => field[1] !== undefined);
  return new URLSearchParams(given).toString();
}

function contentOf({ json, form, take }: Call<unknown>): { type?: string; text?: string } {
  if (json) return { type: 'application/json', text: JSON.stringify(json) };
  if (form) return { type: 'application/x-www-form-urlencoded', text: urlEncoded(form) };
  return take && !take.multipart ? { type: UPLOAD_CONTENT_TYPE } : {};
}

/** Every call of the app. It fails after 30 s without progress, so a slow upload that moves is never cut. */
export function createHttp(takes: TakeReader, sendFile: SendFile): Http {
  return async (host, call) => {
    const { take, signal } = call;
    if (take && !take.made && (await takes.size(take.fileUri)) === 0) {
      throw new Refused('This recording’s file is no longer on this device.');
    }
    const file = take && {
      body: take.made?.body ?? (await takes.body(take.fileUri)),
      name: take.made?.name ?? 'remix.flac',
      contentType: take.made?.type ?? UPLOAD_CONTENT_TYPE,
      multipart: take.multipart,
    };
    if (signal?.aborted) throw new Cancelled();

    const attempt = new AbortController();
    const abort = () => attempt.abort();
    let stall = setTimeout(abort, STALL_TIMEOUT_MS);
    signal?.addEventListener('abort', abort);

    const content = contentOf(call);
    const request: Outgoing = {
      method: call.method ?? 'GET',
      url: host.url + call.path + (call.query ? `?${urlEncoded(call.query)}` : ''),
      headers: {
        Accept: 'application/json',
        ...(content.type && { 'Content-Type': content.type }),
        ...call.headers,
      },
      signal: attempt.signal,
      onSent(fraction) {
        if (attempt.signal.aborted) return;
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_TIMEOUT_MS);
        call.onProgress?.(fraction);
      },
    };

    let reply: Reply;
    try {
      reply = await (file ? sendFile(request, file) : sendData(request, content.text));
    } catch {
      // The transport's own error is dropped, as it holds the request and so the token.
      if (signal?.aborted) throw new Cancelled();
      throw attempt.signal.aborted ? new Stalled(host.name) : new Offline(host.name);
    } finally {
      clearTimeout(stall);
      signal?.removeEventListener('abort', abort);
      // Progress that is reported late must not start the timer again.
      abort();
    }
    return readReply(reply, call.reply, host.name);
  };
}
