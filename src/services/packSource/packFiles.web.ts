import { appUrl } from '../address/appUrl.web';
import type { LoadWatch } from '../audio/output/AudioOutput';

/** A download that brings nothing for this long is given up. */
const STALL_MS = 10_000;

const UNREACHABLE = 'The server cannot be reached. Check your connection and try again.';
const STALLED = 'The connection has stalled. Check it and try again.';
const GONE = 'The server’s loops have changed. Reload the page to get the latest.';
const CLOSED = 'The server is not giving out loops just now. Try again later.';

export const packFileUrl = (asset: string): string => appUrl(`pack/${asset}`);

/** Rejects with words fit to show. */
export async function downloadPackFile(asset: string, { signal, onBytes }: LoadWatch = {}): Promise<Blob> {
  const request = new AbortController();
  const abort = () => request.abort();
  let stall: ReturnType<typeof setTimeout> | undefined;
  function heard(bytes: number): void {
    clearTimeout(stall);
    stall = setTimeout(abort, STALL_MS);
    onBytes?.(bytes);
  }
  function lost(): never {
    throw new Error(request.signal.aborted ? STALLED : UNREACHABLE);
  }

  signal?.throwIfAborted();
  signal?.addEventListener('abort', abort);
  heard(0);
  try {
    // Only the index keeps its name when it changes.
    const cache = asset.endsWith('.json') ? 'no-cache' : 'default';
    const response = await fetch(packFileUrl(asset), { signal: request.signal, cache }).catch(lost);
    const type = response.headers.get('Content-Type') ?? '';
    if (response.status === 404) throw new Error(GONE);
    // A maintenance page, or a network's sign-in page, may well say that all is in order.
    if (!response.ok || !response.body || type.startsWith('text/html')) throw new Error(CLOSED);

    const reader = response.body.getReader();
    const pieces: Uint8Array<ArrayBuffer>[] = [];
    for (let bytes = 0; ;) {
      const { value } = await reader.read().catch(lost);
      if (!value) return new Blob(pieces, { type });
      pieces.push(value);
      heard((bytes += value.length));
    }
  } finally {
    clearTimeout(stall);
    signal?.removeEventListener('abort', abort);
  }
}
