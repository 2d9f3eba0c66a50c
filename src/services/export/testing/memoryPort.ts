import type { Port } from '../job';

/** A port over one recording's bytes, which keeps what is written. */
export function memoryPort(sound: Uint8Array, readAsset?: Port['readAsset']) {
  const pieces: { position: number; bytes: Uint8Array }[] = [];
  const port: Port = {
    soundBytes: async () => sound.length,
    readSound: async (start, end) => new Uint8Array(sound.subarray(start, end)),
    readAsset: readAsset ?? (() => Promise.reject(new Error('No assets'))),
    write: async (position, bytes) => void pieces.push({ position, bytes: bytes.slice() }),
    erase: async () => void (pieces.length = 0),
    progress: async () => {},
  };
  function written(): Uint8Array {
    const file = new Uint8Array(Math.max(0, ...pieces.map(({ position, bytes }) => position + bytes.length)));
    for (const { position, bytes } of pieces) file.set(bytes, position);
    return file;
  }
  return { port, written };
}
