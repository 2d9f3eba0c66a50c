import { createStore } from 'zustand/vanilla';
import { MAX_UNASKED_PACK_BYTES } from '@/config/limits';
import type { Loop, Pack } from '../core/pack/format';
import { assetsOf, fileBytesOf } from '../core/pack/packFiles';
import { downloadPackFile } from '../packSource/packFiles.web';
import type { OfflinePack, OfflineState } from './OfflinePack';
import { keepIfRoom, keptAssets } from './packCache';

const NO_ROOM = 'The browser has no room for more loops. Free some storage, then try again.';

const loopsOf = ({ tracks }: Pack) => tracks.flatMap(({ loops }) => loops);
const bytesOf = (loops: Loop[]) => loops.reduce((sum, loop) => sum + fileBytesOf(loop), 0);

const savesData = () => (navigator as { connection?: { saveData?: boolean } }).connection?.saveData === true;

export function createOfflinePack(): OfflinePack {
  const state = createStore<OfflineState>(() => ({
    appIsKept: false,
    keptLoops: 0,
    totalLoops: 0,
    missingBytes: 0,
    downloading: false,
    problem: null,
  }));
  /** The pack that is to be fetched whenever the line is free. */
  let wanted: Pack | null = null;
  let running: AbortController | null = null;
  let [givingWay, paused] = [false, false];

  function count(pack: Pack, kept: Set<string>): void {
    const loops = loopsOf(pack);
    const missing = loops.filter(({ audioAsset }) => !kept.has(audioAsset));
    state.setState({
      appIsKept: Boolean(navigator.serviceWorker?.controller),
      keptLoops: loops.length - missing.length,
      totalLoops: loops.length,
      missingBytes: bytesOf(missing),
    });
  }

  async function fetchMissing(pack: Pack, signal: AbortSignal): Promise<void> {
    const kept = await keptAssets();
    for (const asset of assetsOf(pack)) {
      if (kept.has(asset)) continue;
      count(pack, kept);
      if (!(await keepIfRoom(asset, await downloadPackFile(asset, { signal })))) throw new Error(NO_ROOM);
      kept.add(asset);
    }
    count(pack, kept);
  }

  async function carryOn(): Promise<void> {
    if (!wanted || running || givingWay) return;
    const { signal } = (running = new AbortController());
    state.setState({ downloading: true, problem: null });
    const problem = await fetchMissing(wanted, signal).then(
      () => null,
      (error: Error) => error.message,
    );
    if (signal.aborted) return;
    running = null;
    if (!problem) wanted = null;
    state.setState({ downloading: false, problem });
  }

  function interrupt(): void {
    running?.abort();
    running = null;
  }

  function download(pack: Pack): void {
    [wanted, paused] = [pack, false];
    state.setState({ downloading: true, problem: null });
    void carryOn();
  }

  window.addEventListener('online', carryOn);
  navigator.serviceWorker?.addEventListener('controllerchange', () => state.setState({ appIsKept: true }));

  return {
    state,
    refresh: async (pack) => count(pack, await keptAssets()),
    download,
    downloadIfCheap(pack) {
      const isCheap = !savesData() && bytesOf(loopsOf(pack)) <= MAX_UNASKED_PACK_BYTES;
      // With no service worker the app would not start offline, so the loops would be of no use.
      if (isCheap && !paused) void navigator.serviceWorker?.ready.then(() => paused || download(pack));
    },
    pause() {
      [wanted, paused] = [null, true];
      interrupt();
      state.setState({ downloading: false });
    },
    giveWay(giving) {
      givingWay = giving;
      if (giving) interrupt();
      else void carryOn();
    },
  };
}
