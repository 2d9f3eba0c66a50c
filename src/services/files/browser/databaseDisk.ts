import { openDB, type IDBPDatabase } from 'idb';
import { joinBytes } from '../../core/flac/joinBytes';
import type { Disk } from './Disk';

const STORE = 'pieces';

/** A file is its pieces, each under its offset. They are bytes, as Safari's private windows store no blobs. */
type Piece = { path: string; offset: number; bytes: Uint8Array<ArrayBuffer> };
type Schema = { [STORE]: { key: [string, number]; value: Piece } };

let connection: Promise<IDBPDatabase<Schema>> | undefined;
const database = () =>
  (connection ??= openDB<Schema>('music-remix-files', 1, {
    upgrade: (created) => created.createObjectStore(STORE, { keyPath: ['path', 'offset'] }),
  }));

const within = (path: string, from = 0, to = Infinity) => IDBKeyRange.bound([path, from], [path, to]);

/** The piece that holds this offset, or the file's last. */
async function pieceAt(path: string, offset = Infinity): Promise<Piece | undefined> {
  const { store } = (await database()).transaction(STORE);
  return (await store.openCursor(within(path, 0, offset), 'prev'))?.value;
}

async function slice(path: string, start: number, end?: number): Promise<Blob> {
  const first = await pieceAt(path, start);
  if (!first) throw new DOMException('The file is not there.', 'NotFoundError');
  const pieces = await (await database()).getAll(STORE, within(path, first.offset, end));
  const type = path.endsWith('.flac') ? 'audio/flac' : '';
  return new Blob(pieces.map(({ bytes }) => bytes)).slice(
    start - first.offset,
    end === undefined ? undefined : end - first.offset,
    type,
  );
}

export const databaseDisk: Disk = {
  isTemporary: true,
  file: (path) => slice(path, 0),
  read: async (path, start, end) => new Uint8Array(await (await slice(path, start, end)).arrayBuffer()),
  remove: async (path) => (await database()).delete(STORE, within(path)),
  canReserve: async () => true,

  async names(folderName) {
    const prefix = `${folderName}/`;
    const keys = await (await database()).getAllKeys(STORE, IDBKeyRange.bound([prefix], [`${prefix}\uffff`]));
    return [...new Set(keys.map(([path]) => path.slice(prefix.length)))];
  },

  async size(path) {
    const last = await pieceAt(path);
    return last ? last.offset + last.bytes.length : 0;
  },

  async openToAppend(path) {
    let offset = await databaseDisk.size(path);
    return {
      async append(pieces) {
        const bytes = joinBytes(pieces);
        await (await database()).put(STORE, { path, offset, bytes });
        offset += bytes.length;
      },
      close() {},
    };
  },

  async patch(path, head, length) {
    const { store, done } = (await database()).transaction(STORE, 'readwrite');
    async function change(): Promise<void> {
      for (const piece of await store.getAll(within(path, 0, head.length))) {
        piece.bytes.set(head.subarray(piece.offset, piece.offset + piece.bytes.length));
        await store.put(piece);
      }
      await store.delete(within(path, length));
      const last = (await store.openCursor(within(path), 'prev'))?.value;
      if (last) await store.put({ ...last, bytes: last.bytes.slice(0, length - last.offset) });
    }
    await Promise.all([change(), done]);
  },
};
