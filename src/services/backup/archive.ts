// A backup is a plain tar file: a manifest, the files that it lists, and last a checksum of each. Nothing is
// compressed, since sound files already are, so nothing can swell when it is unpacked.
import crc32 from 'crc-32';
import { createTarDecoder, createTarPacker } from 'modern-tar';
import { z } from 'zod';
import type { PickedFile } from '../files/PickedFile';
import { BackupFlaw, MANIFEST_NAME } from './format';

const CHECKSUMS_NAME = 'checksums.json';
const PIECE_BYTES = 2 ** 20;
const MAX_JSON_BYTES = 50_000_000;

const jsonFile = (name: string, value: unknown): PickedFile => {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  return { name, sizeBytes: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
};

async function eachPiece(file: PickedFile, take: (piece: Uint8Array) => Promise<void>): Promise<void> {
  for (let start = 0; start < file.sizeBytes; start += PIECE_BYTES) {
    await take(await file.read(start, Math.min(file.sizeBytes, start + PIECE_BYTES)));
  }
}

async function drain<Chunk>(
  stream: ReadableStream<Chunk>,
  take: (chunk: Chunk) => Promise<void>,
): Promise<void> {
  const reader = stream.getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read()) await take(next.value);
}

/** Streams the archive to `write`, a piece at a time. If `write` throws, so does this. */
export async function writeArchive(
  manifest: object,
  files: PickedFile[],
  write: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>,
): Promise<void> {
  const { readable, controller } = createTarPacker();
  const checksums: Record<string, number> = {};

  async function add(file: PickedFile): Promise<void> {
    const entry = controller.add({ name: file.name, size: file.sizeBytes, type: 'file' }).getWriter();
    checksums[file.name] = 0;
    await eachPiece(file, (piece) => {
      checksums[file.name] = crc32.buf(piece, checksums[file.name]);
      return entry.write(piece);
    });
    await entry.close();
  }

  async function pack(): Promise<void> {
    for (const file of [jsonFile(MANIFEST_NAME, manifest), ...files]) await add(file);
    await add(jsonFile(CHECKSUMS_NAME, checksums));
    controller.finalize();
  }

  await Promise.all([pack(), drain(readable, write)]).catch((error) => {
    controller.error(error);
    throw error;
  });
}

export interface ArchiveReader {
  /** Throwing here refuses the archive before any more of it is read. */
  onManifest(manifest: unknown): void;
  onPiece(name: string, piece: Uint8Array): Promise<void>;
}

/** Streams an archive through `reader`. It throws a BackupFlaw, at the latest at its end, if a byte is wrong. */
export async function readArchive(file: PickedFile, reader: ArchiveReader): Promise<void> {
  const { readable, writable } = createTarDecoder({ strict: true });
  const found = new Map<string, number>();
  let stated: Record<string, number> = {};
  let readerError: unknown;

  async function readEntry({
    header: { name, size },
    body,
  }: {
    header: { name: string; size: number };
    body: ReadableStream<Uint8Array>;
  }) {
    const isJson = name === MANIFEST_NAME || name === CHECKSUMS_NAME;
    if (found.has(name) || (found.size === 0) !== (name === MANIFEST_NAME)) throw new BackupFlaw('damaged');
    if (isJson && size > MAX_JSON_BYTES) throw new BackupFlaw('tooLarge');
    const decoder = new TextDecoder();
    let [checksum, text] = [0, ''];
    await drain(body, async (piece) => {
      checksum = crc32.buf(piece, checksum);
      if (isJson) text += decoder.decode(piece, { stream: true });
      else await reader.onPiece(name, piece).catch((error) => Promise.reject((readerError = error)));
    });
    if (name === CHECKSUMS_NAME) stated = z.record(z.string(), z.int()).parse(JSON.parse(text));
    else found.set(name, checksum);
    if (name === MANIFEST_NAME) reader.onManifest(JSON.parse(text));
  }

  const writer = writable.getWriter();
  const feed = eachPiece(file, (piece) => writer.write(piece)).then(() => writer.close());
  await Promise.all([drain(readable, readEntry), feed]).catch((error) => {
    writer.abort(error).catch(() => {});
    throw readerError ?? (error instanceof BackupFlaw ? error : new BackupFlaw('damaged'));
  });
  const isWhole =
    found.size > 0 &&
    found.size === Object.keys(stated).length &&
    [...found].every(([name, checksum]) => stated[name] === checksum);
  if (!isWhole) throw new BackupFlaw('damaged');
}
