import type { StoreApi } from 'zustand/vanilla';
import type { Pack } from '../core/pack/format';

export interface OfflineState {
  /** Whether the app itself would start with no network. */
  appIsKept: boolean;
  keptLoops: number;
  totalLoops: number;
  missingBytes: number;
  downloading: boolean;
  /** Why the last download ended early, in words fit to show. */
  problem: string | null;
}

/** The loops that a browser keeps, so that they play with no network. */
export interface OfflinePack {
  readonly state: Pick<StoreApi<OfflineState>, 'getState' | 'subscribe'>;
  /** Counts what is kept afresh. */
  refresh(pack: Pack): Promise<void>;
  /** Fetches what is missing. After a lost connection it carries on by itself. */
  download(pack: Pack): void;
  /** The same, unless the pack is large, data is being saved, or the user has paused it. */
  downloadIfCheap(pack: Pack): void;
  pause(): void;
  /** While true, the line is left to loops that are about to be heard. */
  giveWay(giving: boolean): void;
}
