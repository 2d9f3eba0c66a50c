export const SERVICE_WORKER_URL = '/service-worker.js';

/** What a page says to a service worker as it starts. */
export type OfflineRequest =
  /** To the one in charge: make the stored pack equal the server's. */
  | 'keepPack'
  /** To a newer one that waits: take charge, unless another tab still runs the old build. */
  | 'takeOver';
