/** Addresses that belong to the server, not to the app. A service worker must leave them alone. */
export const SERVER_PATH_PREFIXES = [
  '/api/',
  '/auth/',
  '/account/',
  '/desk',
  '/listen/',
  '/legal/',
  '/site/',
  '/health',
] as const;

export const PRIVACY_PATH = '/legal/privacy';
export const HOSTING_TERMS_PATH = '/legal/hosting';
export const DELETE_ACCOUNT_PATH = '/account/delete';
