import type { Secrets } from './Secrets';

/** A browser has no keychain, so a token lasts only as long as its tab. */
export const createSecrets = (): Secrets => ({
  read: async (key) => sessionStorage.getItem(key),
  write: async (key, secret) => sessionStorage.setItem(key, secret),
  remove: async (key) => sessionStorage.removeItem(key),
});
