import pLimit from 'p-limit';
import { findWholeEnd } from '../core/flac/wholeFrames';
import { createScreenLock } from '../device/createScreenLock';
import type { FileBody, Folder } from '../files/Folder';
import type { TakeCredit } from '../files/TakeFiles';
import { frameCountOf, type Excerpt } from './excerpt';
import type { AssetSource, Job, Port } from './job';

export interface ExportedFile {
  name: string;
  type: string;
  sizeBytes: number;
  body: FileBody;
  /** For a player. */
  uri: string;
}

type Writer = Pick<Port, 'write' | 'erase'>;

/** A file on its way out. It is no part of the app's storage. */
export interface Draft extends Writer {
  finish(): ExportedFile;
  discard(): void;
}

/** What each platform gives. */
export interface ExportPlatform extends Pick<Port, 'readAsset'> {
  /** Starts the encoder, away from the UI's thread. `stop` ends it and frees its memory. */
  start(job: Job, port: Port): { done: Promise<void>; stop(): void };
  draft(name: string, type: string): Draft;
  /** Stores the encoder and this asset, so that the first export needs no network. A phone has them already. */
  keepOffline?(asset: AssetSource): void;
  canShare(file: ExportedFile): boolean;
  /** Must be called straight from a press. Where `text` cannot go with the file, it goes to the clipboard. */
  share(file: ExportedFile, text: string): Promise<'shared' | 'textCopied' | 'cancelled'>;
  /** Null on phones, whose share sheet saves files too. */
  download: ((file: ExportedFile) => void) | null;
  /** A component, which must be mounted for `start` to work. */
  Host: () => React.ReactNode;
}

export interface Watch {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

const CUTS_FOLDER = 'cuts';
/** An encoder that has asked for nothing in this long has died unheard. */
const STALL_MS = 60_000;

const cutUri = ({ fileUri, startMs, endMs, fadeMs }: Excerpt) =>
  `${CUTS_FOLDER}/${fileUri.replace(/^.*\/|\.flac$/g, '')}_${startMs}_${endMs}_${fadeMs}.flac`;

export function exporterOn(platform: ExportPlatform, folder: Folder) {
  const serially = pLimit(1);
  let started = 0;

  function run(job: Job, { write, erase }: Writer, { signal, onProgress }: Watch = {}): Promise<void> {
    const { fileUri } = job.excerpt;
    let end = () => {};
    return new Promise<void>((resolve, reject) => {
      const cancel = () => reject(new Error('The export was cancelled.'));
      if (signal?.aborted) return cancel();
      // A phone that locks its screen stops the encoder.
      const keepAwake = createScreenLock(`export ${++started}`);
      keepAwake(true);
      let [running, active] = [true, false];
      const watchdog = setInterval(() => {
        if (!active) reject(new Error('The encoder stopped answering.'));
        active = false;
      }, STALL_MS);
      const served =
        <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
        async (...args: Args) => {
          if (!running) throw new Error('The export has ended.');
          active = true;
          return call(...args);
        };
      const encoder = platform.start(job, {
        soundBytes: served(() => folder.size(fileUri)),
        readSound: served((start, end) => folder.read(fileUri, start, end)),
        readAsset: served(platform.readAsset),
        write: served(write),
        erase: served(erase),
        progress: served(async (share) => onProgress?.(share)),
      });
      signal?.addEventListener('abort', cancel);
      encoder.done.then(resolve, reject);
      end = () => {
        running = false;
        keepAwake(false);
        clearInterval(watchdog);
        signal?.removeEventListener('abort', cancel);
        encoder.stop();
      };
    }).finally(() => end());
  }

  async function holdsAll(path: string, excerpt: Excerpt): Promise<boolean> {
    const read = (start: number, length: number) => folder.read(path, start, start + length);
    return (await findWholeEnd(await folder.size(path), read)).totalFrames === frameCountOf(excerpt);
  }

  return {
    Host: platform.Host,
    keepOffline: platform.keepOffline,
    canShare: platform.canShare,
    download: platform.download,

    /** To the share sheet, or where that will not take the file, to the downloads. */
    async send(file: ExportedFile, text: string) {
      const { download } = platform;
      if (!download) return platform.share(file, text);
      const outcome =
        platform.canShare(file) && (await platform.share(file, text).catch(() => false as const));
      if (!outcome) download(file);
      return outcome || 'saved';
    },

    /** The excerpt as a FLAC file in the app's folder. It is made once, so an upload that resumes reads the same bytes. */
    cut: (excerpt: Excerpt, { artist, line }: TakeCredit, watch?: Watch): Promise<string> =>
      serially(async () => {
        const path = cutUri(excerpt);
        if (await holdsAll(path, excerpt)) return path;
        const erase = () => folder.remove(path);
        await erase();
        const job: Job = { format: 'flac', excerpt, tags: { ARTIST: artist, COMMENT: line } };
        await run(job, { write: (_, bytes) => folder.append(path, bytes), erase }, watch).catch(
          async (error) => {
            await erase();
            throw error;
          },
        );
        return path;
      }),

    /** Removes every cut but those of these excerpts. */
    keepCuts: (excerpts: Excerpt[]): Promise<void> =>
      serially(async () => {
        const kept = new Set(excerpts.map(cutUri));
        const paths = (await folder.names(CUTS_FOLDER)).map((name) => `${CUTS_FOLDER}/${name}`);
        await Promise.all(paths.filter((path) => !kept.has(path)).map(folder.remove));
      }),

    /** The caller discards the draft once its file is no longer shown. */
    async make(job: Job, draft: Draft, watch: Watch): Promise<ExportedFile> {
      await run(job, draft, watch);
      return draft.finish();
    },
    draft: platform.draft,
  };
}
