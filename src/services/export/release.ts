/**
 * Frees bytes at once, by sending them down a channel that then closes. Chromium would keep those that came from another
 * thread until a full collection, which is so rare that tens of megabytes pile up.
 */
export function release({ buffer }: Uint8Array): void {
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, [buffer as ArrayBuffer]);
  port1.close();
  port2.close();
}
