/** The page keeps the index and the loops here, and the service worker the covers. */
export const PACK_CACHE = 'pack';

/** In the service worker's address, on a host that is not our server. */
export const STATIC_HOST = '?static';

/** What a page says to a newer service worker that waits: take charge, unless another tab still runs the old build. */
export const TAKE_OVER = 'takeOver';
