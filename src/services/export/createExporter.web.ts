import { proxy, transfer } from 'comlink';
import { NOT_LOADED } from '@/config/notLoaded';
import { remoteWorker, workerUrl } from '../device/remoteWorker.web';
import { downloadAs, revokeLater } from '../files/browser/download';
import { createFolder } from '../files/createFolder';
import type { runJob } from './encoder/runJob';
import { exporterOn, type Draft, type ExportPlatform } from './Exporter';
import { release } from './release';

const WORKER = 'export';

const start: ExportPlatform['start'] = (job, port) => {
  const { remote, unlessLost, stop } = remoteWorker<typeof runJob>(WORKER);
  // Moved and not copied, or the whole recording would pile up here as garbage.
  const readSound: typeof port.readSound = (from, to) =>
    port.readSound(from, to).then((bytes) => transfer(bytes, [bytes.buffer]));
  const write: typeof port.write = (position, bytes) =>
    port.write(position, bytes).then(() => release(bytes));
  // The bundler gives images a method, which cannot be sent to a worker.
  return {
    done: unlessLost(remote(JSON.parse(JSON.stringify(job)), proxy({ ...port, readSound, write }))),
    stop,
  };
};

/** A blob, which the browser keeps outside the page's memory, and which needs none of the app's storage. */
function draft(name: string, type: string): Draft {
  let blob = new Blob();
  let uri = '';
  return {
    async write(position, bytes) {
      const gap = new Uint8Array(Math.max(0, position - blob.size));
      blob = new Blob([blob.slice(0, position), gap, bytes, blob.slice(position + bytes.length)]);
    },
    erase: async () => void (blob = new Blob()),
    finish() {
      const body = new File([blob], name, { type });
      uri = URL.createObjectURL(body);
      return { name, type, sizeBytes: body.size, body, uri };
    },
    discard: () => revokeLater(uri),
  };
}

const canShare: ExportPlatform['canShare'] = ({ body }) =>
  navigator.canShare?.({ files: [body as File] }) ?? false;

const share: ExportPlatform['share'] = async ({ body }, text) => {
  try {
    await navigator.share({ files: [body as File], text });
    return 'shared';
  } catch (error) {
    // The second is a press while the sheet is open already.
    if (['AbortError', 'InvalidStateError'].includes((error as Error).name)) return 'cancelled';
    throw error;
  }
};

const download: ExportPlatform['download'] = ({ uri, name }) => downloadAs(name, uri);

const readAsset: ExportPlatform['readAsset'] = async (source) => {
  const response = await fetch(typeof source === 'object' ? source.uri : String(source)).catch(() => null);
  if (!response?.ok) throw new Error(NOT_LOADED);
  return new Uint8Array(await response.arrayBuffer());
};

/** The service worker keeps what passes through it. With none, there is nothing to gain. */
const keepOffline: ExportPlatform['keepOffline'] = (asset) => {
  const { serviceWorker, connection } = navigator as Navigator & { connection?: { saveData?: boolean } };
  if (!serviceWorker?.controller || connection?.saveData) return;
  for (const source of [workerUrl(WORKER), asset]) void readAsset(source).catch(() => {});
};

export const createExporter = () =>
  exporterOn(
    { start, draft, canShare, share, download, readAsset, keepOffline, Host: () => null },
    createFolder(),
  );
