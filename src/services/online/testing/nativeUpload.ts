import { createReadStream, statSync } from 'node:fs';
import { request, type IncomingMessage } from 'node:http';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { UploadOptions, UploadResult } from 'expo-file-system';

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

const BOUNDARY = 'c0ffee-boundary';

function multipartFrame(path: string, { parameters = {}, fieldName, mimeType }: UploadOptions) {
  const part = (name?: string) => `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const fields = Object.entries(parameters).map(([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`);
  return {
    head: `${fields.join('')}${part(fieldName)}; filename="${basename(path)}"\r\nContent-Type: ${mimeType}\r\n\r\n`,
    tail: `\r\n--${BOUNDARY}--\r\n`,
    headers: { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
  };
}

/** Stands in for `File.upload`, putting on the wire what expo-file-system's Swift source does. */
export async function nativeUpload(path: string, url: string, options: UploadOptions): Promise<UploadResult> {
  const { head, tail, headers } =
    options.uploadType === UploadType.MULTIPART
      ? multipartFrame(path, options)
      : { head: '', tail: '', headers: {} };
  const totalBytes = Buffer.byteLength(head + tail) + statSync(path).size;
  async function* body() {
    let bytesSent = Buffer.byteLength(head + tail);
    yield head;
    for await (const chunk of createReadStream(path)) {
      yield chunk;
      options.onProgress?.({ bytesSent: (bytesSent += chunk.length), totalBytes });
    }
    yield tail;
  }

  const call = request(url, {
    method: options.httpMethod,
    headers: { ...options.headers, ...headers, 'Content-Length': totalBytes },
    signal: options.signal,
  });
  const reply = await new Promise<IncomingMessage>((resolve, reject) => {
    pipeline(body, call.on('response', resolve).on('error', reject)).catch(reject);
  });
  return {
    status: reply.statusCode!,
    headers: reply.headers as Record<string, string>,
    body: await text(reply),
  };
}
