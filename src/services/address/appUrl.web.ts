/** The app's own address, or that of one of its files, wherever on its host the app has been put. */
export const appUrl = (path = '.'): string => new URL(path, document.baseURI).href;

/** Only the page that `serve` sends has a base. Any other host is taken to serve files, and nothing more. */
export const hasOwnServer = (): boolean => document.querySelector('base') !== null;
